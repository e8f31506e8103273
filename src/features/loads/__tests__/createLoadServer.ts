import {buildPage} from '@dev/testing/builders';
import {createFakeChannel} from '@dev/testing/createFakeChannel';

/** Serves `loads` and the channel "dispatch". Every load lists `files`. */
export function createLoadServer(loads, {channel = {}, files = [], syncedAt = null} = {}) {
  const {transport} = createFakeChannel(channel);
  transport.setHandler('GET /loads', () => ({...buildPage(loads), syncedAt}));
  for (const load of loads) {
    transport.setHandler(`GET /loads/${load.id}`, () => ({
      ...load,
      channelId: null,
      files,
      operatorActions: [],
    }));
  }
  return transport;
}
