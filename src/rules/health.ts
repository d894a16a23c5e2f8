import type { Severity, Site } from '../types/records';
import { sumBy } from '../utils/arrays';
import { HOUR_MS } from '../utils/durations';
import { SEVERITIES, type SeverityCounts } from './severity';

export type HealthBand = 'good' | 'fair' | 'poor';

export interface HealthDeduction {
  cause: Severity | 'noData';
  count: number;
  points: number;
}

export interface Health {
  score: number;
  band: HealthBand;
  deductions: HealthDeduction[];
}

const NO_DATA_THRESHOLD_MS = 6 * HOUR_MS;
const NO_DATA_POINTS = 20;
const ALARM_POINTS: SeverityCounts = { critical: 25, major: 10, minor: 3 };

function getHealthBand(score: number): HealthBand {
  if (score >= 80) {
    return 'good';
  }
  return score >= 60 ? 'fair' : 'poor';
}

/** Returns the time from which the site counts as sending no data. */
export function getNoDataTimeMs(
  site: Pick<Site, 'lastDataAt' | 'createdAt'>,
): number {
  return Date.parse(site.lastDataAt ?? site.createdAt) + NO_DATA_THRESHOLD_MS;
}

export function calculateHealth(
  openAlarmCounts: SeverityCounts,
  hasNoData: boolean,
): Health {
  const deductions: HealthDeduction[] = [];
  for (const severity of SEVERITIES) {
    const count = openAlarmCounts[severity];
    if (count > 0) {
      const points = count * ALARM_POINTS[severity];
      deductions.push({ cause: severity, count, points });
    }
  }
  if (hasNoData) {
    deductions.push({ cause: 'noData', count: 1, points: NO_DATA_POINTS });
  }
  const totalPoints = sumBy(deductions, ({ points }) => points);
  const score = Math.max(0, 100 - totalPoints);
  return { score, band: getHealthBand(score), deductions };
}
