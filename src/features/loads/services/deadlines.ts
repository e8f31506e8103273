import {lruMemoize} from '@reduxjs/toolkit';
import moment from 'moment';

import type {Load} from '@core/api/generated';
import {getDayOffset} from '@shared/utils/time';

export interface Deadline {
  label: string;
  /** A calendar date in the org's time zone. */
  date: string;
  /** False once the container has passed the gate to which the deadline applies. */
  isPending: boolean;
}

export function isOpen({status}: Load): boolean {
  return status === 'moving' || status === 'stuck';
}

export function listDeadlines(load: Load): Deadline[] {
  return [
    {label: 'Last free day', date: load.lastFreeDay, isPending: isOpen(load) && !load.outGateAt},
    {
      label: 'Empty due',
      date: load.emptyReturnDeadline,
      isPending: load.status !== 'cancelled' && !load.inGateAt,
    },
  ].filter((deadline): deadline is Deadline => deadline.date !== null);
}

export function findNextDeadline(load: Load): Deadline | undefined {
  return listDeadlines(load).find(deadline => deadline.isPending);
}

/**
 * Returns the device's midnight on the calendar date that `timeZone` has at `now`. Pass it as the
 * `now` of a formatter whose input is a calendar date.
 */
export const getOrgToday = lruMemoize((timeZone: string, now: number): number => {
  try {
    return moment(new Date(now).toLocaleDateString('en-US', {timeZone}), 'M/D/YYYY').valueOf();
  } catch {
    // An older phone lacks newer zones, such as America/Ciudad_Juarez, so its own date is used.
    return moment(now).startOf('day').valueOf();
  }
});

/** Returns undefined for a deadline that has been met or is more than a day away. */
export function getDeadlineTone(
  {date, isPending}: Deadline,
  orgToday: number,
): 'danger' | 'warning' | undefined {
  const dayOffset = getDayOffset(date, orgToday);
  if (!isPending || dayOffset > 1) {
    return undefined;
  }
  return dayOffset === 1 ? 'warning' : 'danger';
}
