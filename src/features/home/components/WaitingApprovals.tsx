import type {PostedAction} from '@core/api/generated';
import {PostedActionList} from '@features/loads';
import {SectionLabel} from '@shared/components/SectionLabel';

interface WaitingApprovalsProps {
  actions: PostedAction[];
}

export function WaitingApprovals({actions}: WaitingApprovalsProps) {
  if (actions.length === 0) {
    return null;
  }
  return (
    <>
      <SectionLabel title="Waiting for your approval" />
      <PostedActionList actions={actions} variant="approval" />
    </>
  );
}
