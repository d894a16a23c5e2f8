import type { IntegrationClient } from '../server/apiClient';
import { getInitialState, type SiteModel, type SiteState } from './model';
import { getRandomNumber, roundNumber } from './random';
import { HOUR_MS, formatTimestamp } from './time';

const READING_BATCH_SIZE = 1_000;
const LEVEL_NOISE_POINTS = 0.5;

export interface Reading {
  siteCode: string;
  at: string;
  gridKwh: number;
  batteryV: number;
  dgRunHours?: number;
  fuelLevelPct?: number;
}

function isInOutage({ outage }: SiteModel, hoursAgo: number): boolean {
  return (
    outage !== undefined &&
    hoursAgo < outage.startHoursAgo &&
    hoursAgo > (outage.endHoursAgo ?? -Infinity)
  );
}

export function getLevelPct(site: SiteModel, volumeL: number): number {
  return (volumeL / site.tankCapacityL) * 100;
}

function buildReading(
  site: SiteModel,
  state: SiteState,
  elapsedMs: number,
): Reading {
  const key = `${site.code} ${elapsedMs}`;
  const reading: Reading = {
    siteCode: site.code,
    at: formatTimestamp(state.time),
    gridKwh: roundNumber(state.gridKwh, 1),
    batteryV: roundNumber(getRandomNumber(`${key} battery`, 53.2, 54.2), 1),
  };
  if (site.tankCapacityL > 0) {
    reading.dgRunHours = state.runHours;
  }
  if (site.hasLevelSensor) {
    const noise = getRandomNumber(
      `${key} level`,
      -LEVEL_NOISE_POINTS,
      LEVEL_NOISE_POINTS,
    );
    reading.fuelLevelPct = roundNumber(
      getLevelPct(site, state.volumeL) + noise,
      1,
    );
  }
  return reading;
}

/** Returns what the site's controller reports for `states`. */
export function buildReadings(
  site: SiteModel,
  seededAt: number,
  states: SiteState[],
): Reading[] {
  const originTime = getInitialState(site, seededAt).time;
  return states
    .filter(({ time }) => (time - originTime) % site.sampleIntervalMs === 0)
    .filter(({ time }) => !isInOutage(site, (seededAt - time) / HOUR_MS))
    .map(state => buildReading(site, state, state.time - originTime));
}

export async function postReadings(
  integration: IntegrationClient,
  readings: Reading[],
): Promise<void> {
  for (let start = 0; start < readings.length; start += READING_BATCH_SIZE) {
    await integration.postReadings(
      readings.slice(start, start + READING_BATCH_SIZE),
    );
  }
}
