import type {Conversation, MessagePreview} from '@core/api/generated';
import {buildOperator, buildPage, buildUser} from '@dev/testing/builders';
import {createErrorResponse, createFakeTransport} from '@dev/testing/createFakeTransport';

export const USERS = [
  buildUser(),
  buildUser({id: 'luis', displayName: 'Luis Ortega', role: 'driver'}),
  buildUser({id: 'aisha', displayName: 'Aisha Bello', role: 'billing'}),
  buildUser({id: 'ray', displayName: 'Ray Dunn', active: false}),
];

export function buildPreview({
  sequence = 1,
  ...fields
}: Partial<MessagePreview> = {}): MessagePreview {
  return {
    id: `message-${sequence}`,
    authorId: 'luis',
    authorKind: 'user',
    body: `Message ${sequence}`,
    fileName: null,
    sequence,
    createdAt: '2027-01-06T14:00:00Z',
    ...fields,
  };
}

/** Serves the directory and the given conversations to the user `maria`. */
export function createConversationServer(initialConversations: Conversation[] = []) {
  const transport = createFakeTransport();
  const conversations = new Map<string, Conversation>();

  function listConversations(scope: string) {
    return [...conversations.values()].filter(({visibility, memberIds}) =>
      scope === 'public' ? visibility === 'public' : memberIds.includes('maria'),
    );
  }

  function saveConversation(conversation: Conversation) {
    conversations.set(conversation.id, conversation);
    transport.setHandler(`GET /conversations/${conversation.id}`, () => conversation);
    return conversation;
  }

  function revokeAccess(conversationId: string) {
    conversations.delete(conversationId);
    transport.setHandler(`GET /conversations/${conversationId}`, () =>
      createErrorResponse(404, 'not_found'),
    );
  }

  transport.setHandler('GET /users', () => buildPage(USERS));
  transport.setHandler('GET /operators', () => buildPage([buildOperator()]));
  transport.setHandler('GET /conversations', ({params}) =>
    buildPage(listConversations(params.scope)),
  );
  transport.setHandler('GET /conversations/versions', () => buildPage(listConversations('joined')));
  initialConversations.forEach(saveConversation);

  return {...transport, saveConversation, revokeAccess};
}
