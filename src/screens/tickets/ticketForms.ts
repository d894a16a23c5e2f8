import { z } from 'zod';
import {
  choiceField,
  createNameField,
  createOptionalTextField,
  createPhotoIdsField,
  createRequiredTextField,
} from '../../rules/formFields';
import type { MutationInput } from '../../types/mutations';
import type { Severity, Ticket } from '../../types/records';
import type { TicketNoteAction } from '../../types/routes/tickets';

export const ticketEditSchema = z.object({
  title: createNameField('Say what is wrong'),
  description: createOptionalTextField(),
  severity: choiceField<Severity>('Choose a severity'),
  assetId: z.string().nullable(),
});

export const ticketCreateSchema = ticketEditSchema.extend({
  siteId: choiceField('Choose a site'),
  assigneeId: z.string().nullable(),
});

export type TicketEditInput = z.input<typeof ticketEditSchema>;

const noteSchema = z.object({
  text: createOptionalTextField(),
  photoIds: createPhotoIdsField(),
});

export type NoteValues = z.output<typeof noteSchema>;

interface NoteForm {
  title: string;
  textLabel: string;
  placeholder: string;
  submitLabel: string;
  successMessage: string;
  /** A field action records the position and takes photos. */
  isFieldAction: boolean;
  schema: z.ZodType<NoteValues, NoteValues>;
}

export const NOTE_FORMS: Record<TicketNoteAction, NoteForm> = {
  comment: {
    title: 'Add update',
    textLabel: 'Update',
    placeholder: 'What did you find or do?',
    submitLabel: 'Save update',
    successMessage: 'Update saved',
    isFieldAction: true,
    schema: noteSchema.refine(
      ({ text, photoIds }) => text !== '' || photoIds.length > 0,
      {
        path: ['text'],
        message: 'Write an update or add a photo',
      },
    ),
  },
  resolve: {
    title: 'Resolve ticket',
    textLabel: 'Work done',
    placeholder: 'What was wrong, and how did you fix it?',
    submitLabel: 'Mark as resolved',
    successMessage: 'Ticket resolved',
    isFieldAction: true,
    schema: noteSchema.extend({
      text: createRequiredTextField('Describe the work done'),
    }),
  },
  reopen: {
    title: 'Reopen ticket',
    textLabel: 'Reason (optional)',
    placeholder: 'What still needs doing?',
    submitLabel: 'Reopen ticket',
    successMessage: 'Ticket reopened',
    isFieldAction: false,
    schema: noteSchema,
  },
  cancel: {
    title: 'Cancel ticket',
    textLabel: 'Reason',
    placeholder: 'Why is no visit needed?',
    submitLabel: 'Cancel ticket',
    successMessage: 'Ticket cancelled',
    isFieldAction: false,
    schema: noteSchema.extend({
      text: createRequiredTextField('Give a reason for cancelling'),
    }),
  },
};

export function buildNoteMutation(
  action: TicketNoteAction,
  { id, statusUpdateId: baseUpdateId }: Ticket,
  { text, photoIds }: NoteValues,
): MutationInput {
  switch (action) {
    case 'comment':
      return { type: 'ticket.comment', payload: { id, text, photoIds } };
    case 'resolve':
      return {
        type: 'ticket.resolve',
        payload: { id, baseUpdateId, text, photoIds },
      };
    case 'reopen':
      return { type: 'ticket.reopen', payload: { id, baseUpdateId, text } };
    case 'cancel':
      return { type: 'ticket.cancel', payload: { id, baseUpdateId, text } };
  }
}
