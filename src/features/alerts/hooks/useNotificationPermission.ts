import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useState} from 'react';

import {useDeviceServices} from '@core/device/DeviceServicesContext';
import type {PermissionStatus} from '@core/device/PermissionService';
import {selectIsForeground} from '@core/realtime/connectionSlice';
import {useAppSelector} from '@shared/hooks/useAppStore';

/** `status` is `granted` until checked. It is checked again on return from the system settings. */
export function useNotificationPermission() {
  const {permissions} = useDeviceServices();
  const isForeground = useAppSelector(selectIsForeground);
  const [status, setStatus] = useState<PermissionStatus>('granted');

  useFocusEffect(
    useCallback(() => {
      if (isForeground) {
        permissions.checkPermission('notifications').then(checkedStatus => {
          // On Android, a check reports a blocked permission as denied.
          const isStillBlocked = status === 'blocked' && checkedStatus === 'denied';
          if (checkedStatus !== status && !isStillBlocked) {
            setStatus(checkedStatus);
          }
        });
      }
    }, [isForeground, permissions, status]),
  );

  return {
    status,
    requestPermission: async () => setStatus(await permissions.requestPermission('notifications')),
    openSettings: () => permissions.openSettings(),
  };
}
