import Users from 'lucide-react-native/icons/users';
import {useState} from 'react';

import {useCurrentUser} from '@features/auth';
import {describeMember, MemberAvatar, selectActiveUsers} from '@features/conversations';
import {IconTile} from '@shared/components/IconTile';
import {ListRow} from '@shared/components/ListRow';
import {RowGroup} from '@shared/components/RowGroup';
import {SectionLabel} from '@shared/components/SectionLabel';
import {SelectionSheet} from '@shared/components/SelectionSheet';
import {useAppSelector} from '@shared/hooks/useAppStore';

const UNASSIGNED_OPTION = {
  id: '',
  title: 'Whoever is free',
  subtitle: 'The first to answer takes it',
  leading: <IconTile icon={Users} />,
};

interface AssigneeFieldProps {
  assigneeId: string | null;
  /** Limits the choice. By default, anyone in the org can be picked. */
  memberIds?: string[];
  onChange: (assigneeId: string | null) => void;
}

export function AssigneeField({assigneeId, memberIds, onChange}: AssigneeFieldProps) {
  const userId = useCurrentUser().id;
  const [isPicking, setIsPicking] = useState(false);
  const userOptions = useAppSelector(selectActiveUsers)
    .filter(({id}) => id !== userId && (memberIds?.includes(id) ?? true))
    .map(user => ({
      id: user.id,
      title: user.name,
      subtitle: describeMember(user),
      leading: <MemberAvatar memberId={user.id} />,
    }));
  const {id: selectedId, ...rowProps} =
    userOptions.find(({id}) => id === assigneeId) ?? UNASSIGNED_OPTION;

  return (
    <>
      <SectionLabel title="Assign to" />
      <RowGroup>
        <ListRow
          {...rowProps}
          label={`Assign to: ${rowProps.title}`}
          hasChevron
          onPress={() => setIsPicking(true)}
        />
      </RowGroup>
      {isPicking && (
        <SelectionSheet
          title="Assign to"
          searchLabel="Search people"
          options={[UNASSIGNED_OPTION, ...userOptions]}
          selectedId={selectedId}
          onSelect={id => onChange(id || null)}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}
