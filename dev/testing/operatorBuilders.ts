import type {ActionCard, OperatorAction, PostedAction} from '@core/api/generated';

export function buildActionCard(fields?: Partial<ActionCard>): ActionCard {
  return {
    title: 'Add detention',
    amountCents: 17_000,
    steps: [],
    table: null,
    recipient: null,
    attachments: [],
    text: null,
    ...fields,
  };
}

/** By default, an action that waits for the approval of `buildUser()`. */
export function buildOperatorAction(fields?: Partial<OperatorAction>): OperatorAction {
  return {
    id: 'action',
    operatorId: 'billing',
    loadId: 'L1',
    messageId: 'message-2',
    requestedBy: 'maria',
    summary: 'Add $170.00 detention',
    result: 'needs_approval',
    card: buildActionCard(),
    decision: null,
    decidedAt: null,
    isRunning: false,
    failureReason: null,
    canRetry: false,
    createdAt: '2027-01-06T14:00:00Z',
    ...fields,
  };
}

export function buildPostedAction(fields?: Partial<PostedAction>): PostedAction {
  return {
    ...buildOperatorAction(),
    conversationId: 'dispatch',
    parentId: 'message-1',
    sequence: 2,
    loadReference: 'DR-1001',
    ...fields,
  };
}
