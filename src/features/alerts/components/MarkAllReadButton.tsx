import CheckCheck from 'lucide-react-native/icons/check-check';

import {useMarkAllAlertsReadMutation} from '@core/api/generated';
import {useRequestFeedback} from '@core/api/useRequestFeedback';
import {IconButton} from '@shared/components/IconButton';
import {useAppSelector} from '@shared/hooks/useAppStore';

import {selectUnreadAlertCount} from '../state/alertsSlice';

export function MarkAllReadButton() {
  const unreadCount = useAppSelector(selectUnreadAlertCount);
  const [markAllRead, {isLoading}] = useMarkAllAlertsReadMutation();
  const reportOutcome = useRequestFeedback();

  return (
    <IconButton
      icon={CheckCheck}
      label="Mark all read"
      isDisabled={unreadCount === 0 || isLoading}
      onPress={() => reportOutcome(markAllRead(), 'All alerts marked read')}
    />
  );
}
