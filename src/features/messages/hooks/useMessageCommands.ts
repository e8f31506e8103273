import {useMemo} from 'react';

import {api, type Message, type ReactionKind} from '@core/api/generated';
import {useRequestFeedback} from '@core/api/useRequestFeedback';
import {useDeviceServices} from '@core/device/DeviceServicesContext';
import {useCurrentUser} from '@features/auth';
import {discardItem, itemRetried, type OutboxItem} from '@features/outbox';
import {useAppDispatch} from '@shared/hooks/useAppStore';
import {useConfirm} from '@shared/hooks/useConfirm';
import {useToast} from '@shared/hooks/useToast';

import {isStoredMessage} from '../services/listRows';
import {hasReacted} from '../services/reactions';
import type {ListEntry} from '../types';

const {deleteMessage, setReaction} = api.endpoints;

export type MessageCommands = ReturnType<typeof useMessageCommands>;

/** Returns the operations on one message, with their confirmations and feedback. */
export function useMessageCommands() {
  const dispatch = useAppDispatch();
  const {clipboard, haptics} = useDeviceServices();
  const userId = useCurrentUser().id;
  const confirm = useConfirm();
  const showToast = useToast();
  const reportOutcome = useRequestFeedback();

  return useMemo(
    () => ({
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
        reportOutcome(dispatch(setReaction.initiate({messageId: message.id, reactionRequest})));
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
          await reportOutcome(dispatch(deleteMessage.initiate({messageId: entry.id})));
        } else if (!dispatch(discardItem(entry.clientId))) {
          showToast('That message already went out. Delete it again to remove it.', 'info');
        }
      },
    }),
    [clipboard, confirm, dispatch, haptics, reportOutcome, showToast, userId],
  );
}
