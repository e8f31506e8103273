import CloudOff from 'lucide-react-native/icons/cloud-off';

import {selectIsOffline} from '@core/realtime/connectionSlice';
import {NoticeBanner} from '@shared/components/NoticeBanner';
import {useAppSelector} from '@shared/hooks/useAppStore';

interface OfflineBannerProps {
  /** The sentence after "You’re offline." */
  message: string;
}

/** Renders nothing while the server is reachable. */
export function OfflineBanner({message}: OfflineBannerProps) {
  const isOffline = useAppSelector(selectIsOffline);

  return isOffline ? (
    <NoticeBanner icon={CloudOff} title="You’re offline." message={message} />
  ) : null;
}
