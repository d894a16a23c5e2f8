/** The fill checks that need no server data. The server repeats them and adds its own. */
import type { FillFlag, FuelFill } from '../types/fuel';
import { sortNewestFirst } from '../utils/arrays';
import { MAX_SITE_DISTANCE_M } from './distance';

const LEVEL_TOLERANCE_POINTS = 10;
// Keeps a value that is exactly on a limit from failing through floating-point error.
const EPSILON = 1e-9;

/** A check with a null input is skipped, so that a form can be checked while it is incomplete. */
export interface FillCheckInput {
  tankCapacityL: number;
  litres: number | null;
  levelBeforePct: number | null;
  levelAfterPct: number | null;
  hourMeter: number | null;
  previousHourMeter: number | null;
  distanceM: number | null;
}

function checkLevelRise({
  tankCapacityL,
  litres,
  levelBeforePct,
  levelAfterPct,
}: FillCheckInput): FillFlag | null {
  if (
    tankCapacityL <= 0 ||
    litres === null ||
    levelBeforePct === null ||
    levelAfterPct === null
  ) {
    return null;
  }
  const observed = levelAfterPct - levelBeforePct;
  const expected = (litres / tankCapacityL) * 100;
  return Math.abs(observed - expected) > LEVEL_TOLERANCE_POINTS + EPSILON
    ? { code: 'level_mismatch', observed, expected }
    : null;
}

function checkHourMeter({
  hourMeter: observed,
  previousHourMeter: expected,
}: FillCheckInput): FillFlag | null {
  return observed !== null && expected !== null && observed < expected
    ? { code: 'hour_meter_decreased', observed, expected }
    : null;
}

function checkDistance({ distanceM }: FillCheckInput): FillFlag | null {
  return distanceM !== null && distanceM > MAX_SITE_DISTANCE_M + EPSILON
    ? {
        code: 'distance_exceeded',
        observed: distanceM,
        expected: MAX_SITE_DISTANCE_M,
      }
    : null;
}

export function checkFill(input: FillCheckInput): FillFlag[] {
  return [
    checkLevelRise(input),
    checkHourMeter(input),
    checkDistance(input),
  ].filter(flag => flag !== null);
}

/** The hour meter of the latest of `siteFills` before `timeMs` that is not rejected. */
export function findPreviousHourMeter(
  siteFills: readonly FuelFill[],
  timeMs = Infinity,
): number | null {
  const previousFill = sortNewestFirst(siteFills).find(
    fill => fill.validation !== 'rejected' && Date.parse(fill.at) <= timeMs,
  );
  return previousFill?.hourMeter ?? null;
}
