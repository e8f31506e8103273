import {act, screen} from '@testing-library/react-native';

import {buildFile, buildLoad, buildMessage, buildPage} from '@dev/testing/builders';
import {createFakeChannel} from '@dev/testing/createFakeChannel';
import {createTestStore, waitForState} from '@dev/testing/createTestStore';
import {selectConversation, selectMember} from '@features/conversations';
import {selectLoad} from '@features/loads';

import {searchCachedRecords} from '../services/offlineSearch';
import {pressControl, renderSearch, typeQuery} from './renderSearch';

const MESSAGES = [
  buildMessage({id: 'tire', body: 'José has a flat tire', createdAt: '2025-03-14T12:00:00'}),
  buildMessage({id: 'flat', body: 'Tire is flat', authorId: 'maria', parentId: 'tire'}),
  buildMessage({id: 'bol', body: 'Paperwork', loadId: 'L1001', files: [buildFile()]}),
  buildMessage({id: 'deleted', body: '', authorId: 'maria', deleted: true}),
];

function createChannelWithLoad() {
  const channel = createFakeChannel();
  const load = buildLoad({status: 'stuck', customerName: 'Bluefin Foods'});
  channel.transport.setHandler('GET /loads', () => buildPage([load]));
  return channel;
}

async function findIds(criteria) {
  const {store} = await createTestStore(createChannelWithLoad());
  await waitForState(store, state =>
    Boolean(
      selectLoad(state, 'L1001') &&
      selectMember(state, 'luis') &&
      selectConversation(state, 'dispatch'),
    ),
  );
  const messagesById = Object.fromEntries(MESSAGES.map(message => [message.id, message]));
  const state = {...store.getState(), messages: {cachesById: {dispatch: {messagesById}}}};
  const {items} = searchCachedRecords(state, {
    text: '',
    filters: [],
    type: 'messages',
    ...criteria,
  });
  return items.map(item => item.id);
}

test.each([
  ['JOSE', ['tire']],
  ['ire fla', ['flat', 'tire']],
  ['"flat tire"', ['tire']],
  ['tire -josé', ['flat']],
  ['from:me', ['flat']],
  ['tire from:luis', ['tire']],
  ['tire -from:luis', ['flat']],
  ['paper in:#dispatch', ['bol']],
  ['paper in:yard', []],
  ['load:dr1001', ['bol']],
  ['customer:bluefin', ['bol']],
  ['has:file', ['bol']],
  ['is:thread', ['flat']],
  ['on:3/14/25', ['tire']],
  ['before:3/14/25', []],
])('%s finds the messages %j', async (text, expectedIds) => {
  expect(await findIds({text})).toEqual(expectedIds);
});

test.each(['dr1001', 'msku 123456', 'status:stuck'])('%s finds the load', async text => {
  expect(await findIds({text, type: 'loads'})).toEqual(['L1001']);
});

test('part of a name finds a cached file', async () => {
  expect(await findIds({text: '4471', type: 'files'})).toEqual(['file-1']);
});

test('a picked filter matches by id', async () => {
  expect(await findIds({filters: [{name: 'load', value: 'L1001'}]})).toEqual(['bol']);
});

test('the screen says that it shows cached results', async () => {
  const {store, transport} = await renderSearch(createChannelWithLoad());
  await act(() => waitForState(store, state => Boolean(selectLoad(state, 'L1001'))));
  transport.setHandler('GET /search', () =>
    Promise.reject(new TypeError('Network request failed')),
  );
  act(() => transport.setSocketReachable(false));

  await typeQuery('4565');
  await pressControl('button', 'See 1 load');

  expect(await screen.findByTestId('search-highlight')).toHaveTextContent('456 5');
  expect(screen.getByText(/Searching only what’s saved on this phone/)).toBeOnTheScreen();
});
