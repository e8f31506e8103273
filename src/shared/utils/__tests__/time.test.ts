import {
  formatDay,
  formatDayAndTime,
  formatDuration,
  formatListTime,
  formatRecentTime,
  formatTimeAgo,
} from '../time';

// Timestamps without an offset are local, so the results hold in every time zone.
const NOW = new Date('2027-01-08T09:41:00').getTime();

test.each([
  ['2027-01-08T09:39', '9:39'],
  ['2027-01-07T23:59', 'Thu'],
  ['2027-01-01T12:00', 'Jan 1'],
  ['2026-12-18T12:00', 'Dec 18'],
  ['2026-03-18T12:00', 'Mar 18, 2026'],
])('formatListTime formats %s as %s', (time, expected) => {
  expect(formatListTime(time, NOW)).toBe(expected);
});

test.each([
  ['2027-01-08', 'Today'],
  ['2027-01-09', 'Tomorrow'],
  ['2027-01-07', 'Yesterday'],
  ['2027-01-04', 'Monday'],
  ['2027-01-11', 'Jan 11'],
])('formatDay formats %s as %s', (date, expected) => {
  expect(formatDay(date, NOW)).toBe(expected);
});

test('formatDayAndTime joins the day and the clock time', () => {
  expect(formatDayAndTime('2027-01-08T14:00', NOW)).toBe('Today 2:00 PM');
});

test.each([
  ['2027-01-08T09:45', 'Now'],
  ['2027-01-08T09:37', '4m'],
  ['2027-01-08T07:55', '7:55'],
])('formatRecentTime formats %s as %s', (time, expected) => {
  expect(formatRecentTime(time, NOW)).toBe(expected);
});

test.each([
  ['2027-01-08T09:41', 'just now'],
  ['2027-01-08T09:39', '2 min ago'],
  ['2027-01-08T06:30', '3 h ago'],
  ['2027-01-07T06:30', '1 day ago'],
])('formatTimeAgo formats %s as %s', (time, expected) => {
  expect(formatTimeAgo(time, NOW)).toBe(expected);
});

test.each([
  [-1, '0 min'],
  [80, '1 h 20 min'],
  [120, '2 h'],
  [3000, '2 days'],
])('formatDuration formats %d minutes as %s', (minutes, expected) => {
  expect(formatDuration(minutes * 60_000)).toBe(expected);
});
