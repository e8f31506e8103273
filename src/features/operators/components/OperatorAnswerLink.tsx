import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Sparkles from 'lucide-react-native/icons/sparkles';

import type {Message} from '@core/api/generated';
import {useAppSelector} from '@shared/hooks/useAppStore';
import {formatCount} from '@shared/utils/numbers';

import {selectWaitingApprovals} from '../state/approvalsSlice';
import {OperatorStatusChip} from './OperatorStatusChip';

interface OperatorAnswerLinkProps {
  /** The parent of the thread that has the answer. */
  request: Message;
  operatorName: string;
  unreadCount: number;
  onPress: () => void;
}

export function OperatorAnswerLink({
  request,
  operatorName,
  unreadCount,
  onPress,
}: OperatorAnswerLinkProps) {
  const needsApproval = useAppSelector(state =>
    selectWaitingApprovals(state).some(({parentId}) => parentId === request.id),
  );
  const countText =
    request.replyCount > 1 ? formatCount(request.replyCount, 'reply', 'replies') : undefined;

  return (
    <OperatorStatusChip
      label={needsApproval ? 'Review and approve' : `${operatorName} answered`}
      detail={unreadCount > 0 ? `${unreadCount} new` : countText}
      tone={needsApproval ? 'warning' : 'operator'}
      icon={needsApproval ? ShieldCheck : Sparkles}
      onPress={onPress}
    />
  );
}
