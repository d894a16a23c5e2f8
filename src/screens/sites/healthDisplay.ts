import type { Health, HealthBand, HealthDeduction } from '../../rules/health';
import type { Tone } from '../../theme';
import type { Site } from '../../types/records';
import { formatCount } from '../../utils/formatText';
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

function formatDeductionCause({ cause, count }: HealthDeduction): string {
  if (cause === 'noData') {
    return 'no recent data';
  }
  return count === 1
    ? `${cause} alarm`
    : `for ${formatCount(count, `${cause} alarm`)}`;
}

/** "−25 critical alarm · −6 for 2 minor alarms". */
export function formatDeductions({ deductions }: Health): string {
  if (deductions.length === 0) {
    return 'No open alarms';
  }
  return deductions
    .map(
      deduction =>
        `−${deduction.points}\u00a0${formatDeductionCause(deduction)}`,
    )
    .join(' · ');
}

export function formatLastData({ lastDataAt }: Site, nowMs: number): string {
  return lastDataAt === null
    ? 'None yet'
    : formatRelativeTime(lastDataAt, nowMs);
}
