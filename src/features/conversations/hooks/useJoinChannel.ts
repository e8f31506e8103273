import {useAddMembersMutation, type Conversation} from '@core/api/generated';
import {useRequestFeedback} from '@core/api/useRequestFeedback';
import {useAppSelector} from '@shared/hooks/useAppStore';

import {selectUserId} from '../state/selectors';

export function useJoinChannel() {
  const userId = useAppSelector(selectUserId);
  const reportOutcome = useRequestFeedback();
  const [addMembers, {isLoading: isJoining}] = useAddMembersMutation();

  function joinChannel({id: conversationId, name}: Conversation) {
    const request = addMembers({conversationId, membersAddRequest: {memberIds: [userId]}});
    return reportOutcome(request, `You joined ${name}`);
  }

  return {joinChannel, isJoining};
}
