import type {Load} from '@core/api/generated';
import type {Tone} from '@shared/constants/theme';
import {formatContainerNumber, formatLane} from '@shared/utils/freight';
import {formatClockTime, formatDay, formatDuration, getDayOffset} from '@shared/utils/time';

import {findNextDeadline, getDeadlineTone, type Deadline} from './deadlines';

const MIN_SHOWN_STUCK_DURATION_MS = 60_000;

interface LoadTiming {
  text: string;
  /** Set for an urgent deadline. */
  tone?: Tone;
}

/** "MSKU 123456 5 · Newark → Edison" */
export function describeLoad({container, lane}: Load): string {
  return [formatContainerNumber(container), formatLane(lane)].filter(Boolean).join(' · ');
}

function formatDayInSentence(time: string, now: number): string {
  const day = formatDay(time, now);
  return Math.abs(getDayOffset(time, now)) <= 1 ? day.toLowerCase() : day;
}

function describeDeadline({label, date}: Deadline, orgToday: number): string {
  const text = `${label} ${formatDayInSentence(date, orgToday)}`;
  return getDayOffset(date, orgToday) < 0 ? `${text} · overdue` : text;
}

function describeStuckLoad({stuckReason, statusChangedAt}: Load, now: number): string {
  const durationMs = now - Date.parse(statusChangedAt);
  const duration =
    durationMs < MIN_SHOWN_STUCK_DURATION_MS ? 'just now' : formatDuration(durationMs);
  return stuckReason ? `${stuckReason} · stuck ${duration}` : `Stuck ${duration}`;
}

/** Returns the most pressing fact about the load's schedule. */
export function describeTiming(load: Load, now: number, orgToday: number): LoadTiming {
  const {status, eta, departedAt, statusChangedAt} = load;
  const deadline = findNextDeadline(load);
  const tone = deadline && getDeadlineTone(deadline, orgToday);

  if (deadline && (tone || status === 'delivered' || (status === 'moving' && !eta))) {
    return {text: describeDeadline(deadline, orgToday), tone};
  }
  switch (status) {
    case 'stuck':
      return {text: describeStuckLoad(load, now)};
    case 'moving':
      return {
        text: eta ? `ETA ${formatDayInSentence(eta, now)} ${formatClockTime(eta)}` : 'No ETA yet',
      };
    case 'delivered':
      return {text: `Delivered ${formatDayInSentence(departedAt ?? statusChangedAt, now)}`};
    case 'cancelled':
      return {text: `Cancelled ${formatDayInSentence(statusChangedAt, now)}`};
  }
}
