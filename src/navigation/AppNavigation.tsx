import {NavigationContainer, useNavigationContainerRef} from '@react-navigation/native';
import {useEffect, type ReactNode} from 'react';

import {selectAuthStatus} from '@features/auth';
import {Screen} from '@shared/components/Screen';
import {useAppSelector} from '@shared/hooks/useAppStore';
import {useOverlayActions} from '@shared/hooks/useOverlayActions';

import {ErrorBoundary} from './ErrorBoundary';
import {RootNavigator} from './RootNavigator';
import type {RootStackParamList} from './types';
import {useDeepLinks} from './useDeepLinks';
import {useNavigationTheme} from './useNavigationTheme';

interface AppNavigationProps {
  /** Replaces the empty page that shows while the stored session is read. */
  fallback: ReactNode;
}

export function AppNavigation({fallback}: AppNavigationProps) {
  const navigation = useNavigationContainerRef<RootStackParamList>();
  const theme = useNavigationTheme();
  const authStatus = useAppSelector(selectAuthStatus);
  const {dismissOverlays} = useOverlayActions();

  useDeepLinks(navigation);
  // A 401 can end the session while a dialog or menu is open.
  useEffect(dismissOverlays, [authStatus, dismissOverlays]);

  if (authStatus === 'restoring') {
    return fallback ?? <Screen>{null}</Screen>;
  }
  return (
    <ErrorBoundary>
      <NavigationContainer ref={navigation} theme={theme}>
        <RootNavigator />
      </NavigationContainer>
    </ErrorBoundary>
  );
}
