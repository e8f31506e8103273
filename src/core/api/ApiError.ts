import type {ErrorCode} from './generated';

export type ApiErrorCode =
  ErrorCode | 'file_missing' | 'outbox_full' | 'timeout' | 'unreachable' | 'upload_cancelled';

/** The error of every failed request. It is plain data, so that the store can hold it. */
export interface ApiError {
  code: ApiErrorCode;
  message: string;
}
