import {conversationRemoved, syncRequested} from '@core/realtime/actions';
import {buildFile, buildMessage} from '@dev/testing/builders';
import {createErrorResponse} from '@dev/testing/createFakeTransport';
import {createTestStore, waitForState} from '@dev/testing/createTestStore';

import {selectOpenedFile} from '..';
import {openFile} from '../services/downloads';

const DELETED_MESSAGE = buildMessage({deleted: true});

async function createStoreWithFile() {
  const context = await createTestStore();
  context.transport.setHandler('GET /files/file-1', () => buildFile());
  return {...context, fileStore: context.services.fileStore};
}

async function createStoreWithDownload() {
  const context = await createStoreWithFile();
  await context.store.dispatch(openFile('file-1'));
  await context.persistor.flush();
  expect(context.fileStore.downloadUris.size).toBe(1);
  return context;
}

test('an opened file opens after a restart without the server', async () => {
  const {services} = await createStoreWithDownload();
  const {store} = await createTestStore({services});

  const content = await store.dispatch(openFile('file-1'));

  expect(content).toEqual({status: 'ready', uri: 'file:///downloads/file-1.pdf'});
});

test('signed URLs are not persisted', async () => {
  const {services} = await createStoreWithDownload();

  const entry = await services.storage.getItem('persist:openedFiles');

  expect(entry).toContain('file-1');
  expect(entry).not.toContain('https://');
});

describe('a download is deleted', () => {
  test('with its message', async () => {
    const {transport, fileStore} = await createStoreWithDownload();

    transport.emitServerEvent('message:update', DELETED_MESSAGE);

    expect(fileStore.downloadUris.size).toBe(0);
  });

  test('when access to its conversation is lost', async () => {
    const {store, fileStore} = await createStoreWithDownload();

    store.dispatch(conversationRemoved({conversationId: 'dispatch'}));

    expect(fileStore.downloadUris.size).toBe(0);
  });

  test('on reconnect, if it became unreadable while offline', async () => {
    const {store, transport, fileStore} = await createStoreWithDownload();
    transport.setHandler('GET /files/file-1', () => createErrorResponse(404, 'not_found'));

    store.dispatch(syncRequested({reason: 'connect'}));
    await waitForState(store, state => !selectOpenedFile(state, 'file-1'));

    expect(fileStore.downloadUris.size).toBe(0);
  });

  test('if its message is deleted during the transfer', async () => {
    const {store, transport, fileStore} = await createStoreWithFile();
    const {downloadFile} = fileStore;
    fileStore.downloadFile = request => {
      transport.emitServerEvent('message:update', DELETED_MESSAGE);
      return downloadFile(request);
    };

    const content = await store.dispatch(openFile('file-1'));

    expect(content).toEqual({status: 'failed', errorCode: 'not_found'});
    expect(fileStore.downloadUris.size).toBe(0);
  });
});
