import fc from 'fast-check';
import moment from 'moment';

import {formatIsoDate, listPeriodFilters, parseDay} from '../services/dates';
import {serializeFilters} from '../services/pickedFilters';

beforeEach(() => jest.setSystemTime(new Date(2025, 2, 19, 12)));

test.each([
  ['Yesterday', '2025-03-18'],
  ['mon', '2025-03-17'],
  ['3/14', '2025-03-14'],
  ['mar14', '2025-03-14'],
  ['December 5', '2024-12-05'],
])('parses %s as %s', (text, expectedDate) => {
  expect(formatIsoDate(parseDay(text))).toBe(expectedDate);
});

test.each([
  ['3/31', '2025-03-31'],
  ['friday', '2025-03-21'],
])('ends a range that starts on March 17 at the next %s', (text, expectedDate) => {
  expect(formatIsoDate(parseDay(text, moment('2025-03-17')))).toBe(expectedDate);
});

test.each(['', '3/', '2/30', 'soon', 'march'])('rejects "%s"', text => {
  expect(parseDay(text)).toBeUndefined();
});

test('parses any day in each format that has a year', () => {
  const formats = fc.constantFrom('YYYY-MM-DD', 'M/D/YY', 'MM/DD/YYYY', 'MMM D, YYYY');

  fc.assert(
    fc.property(fc.nat(3000), formats, (daysAgo, format) => {
      const day = moment().subtract(daysAgo, 'days');

      expect(formatIsoDate(parseDay(day.format(format)))).toBe(formatIsoDate(day));
    }),
    {seed: 4471},
  );
});

test('a typed day is offered as on, before and after', () => {
  const labels = listPeriodFilters('3/14').map(filter => filter.label);

  expect(labels).toEqual(['On Mar 14', 'Before Mar 14', 'After Mar 14']);
});

test.each([
  ['Past 7 days', 'after:"2025-03-12"'],
  ['February 2025', 'after:"2025-01-31" before:"2025-03-01"'],
])('%s is sent as %s', (label, expectedFilters) => {
  expect(serializeFilters(listPeriodFilters(label))).toBe(expectedFilters);
});
