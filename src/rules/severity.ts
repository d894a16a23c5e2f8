import type { Severity } from '../types/records';

export type SeverityCounts = Record<Severity, number>;

/** Most severe first. */
export const SEVERITIES = ['critical', 'major', 'minor'] as const;

export const SEVERITY_LABELS: Record<Severity, string> = {
  critical: 'Critical',
  major: 'Major',
  minor: 'Minor',
};

const SEVERITY_RANKS: SeverityCounts = { critical: 0, major: 1, minor: 2 };

/** Orders the most severe first. */
export function compareSeverities(left: Severity, right: Severity): number {
  return SEVERITY_RANKS[left] - SEVERITY_RANKS[right];
}

export function countBySeverity(
  records: readonly { severity: Severity }[],
): SeverityCounts {
  const counts = { critical: 0, major: 0, minor: 0 };
  for (const { severity } of records) {
    counts[severity] += 1;
  }
  return counts;
}
