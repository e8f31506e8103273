import {buildLoad} from '@dev/testing/builders';

import {getOrgToday} from '../services/deadlines';
import {describeTiming} from '../services/loadLabels';

const NOW = Date.parse('2027-01-08T06:00:00Z');

function getTiming(fields, timeZone = 'America/New_York') {
  return describeTiming(buildLoad(fields), NOW, getOrgToday(timeZone, NOW));
}

test.each([
  ['America/New_York', {text: 'Last free day today', tone: 'danger'}],
  ['America/Los_Angeles', {text: 'Last free day tomorrow', tone: 'warning'}],
])('a deadline is relative to the date in %s', (timeZone, expectedTiming) => {
  expect(getTiming({lastFreeDay: '2027-01-08'}, timeZone)).toEqual(expectedTiming);
});

test("a time zone that the phone lacks gives the phone's own date", () => {
  const expectedMidnight = new Date(NOW).setHours(0, 0, 0, 0);

  expect(getOrgToday('America/Not_On_This_Phone', NOW)).toBe(expectedMidnight);
});

test('the last free day no longer applies after the out-gate', () => {
  const timing = getTiming({lastFreeDay: '2027-01-07', outGateAt: '2027-01-06T12:00:00Z'});

  expect(timing).toEqual({text: 'No ETA yet'});
});

test('a delivered load shows its overdue empty', () => {
  const timing = getTiming({status: 'delivered', emptyReturnDeadline: '2027-01-07'});

  expect(timing).toEqual({text: 'Empty due yesterday · overdue', tone: 'danger'});
});

test('a stuck load shows its reason and duration', () => {
  const timing = getTiming({
    status: 'stuck',
    stuckReason: 'No chassis',
    statusChangedAt: '2027-01-08T04:40:00Z',
  });

  expect(timing).toEqual({text: 'No chassis · stuck 1 h 20 min'});
});
