import { DAY_MS } from '../utils/durations';

interface ZoneCalendar {
  dateFormat: Intl.DateTimeFormat;
  /** The last result, because every row of a list asks for the same instant. */
  lastTimeMs: number | null;
  lastDate: string;
}

const calendars = new Map<string, ZoneCalendar>();

// Parsing en-US output avoids `formatToParts`, which Hermes implements only in part.
const DATE_FIELDS = {
  year: 'numeric',
  month: '2-digit',
  day: '2-digit',
} as const;

function createDateFormat(timeZone: string): Intl.DateTimeFormat {
  try {
    return new Intl.DateTimeFormat('en-US', { ...DATE_FIELDS, timeZone });
  } catch {
    // Hermes knows only the system's zone names, and an older phone lacks newer ones such as
    // `Europe/Kyiv`. A site's staff are normally in its zone, so the phone's own replaces it.
    return new Intl.DateTimeFormat('en-US', DATE_FIELDS);
  }
}

/** Returns the calendar day, `YYYY-MM-DD`, that `timeMs` falls on in an IANA `timeZone`. */
export function getDateInZone(timeMs: number, timeZone: string): string {
  const calendar = calendars.get(timeZone) ?? {
    dateFormat: createDateFormat(timeZone),
    lastTimeMs: null,
    lastDate: '',
  };
  if (calendar.lastTimeMs !== timeMs) {
    const [month, day, year] = calendar.dateFormat.format(timeMs).split('/');
    calendar.lastTimeMs = timeMs;
    calendar.lastDate = `${year}-${month}-${day}`;
    calendars.set(timeZone, calendar);
  }
  return calendar.lastDate;
}

export function addDaysToDate(date: string, dayCount: number): string {
  return new Date(Date.parse(date) + dayCount * DAY_MS)
    .toISOString()
    .slice(0, 10);
}

/** Positive if `endDate` is after `startDate`. Both are `YYYY-MM-DD`. */
export function countDaysBetween(startDate: string, endDate: string): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / DAY_MS;
}
