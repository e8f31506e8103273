import type {Escalation} from '@core/api/generated';
import {selectCurrentUser} from '@features/auth';
import {getFirstName, selectMemberName} from '@features/conversations';
import type {RootState} from '@store/types';

/** Says who owns an escalation, such as "Maria is on it". */
export function selectEscalationStatus(state: RootState, escalation: Escalation): string {
  const {resolvedBy, acknowledgedBy, assigneeId} = escalation;
  const userId = selectCurrentUser(state)?.id;
  const getName = (id: string) =>
    id === userId ? 'you' : getFirstName(selectMemberName(state, id));

  if (resolvedBy) {
    return `Resolved by ${getName(resolvedBy)}`;
  }
  if (acknowledgedBy) {
    return acknowledgedBy === userId ? 'You’re on it' : `${getName(acknowledgedBy)} is on it`;
  }
  return assigneeId ? `Waiting for ${getName(assigneeId)}` : 'No owner yet';
}
