import {useNavigation} from '@react-navigation/native';
import MessagesSquare from 'lucide-react-native/icons/messages-square';

import {selectLoadChannel, selectPreviewText, useConversation} from '@features/conversations';
import {CountBadge} from '@shared/components/CountBadge';
import {IconTile} from '@shared/components/IconTile';
import {ListRow} from '@shared/components/ListRow';
import {RowGroup} from '@shared/components/RowGroup';
import {useAppSelector} from '@shared/hooks/useAppStore';

interface LoadChannelRowProps {
  loadId: string;
  channelId: string | null | undefined;
}

export function LoadChannelRow({loadId, channelId}: LoadChannelRowProps) {
  const navigation = useNavigation();
  const cachedId = useAppSelector(state => selectLoadChannel(state, loadId)?.id);
  const {conversation: channel} = useConversation(channelId ?? cachedId);
  const previewText = useAppSelector(state =>
    channel?.lastMessage ? selectPreviewText(state, channel) : 'Talk about this load',
  );
  const unreadCount = channel?.unreadCount ?? 0;

  return (
    <RowGroup>
      <ListRow
        label={['Load channel', unreadCount > 0 && `${unreadCount} unread`, previewText]
          .filter(Boolean)
          .join(', ')}
        title="Load channel"
        subtitle={previewText}
        leading={<IconTile icon={MessagesSquare} />}
        trailing={<CountBadge count={unreadCount} />}
        hasChevron={unreadCount === 0}
        onPress={() => navigation.navigate('Conversation', {loadId})}
      />
    </RowGroup>
  );
}
