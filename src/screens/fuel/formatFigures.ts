import {
  needsRefuelSoon,
  URGENT_REFUEL_DAYS,
  type TankStatus,
} from '../../rules/tank';
import type { Tone } from '../../theme';
import type { ValidatedRecord } from '../../types/fuel';
import { formatSiteLabel } from '../../utils/formatSite';
import { formatCount, formatNumber } from '../../utils/formatText';

export function formatHours(hours: number): string {
  return `${formatNumber(hours, 1)} h`;
}

export function formatKwh(energyKwh: number): string {
  return `${formatNumber(energyKwh, 1)} kWh`;
}

export function formatVolts(volts: number): string {
  return `${formatNumber(volts, 1)} V`;
}

export function formatBurnRate(burnRateLph: number): string {
  return `${formatNumber(burnRateLph, 2)} L/h`;
}

/** Keeps one decimal, so that a check's arithmetic adds up. */
export function formatLevel(levelPct: number): string {
  return `${formatNumber(levelPct, 1)}%`;
}

/** "10 days", or "<1 day". */
export function formatDaysLeft(daysLeft: number): string {
  return daysLeft < 1 ? '<1 day' : formatCount(Math.round(daysLeft), 'day');
}

export function getTankTone(
  tank: TankStatus,
): Extract<Tone, 'critical' | 'major' | 'success'> {
  if (tank.daysLeft !== null && tank.daysLeft <= URGENT_REFUEL_DAYS) {
    return 'critical';
  }
  return needsRefuelSoon(tank) ? 'major' : 'success';
}

/** Uses the record's own copy of the name, which outlives a deleted site. */
export function formatRecordSite(record: ValidatedRecord): string {
  return formatSiteLabel({ code: record.siteCode, name: record.siteName });
}
