import {
  formatHours,
  formatKwh,
  formatLevel,
  formatVolts,
} from '../../components/fuel/formatFigures';
import { getShortfallLitres } from '../../rules/fuelLosses';
import { isFuelFill } from '../../rules/validation';
import type {
  FillCheckCode,
  FuelFill,
  ReadingFlag,
  ValidatedRecord,
} from '../../types/fuel';
import { MINUTE_MS } from '../../utils/durations';
import { formatDistance, formatLitres } from '../../utils/formatText';
import { formatDuration } from '../../utils/formatTime';

/** Technicians read these too, so none of them names the value that would have passed. */
export function describeFillFlag(code: FillCheckCode, fill: FuelFill): string {
  switch (code) {
    case 'level_mismatch':
      return `The levels, ${formatLevel(fill.levelBeforePct)} → ${formatLevel(fill.levelAfterPct)}, do not match ${formatLitres(fill.litres, 1)}.`;
    case 'hour_meter_decreased':
      return 'The hour meter is lower than at the previous fill.';
    case 'distance_exceeded':
      return `Recorded ${formatDistance(fill.distanceM)} from the site.`;
    case 'location_mocked':
      return 'The phone reported a simulated position.';
    case 'exceeds_capacity':
      return fill.tankCapacityL > 0
        ? `The tank had no room for ${formatLitres(fill.litres, 1)}.`
        : 'The site has no tank on record.';
    case 'hour_meter_exceeds_elapsed':
      return 'The hour meter rose faster than the clock since the previous fill.';
    case 'receipt_missing':
      return 'The receipt photo has not arrived after 3 days.';
    case 'site_archived':
      return 'The site was deleted before this fill arrived.';
    case 'duplicate_receipt':
      return 'The same receipt photo was used for another fill.';
    case 'opening_level_mismatch':
      return 'The level before the fill is lower than the generator’s use explains.';
    case 'sensor_mismatch':
      return fill.measuredLitres === null
        ? 'The tank sensor rose by less than recorded.'
        : `The tank sensor rose by ${formatLitres(fill.measuredLitres)}: ${formatLitres(getShortfallLitres(fill))} less than recorded.`;
  }
}

function describeReadingFlag({
  code,
  observed,
  expected,
}: ReadingFlag): string {
  switch (code) {
    case 'grid_kwh_decreased':
      return `The grid meter fell from ${formatKwh(expected)} to ${formatKwh(observed)}.`;
    case 'run_hours_decreased':
      return `The generator hours fell from ${formatHours(expected)} to ${formatHours(observed)}.`;
    case 'run_hours_exceed_elapsed':
      return `The generator shows ${formatHours(observed)}, but the time since the last reading allows at most ${formatHours(expected)}.`;
    case 'fuel_level_out_of_range':
      return `A fuel level of ${formatLevel(observed)} is outside 0–100%.`;
    case 'battery_voltage_out_of_range':
      return `A battery voltage of ${formatVolts(observed)} is beyond the ${formatVolts(expected)} limit.`;
    case 'time_in_future':
      return `Its time was ${formatDuration(observed * MINUTE_MS)} in the future when it arrived.`;
    case 'distance_exceeded':
      return `Recorded ${formatDistance(observed)} from the site; the limit is ${formatDistance(expected)}.`;
  }
}

/** One sentence for each failed check. */
export function listFlagMessages(record: ValidatedRecord): string[] {
  return isFuelFill(record)
    ? record.flags.map(flag => describeFillFlag(flag.code, record))
    : record.flags.map(describeReadingFlag);
}
