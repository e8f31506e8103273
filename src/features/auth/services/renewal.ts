import {api} from '@core/api/generated';
import {syncRequested} from '@core/realtime/actions';
import type {StartListening} from '@store/types';

import {selectToken, sessionRenewed} from '../state/authSlice';

export const RENEWAL_INTERVAL_MS = 24 * 60 * 60 * 1000;

/** Renews the token and the profile at the first sync after launch, then once per interval. */
export function registerRenewalListener(startListening: StartListening): void {
  let nextRenewalTime = 0;

  startListening({
    actionCreator: syncRequested,
    effect: async (_action, {dispatch, getState}) => {
      const token = selectToken(getState());
      if (!token || Date.now() < nextRenewalTime) {
        return;
      }
      const {data: session} = await dispatch(
        api.endpoints.renewSession.initiate(undefined, {track: false}),
      );
      if (session && token === selectToken(getState())) {
        nextRenewalTime = Date.now() + RENEWAL_INTERVAL_MS;
        dispatch(sessionRenewed(session));
      }
    },
  });
}
