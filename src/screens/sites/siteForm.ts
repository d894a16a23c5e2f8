import { z } from 'zod';
import {
  choiceField,
  createCodeField,
  createNameField,
  createNumberField,
  createOptionalNumberField,
} from '../../rules/formFields';
import type { Site } from '../../types/records';

const MIN_TANK_CAPACITY_L = 10;
const MAX_TANK_CAPACITY_L = 1_000_000;
const MAX_BURN_RATE_LPH = 1_000;

/** Null is a coordinate that the user has not typed and the device has not supplied. */
function createCoordinateField(
  requiredMessage: string,
  limit: number,
): z.ZodType<number, string | null> {
  return z
    .string()
    .nullable()
    .transform(text => text ?? '')
    .pipe(createNumberField({ requiredMessage, min: -limit, max: limit }));
}

export const siteSchema = z
  .object({
    code: createCodeField('Enter the site code'),
    name: createNameField('Enter the site name'),
    regionId: choiceField('Choose a region'),
    technicianId: z.string().nullable(),
    lat: createCoordinateField('Enter the latitude', 90),
    lng: createCoordinateField('Enter the longitude', 180),
    tankCapacityL: createOptionalNumberField({
      min: 0,
      max: MAX_TANK_CAPACITY_L,
    })
      .transform(litres => litres ?? 0)
      .refine(
        litres => litres === 0 || litres >= MIN_TANK_CAPACITY_L,
        `Enter ${MIN_TANK_CAPACITY_L} or more, or leave it empty`,
      ),
    burnRateLph: createOptionalNumberField({ max: MAX_BURN_RATE_LPH }).refine(
      rate => rate === null || rate > 0,
      'Enter more than 0, or leave it empty',
    ),
  })
  .refine(({ lat, lng }) => lat !== 0 || lng !== 0, {
    path: ['lat'],
    message: "0, 0 is not a site's position",
  });

export type SiteFormInput = z.input<typeof siteSchema>;
export type SiteFormOutput = z.output<typeof siteSchema>;

export function getSiteFormDefaults(
  site: Site | undefined,
  defaultRegionId: string | null,
): SiteFormInput {
  return {
    code: site?.code ?? '',
    name: site?.name ?? '',
    regionId: site?.regionId ?? defaultRegionId,
    technicianId: site?.technicianId ?? null,
    lat: site?.lat.toString() ?? null,
    lng: site?.lng.toString() ?? null,
    tankCapacityL: site?.tankCapacityL ? site.tankCapacityL.toString() : '',
    burnRateLph: site?.burnRateLph?.toString() ?? '',
  };
}
