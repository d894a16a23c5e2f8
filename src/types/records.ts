import type { components } from '../api/schema';

type Schemas = components['schemas'];
type Change = Schemas['Change'];

type RecordsByEntity = {
  [C in Change as C['entity']]: NonNullable<C['record']>;
};

export type EntityName = keyof RecordsByEntity;
export type EntityRecord<E extends EntityName = EntityName> =
  RecordsByEntity[E];

/** A null `record` is a removal. */
export interface RecordChange {
  entity: EntityName;
  id: string;
  record: EntityRecord | null;
}

export type Alarm = EntityRecord<'alarm'>;
export type Asset = EntityRecord<'asset'>;
export type Notification = EntityRecord<'notification'>;
export type Organisation = EntityRecord<'organisation'>;
export type Photo = EntityRecord<'photo'>;
export type Region = EntityRecord<'region'>;
export type Site = EntityRecord<'site'>;
export type Ticket = EntityRecord<'ticket'>;
export type TicketUpdate = EntityRecord<'ticketUpdate'>;
export type User = EntityRecord<'user'>;

export type LoginResponse = Schemas['LoginResponse'];
export type PhotoOwnerType = Photo['ownerType'];
export type Role = User['role'];
export type Severity = Alarm['severity'];
export type TicketStatus = Ticket['status'];
