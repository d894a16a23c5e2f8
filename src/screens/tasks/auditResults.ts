import type { Tone } from '../../theme';
import type { Asset } from '../../types/records';
import type { AuditResult } from '../../types/tasks';

export const AUDIT_RESULTS: Record<
  AuditResult,
  { value: AuditResult; label: string; tone: Tone }
> = {
  verified: { value: 'verified', label: 'Verified', tone: 'success' },
  faulty: { value: 'faulty', label: 'Faulty', tone: 'major' },
  missing: { value: 'missing', label: 'Missing', tone: 'critical' },
};

/** "Huawei · RX-2041": what the auditor compares with the nameplate. */
export function formatNameplate({
  make,
  serial,
}: Pick<Asset, 'make' | 'serial'>): string {
  return [make, serial || 'No serial'].filter(Boolean).join(' · ');
}

export function formatDuplicateWarning(siteCode: string): string {
  return `This serial is also registered at ${siteCode}`;
}
