import type {Conversation, Message, Operator, Session, User} from '@core/api/generated';

const CREATED_AT = '2027-01-06T14:00:00Z';

export function buildPage<Item>(items: Item[], nextCursor: string | null = null) {
  return {items, nextCursor};
}

export function buildUser(fields?: Partial<User>): User {
  return {
    id: 'maria',
    orgId: 'org',
    email: 'maria@carrier.example',
    displayName: 'Maria Chen',
    role: 'dispatcher',
    active: true,
    ...fields,
  };
}

export function buildSession(fields?: Partial<Session>): Session {
  return {
    token: 'token',
    user: buildUser(),
    org: {id: 'org', name: 'Baymark Drayage', timeZone: 'America/New_York'},
    ...fields,
  };
}

export function buildOperator(fields?: Partial<Operator>): Operator {
  return {
    id: 'billing',
    orgId: 'org',
    name: 'Billing',
    domain: 'billing',
    enabled: true,
    introduction: 'I add charges and send invoices.',
    exampleRequests: ['Send an invoice'],
    loadRequests: ['Invoice status'],
    ...fields,
  };
}

export function buildConversation(fields?: Partial<Conversation>): Conversation {
  return {
    id: 'dispatch',
    orgId: 'org',
    kind: 'channel',
    visibility: 'public',
    name: 'dispatch',
    linkType: 'none',
    linkId: null,
    memberIds: ['maria', 'luis'],
    archived: false,
    createdBy: 'maria',
    createdAt: CREATED_AT,
    revision: 0,
    lastReadSequence: 0,
    unreadCount: 0,
    mentionCount: 0,
    notifyLevel: 'all',
    lastMessage: null,
    ...fields,
  };
}

export function buildMessage({sequence = 1, ...fields}: Partial<Message> = {}): Message {
  return {
    id: `message-${sequence}`,
    clientId: `client-${sequence}`,
    conversationId: 'dispatch',
    authorId: 'luis',
    authorKind: 'user',
    body: `Message ${sequence}`,
    parentId: null,
    mentionIds: [],
    loadId: null,
    fileIds: [],
    files: [],
    operatorActions: [],
    pendingOperatorIds: [],
    suggestions: [],
    reactions: [],
    sequence,
    revision: sequence,
    replyCount: 0,
    lastReplyAt: null,
    createdAt: CREATED_AT,
    editedAt: null,
    deleted: false,
    ...fields,
  };
}
