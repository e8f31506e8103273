import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';

import {NoticeBanner} from '@shared/components/NoticeBanner';

import {useNotificationPermission} from '../hooks/useNotificationPermission';

interface NotificationPermissionBannerProps {
  isRounded?: boolean;
}

/** Renders nothing while notifications are allowed. The system prompt waits for its button. */
export function NotificationPermissionBanner({isRounded}: NotificationPermissionBannerProps) {
  const {status, requestPermission, openSettings} = useNotificationPermission();

  if (status === 'granted') {
    return null;
  }
  const isBlocked = status === 'blocked';
  return (
    <NoticeBanner
      icon={isBlocked ? BellOff : Bell}
      isRounded={isRounded}
      title="Notifications are off."
      message="You could miss an escalation."
      action={
        isBlocked
          ? {label: 'Open settings', onPress: openSettings}
          : {label: 'Turn on', onPress: requestPermission}
      }
    />
  );
}
