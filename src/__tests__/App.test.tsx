import {render, screen} from '@testing-library/react-native';

import {createFakeTransport} from '@dev/testing/createFakeTransport';
import {createTestStore} from '@dev/testing/createTestStore';
import {pressButton} from '@dev/testing/pressControl';
import {queueMessage} from '@features/outbox';

import {App} from '../App';

const DESTINATION = {target: {conversationId: 'dispatch'}, parentId: null};

/** Stores a session and an unsent message, then launches the app with unreadable storage. */
async function launchWithFailingReads(storageName) {
  const {store, persistor, services} = await createTestStore();
  store.dispatch(queueMessage(DESTINATION, {body: 'At the gate', mentionIds: []}));
  await persistor.flush();

  const getItem = jest.spyOn(services[storageName], 'getItem');
  getItem.mockRejectedValue(new Error('disk I/O error'));
  const transport = createFakeTransport();
  render(<App services={services} transport={transport} />);
  await screen.findByText('Can’t open your saved data');
  return {services, transport, restoreReads: () => getItem.mockRestore()};
}

describe.each(['storage', 'secureStorage'])('when reads from %s fail', storageName => {
  test('a failed retry keeps the stored outbox', async () => {
    const {services} = await launchWithFailingReads(storageName);

    await pressButton('Try again');

    expect(screen.getByText('Can’t open your saved data')).toBeOnTheScreen();
    expect(services.storage.items.get('persist:outbox')).toContain('At the gate');
  });

  test('a successful retry restores the session and sends the outbox', async () => {
    const {transport, restoreReads} = await launchWithFailingReads(storageName);
    restoreReads();

    await pressButton('Try again');

    expect(transport.listClientEvents('message:send')).toMatchObject([{body: 'At the gate'}]);
  });

  test('continuing without the saved data opens sign-in', async () => {
    await launchWithFailingReads(storageName);

    await pressButton('Continue without it');
    await pressButton('Continue');

    expect(await screen.findByLabelText('Work email')).toBeOnTheScreen();
  });
});

test('warns when a storage write fails', async () => {
  const {persistor, services} = await createTestStore();
  await persistor.flush();
  jest.spyOn(services.storage, 'setItem').mockRejectedValue(new Error('disk is full'));

  render(<App services={services} transport={createFakeTransport()} />);

  expect(await screen.findByText('Can’t save on this phone')).toBeOnTheScreen();
});
