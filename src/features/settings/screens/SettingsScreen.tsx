import {StyleSheet} from 'react-native';

import {useDeviceServices} from '@core/device/DeviceServicesContext';
import {NotificationPermissionBanner, NotificationSwitches} from '@features/alerts';
import type {RootScreenProps} from '@navigation/types';
import {AppText} from '@shared/components/AppText';
import {Button} from '@shared/components/Button';
import {RowGroup} from '@shared/components/RowGroup';
import {ScrollScreen} from '@shared/components/ScrollScreen';
import {SectionLabel} from '@shared/components/SectionLabel';
import {StackHeader} from '@shared/components/StackHeader';
import {RADIUS} from '@shared/constants/theme';

import {AppearanceRow} from '../components/AppearanceRow';
import {ProfileRow} from '../components/ProfileRow';
import {useSignOut} from '../hooks/useSignOut';

export function SettingsScreen({navigation}: RootScreenProps<'Settings'>) {
  const {config} = useDeviceServices();
  const signOut = useSignOut();

  return (
    <ScrollScreen header={<StackHeader title="Settings" onBack={navigation.goBack} />}>
      <RowGroup>
        <ProfileRow onPress={() => navigation.navigate('Profile')} />
      </RowGroup>
      <SectionLabel title="Notifications" />
      <NotificationPermissionBanner isRounded />
      <NotificationSwitches />
      <SectionLabel title="App" />
      <RowGroup>
        <AppearanceRow />
      </RowGroup>
      <Button label="Sign out" variant="danger" style={styles.signOut} onPress={signOut} />
      <AppText variant="caption" tone="neutral" style={styles.version}>
        {`Outgate ${config.appVersion}`}
      </AppText>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  signOut: {borderRadius: RADIUS.card},
  version: {textAlign: 'center'},
});
