import {StackActions, useNavigation} from '@react-navigation/native';
import {useState} from 'react';

import type {Message} from '@core/api/generated';
import {selectIsConnected} from '@core/realtime/connectionSlice';
import {selectOutboxItems} from '@features/outbox';
import {useAppDispatch} from '@shared/hooks/useAppStore';
import type {AppThunk} from '@store/types';

import {useSendRequest} from './useSendRequest';

const THREAD_START_TIMEOUT_MS = 8_000;

/** Resolves to the stored copy of the newest outbox item, or null if it is not stored in time. */
function waitForStoredMessage(): AppThunk<Promise<Message | null>> {
  return async (_dispatch, getState, {realtime}) => {
    if (!selectIsConnected(getState())) {
      return null;
    }
    const clientId = selectOutboxItems(getState()).at(-1)?.clientId;
    return new Promise(resolve => {
      const timer = setTimeout(() => finishWaiting(null), THREAD_START_TIMEOUT_MS);
      const unsubscribe = realtime.subscribe('message:ack', ack => {
        if (ack.clientId === clientId) {
          finishWaiting('message' in ack ? ack.message : null);
        }
      });

      function finishWaiting(message: Message | null) {
        clearTimeout(timer);
        unsubscribe();
        resolve(message);
      }
    });
  };
}

/** Posts in the load's channel and opens the thread. An unsent message opens the channel instead. */
export function useStartLoadThread(loadId: string) {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const sendRequest = useSendRequest();
  const [isStarting, setIsStarting] = useState(false);

  async function startThread(body: string) {
    if (!sendRequest({target: {loadId}, parentId: null}, body)) {
      return;
    }
    setIsStarting(true);
    const message = await dispatch(waitForStoredMessage());
    setIsStarting(false);
    if (navigation.isFocused()) {
      navigation.dispatch(
        message
          ? StackActions.push('Thread', {
              conversationId: message.conversationId,
              parentId: message.id,
            })
          : StackActions.push('Conversation', {loadId}),
      );
    }
  }

  return {startThread, isStarting};
}
