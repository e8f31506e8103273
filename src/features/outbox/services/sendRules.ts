import type {ApiErrorCode} from '@core/api/ApiError';

import type {OutboxItem} from '../types';

export const MAX_BODY_LENGTH = 4000;
export const MAX_SEND_ATTEMPTS = 3;

const DEFERRAL_ERROR_CODES: ApiErrorCode[] = ['rate_limited', 'service_unavailable'];

const TRANSIENT_ERROR_CODES: ApiErrorCode[] = [
  ...DEFERRAL_ERROR_CODES,
  'file_expired',
  'internal_error',
  'invalid_token',
  'timeout',
  'unreachable',
];

/** Returns whether the same request can succeed later. */
export function isTransientError(errorCode: ApiErrorCode): boolean {
  return TRANSIENT_ERROR_CODES.includes(errorCode);
}

/** Returns whether the server asks the app to wait, which does not count as a failed attempt. */
export function isDeferralError(errorCode: ApiErrorCode): boolean {
  return DEFERRAL_ERROR_CODES.includes(errorCode);
}

/** Counts code points after trimming, as the server does. */
export function getBodyLength(body: string): number {
  return Array.from(body.trim()).length;
}

/** Returns the code with which the server would refuse `body`, or null if it is valid. */
export function validateBody(body: string, fileCount = 0): ApiErrorCode | null {
  const length = getBodyLength(body);
  if (length === 0 && fileCount === 0) {
    return 'body_empty';
  }
  if (length > MAX_BODY_LENGTH) {
    return 'body_too_long';
  }
  return body.includes('\0') ? 'invalid_character' : null;
}

/** Once every file is uploaded, the server may already have stored the message. */
export function canCancelUpload({sendState, attachments}: OutboxItem): boolean {
  return sendState === 'pending' && attachments.some(attachment => !attachment.fileId);
}

/** A pending item that was emitted must wait for the server's answer. */
export function canDiscardItem({sendState, wasEmitted}: OutboxItem): boolean {
  return sendState === 'failed' || !wasEmitted;
}
