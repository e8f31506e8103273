import {buildSession, buildUser} from '@dev/testing/builders';
import {createTestStore} from '@dev/testing/createTestStore';
import {sessionStarted, signedOut} from '@features/auth';

import {draftChanged, loadChannelResolved, selectDraft} from '..';

const CHANNEL = {target: {conversationId: 'dispatch'}, parentId: null};
const THREAD = {...CHANNEL, parentId: 'message-1'};

function saveDraft(store, destination, text) {
  store.dispatch(draftChanged({destination, draft: {text, mentions: []}}));
}

function getDraftText(store, destination) {
  return selectDraft(store.getState(), destination).text;
}

test('a channel draft and a thread draft survive a restart separately', async () => {
  const {store, persistor, services} = await createTestStore();
  saveDraft(store, CHANNEL, 'in the channel');
  saveDraft(store, THREAD, 'in the thread');
  await persistor.flush();

  const {store: restartedStore} = await createTestStore({services});

  expect(getDraftText(restartedStore, CHANNEL)).toBe('in the channel');
  expect(getDraftText(restartedStore, THREAD)).toBe('in the thread');
});

test.each(['user', 'unauthorized'])(
  'the next user sees no draft after a sign-out with reason %s',
  async reason => {
    const {store} = await createTestStore();
    saveDraft(store, CHANNEL, 'private note');

    store.dispatch(signedOut({reason}));
    store.dispatch(sessionStarted(buildSession({user: buildUser({id: 'luis'})})));

    expect(getDraftText(store, CHANNEL)).toBe('');
  },
);

test("a load's draft joins the draft of its resolved channel", async () => {
  const {store} = await createTestStore();
  saveDraft(store, CHANNEL, 'earlier');
  saveDraft(store, {target: {loadId: 'L1'}, parentId: null}, 'later');

  store.dispatch(loadChannelResolved({loadId: 'L1', conversationId: 'dispatch'}));

  expect(getDraftText(store, CHANNEL)).toBe('earlier\nlater');
});

test('a draft saved for a load after its channel was resolved reaches the channel', async () => {
  const {store} = await createTestStore();
  store.dispatch(loadChannelResolved({loadId: 'L1', conversationId: 'dispatch'}));

  saveDraft(store, {target: {loadId: 'L1'}, parentId: null}, 'POD attached');

  expect(getDraftText(store, CHANNEL)).toBe('POD attached');
});

test('a draft too large for storage does not displace the others', async () => {
  const {store, persistor, services} = await createTestStore();
  saveDraft(store, CHANNEL, 'short');
  saveDraft(store, THREAD, 'x'.repeat(1_000_000));

  await persistor.flush();

  const entry = services.storage.items.get('persist:drafts');
  expect(entry).toContain('short');
  expect(entry.length).toBeLessThan(1_000_000);
});
