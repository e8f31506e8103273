import moment from 'moment';

import {formatCount} from './numbers';

/** An ISO 8601 timestamp or calendar date, or epoch milliseconds. */
type TimeInput = string | number;

const RELATIVE_DAY_NAMES: Record<number, string | undefined> = {
  [-1]: 'Yesterday',
  0: 'Today',
  1: 'Tomorrow',
};

/** Returns the calendar days from `now` to `time`: 0 for today, negative for the past. */
export function getDayOffset(time: TimeInput, now = Date.now()): number {
  return moment(time).startOf('day').diff(moment(now).startOf('day'), 'days');
}

function isInPastWeek(dayOffset: number): boolean {
  return dayOffset < 0 && dayOffset > -7;
}

/** "9:39 AM" */
export function formatClockTime(time: TimeInput): string {
  return moment(time).format('h:mm A');
}

/** "Dec 18", or "Dec 18, 2025" in another year and at least six months away. */
export function formatDate(time: TimeInput, now = Date.now()): string {
  const date = moment(time);
  const isYearImplied = date.isSame(now, 'year') || Math.abs(date.diff(now, 'months')) < 6;
  return date.format(isYearImplied ? 'MMM D' : 'MMM D, YYYY');
}

/** "Today", "Tomorrow", "Yesterday", "Thursday" in the past week, otherwise "Dec 18". */
export function formatDay(time: TimeInput, now = Date.now()): string {
  const dayOffset = getDayOffset(time, now);
  return (
    RELATIVE_DAY_NAMES[dayOffset] ??
    (isInPastWeek(dayOffset) ? moment(time).format('dddd') : formatDate(time, now))
  );
}

/** "Today 2:00 PM" */
export function formatDayAndTime(time: TimeInput, now = Date.now()): string {
  return `${formatDay(time, now)} ${formatClockTime(time)}`;
}

/** "9:39" today, "Thu" in the past week, otherwise "Dec 18". */
export function formatListTime(time: TimeInput, now = Date.now()): string {
  const dayOffset = getDayOffset(time, now);
  if (dayOffset === 0) {
    return moment(time).format('h:mm');
  }
  return isInPastWeek(dayOffset) ? moment(time).format('ddd') : formatDate(time, now);
}

/** "Now", "4m" in the past hour, otherwise as `formatListTime`. */
export function formatRecentTime(time: TimeInput, now = Date.now()): string {
  const minutes = moment(now).diff(time, 'minutes');
  if (minutes < 1) {
    return 'Now';
  }
  return minutes < 60 ? `${minutes}m` : formatListTime(time, now);
}

/** "just now", "2 min ago", "3 h ago", "2 days ago" */
export function formatTimeAgo(time: TimeInput, now = Date.now()): string {
  const minutes = moment(now).diff(time, 'minutes');
  const hours = Math.floor(minutes / 60);
  if (minutes < 1) {
    return 'just now';
  }
  if (hours < 1) {
    return `${minutes} min ago`;
  }
  return hours < 24 ? `${hours} h ago` : `${formatCount(Math.floor(hours / 24), 'day')} ago`;
}

/** "20 min", "1 h 20 min", "2 h", "3 days" */
export function formatDuration(durationMs: number): string {
  const duration = moment.duration(Math.max(durationMs, 0));
  if (duration.asDays() >= 1) {
    return formatCount(Math.floor(duration.asDays()), 'day');
  }
  const hours = duration.hours();
  const minutes = duration.minutes();
  if (hours === 0) {
    return `${minutes} min`;
  }
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}
