import type { SiteConsumption } from '../types/fuel';
import { addDaysToDate, countDaysBetween } from './calendar';

export const CHART_DAY_COUNT = 30;
const RECENT_DAY_COUNT = 3;

export interface ConsumptionDay {
  date: string;
  /** Excludes `lostLitres`. Null is a day without information. */
  usedLitres: number | null;
  lostLitres: number;
  filledLitres: number;
  isEstimated: boolean;
}

function findLitres(
  amounts: SiteConsumption['fills'],
  dayIndex: number,
): number {
  return amounts.find(amount => amount.dayIndex === dayIndex)?.litres ?? 0;
}

/** The days that end with `today`. The record may be older, so its later days are gaps. */
export function listConsumptionDays(
  consumption: SiteConsumption,
  today: string,
): ConsumptionDay[] {
  return Array.from({ length: CHART_DAY_COUNT }, (_, index) => {
    const date = addDaysToDate(today, index + 1 - CHART_DAY_COUNT);
    const dayIndex = countDaysBetween(consumption.firstDay, date);
    const litres = consumption.dailyLitres[dayIndex] ?? null;
    const lostLitres = findLitres(consumption.losses, dayIndex);
    return {
      date,
      // Sensor noise can make a day's total negative.
      usedLitres: litres === null ? null : Math.max(0, litres - lostLitres),
      lostLitres,
      filledLitres: findLitres(consumption.fills, dayIndex),
      isEstimated: consumption.estimatedDayIndices.includes(dayIndex),
    };
  });
}

/** True if a level sensor supplied the tank level or any of the latest days. */
export function hasSensorData(consumption: SiteConsumption): boolean {
  const { tankLevel, dailyLitres, estimatedDayIndices } = consumption;
  return (
    tankLevel?.source === 'sensor' ||
    dailyLitres.some(
      (litres, dayIndex) =>
        dayIndex >= dailyLitres.length - RECENT_DAY_COUNT &&
        litres !== null &&
        !estimatedDayIndices.includes(dayIndex),
    )
  );
}
