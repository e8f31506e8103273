import {StackActions, useNavigation} from '@react-navigation/native';

import {
  useAddMembersMutation,
  useRemoveMemberMutation,
  useUpdateChannelMutation,
  type Conversation,
} from '@core/api/generated';
import {useRequestFeedback} from '@core/api/useRequestFeedback';
import {useCurrentUser} from '@features/auth';
import {useConfirm} from '@shared/hooks/useConfirm';
import {formatCount} from '@shared/utils/numbers';

/** Each action asks before a destructive change and reports its outcome in a toast. */
export function useChannelActions({id: conversationId, name, visibility}: Conversation) {
  const navigation = useNavigation();
  const user = useCurrentUser();
  const confirm = useConfirm();
  const reportOutcome = useRequestFeedback();
  const [requestAddition] = useAddMembersMutation();
  const [requestRemoval] = useRemoveMemberMutation();
  const [requestUpdate] = useUpdateChannelMutation();
  const isPrivate = visibility === 'private';

  async function addMembers(memberIds: string[]) {
    const request = requestAddition({conversationId, membersAddRequest: {memberIds}});
    await reportOutcome(request, `Added ${formatCount(memberIds.length, 'member')}`);
  }

  async function removeMember(memberId: string, memberName: string) {
    const isConfirmed = await confirm({
      title: `Remove ${memberName}?`,
      message: isPrivate
        ? `They’ll lose access to the messages and files in ${name}.`
        : `They can still read ${name} and rejoin, because it’s public.`,
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (isConfirmed) {
      await reportOutcome(requestRemoval({conversationId, memberId}), `Removed ${memberName}`);
    }
  }

  async function leaveChannel() {
    const isConfirmed = await confirm({
      title: `Leave ${name}?`,
      message: isPrivate
        ? 'You’ll lose access to its messages and files, and you can’t rejoin on your own.'
        : 'You can rejoin any time from Browse channels.',
      confirmLabel: 'Leave',
      isDestructive: true,
    });
    if (!isConfirmed) {
      return;
    }
    const request = requestRemoval({conversationId, memberId: user.id});
    if (await reportOutcome(request, `You left ${name}`)) {
      navigation.dispatch(StackActions.popToTop());
    }
  }

  async function archiveChannel() {
    const isConfirmed = await confirm({
      title: `Archive ${name}?`,
      message: 'Nobody will be able to post. Its messages stay searchable, and you can restore it.',
      confirmLabel: 'Archive',
      isDestructive: true,
    });
    if (isConfirmed) {
      const request = requestUpdate({conversationId, channelUpdateRequest: {archived: true}});
      await reportOutcome(request, 'Channel archived');
    }
  }

  async function restoreChannel() {
    const request = requestUpdate({conversationId, channelUpdateRequest: {archived: false}});
    await reportOutcome(request, 'Channel restored');
  }

  return {addMembers, removeMember, leaveChannel, archiveChannel, restoreChannel};
}
