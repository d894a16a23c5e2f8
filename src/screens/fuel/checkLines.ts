import {
  formatBurnRate,
  formatHours,
  formatLevel,
} from '../../components/fuel/formatFigures';
import type { FillCheck, FillCheckCode, FuelFill } from '../../types/fuel';
import {
  formatDistance,
  formatLitres,
  formatNumber,
  formatQuantity,
} from '../../utils/formatText';
import { describeFillFlag } from './flagMessages';

export interface CheckLine {
  code: FillCheckCode;
  outcome: FillCheck['outcome'];
  summary: string;
  arithmetic?: string;
}

type Wording = Pick<CheckLine, 'summary' | 'arithmetic'>;

const OUTCOME_ORDER = ['failed', 'passed', 'skipped'];

const CHECK_NAMES: Record<FillCheckCode, string> = {
  level_mismatch: 'Levels against litres',
  hour_meter_decreased: 'Hour meter against the previous fill',
  distance_exceeded: 'Distance from the site',
  location_mocked: 'Simulated position',
  exceeds_capacity: 'Room in the tank',
  hour_meter_exceeds_elapsed: 'Hour meter against the clock',
  receipt_missing: 'Receipt',
  site_archived: 'Site in service',
  duplicate_receipt: 'Receipt against other fills',
  opening_level_mismatch: 'Level against the generator’s use',
  sensor_mismatch: 'Tank sensor',
};

const SKIP_REASONS: Record<NonNullable<FillCheck['skipReason']>, string> = {
  no_tank: 'the site has no tank',
  no_previous_fill: 'there is no earlier fill',
  no_burn_rate: 'the site has no burn rate',
  hour_meter_unusable: 'the hour meter went down',
  awaiting_receipt: 'the photo has not arrived yet',
  no_sensor_data: 'no usable sensor data around the fill',
};

function formatPoints(points: number): string {
  return formatQuantity(points, 'points', 1);
}

function describeEvaluatedCheck(check: FillCheck, fill: FuelFill): Wording {
  const observed = check.observed ?? 0;
  const expected = check.expected ?? 0;
  const tolerance = check.tolerance ?? 0;
  const hasPassed = check.outcome === 'passed';
  const litres = formatLitres(fill.litres, 1);
  // Computed from whole litres, so that the displayed figures add up.
  const lowerLimitLitres = Math.max(
    0,
    Math.round(expected) - Math.round(tolerance),
  );
  const describeOutcome = (passedSummary: string): Wording => ({
    summary: hasPassed ? passedSummary : describeFillFlag(check.code, fill),
  });

  switch (check.code) {
    case 'level_mismatch':
      return {
        summary: `Levels ${formatLevel(fill.levelBeforePct)} → ${formatLevel(fill.levelAfterPct)} ${hasPassed ? 'match' : 'do not match'} ${litres}`,
        arithmetic: `Rise ${formatPoints(observed)}; ${litres} ÷ ${formatLitres(fill.tankCapacityL)} = ${formatPoints(expected)}, ±${formatNumber(tolerance)} allowed`,
      };
    case 'hour_meter_decreased':
      return {
        summary: `Hour meter ${formatHours(observed)}, after ${formatHours(expected)}`,
      };
    case 'distance_exceeded':
      return {
        summary: `Recorded ${formatDistance(observed)} from the site`,
        arithmetic: `Up to ${formatDistance(expected)} allowed`,
      };
    case 'exceeds_capacity':
      return fill.tankCapacityL > 0
        ? {
            summary: `${litres} ${hasPassed ? 'fits' : 'does not fit'} in the tank`,
            arithmetic: `${formatLitres(expected)} free + ${formatLitres(tolerance)} allowed = ${formatLitres(expected + tolerance)}`,
          }
        : { summary: describeFillFlag(check.code, fill) };
    case 'hour_meter_exceeds_elapsed':
      return {
        summary: `Generator ran ${formatHours(observed)} since the previous fill`,
        arithmetic: `${formatHours(expected)} passed + ${formatHours(tolerance)} allowed = ${formatHours(expected + tolerance)}`,
      };
    case 'opening_level_mismatch': {
      const {
        previousLevelLitres = 0,
        runHours = 0,
        burnRateLph = 0,
      } = check.operands;
      return {
        summary: `Level before ${formatLitres(observed)}, expected ${formatLitres(lowerLimitLitres)} or more`,
        arithmetic: `${formatLitres(previousLevelLitres)} after the previous fill − ${formatHours(runHours)} × ${formatBurnRate(burnRateLph)} = ${formatLitres(expected)}, less ${formatLitres(tolerance)} allowed`,
      };
    }
    case 'sensor_mismatch':
      return {
        summary: `Sensor rise ${formatLitres(observed)}, expected ${formatLitres(lowerLimitLitres)} or more`,
        arithmetic: `${litres} recorded − ${formatLitres(tolerance)} allowed for sensor error`,
      };
    case 'location_mocked':
      return describeOutcome('Position not reported as simulated');
    case 'receipt_missing':
      return describeOutcome('Receipt received');
    case 'duplicate_receipt':
      return describeOutcome('Receipt photo not used for another fill');
    case 'site_archived':
      return describeOutcome('Site in service');
  }
}

/** The server's checks of `fill` with their arithmetic, failed ones first. */
export function listCheckLines(fill: FuelFill): CheckLine[] {
  return fill.checks
    .map(check => ({
      code: check.code,
      outcome: check.outcome,
      ...(check.skipReason
        ? {
            summary: CHECK_NAMES[check.code],
            arithmetic: `Not checked: ${SKIP_REASONS[check.skipReason]}`,
          }
        : describeEvaluatedCheck(check, fill)),
    }))
    .sort(
      (left, right) =>
        OUTCOME_ORDER.indexOf(left.outcome) -
        OUTCOME_ORDER.indexOf(right.outcome),
    );
}
