import type {Conversation, Message} from '@core/api/generated';

import {buildConversation, buildMessage, buildOperator, buildPage, buildUser} from './builders';
import {createFakeTransport, type RecordedRequest} from './createFakeTransport';

const PAGE_SIZE = 50;

/** Serves the channel "dispatch" over a fake transport. A test emits the live events itself. */
export function createFakeChannel(fields: Partial<Conversation> = {}) {
  const transport = createFakeTransport();
  const messagesById = new Map<string, Message>();
  let revision = 0;

  const getConversation = () => buildConversation({revision, ...fields});

  function listMessages(parentId: string | null = null): Message[] {
    return [...messagesById.values()].filter(message => message.parentId === parentId);
  }

  function readPage(parentId: string | null, {params}: RecordedRequest) {
    const cursor = Number(params.cursor ?? Infinity);
    const matches =
      params.direction === 'newer'
        ? listMessages(parentId).filter(({sequence}) => sequence > cursor)
        : listMessages(parentId)
            .filter(({sequence}) => sequence < cursor)
            .reverse();
    const nextCursor = matches.length > PAGE_SIZE ? `${matches[PAGE_SIZE - 1].sequence}` : null;
    return {items: matches.slice(0, PAGE_SIZE), nextCursor, revision};
  }

  function readChanges({params}: RecordedRequest) {
    const matches = [...messagesById.values()]
      .filter(message => message.revision > Number(params.afterRevision))
      .sort((first, second) => first.revision - second.revision);
    const items = matches.slice(0, Number(params.limit));
    const hasMore = matches.length > items.length;
    return {items, hasMore, revision: hasMore ? items[items.length - 1].revision : revision};
  }

  function updateMessage(id: string, changes: Partial<Message>): Message {
    revision += 1;
    const message = buildMessage({...messagesById.get(id), ...changes, id, revision});
    messagesById.set(id, message);
    return message;
  }

  function addMessage(messageFields: Partial<Message> = {}): Message {
    const id = `message-${revision + 1}`;
    const message = updateMessage(id, {sequence: revision + 1, ...messageFields});
    transport.setHandler(`GET /messages/${id}`, () => messagesById.get(id));
    transport.setHandler(`GET /messages/${id}/replies`, request => readPage(id, request));
    if (message.parentId) {
      updateMessage(message.parentId, {replyCount: listMessages(message.parentId).length});
    }
    return message;
  }

  function addMessages(count: number, messageFields?: Partial<Message>): Message[] {
    return Array.from({length: count}, () => addMessage(messageFields));
  }

  const driver = buildUser({id: 'luis', displayName: 'Luis Ortega', role: 'driver'});
  transport.setHandler('GET /users', () => buildPage([buildUser(), driver]));
  transport.setHandler('GET /operators', () => buildPage([buildOperator()]));
  transport.setHandler('GET /conversations', () => buildPage([getConversation()]));
  transport.setHandler('GET /conversations/versions', () => buildPage([getConversation()]));
  transport.setHandler('GET /conversations/dispatch', getConversation);
  transport.setHandler('GET /conversations/dispatch/messages', request => readPage(null, request));
  transport.setHandler('GET /conversations/dispatch/changes', readChanges);

  return {transport, addMessage, addMessages, listMessages, updateMessage};
}
