import fc from 'fast-check';

import type {Message} from '@core/api/generated';
import {getServerEventAction} from '@core/realtime/actions';
import {buildConversation, buildMessage} from '@dev/testing/builders';

import {syncConversations} from '../services/conversationSync';
import {buildPreview} from './createConversationServer';
import {createSyncedStore} from './createSyncedStore';

const operationArbitrary = fc.record({
  kind: fc.constantFrom('post', 'post', 'edit', 'delete', 'read'),
  authorId: fc.constantFrom('luis', 'luis', 'maria'),
  mentionIds: fc.subarray(['maria']),
  targetIndex: fc.nat(),
  /** The steps by which each copy of the event is late. With no copy, the event is lost. */
  delays: fc.oneof(
    {arbitrary: fc.constant([0]), weight: 6},
    {arbitrary: fc.array(fc.nat(2), {maxLength: 2}), weight: 1},
  ),
});

type Operation = typeof operationArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

/** Derives a Conversation from all of its messages, as the server does. */
function createReferenceModel() {
  const messages: Message[] = [];
  let revision = 0;
  let lastReadSequence = 0;

  function runOperation({kind, authorId, mentionIds, targetIndex}: Operation) {
    if (kind === 'post' || messages.length === 0) {
      const message = buildMessage({sequence: ++revision, authorId, mentionIds});
      messages.push(message);
      return getServerEventAction('message:new')(message);
    }
    const index = targetIndex % messages.length;
    if (kind === 'read') {
      lastReadSequence = Math.max(lastReadSequence, messages[index].sequence);
      return getServerEventAction('read:update')({
        conversationId: 'dispatch',
        userId: 'maria',
        lastReadSequence,
      });
    }
    const target = {...messages[index], revision: ++revision};
    if (kind === 'edit') {
      messages[index] = {...target, body: 'Edited', mentionIds, editedAt: target.createdAt};
      return getServerEventAction('message:update')(messages[index]);
    }
    messages.splice(index, 1);
    return getServerEventAction('message:update')({
      ...target,
      body: '',
      mentionIds: [],
      deleted: true,
    });
  }

  function getSummary() {
    const last = messages.at(-1);
    const unread = messages.filter(
      ({authorId, sequence}) => authorId !== 'maria' && sequence > lastReadSequence,
    );
    return buildConversation({
      revision,
      lastReadSequence,
      unreadCount: unread.length,
      mentionCount: unread.filter(({mentionIds}) => mentionIds.includes('maria')).length,
      lastMessage: last
        ? buildPreview({sequence: last.sequence, authorId: last.authorId, body: last.body})
        : null,
    });
  }

  return {runOperation, getSummary};
}

test('equals the server’s summary after lost, repeated and reordered events', async () => {
  const property = fc.asyncProperty(
    fc.array(operationArbitrary, {minLength: 1}),
    async operations => {
      const {server, store, getConversation} = await createSyncedStore();
      const model = createReferenceModel();
      const deliveries = operations.flatMap((operation, index) => {
        const event = model.runOperation(operation);
        return operation.delays.map(delay => ({event, step: index + delay}));
      });
      server.saveConversation(model.getSummary());

      deliveries.sort((first, second) => first.step - second.step);
      deliveries.forEach(({event}) => store.dispatch(event));
      await store.dispatch(syncConversations());

      expect(getConversation()).toEqual(model.getSummary());
    },
  );

  await fc.assert(property, {seed: 1, numRuns: 60});
});
