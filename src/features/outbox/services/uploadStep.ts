import type {ApiErrorCode} from '@core/api/ApiError';
import {getErrorCode} from '@core/api/errorMessages';
import type {ErrorResponse, FileRecord} from '@core/api/generated';
import type {UploadResult} from '@core/device/FileStore';
import {selectIsNetworkOnline} from '@core/realtime/connectionSlice';
import {selectIsSignedIn} from '@features/auth';
import type {RootState} from '@store/types';

import {selectOutboxItem, uploadEnded, uploadProgressed} from '../state/outboxSlice';
import type {Attachment, ListenerApi, OutboxItem} from '../types';

/** An upload outlives the socket, whose heartbeat it can starve on a weak signal. */
function selectCanUpload(state: RootState, item: OutboxItem): boolean {
  return (
    selectIsSignedIn(state) &&
    selectIsNetworkOnline(state) &&
    selectOutboxItem(state, item.clientId)?.sendState === 'pending'
  );
}

/** A proxy's error page or a captive portal does not answer in JSON. */
function parseResponseBody(body: string): Partial<FileRecord & ErrorResponse> | null {
  try {
    return JSON.parse(body);
  } catch {
    return null;
  }
}

/** Has no overall timeout. The file store fails a transfer that stops making progress. */
async function transferFile(
  item: OutboxItem,
  attachment: Attachment,
  {dispatch, condition, extra: {services, serverAccess}}: ListenerApi,
): Promise<UploadResult> {
  const {clientId, kind} = attachment;
  const controller = new AbortController();

  function reportProgress(fraction: number): void {
    if (!controller.signal.aborted) {
      dispatch(uploadProgressed({clientId, percent: Math.round(fraction * 100)}));
    }
  }

  reportProgress(0);
  const interruption = condition((_action, state) => !selectCanUpload(state, item));
  const upload = services.fileStore.uploadFile({
    url: `${serverAccess.serverUrl}/files`,
    headers: {Authorization: `Bearer ${serverAccess.getToken()}`},
    fields: {clientId, kind},
    file: attachment,
    signal: controller.signal,
    onProgress: reportProgress,
  });
  try {
    return await Promise.race([upload, interruption.then(() => ({status: 'cancelled'}) as const)]);
  } finally {
    controller.abort();
  }
}

/** Returns the error code of a failed upload, otherwise null. */
export async function uploadAttachment(
  item: OutboxItem,
  attachment: Attachment,
  listenerApi: ListenerApi,
): Promise<ApiErrorCode | null> {
  const {serverAccess} = listenerApi.extra;
  const token = serverAccess.getToken();
  const result = await transferFile(item, attachment, listenerApi);
  const body = result.status === 'responded' ? parseResponseBody(result.body) : null;
  listenerApi.dispatch(uploadEnded({clientId: attachment.clientId, fileId: body?.id ?? null}));

  if (body?.id || result.status === 'cancelled') {
    return null;
  }
  if (result.status === 'failed') {
    return result.reason === 'file_missing' ? 'file_missing' : 'unreachable';
  }
  // A late 401 for an earlier token must not end the current session.
  if (result.httpStatus === 401 && token === serverAccess.getToken()) {
    serverAccess.onUnauthorized();
  }
  if (body?.error) {
    return getErrorCode(body.error);
  }
  // The outbox waits out a proxy's gateway error. Any other page counts as a failed attempt.
  return result.httpStatus >= 502 ? 'service_unavailable' : 'unreachable';
}
