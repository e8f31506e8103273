import {useNavigation} from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';

import {IconButton} from '@shared/components/IconButton';
import {useAppSelector} from '@shared/hooks/useAppStore';

import {selectUnreadAlertCount} from '../state/alertsSlice';

export function AlertsButton() {
  const navigation = useNavigation();
  const unreadCount = useAppSelector(selectUnreadAlertCount);

  return (
    <IconButton
      icon={Bell}
      label="Alerts"
      badgeCount={unreadCount}
      onPress={() => navigation.navigate('Alerts')}
    />
  );
}
