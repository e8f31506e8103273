import {useNavigation} from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';

import {selectOutboxItems, type Destination} from '@features/outbox';
import {NoticeBanner} from '@shared/components/NoticeBanner';
import {useAppSelector} from '@shared/hooks/useAppStore';
import {formatCount} from '@shared/utils/numbers';

/** Opens the oldest failed message, which may be in a conversation that has no row. */
export function FailedSendBanner() {
  const navigation = useNavigation();
  const failedItems = useAppSelector(selectOutboxItems).filter(item => item.sendState === 'failed');

  function openDestination({target, parentId}: Destination) {
    if (parentId && 'conversationId' in target) {
      navigation.navigate('Thread', {...target, parentId});
    } else {
      navigation.navigate('Conversation', target);
    }
  }

  if (failedItems.length === 0) {
    return null;
  }
  return (
    <NoticeBanner
      icon={CircleAlert}
      tone="danger"
      message={`${formatCount(failedItems.length, 'message')} didn’t send.`}
      action={{label: 'Review', onPress: () => openDestination(failedItems[0])}}
    />
  );
}
