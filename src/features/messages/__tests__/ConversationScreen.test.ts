import {act, fireEvent, screen} from '@testing-library/react-native';
import {State} from 'react-native-gesture-handler';
import {fireGestureHandler, getByGestureTestId} from 'react-native-gesture-handler/jest-utils';

import {foregroundChanged} from '@core/realtime/connectionSlice';
import {buildConversation, buildOperator} from '@dev/testing/builders';
import {createFakeChannel} from '@dev/testing/createFakeChannel';
import {renderScreen} from '@dev/testing/renderWithProviders';

import * as bubbleModule from '../components/row/MessageBubble';
import {flushListLayout, getComposer, renderConversation} from './renderConversation';

async function receiveMessage(channel) {
  await act(async () => channel.transport.emitServerEvent('message:new', channel.addMessage()));
  await flushListLayout();
}

describe('message actions', () => {
  test.each([
    ['maria', ['React', 'Reply in thread', 'Copy', 'Escalate', 'Edit', 'Delete']],
    ['luis', ['React', 'Reply in thread', 'Copy', 'Escalate']],
  ])('a message by %s has the accessibility actions %j', async (authorId, expectedLabels) => {
    const channel = createFakeChannel();
    channel.addMessage({authorId});

    await renderConversation(channel);

    const {accessibilityActions} = screen.getByText('Message 1').props;
    expect(accessibilityActions.map(action => action.label)).toEqual(expectedLabels);
  });

  test.each([
    [['maria'], false],
    [['maria', buildOperator().id], false],
    [['maria', 'luis'], true],
  ])('a private conversation of %j offers Escalate: %s', async (memberIds, expected) => {
    const channel = createFakeChannel({visibility: 'private', memberIds});
    channel.addMessage({authorId: 'maria'});

    await renderConversation(channel);

    const {accessibilityActions} = screen.getByText('Message 1').props;
    expect(accessibilityActions.some(action => action.label === 'Escalate')).toBe(expected);
  });

  test('Copy and a screen reader get the typed text of references that cannot wrap', async () => {
    const body = 'Sent INV-2041 for MSKU-1234565';
    const channel = createFakeChannel();
    channel.addMessage({body});
    const {services} = await renderConversation(channel);
    const bubble = screen.getByText('Sent INV\u20112041 for MSKU\u20111234565');

    fireEvent(bubble, 'accessibilityAction', {nativeEvent: {actionName: 'Copy'}});

    expect(bubble).toHaveAccessibleName(body);
    expect(services.clipboard.copiedTexts).toEqual([body]);
  });

  test('a long press opens the menu with haptic feedback', async () => {
    const channel = createFakeChannel();
    channel.addMessage();
    const {services} = await renderConversation(channel);

    await act(async () => fireGestureHandler(getByGestureTestId('long-press-client-1')));

    expect(await screen.findByText('Reply in thread')).toBeOnTheScreen();
    expect(services.haptics.playedFeedback).toEqual(['impact']);
  });

  test.each([
    [-80, 'Thread'],
    [-30, 'Conversation'],
  ])('a swipe of %d points ends on the %s screen', async (translationX, expectedRoute) => {
    const channel = createFakeChannel();
    channel.addMessage();
    const {navigation} = await renderConversation(channel);

    await act(async () =>
      fireGestureHandler(getByGestureTestId('swipe-client-1'), [{state: State.END, translationX}]),
    );
    await flushListLayout();

    expect(navigation.getCurrentRoute().name).toBe(expectedRoute);
  });
});

describe('opening', () => {
  test('an old message is highlighted among its neighbors', async () => {
    const channel = createFakeChannel();
    channel.addMessages(1000);

    await renderConversation(channel, {messageId: 'message-300'});

    expect(screen.getByTestId('highlighted-message')).toHaveTextContent(/Message 300/);
    expect(screen.getByText('Message 301')).toBeOnTheScreen();
  });

  test('a reply opens in its thread', async () => {
    const channel = createFakeChannel();
    const reply = channel.addMessage({parentId: channel.addMessage().id});

    const {navigation} = await renderConversation(channel, {messageId: reply.id});

    expect(navigation.getCurrentRoute()).toMatchObject({
      name: 'Thread',
      params: {parentId: reply.parentId, messageId: reply.id},
    });
  });

  test('a load opens its channel', async () => {
    const {transport, addMessage} = createFakeChannel();
    addMessage({body: 'Chassis is ready'});
    transport.setHandler('POST /loads/L1/channel', () =>
      buildConversation({linkType: 'load', linkId: 'L1'}),
    );

    await renderScreen('Conversation', {loadId: 'L1'}, {transport});

    expect(await screen.findByText('Chassis is ready')).toBeOnTheScreen();
  });
});

describe('read marking', () => {
  test('a message is marked read only once the app is in the foreground', async () => {
    const channel = createFakeChannel();
    const {store, transport} = await renderConversation(channel);
    await act(async () => store.dispatch(foregroundChanged(false)));

    await receiveMessage(channel);
    expect(transport.listClientEvents('read:mark')).toEqual([]);

    await act(async () => store.dispatch(foregroundChanged(true)));
    await flushListLayout();
    expect(transport.listClientEvents('read:mark')).toMatchObject([{sequence: 1}]);
  });

  test('a message is not marked read while another screen is on top', async () => {
    const channel = createFakeChannel();
    const {navigation, transport} = await renderConversation(channel);
    await act(async () => navigation.navigate('Profile'));

    await receiveMessage(channel);

    expect(transport.listClientEvents('read:mark')).toEqual([]);
  });
});

describe('with 10,000 loaded messages', () => {
  async function renderLongConversation() {
    const channel = createFakeChannel();
    const page = {items: channel.addMessages(10_000), nextCursor: null, revision: 10_000};
    channel.transport.setHandler('GET /conversations/dispatch/messages', () => page);
    // A row renders its bubble exactly once.
    const bubbleSpy = jest.spyOn(bubbleModule, 'MessageBubble');
    await renderConversation(channel);
    expect(bubbleSpy).toHaveBeenCalled();
    bubbleSpy.mockClear();
    return {channel, bubbleSpy};
  }

  test('fewer than 60 rows are mounted', async () => {
    await renderLongConversation();

    expect(screen.getByText('Message 10000')).toBeOnTheScreen();
    expect(screen.getAllByTestId('message-row').length).toBeLessThan(60);
  });

  test('a keystroke renders no row', async () => {
    const {bubbleSpy} = await renderLongConversation();

    fireEvent.changeText(getComposer(), 'a');

    expect(bubbleSpy).not.toHaveBeenCalled();
  });

  test('a new message renders at most three rows', async () => {
    const {channel, bubbleSpy} = await renderLongConversation();

    await receiveMessage(channel);

    expect(screen.getByText('Message 10001')).toBeOnTheScreen();
    expect(bubbleSpy.mock.calls.length).toBeLessThanOrEqual(3);
  });
});
