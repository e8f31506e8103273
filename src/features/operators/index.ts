export {ActionStatusPill} from './components/ActionStatusPill';
export {OperatorActionCard} from './components/OperatorActionCard';
export {OperatorAnswerLink} from './components/OperatorAnswerLink';
export {OperatorRequestField} from './components/OperatorRequestField';
export {OperatorWorkingIndicator} from './components/OperatorWorkingIndicator';
export {PromptChipList} from './components/PromptChipList';
export {useSendRequest} from './hooks/useSendRequest';
export {useStartLoadThread} from './hooks/useStartLoadThread';
export {refreshWaitingApprovals, registerApprovalListeners} from './services/approvalListeners';
export {
  APPROVALS_PERSISTENCE,
  approvalsReducer,
  selectWaitingApprovals,
} from './state/approvalsSlice';
