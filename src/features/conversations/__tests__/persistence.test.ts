import {buildConversation, buildUser} from '@dev/testing/builders';
import {measureStoredBytes} from '@dev/testing/createTestStore';
import {signedOut} from '@features/auth';

import {directoryReceived, selectMemberName, selectMembersById} from '../state/directorySlice';
import {selectConfirmedConversations, selectJoinedConversations} from '../state/selectors';
import {buildPreview} from './createConversationServer';
import {createSyncedStore, restartOffline} from './createSyncedStore';

const UUID_LENGTH = 36;

function buildId(index: number) {
  return `${index}`.padStart(UUID_LENGTH, 'f');
}

/** Builds 1,000 conversations, each with 50 members from an org of 500. */
function buildLargeList(previewCharacter: string) {
  return Array.from({length: 1000}, (_conversation, index) =>
    buildConversation({
      id: buildId(index),
      orgId: buildId(0),
      createdBy: buildId(0),
      name: 'n'.repeat(60),
      memberIds: [
        'maria',
        ...Array.from({length: 49}, (_id, offset) => buildId((index + offset) % 500)),
      ],
      lastMessage: buildPreview({
        id: buildId(index),
        authorId: buildId(0),
        body: previewCharacter.repeat(160),
      }),
    }),
  );
}

test('restores names after an offline restart', async () => {
  const context = await createSyncedStore();

  const {store} = await restartOffline(context);

  expect(selectMemberName(store.getState(), 'luis')).toBe('Luis Ortega');
});

test('restores all of 1,000 conversations of 50 members', async () => {
  const conversations = buildLargeList('a');
  const context = await createSyncedStore(conversations);

  const {store} = await restartOffline(context);

  expect(selectJoinedConversations(store.getState())).toEqual(conversations);
});

test.each(['a', '🚚'])(
  'stores under 1 MB for 1,000 conversations with previews of %s',
  async character => {
    const context = await createSyncedStore(buildLargeList(character));

    expect(await measureStoredBytes(context, 'conversations')).toBeLessThan(1_000_000);
  },
);

test('stores under 1 MB for a directory of 10,000 users', async () => {
  const context = await createSyncedStore();
  const users = Array.from({length: 10_000}, (_user, index) => buildUser({id: buildId(index)}));

  context.store.dispatch(directoryReceived({users, operators: []}));

  expect(await measureStoredBytes(context, 'directory')).toBeLessThan(1_000_000);
});

test('erases conversations and names on sign-out', async () => {
  const context = await createSyncedStore();

  context.store.dispatch(signedOut({reason: 'user'}));
  const {store} = await restartOffline(context);

  expect(selectConfirmedConversations(store.getState())).toEqual({});
  expect(selectMembersById(store.getState())).toEqual({});
});
