import moment, {type Moment} from 'moment';

import {matchesQuery} from '@shared/utils/text';
import {formatDate} from '@shared/utils/time';

import type {PickedFilter} from '../types';

export type DayFilterName = 'on' | 'before' | 'after';

const MONTH_OPTION_COUNT = 12;
const DAY_FILTER_LABELS: Record<DayFilterName, string> = {
  on: 'On',
  before: 'Before',
  after: 'After',
};
const FORMATS_WITH_YEAR = ['YYYY M D', 'M D YYYY', 'M D YY', 'MMM D YYYY', 'MMMM D YYYY'];
const FORMATS_WITHOUT_YEAR = ['M D', 'MMM D', 'MMMM D'];
const MIN_DAY_NAME_LENGTH = 3;

export function isDayFilterName(name: string): name is DayFilterName {
  return Object.hasOwn(DAY_FILTER_LABELS, name);
}

export function formatIsoDate(day: Moment): string {
  return day.format('YYYY-MM-DD');
}

/** Returns today, yesterday and the latest occurrence of each weekday. */
function listNamedDays(): {dayName: string; day: Moment}[] {
  const days = Array.from({length: 7}, (_, index) => moment().subtract(index, 'days'));
  return [
    {dayName: 'today', day: days[0]},
    {dayName: 'yesterday', day: days[1]},
    ...days.map(day => ({dayName: day.format('dddd'), day})),
  ];
}

/**
 * As on the server, a weekday or a date without a year means its latest occurrence, or its next one
 * if the latest precedes `rangeStart`.
 */
export function parseDay(text: string, rangeStart?: Moment): Moment | undefined {
  const moveIntoRange = (day: Moment, unit: 'week' | 'year') =>
    rangeStart?.isAfter(day, 'day') ? day.add(1, unit) : day;
  const words = (text.toLowerCase().match(/[1-9]\d*|[a-z]+/g) ?? []).join(' ');
  const namedDay = listNamedDays().find(({dayName}) => dayName.toLowerCase().startsWith(words));
  if (namedDay && words.length >= MIN_DAY_NAME_LENGTH) {
    const isWeekday = namedDay.dayName === namedDay.day.format('dddd');
    return isWeekday ? moveIntoRange(namedDay.day, 'week') : namedDay.day;
  }
  const dayInThisYear = moment(words, FORMATS_WITHOUT_YEAR, true);
  if (dayInThisYear.isValid()) {
    const latestDay = dayInThisYear.isAfter() ? dayInThisYear.subtract(1, 'year') : dayInThisYear;
    return moveIntoRange(latestDay, 'year');
  }
  const day = moment(words, FORMATS_WITH_YEAR, true);
  return day.isValid() ? day : undefined;
}

/** Lists the day that `query` names, or else the recent days whose names start with it. */
export function listDayFilters(name: DayFilterName, query: string): PickedFilter[] {
  const typedDay = parseDay(query);
  const days = typedDay
    ? [{dayName: formatDate(typedDay.valueOf()), day: typedDay}]
    : listNamedDays().filter(({dayName}) => dayName.toLowerCase().startsWith(query.toLowerCase()));
  return days
    .filter(({day}, index) => days.findIndex(other => other.day === day) === index)
    .map(({dayName, day}) => ({
      name,
      value: formatIsoDate(day),
      label: `${DAY_FILTER_LABELS[name]} ${dayName}`,
    }));
}

/** Lists on, before and after the day that `query` names, or else the matching periods. */
export function listPeriodFilters(query: string): PickedFilter[] {
  if (parseDay(query)) {
    return (['on', 'before', 'after'] as const).flatMap(name => listDayFilters(name, query));
  }
  const periods: PickedFilter[] = [
    {name: 'on', value: 'today', label: 'Today'},
    {name: 'on', value: 'yesterday', label: 'Yesterday'},
    {name: 'pastDays', value: '7', label: 'Past 7 days'},
    {name: 'pastDays', value: '30', label: 'Past 30 days'},
  ];
  for (let monthsAgo = 0; monthsAgo < MONTH_OPTION_COUNT; monthsAgo++) {
    const month = moment().subtract(monthsAgo, 'months').startOf('month');
    periods.push({name: 'month', value: formatIsoDate(month), label: month.format('MMMM YYYY')});
  }
  return periods.filter(period => matchesQuery(period.label, query));
}
