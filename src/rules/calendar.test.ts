import { addDaysToDate, countDaysBetween, getDateInZone } from './calendar';

test.each([
  ['Africa/Lagos', '2026-03-02'],
  ['UTC', '2026-03-01'],
  ['Pacific/Kiritimati', '2026-03-02'],
  ['America/Los_Angeles', '2026-03-01'],
])('23:30 UTC on 1 March falls in %s on %s', (timeZone, expected) => {
  expect(getDateInZone(Date.parse('2026-03-01T23:30:00Z'), timeZone)).toBe(
    expected,
  );
});

test("a zone name that the phone does not know gives the phone's own date", () => {
  const timeMs = new Date(2026, 2, 1, 23, 30).getTime();

  expect(getDateInZone(timeMs, 'Africa/Renamed')).toBe('2026-03-01');
});

test('adding days crosses a leap day', () => {
  expect(addDaysToDate('2028-02-15', 30)).toBe('2028-03-16');
});

test('days are counted across a daylight saving change', () => {
  expect(countDaysBetween('2026-03-28', '2026-03-30')).toBe(2);
});
