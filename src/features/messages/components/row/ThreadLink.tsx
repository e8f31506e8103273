import type {Message} from '@core/api/generated';
import {selectUnreadReplyCount} from '@features/alerts';
import {selectEnabledOperators} from '@features/conversations';
import {OperatorAnswerLink} from '@features/operators';
import {useAppSelector} from '@shared/hooks/useAppStore';
import {formatCount} from '@shared/utils/numbers';
import {formatClockTime, formatDay, getDayOffset} from '@shared/utils/time';
import type {RootState} from '@store/types';

import {useMessageActions} from '../../hooks/useMessageActions';
import {InlineAction} from './InlineAction';

interface ThreadLinkProps {
  /** A message that has replies. */
  message: Message;
}

function describeLastReply(time: string): string {
  return getDayOffset(time) === 0 ? `last ${formatClockTime(time)}` : formatDay(time);
}

function selectAnsweringOperator(state: RootState, message: Message) {
  const {authorKind, editedAt, escalation, mentionIds, pendingOperatorIds} = message;
  // Only a user's new message starts an operator. A mention in an edit or an escalation does not.
  if (authorKind !== 'user' || editedAt !== null || escalation) {
    return undefined;
  }
  return selectEnabledOperators(state).find(
    ({id}) => mentionIds.includes(id) && !pendingOperatorIds.includes(id),
  );
}

export function ThreadLink({message}: ThreadLinkProps) {
  const {openThread} = useMessageActions();
  const operator = useAppSelector(state => selectAnsweringOperator(state, message));
  const unreadCount = useAppSelector(state => selectUnreadReplyCount(state, message.id));
  const countText = formatCount(message.replyCount, 'reply', 'replies');
  const handlePress = () => openThread(message);

  return operator ? (
    <OperatorAnswerLink
      request={message}
      operatorName={operator.name}
      unreadCount={unreadCount}
      onPress={handlePress}
    />
  ) : (
    <InlineAction
      label={unreadCount > 0 ? `${countText} · ${unreadCount} new` : countText}
      detail={message.lastReplyAt ? describeLastReply(message.lastReplyAt) : undefined}
      onPress={handlePress}
    />
  );
}
