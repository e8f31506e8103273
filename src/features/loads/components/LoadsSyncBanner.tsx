import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import {selectIsOffline} from '@core/realtime/connectionSlice';
import {OfflineBanner} from '@features/auth';
import {NoticeBanner} from '@shared/components/NoticeBanner';
import {useAppDispatch, useAppSelector} from '@shared/hooks/useAppStore';

import {useLoadsAge} from '../hooks/useLoadsAge';
import {syncLoads} from '../services/loadSync';
import {selectAreLoadsFetched, selectLoadsError} from '../state/loadsSlice';

interface LoadsSyncBannerProps {
  now: number;
}

/** Says why the cached loads may be out of date. Renders nothing while they are current. */
export function LoadsSyncBanner({now}: LoadsSyncBannerProps) {
  const dispatch = useAppDispatch();
  const isFetched = useAppSelector(selectAreLoadsFetched);
  const isOffline = useAppSelector(selectIsOffline);
  const error = useAppSelector(selectLoadsError);
  const {isPlatformDown} = useLoadsAge(now);

  if (!isFetched) {
    return null;
  }
  if (isOffline) {
    return <OfflineBanner message="Showing saved loads." />;
  }
  if (error) {
    return (
      <NoticeBanner
        icon={TriangleAlert}
        title="Couldn’t refresh."
        message="Showing saved loads."
        action={{label: 'Retry', onPress: () => dispatch(syncLoads())}}
      />
    );
  }
  return isPlatformDown ? (
    <NoticeBanner
      icon={TriangleAlert}
      title="Your carrier’s platform isn’t answering."
      message="Loads may be out of date."
    />
  ) : null;
}
