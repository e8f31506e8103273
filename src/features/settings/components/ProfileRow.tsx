import {getRoleLabel, useCurrentOrg, useCurrentUser} from '@features/auth';
import {Avatar} from '@shared/components/Avatar';
import {ListRow} from '@shared/components/ListRow';

interface ProfileRowProps {
  onPress: () => void;
}

export function ProfileRow({onPress}: ProfileRowProps) {
  const user = useCurrentUser();
  const org = useCurrentOrg();

  return (
    <ListRow
      title={user.displayName}
      subtitle={`${getRoleLabel(user.role)} · ${org.name}`}
      maxLines={2}
      leading={<Avatar id={user.id} name={user.displayName} size={52} />}
      hasChevron
      onPress={onPress}
    />
  );
}
