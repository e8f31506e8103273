import type {ApiErrorCode} from '@core/api/ApiError';
import type {ConversationTarget} from '@navigation/types';

/** A conversation's main list, or one of its threads. */
export interface Destination {
  target: ConversationTarget;
  parentId: string | null;
}

export interface MessageContent {
  body: string;
  mentionIds: string[];
  /** The load that the message links to. */
  loadId?: string;
}

export interface OutboxItem extends Destination, MessageContent {
  clientId: string;
  createdAt: string;
  sendState: 'pending' | 'failed';
  failedAttemptCount: number;
  errorCode: ApiErrorCode | null;
}

export interface PickedMention {
  id: string;
  name: string;
}

export interface Draft {
  text: string;
  mentions: PickedMention[];
}
