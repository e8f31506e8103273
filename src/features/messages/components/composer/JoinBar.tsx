import Hash from 'lucide-react-native/icons/hash';

import type {Conversation} from '@core/api/generated';
import {useCurrentUser} from '@features/auth';
import {useJoinChannel} from '@features/conversations';
import {NoticeBanner} from '@shared/components/NoticeBanner';

interface JoinBarProps {
  conversation: Conversation;
}

/** Renders nothing for a member. */
export function JoinBar({conversation}: JoinBarProps) {
  const userId = useCurrentUser().id;
  const {joinChannel, isJoining} = useJoinChannel();

  if (conversation.memberIds.includes(userId)) {
    return null;
  }
  const action = {label: 'Join', isBusy: isJoining, onPress: () => joinChannel(conversation)};
  return (
    <NoticeBanner
      icon={Hash}
      tone="info"
      title="You’re not in this channel."
      message="Join to follow it."
      action={action}
    />
  );
}
