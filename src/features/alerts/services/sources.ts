import type {Alert} from '@core/api/generated';
import {getThreadParentId} from '@core/device/getThreadParentId';
import type {PushMessage} from '@core/device/PushService';
import {selectIsForeground} from '@core/realtime/connectionSlice';
import type {RootState} from '@store/types';

import {selectFocusedSource} from '../state/alertsSlice';
import type {AlertSource} from '../types';

export function selectVisibleSource(state: RootState): AlertSource | null {
  return selectIsForeground(state) ? selectFocusedSource(state) : null;
}

export function getSourceId(source: AlertSource): string {
  return 'loadId' in source ? source.loadId : (source.parentId ?? source.conversationId);
}

export function showsAlert(source: AlertSource, alert: Alert): boolean {
  if ('loadId' in source) {
    return alert.kind === 'load_at_risk' && alert.refId === source.loadId;
  }
  const isInList = alert.parentId === source.parentId || alert.refId === source.parentId;
  return alert.conversationId === source.conversationId && isInList;
}

/**
 * A thread shows its parent and replies. A conversation shows its top-level messages, and an
 * operator's answer as a chip under the request.
 */
export function showsPush(
  source: AlertSource,
  {conversationId, deepLinkUrl, isOperatorAnswer}: PushMessage,
): boolean {
  if ('loadId' in source) {
    return decodeURIComponent(deepLinkUrl).endsWith(`/loads/${source.loadId}`);
  }
  if (source.parentId) {
    return deepLinkUrl.includes(source.parentId);
  }
  const isTopLevel = getThreadParentId(deepLinkUrl) === null;
  return conversationId === source.conversationId && (isTopLevel || isOperatorAnswer);
}
