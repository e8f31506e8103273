import type {ListenerEffectAPI} from '@reduxjs/toolkit';

import type {ApiErrorCode} from '@core/api/ApiError';
import type {FileKind} from '@core/api/generated';
import type {ClientEvents} from '@core/realtime/events';
import type {ConversationTarget} from '@navigation/types';
import type {AppDispatch, RootState, StoreDependencies} from '@store/types';

export type ListenerApi = ListenerEffectAPI<RootState, AppDispatch, StoreDependencies>;

/** A conversation's main list, or one of its threads. */
export interface Destination {
  target: ConversationTarget;
  parentId: string | null;
}

/** A file in the device's durable storage that belongs to a draft or an outbox item. */
export interface Attachment {
  /** The server stores one file for each `clientId`, however often it is uploaded. */
  clientId: string;
  relativePath: string;
  name: string;
  mime: string;
  sizeBytes: number;
  kind: FileKind;
  /** Null until the file is uploaded. */
  fileId: string | null;
}

export interface MessageContent {
  body: string;
  mentionIds: string[];
  /** The load that the message links to. */
  loadId?: string;
  attachments?: Attachment[];
  escalation?: ClientEvents['message:send']['escalation'];
}

export interface OutboxItem extends Destination, MessageContent {
  clientId: string;
  attachments: Attachment[];
  createdAt: string;
  sendState: 'pending' | 'failed';
  /** From the first emit on, the server may have stored the message. */
  wasEmitted: boolean;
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
  loadId?: string;
  attachments?: Attachment[];
}
