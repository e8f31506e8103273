import {waitFor} from '@testing-library/react-native';

import {createEmitter} from '@core/device/createEmitter';
import {createSocketPushService} from '@core/device/createSocketPushService';
import {conversationRemoved} from '@core/realtime/actions';
import {foregroundChanged} from '@core/realtime/connectionSlice';
import {buildPushMessage} from '@dev/fakes/buildPushMessage';
import {createFakeServices} from '@dev/fakes/createFakeServices';
import {buildMessage} from '@dev/testing/builders';
import {createErrorResponse} from '@dev/testing/createFakeTransport';
import {createTestStore} from '@dev/testing/createTestStore';
import {signedOut} from '@features/auth';

import {syncAlerts} from '../services/alertSync';
import {selectLatestPage, selectUnreadAlertCount, sourceFocused} from '../state/alertsSlice';
import {buildAlert, createAlertServer} from './createAlertServer';

const DISPATCH = {conversationId: 'dispatch', parentId: null};
const THREAD = {conversationId: 'dispatch', parentId: 'parent'};
const REPLY_PUSH = {deepLinkUrl: 'outgate://conversations/dispatch/threads/parent?messageId=reply'};
const PARENT_PUSH = {deepLinkUrl: 'outgate://conversations/dispatch?messageId=parent'};
const ESCALATION_PUSH = {
  kind: 'escalation',
  deepLinkUrl: 'outgate://conversations/dispatch?messageId=escalation',
};

async function startSession(alerts = []) {
  const context = await createTestStore({transport: createAlertServer(alerts)});
  const {notifications} = context.services;
  await waitFor(() => expect(notifications.badgeCount).toBe(alerts.length));

  function emitPush(fields = {}) {
    const message = buildPushMessage({userId: 'maria', conversationId: 'dispatch', ...fields});
    context.transport.emitServerEvent('push:message', message);
  }
  return {...context, notifications, emitPush};
}

test('displays a push', async () => {
  const {notifications, emitPush} = await startSession();

  emitPush({body: 'At the gate'});

  expect(notifications.displayedMessages).toMatchObject([{body: 'At the gate'}]);
});

test('displays nothing for the conversation on screen', async () => {
  const {store, notifications, emitPush} = await startSession();
  store.dispatch(sourceFocused(DISPATCH));

  emitPush();

  expect(notifications.displayedMessages).toEqual([]);
});

test('displays a push for the open conversation while the app is in the background', async () => {
  const {store, notifications, emitPush} = await startSession();
  store.dispatch(sourceFocused(DISPATCH));
  store.dispatch(foregroundChanged(false));

  emitPush();

  expect(notifications.displayedMessages).toHaveLength(1);
});

test('displays an escalation that an open thread hides', async () => {
  const {store, notifications, emitPush} = await startSession();
  store.dispatch(sourceFocused({...DISPATCH, parentId: 'message-9'}));

  emitPush({kind: 'escalation'});

  expect(notifications.displayedMessages).toHaveLength(1);
});

test.each([
  ['a reply', 'conversation', 1, DISPATCH, false],
  ['an operator’s answer', 'conversation', 0, DISPATCH, true],
  ['a reply', 'thread', 0, THREAD, false],
])(
  '%s in the open %s displays %i notifications',
  async (_push, _screen, expectedCount, source, isOperatorAnswer) => {
    const {store, notifications, emitPush} = await startSession();
    store.dispatch(sourceFocused(source));

    emitPush({...REPLY_PUSH, isOperatorAnswer});

    expect(notifications.displayedMessages).toHaveLength(expectedCount);
  },
);

test.each([
  [THREAD, ESCALATION_PUSH],
  [DISPATCH, REPLY_PUSH],
])('opening %j keeps only the notification that it hides', async (source, hiddenPush) => {
  const {store, notifications, emitPush} = await startSession();
  [PARENT_PUSH, REPLY_PUSH, ESCALATION_PUSH].forEach(emitPush);

  store.dispatch(sourceFocused(source));

  await waitFor(() => expect(notifications.displayedMessages).toMatchObject([hiddenPush]));
});

test.each([
  ['read:update', {...DISPATCH, userId: 'maria', lastReadSequence: 9}, [REPLY_PUSH]],
  ['thread:update', {...THREAD, hasUnread: false}, [ESCALATION_PUSH]],
  ['thread:update', {...THREAD, hasUnread: true}, [REPLY_PUSH, ESCALATION_PUSH]],
])('%s with %j keeps the unread notifications', async (eventName, payload, expected) => {
  const {transport, notifications, emitPush} = await startSession();
  [REPLY_PUSH, ESCALATION_PUSH].forEach(emitPush);

  transport.emitServerEvent(eventName, payload);

  expect(notifications.displayedMessages).toMatchObject(expected);
});

test('displays nothing that is addressed to another user', async () => {
  const pushes = createEmitter();
  const services = {
    ...createFakeServices(),
    createPushService: () => createSocketPushService(pushes.subscribe),
  };
  await createTestStore({services, transport: createAlertServer([])});

  pushes.emit(buildPushMessage({userId: 'luis'}));

  expect(services.notifications.displayedMessages).toEqual([]);
});

test('displays nothing when a push arrives after an offline sign-out', async () => {
  const {store, transport, notifications, emitPush} = await startSession([buildAlert()]);
  transport.setSocketReachable(false);
  store.dispatch(signedOut({reason: 'user'}));

  emitPush();

  expect(notifications).toMatchObject({displayedMessages: [], badgeCount: 0});
});

test('clears a notification when its conversation is read on another device', async () => {
  const {transport, notifications, emitPush} = await startSession();
  emitPush();

  const position = {conversationId: 'dispatch', userId: 'maria', lastReadSequence: 1};
  transport.emitServerEvent('read:update', position);

  expect(notifications.displayedMessages).toEqual([]);
});

test('clears a notification when access to its conversation is lost', async () => {
  const {store, notifications, emitPush} = await startSession();
  emitPush();

  store.dispatch(conversationRemoved({conversationId: 'dispatch'}));

  expect(notifications.displayedMessages).toEqual([]);
});

test.each([
  [null, 'outgate://conversations/dispatch?messageId=message-1'],
  ['parent', 'outgate://conversations/dispatch/threads/parent?messageId=message-1'],
])(
  'clears the notification of a deleted message with parentId=%s',
  async (parentId, deepLinkUrl) => {
    const {transport, notifications, emitPush} = await startSession();
    emitPush({deepLinkUrl});

    transport.emitServerEvent('message:update', buildMessage({parentId, deleted: true}));

    expect(notifications.displayedMessages).toEqual([]);
  },
);

test('drops the cached alerts of a conversation when access is lost', async () => {
  const otherAlert = buildAlert({id: 'alert-2', conversationId: 'yard'});
  const {store} = await startSession([buildAlert(), otherAlert]);

  store.dispatch(conversationRemoved({conversationId: 'dispatch'}));

  expect(selectLatestPage(store.getState())).toMatchObject({items: [otherAlert], unreadCount: 1});
});

test('a burst of alerts sends a pending read once', async () => {
  const {store, transport} = await startSession([buildAlert()]);
  store.dispatch(sourceFocused(DISPATCH));

  for (let index = 0; index < 20; index++) {
    transport.emitServerEvent('alert:new', buildAlert({id: `new-${index}`}));
  }
  await store.dispatch(syncAlerts());

  expect(transport.listRequests('POST /alerts/read')).toHaveLength(1);
});

test('opening a load clears its notification and the icon badge', async () => {
  const fields = {kind: 'load_at_risk', conversationId: null, deepLinkUrl: 'outgate://loads/L1'};
  const {store, notifications, emitPush} = await startSession([
    buildAlert({...fields, refId: 'L1'}),
  ]);
  emitPush(fields);

  store.dispatch(sourceFocused({loadId: 'L1'}));

  await waitFor(() => expect(notifications).toMatchObject({displayedMessages: [], badgeCount: 0}));
});

test('opening a conversation leaves the alerts of its replies unread', async () => {
  const {store} = await startSession([
    buildAlert(),
    buildAlert({id: 'alert-2', parentId: 'parent'}),
  ]);

  store.dispatch(sourceFocused(DISPATCH));

  expect(selectUnreadAlertCount(store.getState())).toBe(1);
});

test('sends a read that the server missed after a restart', async () => {
  const {store, persistor, services, transport} = await startSession([buildAlert()]);
  transport.setHandler('POST /alerts/read', () => createErrorResponse(503, 'service_unavailable'));
  store.dispatch(sourceFocused(DISPATCH));
  await persistor.flush();

  const restarted = await createTestStore({services, transport: createAlertServer([buildAlert()])});

  await waitFor(() =>
    expect(restarted.transport.listRequests('POST /alerts/read')).toMatchObject([
      {body: {alertIds: ['alert-1']}},
    ]),
  );
});
