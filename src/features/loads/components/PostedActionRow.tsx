import type {PostedAction} from '@core/api/generated';
import {useCurrentUser} from '@features/auth';
import {getFirstName, MemberAvatar, selectMemberName} from '@features/conversations';
import {ActionStatusPill} from '@features/operators';
import {ListRow} from '@shared/components/ListRow';
import {useAppSelector} from '@shared/hooks/useAppStore';
import {useOpenMessage} from '@shared/hooks/useOpenMessage';
import {formatListTime} from '@shared/utils/time';

export interface PostedActionRowProps {
  action: PostedAction;
  /** `history` shows the requester and the status. `approval` shows the load instead. */
  variant: 'history' | 'approval';
}

/** Drops a trailing "to DR-1012" or "for DR-1012", because the row or its screen names the load. */
function getRowTitle({summary, loadReference}: PostedAction): string {
  const match = /^(.+) (?:to|for) (\S+)$/.exec(summary);
  return match && match[2] === loadReference ? match[1] : summary;
}

/** An operator action outside its conversation. It opens the action's card. */
export function PostedActionRow({action, variant}: PostedActionRowProps) {
  const openMessage = useOpenMessage();
  const isOwn = useCurrentUser().id === action.requestedBy;
  const operatorName = useAppSelector(state => selectMemberName(state, action.operatorId));
  const requesterName = useAppSelector(state => selectMemberName(state, action.requestedBy));
  const isHistory = variant === 'history';
  const details = isHistory
    ? [`asked by ${isOwn ? 'you' : getFirstName(requesterName)}`, formatListTime(action.createdAt)]
    : [action.loadReference];

  return (
    <ListRow
      title={getRowTitle(action)}
      subtitle={[operatorName, ...details].filter(Boolean).join(' · ')}
      maxLines={2}
      leading={<MemberAvatar memberId={action.operatorId} />}
      pill={isHistory && <ActionStatusPill action={action} isCompact />}
      hasChevron={!isHistory}
      onPress={() => openMessage(action)}
    />
  );
}
