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
  onPress: () => void;
}

export function OperatorAnswerLink({request, operatorName, onPress}: OperatorAnswerLinkProps) {
  const needsApproval = useAppSelector(state =>
    selectWaitingApprovals(state).some(({parentId}) => parentId === request.id),
  );

  return (
    <OperatorStatusChip
      label={needsApproval ? 'Review and approve' : `${operatorName} answered`}
      detail={
        request.replyCount > 1 ? formatCount(request.replyCount, 'reply', 'replies') : undefined
      }
      tone={needsApproval ? 'warning' : 'operator'}
      icon={needsApproval ? ShieldCheck : Sparkles}
      onPress={onPress}
    />
  );
}
