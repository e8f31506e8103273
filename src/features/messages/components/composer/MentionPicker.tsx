import {ScrollView} from 'react-native';

import {describeMember, MemberAvatar, type Member} from '@features/conversations';
import {ListRow} from '@shared/components/ListRow';
import {createStylesHook} from '@shared/hooks/createStylesHook';

interface MentionPickerProps {
  members: Member[];
  onPick: (member: Member) => void;
}

export function MentionPicker({members, onPick}: MentionPickerProps) {
  const styles = useStyles();

  return (
    <ScrollView keyboardShouldPersistTaps="always" style={styles.picker}>
      {members.map(member => (
        <ListRow
          key={member.id}
          label={`Mention ${member.name}, ${describeMember(member)}`}
          title={member.name}
          value={describeMember(member)}
          leading={<MemberAvatar memberId={member.id} size={28} />}
          onPress={() => onPick(member)}
        />
      ))}
    </ScrollView>
  );
}

const useStyles = createStylesHook(({colors}) => ({
  picker: {
    maxHeight: 232,
    flexGrow: 0,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
}));
