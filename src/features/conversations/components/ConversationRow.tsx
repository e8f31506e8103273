import {useNavigation} from '@react-navigation/native';
import BellOff from 'lucide-react-native/icons/bell-off';
import {memo} from 'react';

import type {Conversation} from '@core/api/generated';
import {AppText} from '@shared/components/AppText';
import {CountBadge} from '@shared/components/CountBadge';
import {IconTile} from '@shared/components/IconTile';
import {ListRow} from '@shared/components/ListRow';
import {ListRowTime} from '@shared/components/ListRowTime';
import {useAppSelector} from '@shared/hooks/useAppStore';
import {formatCount} from '@shared/utils/numbers';
import {formatListTime} from '@shared/utils/time';

import {useIsLoadStuck} from '../hooks/useIsLoadStuck';
import {useRowPreview} from '../hooks/useRowPreview';
import {selectConversationTitle} from '../state/labelSelectors';
import {getActivityTime} from '../state/ordering';
import {isUnread} from '../state/selectors';
import {ConversationIcon} from './ConversationIcon';

interface ConversationRowProps {
  conversation: Conversation;
  /** Epoch milliseconds, from `useCurrentTime`. */
  now: number;
}

function ConversationRowView({conversation, now}: ConversationRowProps) {
  const navigation = useNavigation();
  const title = useAppSelector(state => selectConversationTitle(state, conversation));
  const {marker, text} = useRowPreview(conversation);
  const isStuck = useIsLoadStuck(conversation);
  const {id: conversationId, mentionCount, unreadCount} = conversation;
  const hasUnread = isUnread(conversation);
  const isMuted = conversation.notifyLevel === 'muted';
  const timeText = formatListTime(getActivityTime(conversation), now);
  const labelParts = [
    title,
    isMuted && 'muted',
    hasUnread && `${unreadCount} unread`,
    hasUnread && mentionCount > 0 && formatCount(mentionCount, 'mention'),
    isStuck && 'load is stuck',
    marker?.label,
    text,
    timeText,
  ];

  return (
    <ListRow
      label={labelParts.filter(Boolean).join(', ')}
      title={title}
      titleVariant={hasUnread ? 'bodyStrong' : 'body'}
      subtitle={
        <>
          {marker && (
            <AppText variant="captionStrong" tone={marker.tone}>{`${marker.label} `}</AppText>
          )}
          {text}
        </>
      }
      leading={
        isMuted ? (
          <IconTile icon={BellOff} tone="neutral" />
        ) : (
          <ConversationIcon conversation={conversation} />
        )
      }
      trailing={
        <ListRowTime
          timeText={timeText}
          badge={
            hasUnread && (
              <CountBadge count={mentionCount || unreadCount} isMention={mentionCount > 0} />
            )
          }
        />
      }
      onPress={() => navigation.navigate('Conversation', {conversationId})}
    />
  );
}

export const ConversationRow = memo(ConversationRowView);
