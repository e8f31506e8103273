import {createSelector} from '@reduxjs/toolkit';
import {shallowEqual} from 'react-redux';

import type {Load} from '@core/api/generated';
import {
  isLoadChannel,
  selectConversation,
  selectJoinedConversations,
} from '@features/conversations';
import {selectOutboxItems, type OutboxItem} from '@features/outbox';
import type {ConversationTarget, LoadFilter} from '@navigation/types';
import type {RootState} from '@store/types';

import {selectLoadDetail} from './loadDetailsSlice';
import {selectLoadsById, selectSortedLoads, selectUserId} from './loadsSlice';

/** Keeps the previous result while it is shallowly equal, so that dependents do not recompute. */
const STABLE_RESULT = {memoizeOptions: {resultEqualityCheck: shallowEqual}};

export function selectLoad(state: RootState, loadId: string | null | undefined): Load | undefined {
  return loadId
    ? (selectLoadsById(state).get(loadId) ?? selectLoadDetail(state, loadId)?.load)
    : undefined;
}

const selectJoinedLoadIds = createSelector(
  [selectJoinedConversations],
  conversations =>
    conversations
      .filter(isLoadChannel)
      .map(channel => channel.linkId)
      .sort(),
  STABLE_RESULT,
);

const selectNeedsMeIds = createSelector(
  [selectSortedLoads, selectJoinedLoadIds, selectUserId],
  (loads, joinedLoadIds, userId) => {
    const needsUser = ({id, status, needsUserIds}: Load) =>
      needsUserIds.includes(userId) || (status === 'stuck' && joinedLoadIds.includes(id));
    return new Set(loads.filter(needsUser).map(load => load.id));
  },
);

export function selectNeedsMe(state: RootState, loadId: string): boolean {
  return selectNeedsMeIds(state).has(loadId);
}

/** Every count of loads is the length of one of these lists. */
export const selectLoadsByFilter = createSelector(
  [selectSortedLoads, selectNeedsMeIds],
  (loads, needsMeIds): Record<LoadFilter, Load[]> => {
    const needsAttention = loads.filter(
      load => load.status === 'stuck' || load.atRisk || needsMeIds.has(load.id),
    );
    return {
      all: loads,
      atRisk: needsAttention.filter(load => load.atRisk),
      moving: loads.filter(load => load.status === 'moving'),
      needsAttention,
      needsMe: needsAttention.filter(load => needsMeIds.has(load.id)),
      stuck: needsAttention.filter(load => load.status === 'stuck'),
    };
  },
);

/** The loads that the user drives, with recently closed ones last. */
export const selectOwnLoads = createSelector([selectSortedLoads, selectUserId], (loads, userId) =>
  loads.filter(load => load.driverId === userId),
);

/** Returns the load to which every message in `target` belongs by default. */
export function selectTargetLoadId(state: RootState, target: ConversationTarget): string | null {
  if ('loadId' in target) {
    return target.loadId;
  }
  const conversation = selectConversation(state, target.conversationId);
  return conversation?.linkType === 'load' ? conversation.linkId : null;
}

/** Returns a new array; compare it with `shallowEqual`. */
export function selectUnsentPaperwork(state: RootState, loadId: string): OutboxItem[] {
  return selectOutboxItems(state).filter(
    item =>
      item.attachments.length > 0 &&
      (item.loadId ?? selectTargetLoadId(state, item.target)) === loadId,
  );
}
