import {networkChanged} from '@core/realtime/connectionSlice';
import {buildMessage, buildSession, buildUser} from '@dev/testing/builders';
import {createTestStore} from '@dev/testing/createTestStore';
import {selectIsSignedIn, sessionStarted, signedOut} from '@features/auth';

import {
  discardItem,
  draftChanged,
  EMPTY_DRAFT,
  itemRetried,
  queueMessage,
  selectOutboxItems,
  selectUploadProgress,
  uploadCancelled,
} from '..';
import {ACK_TIMEOUT_MS} from '../services/sendSteps';

const CHANNEL = {target: {conversationId: 'dispatch'}, parentId: null};
const ALL_RETRY_DELAYS_MS = 10_000;

const buildResponse = (httpStatus, body) => ({status: 'responded', httpStatus, body});
const acceptUpload = async ({fields}) =>
  buildResponse(200, JSON.stringify({id: `file-${fields.clientId}`}));
const failUpload = async () => ({status: 'failed', reason: 'network'});
const stallUpload = () => new Promise(() => {});
const refuseUpload = (httpStatus, code) => async () =>
  buildResponse(httpStatus, JSON.stringify({error: {code}}));

async function createOutbox(handleUpload, options = {}) {
  const context = await createTestStore(options);
  const {
    store,
    transport,
    services: {fileStore},
  } = context;
  const getItem = () => selectOutboxItems(store.getState())[0];
  fileStore.handleUpload = handleUpload;

  function saveAttachment(clientId) {
    const file = {name: `${clientId}.pdf`, mime: 'application/pdf', sizeBytes: 10};
    fileStore.savedFiles.set(clientId, file);
    return {...file, clientId, relativePath: clientId, kind: 'pod', fileId: null};
  }

  async function dispatchAction(action) {
    store.dispatch(action);
    await jest.advanceTimersByTimeAsync(0);
  }

  return {
    ...context,
    fileStore,
    getItem,
    saveAttachment,
    dispatchAction,
    queueFiles: (...clientIds) =>
      dispatchAction(
        queueMessage(CHANNEL, {
          body: '',
          mentionIds: [],
          attachments: clientIds.map(saveAttachment),
        }),
      ),
    listUploadedIds: () => fileStore.uploadRequests.map(request => request.fields.clientId),
    listSentFileIds: () => transport.listClientEvents('message:send').map(event => event.fileIds),
    emitAck: fields =>
      transport.emitServerEvent('message:ack', {clientId: getItem().clientId, ...fields}),
  };
}

describe('sending', () => {
  test('the message is emitted with the ids of its uploaded files', async () => {
    const outbox = await createOutbox(acceptUpload);

    await outbox.queueFiles('a', 'b');

    expect(outbox.listSentFileIds()).toEqual([['file-a', 'file-b']]);
  });

  test('progress is stored as a percentage', async () => {
    const outbox = await createOutbox(stallUpload);
    await outbox.queueFiles('a');

    outbox.fileStore.uploadRequests[0].onProgress(0.426);

    expect(selectUploadProgress(outbox.store.getState(), 'a')).toBe(43);
  });

  test('a slow upload outlasts the ack timeout and a dropped socket', async () => {
    const outbox = await createOutbox(stallUpload);
    await outbox.queueFiles('a');

    outbox.transport.setSocketReachable(false);
    outbox.transport.setSocketReachable(true);
    await jest.advanceTimersByTimeAsync(20 * ACK_TIMEOUT_MS);

    expect(outbox.fileStore.uploadRequests).toMatchObject([{signal: {aborted: false}}]);
    expect(outbox.getItem()).toMatchObject({sendState: 'pending', failedAttemptCount: 0});
  });

  test('a restart resumes with the first file that is not uploaded', async () => {
    const first = await createOutbox(request =>
      request.fields.clientId === 'a' ? acceptUpload(request) : stallUpload(),
    );
    await first.queueFiles('a', 'b');
    await first.persistor.flush();
    first.fileStore.handleUpload = acceptUpload;

    const second = await createOutbox(acceptUpload, {services: first.services});
    await jest.advanceTimersByTimeAsync(0);

    expect(second.listUploadedIds()).toEqual(['a', 'b', 'b']);
    expect(second.listSentFileIds()).toEqual([['file-a', 'file-b']]);
  });
});

describe('failures', () => {
  test('every attempt and the retry use one clientId', async () => {
    const outbox = await createOutbox(failUpload);
    await outbox.queueFiles('a');
    await jest.advanceTimersByTimeAsync(ALL_RETRY_DELAYS_MS);
    expect(outbox.getItem().sendState).toBe('failed');

    await outbox.dispatchAction(itemRetried(outbox.getItem().clientId));

    expect(outbox.listUploadedIds()).toEqual(['a', 'a', 'a', 'a']);
  });

  test('an upload that the network interrupts restarts without using an attempt', async () => {
    const outbox = await createOutbox(stallUpload);
    await outbox.queueFiles('a');

    await outbox.dispatchAction(networkChanged(false));
    await outbox.dispatchAction(networkChanged(true));

    expect(outbox.listUploadedIds()).toEqual(['a', 'a']);
    expect(outbox.getItem().failedAttemptCount).toBe(0);
  });

  test('file_expired uploads the file again', async () => {
    const outbox = await createOutbox(acceptUpload);
    await outbox.queueFiles('a');

    outbox.emitAck({error: {code: 'file_expired'}});
    await jest.advanceTimersByTimeAsync(ALL_RETRY_DELAYS_MS);

    expect(outbox.listUploadedIds()).toEqual(['a', 'a']);
    expect(outbox.listSentFileIds()).toHaveLength(2);
  });

  test('a refused file fails at once with its cause', async () => {
    const outbox = await createOutbox(refuseUpload(415, 'file_type_unsupported'));

    await outbox.queueFiles('a');

    expect(outbox.getItem()).toMatchObject({
      sendState: 'failed',
      errorCode: 'file_type_unsupported',
    });
  });

  test('the page of a captive portal does not count as an upload', async () => {
    const outbox = await createOutbox(async () => buildResponse(200, '<html>Guest Wi-Fi</html>'));

    await outbox.queueFiles('a');

    expect(outbox.getItem().errorCode).toBe('unreachable');
    expect(outbox.listSentFileIds()).toEqual([]);
  });

  test('a 401 signs the user out and keeps the file', async () => {
    const outbox = await createOutbox(refuseUpload(401, 'invalid_token'));

    await outbox.queueFiles('a');

    expect(selectIsSignedIn(outbox.store.getState())).toBe(false);
    expect(outbox.fileStore.savedFiles.has('a')).toBe(true);
  });

  test('cancelling aborts the transfer and leaves the message for Retry', async () => {
    const outbox = await createOutbox(stallUpload);
    await outbox.queueFiles('a');

    await outbox.dispatchAction(uploadCancelled(outbox.getItem().clientId));

    expect(outbox.fileStore.uploadRequests).toMatchObject([{signal: {aborted: true}}]);
    expect(outbox.getItem()).toMatchObject({sendState: 'failed', errorCode: 'upload_cancelled'});
  });
});

describe('a saved file', () => {
  test('is deleted after the ack, and not before', async () => {
    const outbox = await createOutbox(acceptUpload);
    await outbox.queueFiles('a');
    expect(outbox.fileStore.savedFiles.size).toBe(1);

    outbox.emitAck({message: buildMessage()});

    expect(outbox.fileStore.savedFiles.size).toBe(0);
  });

  test('is deleted with a discarded message', async () => {
    const outbox = await createOutbox(stallUpload);
    await outbox.queueFiles('a');

    await outbox.dispatchAction(discardItem(outbox.getItem().clientId));

    expect(outbox.fileStore.savedFiles.size).toBe(0);
  });

  test('is deleted when it is removed from a draft', async () => {
    const outbox = await createOutbox(stallUpload);
    const draft = {...EMPTY_DRAFT, attachments: [outbox.saveAttachment('a')]};
    await outbox.dispatchAction(draftChanged({destination: CHANNEL, draft}));

    await outbox.dispatchAction(draftChanged({destination: CHANNEL, draft: EMPTY_DRAFT}));

    expect(outbox.fileStore.savedFiles.size).toBe(0);
  });

  test('is deleted when another user signs in after a 401', async () => {
    const outbox = await createOutbox(stallUpload);
    await outbox.queueFiles('a');
    await outbox.dispatchAction(signedOut({reason: 'unauthorized'}));

    await outbox.dispatchAction(sessionStarted(buildSession({user: buildUser({id: 'luis'})})));

    expect(outbox.fileStore.savedFiles.size).toBe(0);
  });
});
