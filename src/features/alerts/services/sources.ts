import type {Alert} from '@core/api/generated';
import type {PushMessage} from '@core/device/PushService';
import {selectIsForeground} from '@core/realtime/connectionSlice';
import type {RootState} from '@store/types';

import {selectFocusedSource} from '../state/alertsSlice';
import type {AlertSource} from '../types';

export function selectVisibleSource(state: RootState): AlertSource | null {
  return selectIsForeground(state) ? selectFocusedSource(state) : null;
}

export function showsAlert(source: AlertSource, alert: Alert): boolean {
  if ('loadId' in source) {
    return alert.kind === 'load_at_risk' && alert.refId === source.loadId;
  }
  const isInList = alert.parentId === source.parentId || alert.refId === source.parentId;
  return alert.conversationId === source.conversationId && isInList;
}

/** A conversation shows its threads' reply counts, but a thread hides the rest of it. */
export function showsPush(
  source: AlertSource,
  {conversationId, deepLinkUrl}: PushMessage,
): boolean {
  if ('loadId' in source) {
    return decodeURIComponent(deepLinkUrl).endsWith(`/loads/${source.loadId}`);
  }
  return source.parentId
    ? deepLinkUrl.includes(source.parentId)
    : conversationId === source.conversationId;
}
