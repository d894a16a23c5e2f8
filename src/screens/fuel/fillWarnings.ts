import type { z } from 'zod';
import { checkFill } from '../../rules/fillChecks';
import type { fillSchema } from '../../rules/fuelForms';
import { hasTank } from '../../rules/tank';
import type { FillCheckCode } from '../../types/fuel';
import type { Site } from '../../types/records';
import { parseNumberOrNull } from '../../utils/parseNumber';

export type FillFormInput = z.input<typeof fillSchema>;
export type FillWarnings = Partial<Record<FillCheckCode, string>>;

// None names the value that would pass: the form must not teach how to avoid a review.
const WARNINGS: FillWarnings = {
  level_mismatch: 'The levels do not match the litres.',
  hour_meter_decreased: 'The hour meter is lower than at the last fill.',
  distance_exceeded: 'You are not at the site.',
};

/** What the typed figures would be flagged for, as far as the phone can tell. */
export function getFillWarnings(
  input: FillFormInput,
  site: Site,
  evidence: { previousHourMeter: number | null; distanceM: number | null },
): FillWarnings {
  const flags = checkFill({
    ...evidence,
    tankCapacityL: site.tankCapacityL,
    litres: parseNumberOrNull(input.litres),
    levelBeforePct: parseNumberOrNull(input.levelBeforePct),
    levelAfterPct: parseNumberOrNull(input.levelAfterPct),
    hourMeter: parseNumberOrNull(input.hourMeter),
  });
  return {
    ...Object.fromEntries(flags.map(({ code }) => [code, WARNINGS[code]])),
    ...(!hasTank(site) && {
      exceeds_capacity: 'This site has no tank on record.',
    }),
  };
}
