import type { Tone } from '../../theme';
import type { AuditResult } from '../../types/tasks';

export const AUDIT_RESULTS: Record<
  AuditResult,
  { value: AuditResult; label: string; tone: Tone }
> = {
  verified: { value: 'verified', label: 'Verified', tone: 'success' },
  faulty: { value: 'faulty', label: 'Faulty', tone: 'major' },
  missing: { value: 'missing', label: 'Missing', tone: 'critical' },
};

export function formatDuplicateWarning(siteCode: string): string {
  return `This serial is also registered at ${siteCode}`;
}
