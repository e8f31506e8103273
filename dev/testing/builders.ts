import type {
  Conversation,
  FileDetail,
  Load,
  Message,
  Operator,
  PostedFile,
  Session,
  UnreadThread,
  User,
} from '@core/api/generated';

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
    available: true,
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
    escalation: null,
    email: null,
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

/** Has only the nine fields that the platform must send, and the server's defaults. */
export function buildUnreadThread(fields?: Partial<UnreadThread>): UnreadThread {
  return {
    conversationId: 'dispatch',
    conversationName: 'dispatch',
    parentId: 'message-1',
    messageId: 'message-2',
    sequence: 2,
    authorId: 'luis',
    body: 'Door 12',
    createdAt: CREATED_AT,
    unreadCount: 1,
    ...fields,
  };
}

export function buildLoad({id = 'L1001', ...fields}: Partial<Load> = {}): Load {
  return {
    id,
    reference: id.replace('L', 'DR-'),
    container: 'MSKU1234565',
    lane: 'Newark-Edison',
    customerId: 'bluefin',
    status: 'moving',
    atRisk: false,
    eta: null,
    updatedAt: CREATED_AT,
    statusChangedAt: CREATED_AT,
    customerName: null,
    needsUserIds: [],
    stuckReason: null,
    lastFreeDay: null,
    emptyReturnDeadline: null,
    dispatcherId: null,
    driverId: null,
    appointmentAt: null,
    arrivedAt: null,
    departedAt: null,
    outGateAt: null,
    inGateAt: null,
    ...fields,
  };
}

/** Serves as a FileRecord, a PostedFile or a FileDetail. */
export function buildFile(fields?: Partial<PostedFile & FileDetail>): PostedFile & FileDetail {
  return {
    id: 'file-1',
    orgId: 'org',
    clientId: 'file-client-1',
    conversationId: 'dispatch',
    messageId: 'message-1',
    parentId: null,
    sequence: 1,
    isPrivate: false,
    loadId: null,
    suggestedLoadId: null,
    kind: 'bol',
    name: 'BOL-4471.pdf',
    mime: 'application/pdf',
    sizeBytes: 2048,
    storageKey: 'storage-key',
    uploadedBy: 'luis',
    createdAt: CREATED_AT,
    previewState: 'ready',
    width: null,
    height: null,
    pageCount: 1,
    canChangeLoad: true,
    canShare: false,
    url: 'https://outgate.test/original',
    viewUrl: 'https://outgate.test/original',
    viewMime: 'application/pdf',
    expiresInSeconds: 300,
    ...fields,
  };
}
