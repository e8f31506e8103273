import X from 'lucide-react-native/icons/x';

import {useCurrentUser} from '@features/auth';
import {IconButton} from '@shared/components/IconButton';
import {ListRow} from '@shared/components/ListRow';
import {useAppSelector} from '@shared/hooks/useAppStore';

import {describeMember} from '../services/memberLabels';
import {selectMember, selectMemberName} from '../state/directorySlice';
import {MemberAvatar} from './MemberAvatar';

interface MemberRowProps {
  memberId: string;
  isCreator?: boolean;
  onMessage?: () => void;
  onRemove?: (name: string) => void;
}

/** The user's own row offers neither action. */
export function MemberRow({memberId, isCreator, onMessage, onRemove}: MemberRowProps) {
  const user = useCurrentUser();
  const member = useAppSelector(state => selectMember(state, memberId));
  const name = useAppSelector(state => selectMemberName(state, memberId));
  const subtitle = [member && describeMember(member), isCreator && 'Channel creator']
    .filter(Boolean)
    .join(' · ');
  const avatar = <MemberAvatar memberId={memberId} />;

  if (memberId === user.id) {
    return <ListRow title="You" subtitle={subtitle} leading={avatar} />;
  }
  return (
    <ListRow
      label={`Message ${name}, ${subtitle}`}
      title={name}
      subtitle={subtitle}
      leading={avatar}
      hasChevron={Boolean(onMessage) && !onRemove}
      action={
        onRemove && (
          <IconButton
            icon={X}
            label={`Remove ${name}`}
            variant="subtle"
            onPress={() => onRemove(name)}
          />
        )
      }
      onPress={onMessage}
    />
  );
}
