import MessageSquare from 'lucide-react-native/icons/message-square';

import type {Load} from '@core/api/generated';
import {useCurrentUser} from '@features/auth';
import {MemberAvatar, selectMembersById, useOpenDirectMessage} from '@features/conversations';
import {IconButton} from '@shared/components/IconButton';
import {ListRow} from '@shared/components/ListRow';
import {RowGroup} from '@shared/components/RowGroup';
import {SectionLabel} from '@shared/components/SectionLabel';
import {useAppSelector} from '@shared/hooks/useAppStore';

interface LoadPeopleProps {
  load: Load;
}

export function LoadPeople({load}: LoadPeopleProps) {
  const userId = useCurrentUser().id;
  const membersById = useAppSelector(selectMembersById);
  const {openDirectMessage} = useOpenDirectMessage();
  const people = [
    {roleLabel: 'Driver', id: load.driverId},
    {roleLabel: 'Dispatcher', id: load.dispatcherId},
  ].flatMap(({roleLabel, id}) => {
    const member = id && membersById[id];
    return member ? [{roleLabel, id, name: member.name}] : [];
  });

  if (people.length === 0) {
    return null;
  }
  return (
    <>
      <SectionLabel title="People" />
      <RowGroup>
        {people.map(({roleLabel, id, name}) => (
          <ListRow
            key={roleLabel}
            title={id === userId ? `${name} (you)` : name}
            subtitle={roleLabel}
            leading={<MemberAvatar memberId={id} />}
            action={
              id !== userId && (
                <IconButton
                  icon={MessageSquare}
                  label={`Message ${name}`}
                  variant="subtle"
                  onPress={() => openDirectMessage([id])}
                />
              )
            }
          />
        ))}
      </RowGroup>
    </>
  );
}
