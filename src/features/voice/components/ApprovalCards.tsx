import type {Message, OperatorAction} from '@core/api/generated';
import {useCurrentUser} from '@features/auth';
import {getFirstName} from '@features/conversations';
import {OperatorActionCard} from '@features/operators';

interface ApprovalCardsProps {
  message: Message | undefined;
}

function isProposedWrite({result, decision}: OperatorAction): boolean {
  return result === 'needs_approval' || decision !== null;
}

/** A read needs no card, because its answer is spoken. */
export function ApprovalCards({message}: ApprovalCardsProps) {
  const requesterName = getFirstName(useCurrentUser().displayName);

  return message?.operatorActions
    .filter(isProposedWrite)
    .map(action => (
      <OperatorActionCard key={action.id} action={action} requesterName={requesterName} />
    ));
}
