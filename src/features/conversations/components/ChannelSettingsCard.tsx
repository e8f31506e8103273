import type {LucideIcon} from 'lucide-react-native';
import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import LogIn from 'lucide-react-native/icons/log-in';
import LogOut from 'lucide-react-native/icons/log-out';
import Pencil from 'lucide-react-native/icons/pencil';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';

import type {Conversation} from '@core/api/generated';
import {useCurrentUser} from '@features/auth';
import {ListRow} from '@shared/components/ListRow';
import {RowGroup} from '@shared/components/RowGroup';
import {ROW_LEADING_SIZE} from '@shared/constants/layout';
import {useTheme} from '@shared/hooks/useTheme';
import {formatLane} from '@shared/utils/freight';

import {useChannelActions} from '../hooks/useChannelActions';
import {useJoinChannel} from '../hooks/useJoinChannel';
import {canManageChannel} from '../services/channelRules';
import {isLoadChannel} from '../state/selectors';
import {ConversationIcon} from './ConversationIcon';
import {RenameChannelSheet} from './RenameChannelSheet';

function describeChannel({visibility, linkType, linkId, archived}: Conversation): string {
  const kind = linkType === 'none' ? 'channel' : `${linkType} channel`;
  const parts = [
    archived && 'Archived',
    `${visibility === 'private' ? 'Private' : 'Public'} ${kind}`,
    linkType === 'team' && linkId,
    linkType === 'lane' && linkId && formatLane(linkId),
  ];
  return parts.filter(Boolean).join(' · ');
}

interface ChannelSettingsCardProps {
  channel: Conversation;
}

export function ChannelSettingsCard({channel}: ChannelSettingsCardProps) {
  const user = useCurrentUser();
  const {archiveChannel, restoreChannel, leaveChannel} = useChannelActions(channel);
  const {joinChannel} = useJoinChannel();
  const [isRenaming, setIsRenaming] = useState(false);
  const isMember = channel.memberIds.includes(user.id);
  const canManage = canManageChannel(user, channel);

  return (
    <>
      <RowGroup>
        <ListRow
          title={channel.name}
          subtitle={describeChannel(channel)}
          maxLines={0}
          leading={<ConversationIcon conversation={channel} />}
        />
        {canManage && (
          <ActionRow label="Rename channel" icon={Pencil} onPress={() => setIsRenaming(true)} />
        )}
        {canManage && !channel.archived && !isLoadChannel(channel) && (
          <ActionRow label="Archive channel" icon={Archive} onPress={archiveChannel} />
        )}
        {canManage && channel.archived && (
          <ActionRow label="Restore channel" icon={ArchiveRestore} onPress={restoreChannel} />
        )}
        {!isMember && !channel.archived && (
          <ActionRow label="Join channel" icon={LogIn} onPress={() => joinChannel(channel)} />
        )}
        {isMember && (
          <ActionRow label="Leave channel" icon={LogOut} tone="danger" onPress={leaveChannel} />
        )}
      </RowGroup>
      {isRenaming && <RenameChannelSheet channel={channel} onClose={() => setIsRenaming(false)} />}
    </>
  );
}

interface ActionRowProps {
  label: string;
  icon: LucideIcon;
  tone?: 'danger';
  onPress: () => void;
}

function ActionRow({label, icon: Icon, tone, onPress}: ActionRowProps) {
  const {foreground} = useTheme().tones[tone ?? 'neutral'];

  return (
    <ListRow
      title={label}
      titleVariant="body"
      titleTone={tone}
      leading={
        <View style={styles.icon}>
          <Icon size={20} color={foreground} />
        </View>
      }
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  icon: {width: ROW_LEADING_SIZE, alignItems: 'center'},
});
