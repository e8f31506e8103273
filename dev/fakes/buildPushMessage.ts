import type {PushMessage} from '@core/device/PushService';

export function buildPushMessage(overrides: Partial<PushMessage> = {}): PushMessage {
  return {
    title: 'Darnell Price',
    body: 'At the gate',
    deepLinkUrl: 'outgate://conversations/c1',
    kind: 'message',
    conversationId: 'c1',
    isOperatorAnswer: false,
    userId: 'u1',
    ...overrides,
  };
}
