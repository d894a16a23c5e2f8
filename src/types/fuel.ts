import type { components } from '../api/schema';
import type { EntityRecord } from './records';

export type FuelAudit = EntityRecord<'fuelAudit'>;
export type FuelFill = EntityRecord<'fuelFill'>;
export type FuelLoss = EntityRecord<'fuelLoss'>;
export type PowerReading = EntityRecord<'powerReading'>;
export type SiteConsumption = EntityRecord<'siteConsumption'>;

export type FillCheck = FuelFill['checks'][number];
export type FillFlag = FuelFill['flags'][number];
export type FillCheckCode = FillFlag['code'];
export type FillTrace = components['schemas']['FillTrace'];
export type Ledger = NonNullable<FuelAudit['ledger']>;
export type ReadingFlag = PowerReading['flags'][number];
export type Validation = FuelFill['validation'];

/** A record that a supervisor can approve or reject. */
export type ValidatedRecord = FuelFill | PowerReading;
