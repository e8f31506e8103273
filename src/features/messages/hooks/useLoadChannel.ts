import {useEffect} from 'react';

import {useOpenLoadChannelMutation} from '@core/api/generated';
import {selectIsConnected} from '@core/realtime/connectionSlice';
import {selectLoadChannel} from '@features/conversations';
import {loadChannelResolved} from '@features/outbox';
import {useAppDispatch, useAppSelector} from '@shared/hooks/useAppStore';

/** Resolves the channel of `loadId` from the cache, or from the server once connected. */
export function useLoadChannel(loadId: string | undefined) {
  const dispatch = useAppDispatch();
  const isConnected = useAppSelector(selectIsConnected);
  const cachedId = useAppSelector(state => selectLoadChannel(state, loadId)?.id);
  const [openLoadChannel, {data, error}] = useOpenLoadChannelMutation();
  const conversationId = cachedId ?? (data?.linkId === loadId ? data?.id : undefined);

  useEffect(() => {
    if (loadId && conversationId) {
      dispatch(loadChannelResolved({loadId, conversationId}));
    } else if (loadId && isConnected) {
      openLoadChannel({loadId});
    }
  }, [conversationId, dispatch, isConnected, loadId, openLoadChannel]);

  return {conversationId, error, refetch: () => loadId && openLoadChannel({loadId})};
}
