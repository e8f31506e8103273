import {api, type LoginRequest} from '@core/api/generated';
import {selectIsConnected} from '@core/realtime/connectionSlice';
import {createRealtimeClient, type RealtimeOptions} from '@core/realtime/createRealtimeClient';
import {selectAuthStatus} from '@features/auth';
import {signInWithPassword} from '@features/auth/services/signIn';
import {selectConversation} from '@features/conversations';
import {loadList} from '@features/messages/services/messagePages';
import {listOpened} from '@features/messages/state/messagesSlice';
import {selectCache, selectListMessages, selectRange} from '@features/messages/state/selectors';
import {queueMessage, selectOutboxItems} from '@features/outbox';
import {createStore, type AppStore} from '@store/createStore';
import {subscribeToDeviceEvents} from '@store/subscribeToDeviceEvents';

import {createFakeNetwork} from '../fakes/createFakeNetwork';
import {createFakeServices} from '../fakes/createFakeServices';
import {waitForState} from '../testing/createTestStore';

/** One phone: the app's store, outbox and sync on a real socket, with fake device services. */
export class AppClient {
  readonly channelIds: string[] = [];
  readonly queuedMessages: {conversationId: string; body: string}[] = [];
  readonly ackedMessageIds = new Set<string>();
  /** Counts `operator:reply` events. A reply that a sync fetches does not count. */
  liveReplyCount = 0;

  private readonly network = createFakeNetwork();
  private readonly store: AppStore;
  private readonly unsubscribeFromDevice: () => void;

  constructor(
    readonly userId: string,
    serverUrl: string,
  ) {
    const services = createFakeServices({config: {serverUrl, appVersion: '1.0.0'}});
    this.store = createStore(services, {
      fetchFn: fetch,
      createRealtimeClient: options => this.createRecordingClient(options),
    }).store;
    this.unsubscribeFromDevice = subscribeToDeviceEvents(this.store, this.network);
  }

  get isConnected(): boolean {
    return selectIsConnected(this.store.getState());
  }

  get pendingCount(): number {
    const items = selectOutboxItems(this.store.getState());
    return items.filter(item => item.sendState === 'pending').length;
  }

  async signIn({email, password}: LoginRequest): Promise<void> {
    await waitForState(this.store, state => selectAuthStatus(state) !== 'restoring');
    const errorCode = await this.store.dispatch(signInWithPassword({email, password}));
    if (errorCode) {
      throw new Error(`Sign-in of userId=${this.userId} failed with code=${errorCode}`);
    }
  }

  async createChannel(name: string, memberIds: string[]): Promise<string> {
    const request = api.endpoints.createConversation.initiate({
      conversationCreateRequest: {kind: 'channel', visibility: 'private', name, memberIds},
    });
    return (await this.store.dispatch(request).unwrap()).id;
  }

  async cacheChannel(conversationId: string): Promise<void> {
    this.channelIds.push(conversationId);
    await this.store.dispatch(loadList({conversationId, parentId: null}));
  }

  /** The cache of an open channel is not trimmed. */
  openChannel(conversationId: string): void {
    this.store.dispatch(listOpened({location: {conversationId, parentId: null}, time: Date.now()}));
  }

  queueText(conversationId: string, body: string, parentId: string | null = null): void {
    this.queuedMessages.push({conversationId, body});
    this.store.dispatch(queueMessage({target: {conversationId}, parentId}, {body, mentionIds: []}));
  }

  readChannel(conversationId: string) {
    const state = this.store.getState();
    const mainList = {conversationId, parentId: null};
    const cache = selectCache(state, conversationId);
    return {
      cursor: cache?.cursor,
      summaryRevision: selectConversation(state, conversationId)?.revision,
      messagesById: cache?.messagesById ?? {},
      firstSequence: selectRange(state, mainList)?.first ?? 0,
      listedMessages: selectListMessages(state, mainList),
    };
  }

  close(): void {
    this.network.setOnline(false);
    this.unsubscribeFromDevice();
  }

  private createRecordingClient(options: RealtimeOptions) {
    const realtime = createRealtimeClient(options);
    realtime.subscribe('operator:reply', () => this.liveReplyCount++);
    realtime.subscribe('message:ack', ack => {
      if ('message' in ack) {
        this.ackedMessageIds.add(ack.message.id);
      }
    });
    return realtime;
  }
}
