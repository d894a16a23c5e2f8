import {
  applyChanges,
  getTable,
  replayMutations,
  type Tables,
} from '../../src/rules/tables';
import { UNASSIGNED_TICKET_NUMBER } from '../../src/rules/tickets';
import type { Mutation } from '../../src/types/mutations';
import type {
  EntityName,
  EntityRecord,
  RecordChange,
} from '../../src/types/records';
import { createEmitter } from '../../src/utils/emitter';

interface LoggedChange extends RecordChange {
  sequence: number;
}

export interface ChangePage {
  changes: RecordChange[];
  cursor: string;
  hasMore: boolean;
  resetRequired: boolean;
}

/** Records and their change log. Mutations take effect through the app's own reducers. */
export class MemoryDatabase {
  /** The applied mutations, in order. */
  readonly mutations: Mutation[] = [];
  readonly changeEvents = createEmitter<void>();
  pageSize = 500;

  private tables: Tables = {};
  /** One row per record, in sequence order. */
  private readonly log = new Map<string, LoggedChange>();
  private readonly appliedIds = new Set<string>();
  private sequence = 0;
  private epoch = 1;
  private lastTicketNumber = 1000;

  getRecord<E extends EntityName>(
    entity: E,
    id: string,
  ): EntityRecord<E> | undefined {
    return getTable(this.tables, entity).get(id);
  }

  listRecords<E extends EntityName>(entity: E): readonly EntityRecord<E>[] {
    return getTable(this.tables, entity).getValues();
  }

  put<E extends EntityName>(entity: E, record: EntityRecord<E>): void {
    this.commit(applyChanges(this.tables, [{ entity, id: record.id, record }]));
  }

  remove(entity: EntityName, id: string): void {
    this.commit(applyChanges(this.tables, [{ entity, id, record: null }]));
  }

  /** Invalidates every cursor, and discards removals, as a database restore does. */
  rotateEpoch(): void {
    this.epoch += 1;
    this.log.forEach((change, key) => {
      if (change.record === null) {
        this.log.delete(key);
      }
    });
  }

  protected isApplied(mutationId: string): boolean {
    return this.appliedIds.has(mutationId);
  }

  protected applyMutation(mutation: Mutation, userId: string): void {
    this.commit(replayMutations(this.tables, [mutation], userId));
    this.appliedIds.add(mutation.id);
    this.mutations.push(mutation);
    const ticket = this.getRecord('ticket', mutation.payload.id);
    if (ticket?.number === UNASSIGNED_TICKET_NUMBER) {
      this.lastTicketNumber += 1;
      this.put('ticket', { ...ticket, number: this.lastTicketNumber });
    }
  }

  /** Every user sees every record, except other users' notifications. */
  protected readChanges(cursor: string | null, userId: string): ChangePage {
    const [epoch, since = 0] = cursor?.split(':').map(Number) ?? [this.epoch];
    if (epoch !== this.epoch) {
      const start = `${this.epoch}:0`;
      return { changes: [], cursor: start, hasMore: true, resetRequired: true };
    }
    const rows = [...this.log.values()].filter(
      ({ sequence, entity, id }) =>
        sequence > since &&
        (entity !== 'notification' ||
          (this.getRecord(entity, id)?.userId ?? userId) === userId),
    );
    const page = rows.slice(0, this.pageSize);
    return {
      changes: page.map(({ entity, id, record }) => ({ entity, id, record })),
      cursor: `${this.epoch}:${page.at(-1)?.sequence ?? since}`,
      hasMore: rows.length > page.length,
      resetRequired: false,
    };
  }

  private commit(tables: Tables): void {
    for (const entity of Object.keys(tables) as EntityName[]) {
      const differences = getTable(tables, entity).listDifferences(
        getTable(this.tables, entity),
      );
      for (const { previous, next } of differences) {
        const { id } = (next ?? previous) as EntityRecord;
        const key = `${entity}/${id}`;
        const sequence = ++this.sequence;
        this.log.delete(key);
        this.log.set(key, { entity, id, record: next ?? null, sequence });
      }
    }
    this.tables = tables;
    this.changeEvents.emit();
  }
}
