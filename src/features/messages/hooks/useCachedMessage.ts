import type {Message} from '@core/api/generated';
import {useAppSelector} from '@shared/hooks/useAppStore';

import {selectMessage} from '../state/selectors';

/** For a screen that opens above the message's list, which keeps the message cached. */
export function useCachedMessage(conversationId: string, messageId: string): Message | undefined {
  return useAppSelector(state => selectMessage(state, conversationId, messageId));
}
