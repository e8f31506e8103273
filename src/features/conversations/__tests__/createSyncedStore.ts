import {buildConversation} from '@dev/testing/builders';
import {createTestStore} from '@dev/testing/createTestStore';

import {syncConversations} from '../services/conversationSync';
import {selectConversation} from '../state/selectors';
import {createConversationServer} from './createConversationServer';

export const DISPATCH_ROUTE = 'GET /conversations/dispatch';

export async function createSyncedStore(conversations = [buildConversation()]) {
  const server = createConversationServer(conversations);
  const context = await createTestStore({transport: server});
  await context.store.dispatch(syncConversations());
  const getConversation = (id = 'dispatch') => selectConversation(context.store.getState(), id);
  return {...context, server, getConversation};
}

/** Simulates a cold start with no connection. */
export async function restartOffline({
  persistor,
  services,
}: Awaited<ReturnType<typeof createSyncedStore>>) {
  await persistor.flush();
  const transport = createConversationServer();
  transport.setSocketReachable(false);
  return createTestStore({services, transport});
}
