import {getErrorMessage} from '@core/api/errorMessages';
import {selectIsOffline} from '@core/realtime/connectionSlice';
import {ErrorNotice} from '@shared/components/ErrorNotice';
import {ScrollScreen} from '@shared/components/ScrollScreen';
import {useAppSelector} from '@shared/hooks/useAppStore';

import {HomeSkeleton} from './HomeSkeleton';

interface HomeFallbackProps {
  error: unknown;
  onRetry: () => void;
}

/** Shown until the first fetch, because counts of zero would read as all clear. */
export function HomeFallback({error, onRetry}: HomeFallbackProps) {
  const isOffline = useAppSelector(selectIsOffline);

  return (
    // The empty header removes the status bar padding, which the tab's header already has.
    <ScrollScreen header={<></>}>
      {error || isOffline ? (
        <ErrorNotice message={getErrorMessage(error ?? {code: 'unreachable'})} onRetry={onRetry} />
      ) : (
        <HomeSkeleton />
      )}
    </ScrollScreen>
  );
}
