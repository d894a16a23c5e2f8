import { z } from 'zod';
import { assetSchema } from '../../components/assets/assetForm';
import { checkAnswer } from '../../rules/checklistAnswers';
import {
  createNumberField,
  createOptionalNumberField,
  createOptionalTextField,
} from '../../rules/formFields';
import { MAX_HOUR_METER } from '../../rules/fuelForms';
import type {
  AuditInput,
  AuditResult,
  ChecklistAnswerInput,
  ChecklistItem,
} from '../../types/tasks';

const MAX_ANSWER_MAGNITUDE = 1e12;

/** An answer as it is entered. `text` holds a number item's unparsed value. */
export interface AnswerDraft {
  choice: boolean | null;
  text: string;
  comment: string;
  photoIds: string[];
}

export const unregisteredAssetSchema = assetSchema.pick({
  category: true,
  type: true,
  make: true,
  serial: true,
});

export type UnregisteredAsset = z.input<typeof unregisteredAssetSchema>;

export const EMPTY_UNREGISTERED_ASSET: UnregisteredAsset = {
  category: 'active',
  type: '',
  make: '',
  serial: '',
};

export interface RunInput {
  /** By item index: an item id may contain characters that a field path cannot. */
  answers: AnswerDraft[];
  assetResults: Partial<Record<string, AuditResult>>;
  fuelLevelPct: string;
  hourMeter: string;
  /** Saved with the draft, but sent by its own sheet. */
  unregisteredAsset: UnregisteredAsset;
}

export interface RunOutput {
  answers: Record<string, ChecklistAnswerInput>;
  audit: AuditInput | undefined;
}

/** What an audit records besides its checklist. */
export interface AuditScope {
  assetIds: readonly string[];
  hasTank: boolean;
}

const textSchema = createOptionalTextField();
const numberSchema = createOptionalNumberField({
  min: -MAX_ANSWER_MAGNITUDE,
  max: MAX_ANSWER_MAGNITUDE,
});

export function buildEmptyRun(items: readonly ChecklistItem[]): RunInput {
  return {
    answers: items.map(() => ({
      choice: null,
      text: '',
      comment: '',
      photoIds: [],
    })),
    assetResults: {},
    fuelLevelPct: '',
    hourMeter: '',
    unregisteredAsset: { ...EMPTY_UNREGISTERED_ASSET },
  };
}

function parseText(item: ChecklistItem, text: string) {
  return (item.kind === 'number' ? numberSchema : textSchema).safeParse(text);
}

/** Text that does not parse gives no value. */
export function parseAnswer(
  item: ChecklistItem,
  { choice, text, comment, photoIds }: AnswerDraft,
): ChecklistAnswerInput {
  if (item.kind === 'photo') {
    return { photoIds };
  }
  const value = item.kind === 'bool' ? choice : parseText(item, text).data;
  return { value: value ?? null, comment: comment.trim() };
}

function getAnswerError(
  item: ChecklistItem,
  draft: AnswerDraft,
): string | undefined {
  const textError = parseText(item, draft.text).error?.issues[0]?.message;
  return textError ?? checkAnswer(item, parseAnswer(item, draft))?.message;
}

function createAnswersSchema(items: readonly ChecklistItem[]) {
  return z.array(z.custom<AnswerDraft>()).transform((drafts, context) => {
    const entries = items.flatMap((item, index) => {
      const draft = drafts[index];
      if (draft === undefined) {
        return [];
      }
      const message = getAnswerError(item, draft);
      if (message !== undefined) {
        context.addIssue({ code: 'custom', message, path: [index] });
      }
      return [[item.id, parseAnswer(item, draft)] as const];
    });
    return Object.fromEntries(entries);
  });
}

function createAssetResultsSchema(assetIds: readonly string[]) {
  return z.custom<RunInput['assetResults']>().transform((results, context) =>
    assetIds.flatMap(assetId => {
      const result = results[assetId];
      if (result === undefined) {
        const message = 'Mark this asset verified, faulty or missing';
        context.addIssue({ code: 'custom', message, path: [assetId] });
        return [];
      }
      return [{ assetId, result }];
    }),
  );
}

/** `auditScope` is null for preventive maintenance. */
export function createRunSchema(
  items: readonly ChecklistItem[],
  auditScope: AuditScope | null,
): z.ZodType<RunOutput, RunInput> {
  const createReadingField = (requiredMessage: string, max: number) =>
    auditScope?.hasTank
      ? createNumberField({ requiredMessage, min: 0, max })
      : z.string().transform(() => null);
  return z
    .object({
      answers: createAnswersSchema(items),
      assetResults: createAssetResultsSchema(auditScope?.assetIds ?? []),
      fuelLevelPct: createReadingField('Enter the tank level', 100),
      hourMeter: createReadingField(
        'Enter the generator hour meter',
        MAX_HOUR_METER,
      ),
      unregisteredAsset: z.custom<UnregisteredAsset>(),
    })
    .transform(({ answers, assetResults, fuelLevelPct, hourMeter }) => ({
      answers,
      audit: auditScope
        ? { fuelLevelPct, hourMeter, assets: assetResults }
        : undefined,
    }));
}

function hasEntry({ choice, text, photoIds }: AnswerDraft): boolean {
  return choice !== null || text.trim() !== '' || photoIds.length > 0;
}

export function countProgress(
  input: RunInput,
  auditScope: AuditScope | null,
): { answeredCount: number; totalCount: number } {
  const readings = auditScope?.hasTank
    ? [input.fuelLevelPct, input.hourMeter]
    : [];
  const steps = [
    ...input.answers.map(hasEntry),
    ...readings.map(text => text.trim() !== ''),
    ...(auditScope?.assetIds ?? []).map(
      id => input.assetResults[id] !== undefined,
    ),
  ];
  return {
    answeredCount: steps.filter(Boolean).length,
    totalCount: steps.length,
  };
}
