import {NavigationContainer} from '@react-navigation/native';

import {selectAuthStatus} from '@features/auth';
import {useAppSelector} from '@shared/hooks/useAppStore';

import {RootNavigator} from './RootNavigator';
import {useNavigationTheme} from './useNavigationTheme';

export function AppNavigation() {
  const theme = useNavigationTheme();
  const authStatus = useAppSelector(selectAuthStatus);

  if (authStatus === 'restoring') {
    return null;
  }
  return (
    <NavigationContainer theme={theme}>
      <RootNavigator />
    </NavigationContainer>
  );
}
