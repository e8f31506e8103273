import {buildMessage} from '@dev/testing/builders';
import {createTestStore} from '@dev/testing/createTestStore';

import {limitForMemory} from '../state/cacheLimits';
import {applyPage, createCache} from '../state/cacheUpdates';
import {cacheRequested, rangeLoaded} from '../state/messagesSlice';
import {deriveRange} from '../state/ranges';

const WHOLE_LIST = {first: null, last: null};
const THREAD = {conversationId: 'dispatch', parentId: 'message-1'};

function buildMessages(count, fields = {}) {
  return Array.from({length: count}, (_, index) => buildMessage({sequence: index + 1, ...fields}));
}

function buildCache(items) {
  const cache = {...createCache(0), rangesByKey: {main: WHOLE_LIST}};
  applyPage(cache, {items, revision: items.length});
  return cache;
}

test.each(['x', '"', '🚛'])(
  'the stored entry stays under 1 MB with bodies of 4,000 × %s',
  async character => {
    const {store, persistor, services} = await createTestStore();
    for (let index = 0; index < 30; index++) {
      const conversationId = `channel-${index}`;
      const items = buildMessages(50, {conversationId, body: character.repeat(4000)});
      store.dispatch(cacheRequested({conversationId, time: index}));
      store.dispatch(
        rangeLoaded({
          location: {conversationId, parentId: null},
          range: WHOLE_LIST,
          items,
          revision: 50,
        }),
      );
    }

    await persistor.flush();

    const entry = services.storage.items.get('persist:messages');
    expect(Buffer.byteLength(entry)).toBeLessThan(1_000_000);
    expect(entry.includes('channel-29')).toBe(true);
  },
);

test('a trimmed list starts at its oldest kept message', () => {
  const {dispatch: cache} = limitForMemory({dispatch: buildCache(buildMessages(80))}, []);

  expect(Object.keys(cache.messagesById)).toHaveLength(50);
  expect(cache.rangesByKey.main).toEqual({first: 31, last: null});
});

test('an open conversation is not trimmed', () => {
  const cache = buildCache(buildMessages(80));

  expect(limitForMemory({dispatch: cache}, ['dispatch']).dispatch).toBe(cache);
});

test.each([
  {replyCount: 1, expectedRange: WHOLE_LIST},
  {replyCount: 2, expectedRange: undefined},
])(
  'one cached reply of $replyCount gives the thread the range $expectedRange',
  ({replyCount, expectedRange}) => {
    const cache = buildCache([
      buildMessage({replyCount, revision: 3}),
      buildMessage({sequence: 2, parentId: 'message-1'}),
    ]);

    expect(deriveRange(cache, THREAD)).toEqual(expectedRange);
  },
);
