import Building from 'lucide-react-native/icons/building';

import type {Message} from '@core/api/generated';
import {MemberAvatar} from '@features/conversations';
import {IconTile} from '@shared/components/IconTile';

interface AuthorAvatarProps {
  message: Message;
  size: number;
}

export function AuthorAvatar({message, size}: AuthorAvatarProps) {
  return message.authorKind === 'customer' ? (
    <IconTile icon={Building} tone="success" size={size} />
  ) : (
    <MemberAvatar memberId={message.authorId} size={size} />
  );
}
