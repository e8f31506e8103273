import IdCard from 'lucide-react-native/icons/id-card';
import Mail from 'lucide-react-native/icons/mail';
import Truck from 'lucide-react-native/icons/truck';
import {StyleSheet, View} from 'react-native';

import {getRoleLabel, useCurrentOrg, useCurrentUser} from '@features/auth';
import type {RootScreenProps} from '@navigation/types';
import {AppText} from '@shared/components/AppText';
import {Avatar} from '@shared/components/Avatar';
import {IconTile} from '@shared/components/IconTile';
import {ListRow} from '@shared/components/ListRow';
import {RowGroup} from '@shared/components/RowGroup';
import {ScrollScreen} from '@shared/components/ScrollScreen';
import {StackHeader} from '@shared/components/StackHeader';
import {SPACING} from '@shared/constants/theme';

export function ProfileScreen({navigation}: RootScreenProps<'Profile'>) {
  const user = useCurrentUser();
  const org = useCurrentOrg();
  const fields = [
    {label: 'Role', value: getRoleLabel(user.role), icon: IdCard},
    {label: 'Work email', value: user.email, icon: Mail},
    {label: 'Carrier', value: org.name, icon: Truck},
  ];

  return (
    <ScrollScreen header={<StackHeader title="Profile" onBack={navigation.goBack} />}>
      <View style={styles.summary}>
        <Avatar id={user.id} name={user.displayName} size={88} />
        <AppText variant="title" style={styles.centered}>
          {user.displayName}
        </AppText>
      </View>
      <RowGroup>
        {fields.map(({label, value, icon}) => (
          <ListRow
            key={label}
            title={value}
            subtitle={label}
            maxLines={0}
            leading={<IconTile icon={icon} />}
          />
        ))}
      </RowGroup>
      <AppText variant="caption" tone="neutral" style={styles.centered}>
        These details come from your carrier account. To change them, ask your company’s admin.
      </AppText>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  summary: {alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.md},
  centered: {maxWidth: '100%', paddingHorizontal: SPACING.lg, textAlign: 'center'},
});
