import {MultiSelectionSheet} from '@shared/components/MultiSelectionSheet';

import {useSelectableMembers} from '../hooks/useSelectableMembers';
import {describeMember} from '../services/memberLabels';
import {MemberAvatar} from './MemberAvatar';

interface MemberPickerProps {
  currentMemberIds: string[];
  /** Called with at least one id. */
  onAdd: (memberIds: string[]) => void;
  onClose: () => void;
}

/** Offers everyone who is not a member yet. Opens when mounted. */
export function MemberPicker({currentMemberIds, onAdd, onClose}: MemberPickerProps) {
  const {members, isLoading, errorMessage, refetch} = useSelectableMembers();
  const options = members
    .filter(member => !currentMemberIds.includes(member.id))
    .map(member => ({
      id: member.id,
      title: member.name,
      subtitle: describeMember(member),
      leading: <MemberAvatar memberId={member.id} />,
    }));

  function handleConfirm(memberIds: string[]) {
    if (memberIds.length > 0) {
      onAdd(memberIds);
    }
  }

  return (
    <MultiSelectionSheet
      title="Add members"
      searchLabel="Search people and operators"
      options={options}
      isLoading={isLoading}
      errorMessage={errorMessage}
      onRetry={refetch}
      onConfirm={handleConfirm}
      onClose={onClose}
    />
  );
}
