import {screen} from '@testing-library/react-native';

import {conversationRemoved} from '@core/realtime/actions';
import {buildMessage} from '@dev/testing/builders';
import {createFakeTransport} from '@dev/testing/createFakeTransport';
import {createTestStore, waitForState} from '@dev/testing/createTestStore';
import {renderScreen} from '@dev/testing/renderWithProviders';

import {getHeadline} from '../services/headlines';
import {selectEscalations} from '../state/homeSlice';

const ZERO_COUNTS = {
  ownLoadCount: 0,
  needsMeCount: 0,
  approvalCount: 0,
  escalationCount: 0,
  needsAttentionCount: 0,
  unreadCount: 0,
};

async function createStoreWithEscalation() {
  const transport = createFakeTransport();
  const escalations = [{messageId: 'message-1', conversationId: 'dispatch'}];
  transport.setHandler('GET /home', () => ({escalations, unreadThreads: []}));
  const {store} = await createTestStore({transport});
  await waitForState(store, state => selectEscalations(state) !== null);
  return {store, transport};
}

test.each([
  [{ownLoadCount: 2, needsMeCount: 1}, 'You have 2 loads'],
  [{needsMeCount: 1, escalationCount: 2}, '1 load needs you'],
  [{escalationCount: 2, needsAttentionCount: 9}, '2 open escalations'],
  [{needsAttentionCount: 9, unreadCount: 1}, '9 loads to watch'],
  [{approvalCount: 2, unreadCount: 1}, '2 approvals waiting'],
  [{unreadCount: 1}, 'You have new messages'],
  [{}, 'All clear'],
])('the headline for %j is %s', (counts, expected) => {
  expect(getHeadline({...ZERO_COUNTS, ...counts})).toBe(expected);
});

test('a failed first fetch shows an error instead of all clear', async () => {
  await renderScreen('Tabs', {screen: 'Home'});

  expect(await screen.findByText('That didn’t load')).toBeOnTheScreen();
  expect(screen.queryByText('All clear')).toBeNull();
});

test('an escalation leaves with its conversation', async () => {
  const {store} = await createStoreWithEscalation();

  store.dispatch(conversationRemoved({conversationId: 'dispatch'}));

  expect(selectEscalations(store.getState())).toEqual([]);
});

test('an escalation leaves when its message is deleted', async () => {
  const {store, transport} = await createStoreWithEscalation();
  const cachedEscalations = selectEscalations(store.getState());
  transport.setHandler('GET /home', () => ({escalations: [], unreadThreads: []}));

  transport.emitServerEvent('message:update', buildMessage({deleted: true}));

  await waitForState(store, state => selectEscalations(state) !== cachedEscalations);
  expect(selectEscalations(store.getState())).toEqual([]);
});
