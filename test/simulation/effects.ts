import { isDeepStrictEqual } from 'node:util';
import type { Pool } from 'pg';
import { SHARED_ALARM_CODE } from './generators/sites';
import type { Action, Ledger } from './ledger';

type Row = Record<string, unknown>;

/** One row as an action leaves it. `columns` is null for a deleted row. */
interface Effect {
  table: string;
  id: string;
  columns: Row | null;
  isInsert?: boolean;
}

const NOT_NULL = 'any value but null';

const TABLES: Record<string, string> = {
  site: 'site',
  asset: 'asset',
  alarm: 'alarm',
  ticket: 'ticket',
  checklistTemplate: 'checklist_template',
  scheduledTask: 'scheduled_task',
  fuelFill: 'fuel_fill',
  powerReading: 'power_reading',
  notification: 'notification',
  user: 'user_account',
};

/** Payload fields that only users set, so the last applied value must be the stored one. */
const COLUMNS: Record<string, string> = {
  name: 'name',
  title: 'title',
  make: 'make',
  siteId: 'site_id',
  technicianId: 'technician_id',
  tankCapacityL: 'tank_capacity_l',
  dueOn: 'due_on',
  repeatDays: 'repeat_days',
  litres: 'litres',
  gridKwh: 'grid_kwh',
};

const SELECT_ROWS = [
  ...[
    ...Object.values(TABLES),
    'ticket_update',
    'task_submission',
    'checklist_version',
  ].map(
    table =>
      `SELECT '${table}/' || id AS key, to_jsonb(${table}) AS row FROM ${table} WHERE id = ANY($1)`,
  ),
  // A manual raise of an open alarm is stored as an alias of it.
  `SELECT 'alarm/' || alarm_alias.id, to_jsonb(alarm)
   FROM alarm_alias JOIN alarm ON alarm.id = alarm_id WHERE alarm_alias.id = ANY($1)`,
  `SELECT 'task_start/' || task_id, to_jsonb(task_start) FROM task_start WHERE task_id = ANY($1)`,
].join(' UNION ALL ');

function listEffects({ id, input }: Action): Effect[] {
  const [entity = '', verb] = input.type.split('.');
  const target = { table: TABLES[entity] as string, id: input.payload.id };
  const columns = Object.fromEntries(
    Object.entries(input.payload).flatMap(([field, value]) =>
      COLUMNS[field] && value !== undefined ? [[COLUMNS[field], value]] : [],
    ),
  );
  const write = { ...target, columns, isInsert: verb === 'create' };
  const buildInsert = (table: string, values: Row) => ({
    table,
    id,
    columns: values,
    isInsert: true,
  });

  switch (input.type) {
    case 'site.delete':
    case 'checklistTemplate.archive':
      return [{ ...target, columns: { archived_at: NOT_NULL } }];
    case 'asset.delete':
      return [{ ...target, columns: { deleted_at: NOT_NULL } }];
    case 'ticket.delete':
      return [{ ...target, columns: null }];
    case 'ticket.comment':
      // A comment restores a deleted ticket.
      return [
        write,
        buildInsert('ticket_update', {
          ticket_id: target.id,
          text: input.payload.text,
        }),
      ];
    case 'alarm.create':
      return input.payload.code === SHARED_ALARM_CODE
        ? [write]
        : [{ ...write, columns: { occurrence_count: 1 } }];
    case 'alarm.acknowledge':
      return [{ ...target, columns: { acknowledged_by: NOT_NULL } }];
    case 'checklistTemplate.update':
      return [
        write,
        buildInsert('checklist_version', { template_id: target.id }),
      ];
    case 'scheduledTask.cancel':
      return [{ ...target, columns: { status: 'cancelled' } }];
    case 'scheduledTask.start':
      return [{ table: 'task_start', id: target.id, columns: {} }];
    case 'scheduledTask.submit': {
      const answers = Object.entries(input.payload.answers).map(
        ([itemId, { value, photoIds }]) => [
          itemId,
          { value, comment: '', photoIds },
        ],
      );
      return [
        buildInsert('task_submission', {
          task_id: target.id,
          answers: Object.fromEntries(answers),
        }),
      ];
    }
    case 'fuelFill.approve':
    case 'powerReading.approve':
      return [{ ...target, columns: { validation: 'approved' } }];
    case 'fuelFill.reject':
    case 'powerReading.reject':
      return [{ ...target, columns: { validation: 'rejected' } }];
    case 'notification.read':
      return [{ ...target, columns: { read_at: NOT_NULL } }];
  }
  return 'text' in input.payload
    ? [
        buildInsert('ticket_update', {
          ticket_id: target.id,
          text: input.payload.text,
        }),
      ]
    : [write];
}

/** Replays the ledger: each applied action once, in the server's order, and no other action. */
function buildExpectedRows(ledger: Ledger): Map<string, Row | null> {
  const rows = new Map<string, Row | null>();
  for (const { table, id, isInsert } of [...ledger.actions.values()].flatMap(
    listEffects,
  )) {
    if (isInsert) {
      rows.set(`${table}/${id}`, null);
    }
  }
  for (const { table, id, columns } of ledger.appliedActions.flatMap(
    listEffects,
  )) {
    const key = `${table}/${id}`;
    rows.set(key, columns && { ...rows.get(key), ...columns });
  }
  return rows;
}

/** Compares the server's tables, not its record of applied ids, with the ledger. */
export async function checkEffects(
  database: Pool,
  ledger: Ledger,
): Promise<void> {
  const expectedRows = buildExpectedRows(ledger);
  const ids = [...expectedRows.keys()].map(key => key.split('/')[1]);
  const { rows } = await database.query<{ key: string; row: Row }>(
    SELECT_ROWS,
    [ids],
  );
  const storedRows = new Map(rows.map(({ key, row }) => [key, row]));
  for (const [key, columns] of expectedRows) {
    const row = storedRows.get(key);
    if (row === undefined || columns === null) {
      if (row !== undefined || columns !== null) {
        ledger.recordViolation(
          `Wrong effect: ${key} is ${row ? 'unexpected' : 'missing'}`,
        );
      }
      continue;
    }
    // A grouped task notification becomes unread again when another task joins it.
    if (
      key.startsWith('notification/') &&
      String(row.kind).startsWith('task_')
    ) {
      continue;
    }
    for (const [column, expected] of Object.entries(columns)) {
      if (
        expected === NOT_NULL
          ? row[column] === null
          : !isDeepStrictEqual(row[column], expected)
      ) {
        ledger.recordViolation(
          `Wrong effect: ${key} has ${column}=${JSON.stringify(row[column])}, expected ${JSON.stringify(expected)}`,
        );
      }
    }
  }
}
