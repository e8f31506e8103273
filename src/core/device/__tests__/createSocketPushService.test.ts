import {buildPushMessage} from '@dev/fakes/buildPushMessage';

import {createEmitter} from '../createEmitter';
import {createSocketPushService} from '../createSocketPushService';

async function createRegisteredService() {
  const socketEvents = createEmitter();
  const pushService = createSocketPushService(socketEvents.subscribe);
  const listener = jest.fn();
  pushService.onMessage(listener);
  await pushService.register('token');
  return {socketEvents, pushService, listener};
}

test('a registered service delivers socket messages', async () => {
  const {socketEvents, listener} = await createRegisteredService();

  socketEvents.emit(buildPushMessage());

  expect(listener).toHaveBeenCalledWith(buildPushMessage());
});

test('a message that arrives after unregistering is dropped', async () => {
  const {socketEvents, pushService, listener} = await createRegisteredService();
  await pushService.unregister();

  socketEvents.emit(buildPushMessage());

  expect(listener).not.toHaveBeenCalled();
});
