import {StackActions, useNavigation} from '@react-navigation/native';
import {useEffect, useEffectEvent, useState} from 'react';

import {useDeviceServices} from '@core/device/DeviceServicesContext';
import type {PermissionStatus} from '@core/device/PermissionService';
import {selectIsForeground} from '@core/realtime/connectionSlice';
import {useMessageAlertSource} from '@features/alerts';
import {useAppDispatch, useAppSelector} from '@shared/hooks/useAppStore';

import {endSession, startSession} from '../services/sessionCommands';
import {selectStatus, sessionCleared} from '../state/voiceSlice';

/** Requests the permission on mount, and checks it again on return from the system settings. */
function useMicrophonePermission() {
  const {permissions} = useDeviceServices();
  const isForeground = useAppSelector(selectIsForeground);
  const [permission, setPermission] = useState<PermissionStatus>();
  const [canOpenMicrophone, setCanOpenMicrophone] = useState(false);

  // The permission result can arrive after the user has left the app.
  if (permission === 'granted' && isForeground && !canOpenMicrophone) {
    setCanOpenMicrophone(true);
  }

  function requestPermission() {
    permissions.requestPermission('microphone').then(setPermission);
  }

  const checkPermission = useEffectEvent(async () => {
    if (permission && (await permissions.checkPermission('microphone')) === 'granted') {
      setPermission('granted');
    }
  });

  useEffect(requestPermission, [permissions]);
  useEffect(() => {
    if (isForeground) {
      checkPermission();
    }
  }, [isForeground]);

  return {permission, canOpenMicrophone, requestPermission};
}

/** Runs a session from the moment that the microphone is permitted until the screen is left. */
export function useVoiceSession(conversationId: string) {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const status = useAppSelector(selectStatus);
  const {permission, canOpenMicrophone, requestPermission} = useMicrophonePermission();
  useMessageAlertSource(conversationId, null);

  useEffect(() => {
    if (!canOpenMicrophone) {
      return undefined;
    }
    dispatch(startSession(conversationId));
    const removeListener = navigation.addListener('blur', () =>
      dispatch(endSession('user_request')),
    );
    return () => {
      removeListener();
      dispatch(endSession('user_request'));
      dispatch(sessionCleared());
    };
  }, [canOpenMicrophone, conversationId, dispatch, navigation]);

  function openConversation() {
    dispatch(endSession('user_request'));
    navigation.dispatch(StackActions.popTo('Conversation', {conversationId}));
  }

  return {
    status,
    permission,
    requestPermission,
    restartSession: () => dispatch(startSession(conversationId)),
    openConversation,
  };
}
