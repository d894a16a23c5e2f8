import { z } from 'zod';
import type { Site } from '../types/records';
import { UserFacingError } from '../utils/errors';
import {
  choiceField,
  createNumberField,
  createOptionalNumberField,
  createRequiredTextField,
} from './formFields';

/** A higher voltage, of either polarity, is saved and flagged. */
export const MAX_PLAUSIBLE_BATTERY_V = 70;
const MAX_FILL_LITRES = 1_000_000;
export const MAX_HOUR_METER = 10_000_000;
const MAX_MEASURE_VALUE = 1e12;
const LEVEL_RANGE = { min: 0, max: 100 };

export const fillSchema = z.object({
  siteId: choiceField('Choose a site'),
  litres: createNumberField({
    requiredMessage: 'Enter the litres delivered',
    max: MAX_FILL_LITRES,
  }).refine(litres => litres > 0, 'Enter more than 0 litres'),
  levelBeforePct: createNumberField({
    requiredMessage: 'Enter the level',
    ...LEVEL_RANGE,
  }),
  levelAfterPct: createNumberField({
    requiredMessage: 'Enter the level',
    ...LEVEL_RANGE,
  }),
  hourMeter: createNumberField({
    requiredMessage: 'Enter the hour meter',
    min: 0,
    max: MAX_HOUR_METER,
  }),
  receiptPhotoId: choiceField('Take a photo of the receipt'),
});

export const readingSchema = z
  .object({
    siteId: choiceField('Choose a site'),
    assetId: z.string().nullable(),
    gridKwh: createOptionalNumberField({ min: 0, max: MAX_MEASURE_VALUE }),
    dgRunHours: createOptionalNumberField({ min: 0, max: MAX_HOUR_METER }),
    batteryV: createOptionalNumberField({
      min: -MAX_MEASURE_VALUE,
      max: MAX_MEASURE_VALUE,
    }),
    fuelLevelPct: createOptionalNumberField(LEVEL_RANGE),
  })
  .refine(
    ({ gridKwh, dgRunHours, batteryV, fuelLevelPct }) =>
      [gridKwh, dgRunHours, batteryV, fuelLevelPct].some(
        value => value !== null,
      ),
    { path: ['gridKwh'], message: 'Enter at least one value' },
  );

export const rejectionSchema = z.object({
  reason: createRequiredTextField('Say why you are rejecting it'),
});

/** The chosen site can be deleted or reassigned while the form is open. */
export function assertSiteAvailable(site: Site | undefined): void {
  if (site === undefined) {
    throw new UserFacingError(
      'That site is no longer available. Choose another.',
    );
  }
}
