import { useWatch } from 'react-hook-form';
import { FormText } from '../../components/form/FormFields';
import { FormPage } from '../../components/form/FormPage';
import { FormPhotos } from '../../components/form/FormPhotos';
import { LocationNotice } from '../../components/LocationNotice';
import { MissingRecordPage } from '../../components/MissingRecordPage';
import { Card, useConfirm, useToast } from '../../components/ui';
import { useDraftForm } from '../../hooks/useDraftForm';
import { useFieldLocation } from '../../hooks/useFieldLocation';
import { useRecord } from '../../hooks/useRecords';
import { useTicketFacts } from '../../hooks/useTicketFacts';
import { formatTicketNumber } from '../../rules/tickets';
import { checkTransition, isPhotoMissing } from '../../rules/ticketTransitions';
import type { MutationInput } from '../../types/mutations';
import type { Ticket } from '../../types/records';
import type { ScreenProps } from '../../types/routes';
import { UserFacingError } from '../../utils/errors';
import { buildNoteMutation, NOTE_FORMS, type NoteValues } from './ticketForms';

type Props = ScreenProps<'TicketNote'>;

const MISSING_PHOTO_PROMPT = {
  title: 'Add a photo before you leave?',
  message:
    'A critical ticket cannot be closed without a photo. Taking one now saves a second visit.',
  confirmLabel: 'Resolve anyway',
  cancelLabel: 'Add a photo',
  destructive: true,
};

/** Adds an update to a ticket, or resolves, reopens or cancels it. */
export function TicketNoteScreen(props: Props) {
  const ticket = useRecord('ticket', props.route.params.ticketId);
  return ticket ? (
    <TicketNoteForm {...props} ticket={ticket} />
  ) : (
    <MissingRecordPage title="Ticket" />
  );
}

function TicketNoteForm({
  ticket,
  route,
  navigation,
}: Props & { ticket: Ticket }) {
  const { action } = route.params;
  const definition = NOTE_FORMS[action];
  const { isFieldAction } = definition;
  const confirm = useConfirm();
  const showToast = useToast();
  const site = useRecord('site', ticket.siteId);
  const facts = useTicketFacts(ticket);
  const location = useFieldLocation({ startsOnMount: isFieldAction });
  const form = useDraftForm({
    formKey: `ticket-${action}:${ticket.id}`,
    title: `${definition.title}: ${ticket.title}`,
    route,
    schema: definition.schema,
    defaultValues: { text: '', photoIds: [] },
  });
  const photoIds = useWatch({ control: form.control, name: 'photoIds' });
  const needsPhoto =
    action === 'resolve' && isPhotoMissing(facts) && photoIds.length === 0;

  async function buildMutation(
    values: NoteValues,
  ): Promise<MutationInput | null> {
    // The status may have changed since the form opened.
    const error = action === 'comment' ? null : checkTransition(action, facts);
    if (error !== null) {
      throw new UserFacingError(
        error.message,
        `action=${action} refused: code=${error.code}`,
      );
    }
    if (needsPhoto && !(await confirm(MISSING_PHOTO_PROMPT))) {
      return null;
    }
    const mutation = buildNoteMutation(action, ticket, values);
    return isFieldAction
      ? { ...mutation, location: await form.requirePosition(location) }
      : mutation;
  }

  function finish(): void {
    showToast(definition.successMessage);
    navigation.goBack();
  }

  return (
    <FormPage
      form={form}
      title={definition.title}
      subtitle={`${formatTicketNumber(ticket)} · ${ticket.title}`}
      submitLabel={definition.submitLabel}
      onSubmit={() => form.submit(buildMutation, finish)}
    >
      {!form.isCorrection && <LocationNotice location={location} site={site} />}
      <Card>
        <FormText
          control={form.control}
          name="text"
          multiline
          labelVariant="title"
          label={definition.textLabel}
          placeholder={definition.placeholder}
          required={action === 'resolve' || action === 'cancel'}
        />
      </Card>
      {isFieldAction && (
        <Card>
          <FormPhotos
            control={form.control}
            name="photoIds"
            label="Photos"
            labelVariant="title"
            hint={
              needsPhoto
                ? 'A critical ticket needs at least one photo before it can be closed.'
                : undefined
            }
            captureOptions={{
              form,
              location,
              ownerType: 'ticket',
              ownerId: ticket.id,
            }}
          />
        </Card>
      )}
    </FormPage>
  );
}
