import {act, fireEvent, screen} from '@testing-library/react-native';

import {buildOperator, buildPage, buildUnreadThread} from '@dev/testing/builders';
import {createFakeChannel} from '@dev/testing/createFakeChannel';
import {buildOperatorAction, buildPostedAction} from '@dev/testing/operatorBuilders';
import {pressButton} from '@dev/testing/pressControl';

import {flushListLayout, getComposer, renderConversation} from './renderConversation';

const REQUEST = {authorId: 'maria', body: '@Billing send invoice', mentionIds: ['billing']};
const REPLY = {authorId: 'billing', authorKind: 'operator', body: 'Which load?'};
const SUGGESTIONS = [{label: 'DR-1012', text: 'Load DR-1012'}];

function createOperatorDm() {
  return createFakeChannel({kind: 'dm', visibility: 'private', memberIds: ['maria', 'billing']});
}

function addPendingRequest(channel, ageMs = 0) {
  const createdAt = new Date(Date.now() - ageMs).toISOString();
  return channel.addMessage({...REQUEST, pendingOperatorIds: ['billing'], createdAt});
}

function setBillingUnavailable({transport}) {
  transport.setHandler('GET /operators', () => buildPage([buildOperator({available: false})]));
}

function listSentBodies({transport}) {
  return transport.listClientEvents('message:send').map(({body}) => body);
}

describe('working indicator', () => {
  test('opens the thread of a request in a channel', async () => {
    const channel = createFakeChannel();
    const request = addPendingRequest(channel);
    const {navigation} = await renderConversation(channel);

    await pressButton('Billing is working on it');

    expect(navigation.getCurrentRoute()).toMatchObject({
      name: 'Thread',
      params: {parentId: request.id},
    });
  });

  test('is not a link in an operator DM', async () => {
    const dm = createOperatorDm();
    addPendingRequest(dm);

    await renderConversation(dm);

    expect(screen.getByText('Billing is working on it')).toBeOnTheScreen();
    expect(screen.queryByRole('button', {name: 'Billing is working on it'})).toBeNull();
  });

  test('says that the operator is taking longer after 60 seconds', async () => {
    const channel = createFakeChannel();
    const request = addPendingRequest(channel);
    await renderConversation(channel);

    jest.setSystemTime(Date.parse(request.createdAt) + 59_000);
    await act(() => jest.advanceTimersByTimeAsync(2_000));

    expect(screen.getByText('Operator is taking longer')).toBeOnTheScreen();
  });

  test('is replaced by a reply that arrives after the timeout', async () => {
    const dm = createOperatorDm();
    const request = addPendingRequest(dm, 90_000);
    await renderConversation(dm);

    act(() => {
      dm.transport.emitServerEvent('message:new', dm.addMessage(REPLY));
      dm.transport.emitServerEvent(
        'message:update',
        dm.updateMessage(request.id, {pendingOperatorIds: []}),
      );
    });
    await flushListLayout();

    expect(screen.getByText('Which load?')).toBeOnTheScreen();
    expect(screen.queryByText('Operator is taking longer')).toBeNull();
  });
});

describe('answer in a thread', () => {
  test('the link counts unread replies', async () => {
    const channel = createFakeChannel();
    const {id: parentId} = channel.addMessage(REQUEST);
    channel.addMessage({...REPLY, parentId});
    const unreadThreads = [buildUnreadThread({parentId, unreadCount: 1})];
    channel.transport.setHandler('GET /home', () => ({escalations: [], unreadThreads}));

    await renderConversation(channel);

    expect(await screen.findByText(/1 new/)).toBeOnTheScreen();
  });

  test('a reply to an escalation that mentions an operator is not an answer', async () => {
    const channel = createFakeChannel();
    const {id: parentId} = channel.addMessage({...REQUEST, escalation: {state: 'open'}});
    channel.addMessage({parentId});

    await renderConversation(channel);

    expect(screen.getByText('1 reply')).toBeOnTheScreen();
  });

  test.each([
    ['Billing answered', []],
    ['Review and approve', [buildPostedAction({parentId: 'message-1'})]],
  ])('the link "%s" opens the thread', async (name, waitingActions) => {
    const channel = createFakeChannel();
    channel.transport.setHandler('GET /operator-actions/waiting', () => buildPage(waitingActions));
    const request = channel.addMessage(REQUEST);
    channel.addMessage({...REPLY, parentId: request.id});
    const {navigation} = await renderConversation(channel);

    await pressButton(name);

    expect(navigation.getCurrentRoute()).toMatchObject({
      name: 'Thread',
      params: {parentId: request.id},
    });
  });
});

describe('action card', () => {
  test('names the requester whom it waits for', async () => {
    const channel = createFakeChannel();
    channel.addMessage({...REPLY, operatorActions: [buildOperatorAction({requestedBy: 'luis'})]});

    await renderConversation(channel);

    expect(screen.getByText('Waiting for Luis')).toBeOnTheScreen();
  });

  test('keeps a result that arrived before the response to the approval', async () => {
    const dm = createOperatorDm();
    const reply = dm.addMessage({...REPLY, operatorActions: [buildOperatorAction()]});
    dm.transport.setHandler('POST /operator-actions/action/decision', () => {
      const operatorActions = [buildOperatorAction({decision: 'approved', result: 'done'})];
      dm.transport.emitServerEvent('message:update', dm.updateMessage(reply.id, {operatorActions}));
      return buildOperatorAction({decision: 'approved', isRunning: true});
    });
    await renderConversation(dm);

    await pressButton('Approve');
    await flushListLayout();

    expect(screen.getByText('Done')).toBeOnTheScreen();
  });

  test('does not repeat a failure reason that the reply states', async () => {
    const dm = createOperatorDm();
    const action = buildOperatorAction({result: 'failed', failureReason: 'There is no POD.'});
    dm.addMessage({...REPLY, body: 'There is no POD. Ask the driver.', operatorActions: [action]});

    await renderConversation(dm);

    expect(screen.getAllByText(/There is no POD/)).toHaveLength(1);
  });
});

describe('suggestions', () => {
  test('an empty operator DM has an introduction whose example can be sent', async () => {
    const dm = createOperatorDm();
    await renderConversation(dm);
    expect(screen.getByText('I add charges and send invoices.')).toBeOnTheScreen();

    await pressButton('Send an invoice');

    expect(listSentBodies(dm)).toEqual(['Send an invoice']);
  });

  test('a chip sends its text and cannot be pressed again', async () => {
    const dm = createOperatorDm();
    dm.addMessage({...REPLY, suggestions: SUGGESTIONS});
    await renderConversation(dm);

    await pressButton('DR-1012');

    expect(listSentBodies(dm)).toEqual(['Load DR-1012']);
    expect(screen.queryByLabelText('Suggestions')).toBeNull();
  });

  test.each([
    ['Anytime.', 1],
    ['Which load?', 0],
  ])('the reply "%s" without suggestions has %i example chips', async (body, expectedCount) => {
    const dm = createOperatorDm();
    dm.addMessage({...REPLY, body});

    await renderConversation(dm);

    expect(screen.queryAllByText('Send an invoice')).toHaveLength(expectedCount);
  });

  test('chips are hidden while the user types', async () => {
    const dm = createOperatorDm();
    dm.addMessage({...REPLY, suggestions: SUGGESTIONS});
    await renderConversation(dm);

    fireEvent.changeText(getComposer(), 'DR');

    expect(screen.queryByLabelText('Suggestions')).toBeNull();
  });

  test('chips of an unavailable operator are hidden', async () => {
    const channel = createFakeChannel();
    setBillingUnavailable(channel);
    channel.addMessage({...REPLY, suggestions: SUGGESTIONS});

    await renderConversation(channel);

    expect(screen.queryByLabelText('Suggestions')).toBeNull();
  });

  test('the mention picker omits an unavailable operator', async () => {
    const channel = createFakeChannel();
    setBillingUnavailable(channel);
    await renderConversation(channel);

    await pressButton('Mention someone');

    expect(screen.getByRole('button', {name: /^Mention Luis/})).toBeOnTheScreen();
    expect(screen.queryByRole('button', {name: /^Mention Billing/})).toBeNull();
  });
});
