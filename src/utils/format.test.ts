import {
  formatCount,
  formatDistance,
  formatLitres,
  formatShortName,
} from './formatText';
import { formatDateTime, formatDay, formatRelativeTime } from './formatTime';

// Timestamps without an offset are local, so the results hold in any time zone.
const NOW_MS = Date.parse('2026-03-02T12:00:00');

test.each([
  ['2026-03-02T12:00:30', 'just now'],
  ['2026-03-02T11:25:00', '35\u00a0min ago'],
  ['2026-03-02T11:00:10', '1\u00a0h ago'],
  ['2026-02-27T12:00:00', '3\u00a0days ago'],
  ['2026-01-05T12:00:00', '5 Jan 2026'],
])('%s reads %j', (timestamp, expected) => {
  expect(formatRelativeTime(timestamp, NOW_MS)).toBe(expected);
});

test('a time today names the day', () => {
  expect(formatDateTime('2026-03-02T16:30:00', NOW_MS)).toBe('Today 16:30');
});

test.each([
  ['2026-03-03', 'Tomorrow'],
  ['2026-03-04', 'Wed 4 Mar'],
  ['2027-03-04', '4 Mar 2027'],
])('the day %s reads %j', (date, expected) => {
  expect(formatDay(date, '2026-03-02')).toBe(expected);
});

test.each([
  [420, '420\u00a0m'],
  [999.6, '1\u00a0km'],
  [1_840, '1.8\u00a0km'],
  [343_556, '344\u00a0km'],
])('%d metres reads %j', (distanceM, expected) => {
  expect(formatDistance(distanceM)).toBe(expected);
});

test('litres are grouped and never negative zero', () => {
  expect([formatLitres(1250), formatLitres(-0.2)]).toEqual([
    '1,250\u00a0L',
    '0\u00a0L',
  ]);
});

test('only a count of one is singular', () => {
  expect([0, 1, 2].map(count => formatCount(count, 'site'))).toEqual([
    '0 sites',
    '1 site',
    '2 sites',
  ]);
});

test.each([
  ['Amina Bello Okafor', 'Amina O.'],
  ['Amina', 'Amina'],
])('%j is shortened to %j', (name, expected) => {
  expect(formatShortName(name)).toBe(expected);
});
