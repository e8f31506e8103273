import {useState} from 'react';

import {SectionLabel} from '@shared/components/SectionLabel';

import {MemberPicker} from './MemberPicker';

interface MembersHeadingProps {
  memberIds: string[];
  isInList?: boolean;
  /** Shows the Add button. */
  onAdd?: (memberIds: string[]) => void;
}

export function MembersHeading({memberIds, isInList, onAdd}: MembersHeadingProps) {
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  return (
    <>
      <SectionLabel
        title={`Members · ${memberIds.length}`}
        isInList={isInList}
        action={onAdd && {label: 'Add', onPress: () => setIsPickerOpen(true)}}
      />
      {isPickerOpen && onAdd && (
        <MemberPicker
          currentMemberIds={memberIds}
          onAdd={onAdd}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
