import MessageSquareReply from 'lucide-react-native/icons/message-square-reply';

import type {UnreadThread} from '@core/api/generated';
import {selectMemberName} from '@features/conversations';
import {CountBadge} from '@shared/components/CountBadge';
import {IconTile} from '@shared/components/IconTile';
import {ListRow} from '@shared/components/ListRow';
import {RowGroup} from '@shared/components/RowGroup';
import {SectionLabel} from '@shared/components/SectionLabel';
import {ListRowTime} from '@shared/components/ListRowTime';
import {useAppSelector} from '@shared/hooks/useAppStore';
import {useOpenMessage} from '@shared/hooks/useOpenMessage';
import {formatListTime} from '@shared/utils/time';

interface UnreadThreadRowProps {
  thread: UnreadThread;
  now: number;
}

function UnreadThreadRow({thread, now}: UnreadThreadRowProps) {
  const openMessage = useOpenMessage();
  const {conversationName, unreadCount} = thread;
  const authorName = useAppSelector(state => selectMemberName(state, thread.authorId));
  const title = `${authorName} replied${conversationName ? ` in ${conversationName}` : ''}`;
  const preview = thread.body.replace(/\s+/g, ' ') || 'Sent a file';
  const timeText = formatListTime(thread.createdAt, now);

  return (
    <ListRow
      label={`${title}, ${unreadCount} unread, ${preview}, ${timeText}`}
      title={title}
      subtitle={preview}
      maxLines={2}
      leading={<IconTile icon={MessageSquareReply} />}
      trailing={<ListRowTime timeText={timeText} badge={<CountBadge count={unreadCount} />} />}
      onPress={() => openMessage(thread)}
    />
  );
}

interface UnreadThreadListProps {
  threads: UnreadThread[];
  now: number;
}

export function UnreadThreadList({threads, now}: UnreadThreadListProps) {
  if (threads.length === 0) {
    return null;
  }
  return (
    <>
      <SectionLabel title="New replies" />
      <RowGroup>
        {threads.map(thread => (
          <UnreadThreadRow key={thread.parentId} thread={thread} now={now} />
        ))}
      </RowGroup>
    </>
  );
}
