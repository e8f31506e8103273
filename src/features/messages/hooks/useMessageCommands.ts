import {useMemo} from 'react';

import {getErrorMessage} from '@core/api/errorMessages';
import {api, type Message, type ReactionKind} from '@core/api/generated';
import {useDeviceServices} from '@core/device/DeviceServicesContext';
import {useCurrentUser} from '@features/auth';
import {itemDiscarded, itemRetried, type OutboxItem} from '@features/outbox';
import {useAppDispatch} from '@shared/hooks/useAppStore';
import {useConfirm} from '@shared/hooks/useConfirm';
import {useToast} from '@shared/hooks/useToast';

import {isStoredMessage} from '../services/listRows';
import {hasReacted} from '../services/reactions';
import type {ListEntry} from '../types';

export type MessageCommands = ReturnType<typeof useMessageCommands>;

/** Returns the operations on one message, with their confirmations and feedback. */
export function useMessageCommands() {
  const dispatch = useAppDispatch();
  const {clipboard, haptics} = useDeviceServices();
  const userId = useCurrentUser().id;
  const confirm = useConfirm();
  const showToast = useToast();

  return useMemo(() => {
    const showError = (error: unknown) => showToast(getErrorMessage(error), 'error');

    return {
      copyText(entry: ListEntry) {
        clipboard.copyText(entry.body);
        showToast('Copied');
      },
      retrySend(item: OutboxItem) {
        dispatch(itemRetried(item.clientId));
      },
      toggleReaction(message: Message, kind: ReactionKind) {
        const reactionRequest = {kind, selected: !hasReacted(message, userId, kind)};
        haptics.playFeedback('selection');
        dispatch(api.endpoints.setReaction.initiate({messageId: message.id, reactionRequest}))
          .unwrap()
          .catch(showError);
      },
      async deleteEntry(entry: ListEntry) {
        const isConfirmed = await confirm({
          title: 'Delete this message?',
          message: isStoredMessage(entry)
            ? 'It’s removed for everyone. Any replies stay.'
            : 'It hasn’t been sent, and you can’t get it back.',
          confirmLabel: 'Delete message',
          isDestructive: true,
        });
        if (!isConfirmed) {
          return;
        }
        if (isStoredMessage(entry)) {
          dispatch(api.endpoints.deleteMessage.initiate({messageId: entry.id}))
            .unwrap()
            .catch(showError);
        } else {
          dispatch(itemDiscarded(entry.clientId));
        }
      },
    };
  }, [clipboard, confirm, dispatch, haptics, showToast, userId]);
}
