import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import {
  needsRefuelSoon,
  URGENT_REFUEL_DAYS,
  type TankStatus,
} from '../../rules/tank';
import type { Tone } from '../../theme';
import type { FuelLoss, PowerReading, ValidatedRecord } from '../../types/fuel';
import { formatSiteLabel } from '../../utils/formatSite';
import {
  formatDayCount,
  formatLitres,
  formatNumber,
  formatQuantity,
} from '../../utils/formatText';
import { formatTime } from '../../utils/formatTime';

export function formatHours(hours: number): string {
  return formatQuantity(hours, 'h', 1);
}

export function formatKwh(energyKwh: number): string {
  return formatQuantity(energyKwh, 'kWh', 1);
}

export function formatVolts(volts: number): string {
  return formatQuantity(volts, 'V', 1);
}

export function formatBurnRate(burnRateLph: number): string {
  return formatQuantity(burnRateLph, 'L/h', 2);
}

/** Keeps one decimal, so that a check's arithmetic adds up. */
export function formatLevel(levelPct: number): string {
  return `${formatNumber(levelPct, 1)}%`;
}

/** "10 days", or "<1 day". */
export function formatDaysLeft(daysLeft: number): string {
  return daysLeft < 1
    ? `<${formatDayCount(1)}`
    : formatDayCount(Math.round(daysLeft));
}

export function getTankTone(
  tank: TankStatus,
): Extract<Tone, 'critical' | 'major' | 'success'> {
  // Rounded as in the label, so that equal labels have equal colours.
  if (
    tank.daysLeft !== null &&
    Math.round(tank.daysLeft) <= URGENT_REFUEL_DAYS
  ) {
    return 'critical';
  }
  return needsRefuelSoon(tank) ? 'major' : 'success';
}

/** Uses the record's own copy of the name, which outlives a deleted site. */
export function formatRecordSite(record: ValidatedRecord): string {
  return formatSiteLabel({ code: record.siteCode, name: record.siteName });
}

/** "6 Jan", from a timestamp or a `YYYY-MM-DD` date. */
export function formatDayAndMonth(timestampOrDate: string): string {
  return format(parseISO(timestampOrDate), 'd MMM');
}

/** "52 L unexplained on 6 Jan, 02:00–02:30". */
export function formatLoss({ litres, startedAt, endedAt }: FuelLoss): string {
  const startDay = formatDayAndMonth(startedAt);
  const endDay = formatDayAndMonth(endedAt);
  const period =
    startDay === endDay
      ? `on ${startDay}, ${formatTime(startedAt)}–${formatTime(endedAt)}`
      : `between ${startDay}, ${formatTime(startedAt)} and ${endDay}, ${formatTime(endedAt)}`;
  return `${formatLitres(litres)} unexplained ${period}`;
}

/** The values that a reading has, each with its label. */
export function listMeasures(
  reading: PowerReading,
): { label: string; value: string }[] {
  const measures = [
    ['Grid', reading.gridKwh, formatKwh],
    ['Generator', reading.dgRunHours, formatHours],
    ['Battery', reading.batteryV, formatVolts],
    ['Fuel level', reading.fuelLevelPct, formatLevel],
  ] as const;
  return measures.flatMap(([label, value, formatValue]) =>
    value === null ? [] : [{ label, value: formatValue(value) }],
  );
}
