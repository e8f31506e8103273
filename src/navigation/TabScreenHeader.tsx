import type {BottomTabHeaderProps} from '@react-navigation/bottom-tabs';
import {Pressable, StyleSheet} from 'react-native';

import {AlertsButton} from '@features/alerts';
import {useCurrentOrg, useCurrentUser} from '@features/auth';
import {Avatar} from '@shared/components/Avatar';
import {TabHeader} from '@shared/components/TabHeader';
import {MIN_TOUCH_TARGET, OPACITY} from '@shared/constants/theme';

export function TabScreenHeader({navigation, route}: BottomTabHeaderProps) {
  const user = useCurrentUser();
  const org = useCurrentOrg();

  return (
    <TabHeader
      title={route.name === 'Home' ? org.name : route.name}
      left={
        <Pressable
          role="button"
          aria-label="Settings"
          onPress={() => navigation.navigate('Settings')}
          style={({pressed}) => [styles.settingsButton, pressed && styles.pressed]}>
          <Avatar id={user.id} name={user.displayName} size={32} />
        </Pressable>
      }
      right={<AlertsButton />}
    />
  );
}

const styles = StyleSheet.create({
  settingsButton: {
    width: MIN_TOUCH_TARGET,
    height: MIN_TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
  pressed: {opacity: OPACITY.pressed},
});
