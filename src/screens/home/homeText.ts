import { format } from 'date-fns/format';
import type { SiteSummary } from '../../redux/sites/selectors';
import { SEVERITIES } from '../../rules/severity';
import type { Region, User } from '../../types/records';
import { formatCount, getFirstName } from '../../utils/formatText';
import { formatDuration } from '../../utils/formatTime';

function getDayPeriod(hour: number): string {
  if (hour < 12) {
    return 'morning';
  }
  return hour < 17 ? 'afternoon' : 'evening';
}

/** "Good morning, Ada", by the device's time zone. */
export function formatGreeting(user: User, nowMs: number): string {
  return `Good ${getDayPeriod(new Date(nowMs).getHours())}, ${getFirstName(user.name)}`;
}

/** A supervisor's regions, or a technician's date: "Lagos Mainland", "Monday 11 January". */
export function formatScope(
  user: User,
  regions: readonly Region[],
  nowMs: number,
): string {
  const ownRegions = regions.filter(
    region => user.isAdmin || user.regionIds.includes(region.id),
  );
  const [firstRegion] = ownRegions;
  if (user.role === 'technician' || firstRegion === undefined) {
    return format(nowMs, 'EEEE d MMMM');
  }
  return ownRegions.length === 1
    ? firstRegion.name
    : formatCount(ownRegions.length, 'region');
}

/** "2 critical · 1 minor · no data for 7 h". */
export function formatHealthCauses(
  { site, alarmCounts, hasNoData }: SiteSummary,
  nowMs: number,
): string {
  const causes = SEVERITIES.filter(severity => alarmCounts[severity] > 0).map(
    severity => `${alarmCounts[severity]} ${severity}`,
  );
  if (hasNoData) {
    const elapsedMs = nowMs - Date.parse(site.lastDataAt ?? site.createdAt);
    causes.push(`no data for ${formatDuration(elapsedMs)}`);
  }
  return causes.join(' · ');
}
