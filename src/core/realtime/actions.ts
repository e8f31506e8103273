import {createAction, isAnyOf, type ActionCreatorWithPayload} from '@reduxjs/toolkit';

import type {ServerEvents} from './events';

/** Returns the creator of the action that the store dispatches for the server event `name`. */
export function getServerEventAction<Name extends keyof ServerEvents>(name: Name) {
  return createAction<unknown>(`realtime/${name}`) as ActionCreatorWithPayload<ServerEvents[Name]>;
}

export const isMessageEvent = isAnyOf(
  getServerEventAction('message:new'),
  getServerEventAction('message:update'),
);

/** The user lost access. Every feature drops its copies of the conversation's content. */
export const conversationRemoved = createAction<{conversationId: string}>(
  'realtime/conversationRemoved',
);

/** Live events can be lost, so each feature refetches its data on this action. */
export const syncRequested = createAction<{reason: 'connect' | 'foreground' | 'periodic'}>(
  'realtime/syncRequested',
);
