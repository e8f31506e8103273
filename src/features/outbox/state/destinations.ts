import {createAction} from '@reduxjs/toolkit';

import type {ConversationTarget} from '@navigation/types';

import type {Destination} from '../types';

/** Moves the outbox items and the draft that target `loadId` to its channel. */
export const loadChannelResolved = createAction<{loadId: string; conversationId: string}>(
  'outbox/loadChannelResolved',
);

export function getTargetKey(target: ConversationTarget): string {
  return 'conversationId' in target ? target.conversationId : `load:${target.loadId}`;
}

export function getDestinationKey({target, parentId}: Destination): string {
  return parentId ? `thread:${parentId}` : getTargetKey(target);
}
