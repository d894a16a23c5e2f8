import { getTable, type Tables } from '../../../src/rules/tables';
import type { MutationType, PayloadOf } from '../../../src/types/mutations';
import type {
  EntityName,
  EntityRecord,
  PhotoOwnerType,
  User,
} from '../../../src/types/records';
import type { ChecklistItemInput } from '../../../src/types/tasks';
import type { Random } from '../random';

export const POSITION = { lat: 6.6018, lng: 3.3515 };

export interface PlannedPhoto {
  id: string;
  ownerType: PhotoOwnerType;
  ownerId: string;
}

/** What one user sees and remembers when choosing an action. */
export class GeneratorContext {
  readonly photos: PlannedPhoto[] = [];

  constructor(
    readonly random: Random,
    readonly user: User,
    private readonly tables: Tables,
    /** The checklist version of each run that this user has started, by task id. */
    readonly runVersionIds: Map<string, string> = new Map(),
  ) {}

  get isSupervisor(): boolean {
    return this.user.role === 'supervisor';
  }

  getRecord<E extends EntityName>(
    entity: E,
    id: string,
  ): EntityRecord<E> | undefined {
    return getTable(this.tables, entity).get(id);
  }

  /** The order avoids ids where it can, because the server's are not seeded. */
  listRecords<E extends EntityName>(
    entity: E,
    matches: (record: EntityRecord<E>) => boolean = () => true,
  ): EntityRecord<E>[] {
    const getSortKey = (record: Record<string, unknown>) =>
      [
        record.email,
        record.code,
        record.title,
        record.name,
        record.dueOn,
        record.id,
      ].join();
    return getTable(this.tables, entity)
      .getValues()
      .filter(matches)
      .sort((left, right) => getSortKey(left).localeCompare(getSortKey(right)));
  }

  pickRecord<E extends EntityName>(
    entity: E,
    matches?: (record: EntityRecord<E>) => boolean,
  ): EntityRecord<E> | undefined {
    return this.random.pickItem(this.listRecords(entity, matches));
  }

  pickTechnicianId(): string | undefined {
    return this.pickRecord('user', user => user.role === 'technician')?.id;
  }

  pickOptionalAssetId(siteId: string): string | undefined {
    return this.random.getBoolean()
      ? this.pickRecord('asset', asset => asset.siteId === siteId)?.id
      : undefined;
  }

  /** Unique text, by which the effect of one action is recognised. */
  createText(): string {
    return this.random.createId().slice(0, 13);
  }

  planPhoto(ownerType: PhotoOwnerType, ownerId: string): string {
    const id = this.random.createId();
    this.photos.push({ id, ownerType, ownerId });
    return id;
  }

  planOptionalPhotos(ownerType: PhotoOwnerType, ownerId: string): string[] {
    return this.random.getBoolean() ? [this.planPhoto(ownerType, ownerId)] : [];
  }
}

/** Returns a payload that the app's screens would allow, or undefined if they offer none. */
export type Generator<T extends MutationType> = (
  context: GeneratorContext,
) => PayloadOf<T> | undefined;

export type Generators<Entity extends string = string> = {
  [T in Extract<MutationType, `${Entity}.${string}`>]: Generator<T>;
};

export function restrictToSupervisors<Payload>(
  generate: (context: GeneratorContext) => Payload | undefined,
) {
  return (context: GeneratorContext) =>
    context.isSupervisor ? generate(context) : undefined;
}

export function toTarget(
  record: { id: string } | undefined,
): { id: string } | undefined {
  return record && { id: record.id };
}

/** Each version has its own item ids, so answers checked against another version are refused. */
export function buildItems(prefix: string): ChecklistItemInput[] {
  return [
    { id: `${prefix}-notes`, label: 'Notes', kind: 'text', required: true },
  ];
}
