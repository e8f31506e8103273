import {useNavigation} from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import {StyleSheet} from 'react-native';

import type {Conversation} from '@core/api/generated';
import {Button} from '@shared/components/Button';
import {ListRow} from '@shared/components/ListRow';
import {StatusPill} from '@shared/components/StatusPill';
import {MIN_TOUCH_TARGET, SPACING} from '@shared/constants/theme';
import {useAppSelector} from '@shared/hooks/useAppStore';

import {useJoinChannel} from '../hooks/useJoinChannel';
import {selectConversationSubtitle} from '../state/labelSelectors';
import {selectConversation, selectUserId} from '../state/selectors';
import {ConversationIcon} from './ConversationIcon';

interface PublicChannelRowProps {
  listedChannel: Conversation;
}

export function PublicChannelRow({listedChannel}: PublicChannelRowProps) {
  const navigation = useNavigation();
  const cachedChannel = useAppSelector(state => selectConversation(state, listedChannel.id));
  // A join updates only the cached copy.
  const channel =
    cachedChannel && cachedChannel.revision > listedChannel.revision
      ? cachedChannel
      : listedChannel;
  const subtitle = useAppSelector(state => selectConversationSubtitle(state, channel));
  const isMember = channel.memberIds.includes(useAppSelector(selectUserId));
  const {joinChannel, isJoining} = useJoinChannel();
  const canJoin = !isMember && !channel.archived;

  return (
    <ListRow
      title={channel.name}
      subtitle={subtitle}
      leading={<ConversationIcon conversation={channel} />}
      trailing={isMember && <StatusPill label="Joined" tone="success" icon={Check} />}
      action={
        canJoin && (
          <Button
            label="Join"
            variant="tinted"
            isBusy={isJoining}
            style={styles.joinButton}
            onPress={() => joinChannel(channel)}
          />
        )
      }
      onPress={() => navigation.navigate('Conversation', {conversationId: channel.id})}
    />
  );
}

const styles = StyleSheet.create({
  joinButton: {minHeight: MIN_TOUCH_TARGET, marginRight: SPACING.sm, paddingHorizontal: SPACING.lg},
});
