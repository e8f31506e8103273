import {createTestStore} from '@dev/testing/createTestStore';
import {signedOut} from '@features/auth';

import {
  MAX_RECENT_SEARCH_COUNT,
  recentSearchAdded,
  selectRecentSearches,
} from '../state/recentSearchesSlice';

async function createStoreWithSearches(texts) {
  const context = await createTestStore();
  for (const text of texts) {
    context.store.dispatch(recentSearchAdded({text, filters: [], type: 'messages'}));
  }
  return context;
}

function listTexts(store) {
  return selectRecentSearches(store.getState()).map(search => search.text);
}

test('a repeated search moves to the top', async () => {
  const {store} = await createStoreWithSearches(['pod', '4471', 'POD ']);

  expect(listTexts(store)).toEqual(['POD', '4471']);
});

test('the oldest search is dropped at the limit', async () => {
  const texts = Array.from({length: MAX_RECENT_SEARCH_COUNT + 1}, (_, index) => `search ${index}`);

  const {store} = await createStoreWithSearches(texts);

  expect(listTexts(store)).toEqual(texts.slice(1).reverse());
});

test('searches survive a restart', async () => {
  const {persistor, services} = await createStoreWithSearches(['4471']);
  await persistor.flush();

  const {store} = await createTestStore({services});

  expect(listTexts(store)).toEqual(['4471']);
});

test('sign-out erases the stored searches', async () => {
  const {store, persistor, services} = await createStoreWithSearches(['4471']);
  await persistor.flush();

  store.dispatch(signedOut({reason: 'user'}));
  await persistor.flush();

  expect(listTexts((await createTestStore({services})).store)).toEqual([]);
});
