import { formatAnswer } from '../../components/tasks/answerText';
import type { RecordReader } from '../../rules/mutations/definition';
import { TASK_TYPE_LABELS } from '../../rules/tasks';
import type { Mutation, PayloadOf } from '../../types/mutations';
import type { TaskType } from '../../types/tasks';
import { formatAssetLabel } from '../../utils/formatAsset';
import { formatSiteLabel } from '../../utils/formatSite';
import { formatItemValue, formatRepeatDays } from '../../utils/formatTask';
import { formatLitres } from '../../utils/formatText';
import { formatDate } from '../../utils/formatTime';

export interface MutationField {
  label: string;
  value: string;
}

type FieldFormatter = (
  value: never,
  records: RecordReader,
) => string | undefined;

/** "in_service" becomes "In service". */
function formatChoice(value: string): string {
  return value.charAt(0).toUpperCase() + value.slice(1).replace(/_/g, ' ');
}

function createUnitFormatter(unit: string): (value: number) => string {
  return value => formatItemValue(value, unit);
}

function formatUserName(id: string, records: RecordReader): string | undefined {
  return records.get('user', id)?.name;
}

function formatAssetName(
  id: string,
  records: RecordReader,
): string | undefined {
  const asset = records.get('asset', id);
  return asset && formatAssetLabel(asset);
}

/** The payload fields that users enter, in display order. */
const FIELD_FORMATS: Record<string, [label: string, format: FieldFormatter]> = {
  siteId: ['Site', (id, records) => formatSiteLabel(records.get('site', id))],
  code: ['Code', String],
  name: ['Name', String],
  title: ['Title', String],
  description: ['Description', String],
  message: ['Message', String],
  text: ['Note', String],
  reason: ['Reason', String],
  severity: ['Severity', formatChoice],
  category: ['Category', formatChoice],
  // A task's type is an enum value; an asset's is free text.
  type: ['Type', (type: string) => TASK_TYPE_LABELS[type as TaskType] ?? type],
  make: ['Make', String],
  serial: ['Serial number', String],
  status: ['Status', formatChoice],
  installedOn: ['Installed', formatDate],
  assetId: ['Asset', formatAssetName],
  regionId: ['Region', (id, records) => records.get('region', id)?.name],
  templateId: [
    'Checklist',
    (id, records) => records.get('checklistTemplate', id)?.name,
  ],
  assigneeId: ['Assigned to', formatUserName],
  technicianId: ['Technician', formatUserName],
  dueOn: ['Due', formatDate],
  repeatDays: ['Repeats', formatRepeatDays],
  lat: ['Latitude', String],
  lng: ['Longitude', String],
  tankCapacityL: ['Tank capacity', (litres: number) => formatLitres(litres, 2)],
  burnRateLph: ['Burn rate', createUnitFormatter('L/h')],
  litres: ['Litres', (litres: number) => formatLitres(litres, 2)],
  levelBeforePct: ['Level before', percent => `${percent}%`],
  levelAfterPct: ['Level after', percent => `${percent}%`],
  fuelLevelPct: ['Fuel level', percent => `${percent}%`],
  hourMeter: ['Hour meter', createUnitFormatter('h')],
  gridKwh: ['Grid meter', createUnitFormatter('kWh')],
  dgRunHours: ['Generator hours', createUnitFormatter('h')],
  batteryV: ['Battery voltage', createUnitFormatter('V')],
  items: [
    'Items',
    (items: { label: string }[]) =>
      items.map(({ label }, index) => `${index + 1}. ${label}`).join('\n'),
  ],
};

function listPayloadFields(
  payload: Record<string, unknown>,
  records: RecordReader,
): MutationField[] {
  return Object.entries(FIELD_FORMATS).flatMap(([key, [label, format]]) => {
    const rawValue = payload[key] ?? '';
    const value = rawValue === '' ? '' : format(rawValue as never, records);
    return value ? [{ label, value }] : [];
  });
}

function listSubmissionFields(
  { id, answers, audit }: PayloadOf<'scheduledTask.submit'>,
  records: RecordReader,
): MutationField[] {
  const task = records.get('scheduledTask', id);
  const checklist =
    records.get('checklistVersion', task?.templateVersionId) ??
    records.get('checklistTemplate', task?.templateId);
  const itemsById = new Map(checklist?.items.map(item => [item.id, item]));
  const answerFields = Object.entries(answers).map(
    ([itemId, answer], index) => {
      const item = itemsById.get(itemId);
      const lines = [
        formatAnswer({ unit: item?.unit ?? '' }, answer),
        answer.comment,
      ];
      return {
        label: item?.label ?? `Answer ${index + 1}`,
        value: lines.filter(Boolean).join('\n'),
      };
    },
  );
  const assetFields = (audit?.assets ?? []).map(check => ({
    label: formatAssetName(check.assetId, records) ?? 'Removed asset',
    value: formatChoice(check.result),
  }));
  return [
    ...answerFields.filter(field => field.value !== ''),
    ...listPayloadFields(audit ?? {}, records),
    ...assetFields,
  ];
}

/** What the user entered for `mutation`, with names in place of ids. */
export function listMutationFields(
  mutation: Mutation,
  records: RecordReader,
): MutationField[] {
  return mutation.type === 'scheduledTask.submit'
    ? listSubmissionFields(mutation.payload, records)
    : listPayloadFields(mutation.payload, records);
}
