import {StackActions, type NavigationContainerRef} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {Linking} from 'react-native';
import {shallowEqual} from 'react-redux';

import {useDeviceServices} from '@core/device/DeviceServicesContext';
import {selectIsSignedIn} from '@features/auth';
import {useAppSelector} from '@shared/hooks/useAppStore';
import {useOverlayActions} from '@shared/hooks/useOverlayActions';

import {parseDeepLink, type DeepLinkRoute} from './parseDeepLink';
import type {RootStackParamList} from './types';

/** Opens the latest link or pressed notification above the current screen, once signed in. */
export function useDeepLinks(navigation: NavigationContainerRef<RootStackParamList>): void {
  const {notifications} = useDeviceServices();
  const {dismissOverlays} = useOverlayActions();
  const isSignedIn = useAppSelector(selectIsSignedIn);
  const [pendingRoute, setPendingRoute] = useState<DeepLinkRoute | null>(null);

  useEffect(() => {
    function handleUrl(url?: string | null) {
      const route = url && parseDeepLink(url);
      if (route) {
        setPendingRoute(route);
      }
    }

    Linking.getInitialURL().then(handleUrl);
    const linkSubscription = Linking.addEventListener('url', event => handleUrl(event.url));
    const unsubscribeFromPresses = notifications.subscribeToPresses(handleUrl);
    return () => {
      linkSubscription.remove();
      unsubscribeFromPresses();
    };
  }, [notifications]);

  useEffect(() => {
    if (!pendingRoute || !isSignedIn || !navigation.isReady()) {
      return;
    }
    const {name, params} = pendingRoute;
    const currentRoute = navigation.getCurrentRoute();
    if (currentRoute?.name !== name || !shallowEqual(currentRoute.params, params)) {
      dismissOverlays();
      navigation.dispatch(StackActions.push(name, params));
    }
    setPendingRoute(null);
  }, [dismissOverlays, isSignedIn, navigation, pendingRoute]);
}
