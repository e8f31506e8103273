import {loadChannelResolved, selectOutboxItems} from '@features/outbox';
import type {StartListening} from '@store/types';

import {selectConfirmedConversations, selectLoadChannel} from '../state/selectors';

/**
 * Moves the outbox items that target a load to its cached channel, also while offline. They then
 * show in that channel, and are sent in order with its other items.
 */
export function registerLoadTargetListener(startListening: StartListening): void {
  startListening({
    predicate: (_action, state, previousState) =>
      selectOutboxItems(state) !== selectOutboxItems(previousState) ||
      selectConfirmedConversations(state) !== selectConfirmedConversations(previousState),
    effect: (_action, {dispatch, getState}) => {
      const loadIds = selectOutboxItems(getState()).flatMap(({target}) =>
        'loadId' in target ? target.loadId : [],
      );
      for (const loadId of new Set(loadIds)) {
        const channel = selectLoadChannel(getState(), loadId);
        if (channel) {
          dispatch(loadChannelResolved({loadId, conversationId: channel.id}));
        }
      }
    },
  });
}
