import type {LucideIcon} from 'lucide-react-native';
import Archive from 'lucide-react-native/icons/archive';
import Building from 'lucide-react-native/icons/building';
import Container from 'lucide-react-native/icons/container';
import Hash from 'lucide-react-native/icons/hash';
import Lock from 'lucide-react-native/icons/lock';
import Route from 'lucide-react-native/icons/route';
import Users from 'lucide-react-native/icons/users';

import type {Conversation, LinkType} from '@core/api/generated';
import {IconTile} from '@shared/components/IconTile';
import {useAppSelector} from '@shared/hooks/useAppStore';

import {useIsLoadStuck} from '../hooks/useIsLoadStuck';
import {selectPeerId} from '../state/labelSelectors';
import {MemberAvatar} from './MemberAvatar';

export const LINK_ICONS: Record<LinkType, LucideIcon> = {
  none: Hash,
  team: Hash,
  customer: Building,
  lane: Route,
  load: Container,
};

interface ChannelIconProps {
  channel: Pick<Conversation, 'archived' | 'visibility' | 'linkType'> & {linkId?: string | null};
  size?: number;
}

export function ChannelIcon({channel, size}: ChannelIconProps) {
  const {archived, visibility, linkType} = channel;
  const isStuck = useIsLoadStuck(channel);

  if (archived) {
    return <IconTile icon={Archive} tone="neutral" size={size} />;
  }
  return (
    <IconTile
      icon={visibility === 'private' ? Lock : LINK_ICONS[linkType]}
      tone={isStuck ? 'danger' : 'info'}
      size={size}
    />
  );
}

interface ConversationIconProps {
  conversation: Conversation;
  size?: number;
}

export function ConversationIcon({conversation, size}: ConversationIconProps) {
  const peerId = useAppSelector(state => selectPeerId(state, conversation));

  if (peerId) {
    return <MemberAvatar memberId={peerId} size={size} />;
  }
  if (conversation.kind === 'dm') {
    return <IconTile icon={Users} size={size} />;
  }
  return <ChannelIcon channel={conversation} size={size} />;
}
