import notifee, {AndroidImportance, EventType} from '@notifee/react-native';
import {Platform} from 'react-native';

import {buildPushMessage} from '@dev/fakes/buildPushMessage';

import {buildNotification} from '../notificationContent';
import {createNotifications} from '../notifications';

jest.mock('@notifee/react-native', () => require('@notifee/react-native/jest-mock'));
jest.mock('expo-crypto', () => require('node:crypto'));

const MESSAGE = buildPushMessage();
const NOTIFICATION = buildNotification(MESSAGE);

function emitEvent(registrationName, type = EventType.PRESS) {
  const [handleEvent] = notifee[registrationName].mock.lastCall;
  return handleEvent({type, detail: {notification: NOTIFICATION}});
}

async function collectPresses(notifications) {
  const pressedUrls = [];
  notifications.subscribeToPresses(url => pressedUrls.push(url));
  await notifee.getInitialNotification();
  return pressedUrls;
}

beforeEach(() => {
  Platform.OS = 'ios';
  notifee.getInitialNotification.mockResolvedValue(null);
});

test.each(['escalation', 'mention', 'message'])('%s has a high-importance channel', async kind => {
  await createNotifications().displayNotification(buildPushMessage({kind}));

  const [{android}] = notifee.displayNotification.mock.lastCall;
  expect(notifee.createChannel).toHaveBeenLastCalledWith(
    expect.objectContaining({id: android.channelId, importance: AndroidImportance.HIGH}),
  );
});

test.each([
  ['android', '&lt;b>B&amp;O&lt;/b>'],
  ['ios', '<b>B&O</b>'],
])('on %s, markup stays plain text', (platform, expectedText) => {
  Platform.OS = platform;

  const notification = buildNotification(
    buildPushMessage({title: '<b>B&O</b>', body: '<b>B&O</b>'}),
  );

  expect(notification).toMatchObject({title: expectedText, body: expectedText});
});

test('a message replaces the previous one of its conversation', () => {
  expect(buildNotification(MESSAGE).id).toBe(NOTIFICATION.id);
});

test('an escalation never replaces another', () => {
  const escalation = buildPushMessage({kind: 'escalation'});

  expect(buildNotification(escalation).id).not.toBe(buildNotification(escalation).id);
});

test.each(['onForegroundEvent', 'onBackgroundEvent'])(
  'a press through %s delivers the deep link',
  async registrationName => {
    const pressedUrls = await collectPresses(createNotifications());

    await emitEvent(registrationName);

    expect(pressedUrls).toEqual([MESSAGE.deepLinkUrl]);
  },
);

test('a dismissal is not a press', async () => {
  const pressedUrls = await collectPresses(createNotifications());

  await emitEvent('onForegroundEvent', EventType.DISMISSED);

  expect(pressedUrls).toEqual([]);
});

test('the press that launched the app is delivered', async () => {
  notifee.getInitialNotification.mockResolvedValue({notification: NOTIFICATION});

  expect(await collectPresses(createNotifications())).toEqual([MESSAGE.deepLinkUrl]);
});

test('a launch press that also arrived as an event is delivered once', async () => {
  notifee.getInitialNotification.mockResolvedValue({notification: NOTIFICATION});
  const notifications = createNotifications();
  await emitEvent('onBackgroundEvent');

  expect(await collectPresses(notifications)).toEqual([MESSAGE.deepLinkUrl]);
});

test('a delivered press is not repeated for the next listener', async () => {
  const notifications = createNotifications();
  await emitEvent('onBackgroundEvent');
  await collectPresses(notifications);

  expect(await collectPresses(notifications)).toEqual([]);
});

test('clearing a conversation keeps the notifications of others', async () => {
  const otherNotification = buildNotification(buildPushMessage({conversationId: 'c10'}));
  notifee.getDisplayedNotifications.mockResolvedValue([
    {id: NOTIFICATION.id},
    {id: otherNotification.id},
  ]);

  await createNotifications().clearConversation('c1');

  expect(notifee.cancelDisplayedNotifications).toHaveBeenLastCalledWith([NOTIFICATION.id]);
});

test.each([
  [null, 0],
  ['p1', 1],
])('clearing the list with parentId=%s keeps the other lists', async (parentId, expectedIndex) => {
  const displayed = ['', '/threads/p1', '/threads/p12'].map(path =>
    buildNotification(
      buildPushMessage({deepLinkUrl: `outgate://conversations/c1${path}?messageId=m1`}),
    ),
  );
  notifee.getDisplayedNotifications.mockResolvedValue(displayed);

  await createNotifications().clearMessageList('c1', parentId);

  expect(notifee.cancelDisplayedNotifications).toHaveBeenLastCalledWith([
    displayed[expectedIndex].id,
  ]);
});

test('clearing a link cancels only the notifications that open it', async () => {
  const displayed = ['outgate://loads/L1', 'outgate://loads/L12'].map(deepLinkUrl =>
    buildNotification(buildPushMessage({kind: 'load_at_risk', conversationId: null, deepLinkUrl})),
  );
  notifee.getDisplayedNotifications.mockResolvedValue(displayed);

  await createNotifications().clearLinks(['outgate://loads/L1']);

  expect(notifee.cancelDisplayedNotifications).toHaveBeenLastCalledWith([displayed[0].id]);
});

test('clearing everything resets the icon badge', async () => {
  await createNotifications().clearAll();

  expect(notifee.setBadgeCount).toHaveBeenLastCalledWith(0);
});
