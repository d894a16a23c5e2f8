import type { Health, HealthBand, HealthDeduction } from '../../rules/health';
import type { Tone } from '../../theme';
import type { Site } from '../../types/records';
import { formatRelativeTime } from '../../utils/formatTime';

export const HEALTH_TONES: Record<HealthBand, Tone> = {
  good: 'success',
  fair: 'major',
  poor: 'critical',
};

export const HEALTH_TITLES: Record<HealthBand, string> = {
  good: 'Healthy',
  fair: 'Needs attention',
  poor: 'At risk',
};

function formatDeduction({ cause, points }: HealthDeduction): string {
  return `−${points}\u00a0${cause === 'noData' ? 'no\u00a0data' : cause}`;
}

/** "−25 critical · −6 minor · −20 no data". A line never ends inside one deduction. */
export function formatDeductions({ deductions }: Health): string {
  return deductions.map(formatDeduction).join(' · ') || 'No open alarms';
}

export function formatLastData({ lastDataAt }: Site, nowMs: number): string {
  return lastDataAt === null
    ? 'None yet'
    : formatRelativeTime(lastDataAt, nowMs);
}
