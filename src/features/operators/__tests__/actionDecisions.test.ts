import {act, fireEvent, screen} from '@testing-library/react-native';

import {createErrorResponse} from '@dev/testing/createFakeTransport';
import {buildOperatorAction} from '@dev/testing/operatorBuilders';

import {renderActionCard} from './renderActionCard';

const DECISION_ROUTE = 'POST /operator-actions/action/decision';
const RETRY_ROUTE = 'POST /operator-actions/action/retry';

const RUNNING = {decision: 'approved', isRunning: true};
const FAILED = {result: 'failed', failureReason: 'The mail server didn’t answer.', canRetry: true};
const WITHDRAWN = {result: 'failed', failureReason: 'The request was deleted.'};

function getButton(name) {
  return screen.getByRole('button', {name});
}

test('the requester is asked for approval', async () => {
  await renderActionCard();

  expect(screen.getByText('Needs your approval')).toBeOnTheScreen();
  expect(getButton('Approve')).toBeEnabled();
  expect(getButton('Reject')).toBeEnabled();
});

test('another user sees who decides, and no buttons', async () => {
  await renderActionCard({requestedBy: 'aisha'});

  expect(screen.getByText('Waiting for Aisha')).toBeOnTheScreen();
  expect(screen.queryByRole('button')).toBeNull();
});

test.each([
  ['Running', RUNNING],
  ['Done', {result: 'done', decision: 'approved'}],
  ['Rejected', {result: 'failed', decision: 'rejected'}],
  ['Withdrawn', WITHDRAWN],
  ['Failed', {...FAILED, canRetry: false}],
])('the status %s has no buttons', async (label, fields) => {
  await renderActionCard(fields);

  expect(screen.getByText(label)).toBeOnTheScreen();
  expect(screen.queryByRole('button')).toBeNull();
});

test('a rejected action stays Rejected after its request is deleted', async () => {
  await renderActionCard({...WITHDRAWN, decision: 'rejected'});

  expect(screen.getByText('Rejected')).toBeOnTheScreen();
});

test.each([
  ['Approve', 'Running', RUNNING],
  ['Reject', 'Rejected', {result: 'failed', decision: 'rejected'}],
])('%s sends its decision and shows %s without a live event', async (name, label, fields) => {
  const {transport} = await renderActionCard();
  transport.setHandler(DECISION_ROUTE, () => buildOperatorAction(fields));

  fireEvent.press(getButton(name));

  expect(await screen.findByText(label)).toBeOnTheScreen();
  expect(transport.listRequests(DECISION_ROUTE)[0].body).toEqual({decision: fields.decision});
});

test('a double tap on Approve sends one request', async () => {
  const {transport} = await renderActionCard();
  transport.setHandler(DECISION_ROUTE, () => buildOperatorAction(RUNNING));
  const approveButton = getButton('Approve');

  act(() => {
    fireEvent.press(approveButton);
    fireEvent.press(approveButton);
  });

  await screen.findByText('Running');
  expect(transport.listRequests(DECISION_ROUTE)).toHaveLength(1);
});

test('an approval pressed while offline is not sent after reconnecting', async () => {
  const {transport} = await renderActionCard();
  act(() => transport.setSocketReachable(false));

  fireEvent.press(getButton('Approve'));
  await act(async () => transport.setSocketReachable(true));

  expect(transport.listRequests(DECISION_ROUTE)).toEqual([]);
  expect(getButton('Approve')).toBeEnabled();
});

test('the card says why its buttons are disabled while offline', async () => {
  const {transport} = await renderActionCard();

  act(() => transport.setSocketReachable(false));

  expect(screen.getByText('You can decide when you’re back online.')).toBeOnTheScreen();
});

test('a failed decision request shows its error and can be repeated', async () => {
  const {transport} = await renderActionCard();
  transport.setHandler(DECISION_ROUTE, () => createErrorResponse(503, 'service_unavailable'));

  fireEvent.press(getButton('Approve'));

  expect(await screen.findByText(/Outgate is unavailable right now/)).toBeOnTheScreen();
  expect(getButton('Approve')).toBeEnabled();
});

test('Try again runs a failed action and hides its failure reason', async () => {
  const {transport} = await renderActionCard(FAILED);
  transport.setHandler(RETRY_ROUTE, () =>
    buildOperatorAction({...FAILED, isRunning: true, canRetry: false}),
  );

  fireEvent.press(getButton('Try again'));

  expect(await screen.findByText('Running')).toBeOnTheScreen();
  expect(screen.queryByText(FAILED.failureReason)).toBeNull();
});

test('another user sees the failure reason without Try again', async () => {
  await renderActionCard({...FAILED, requestedBy: 'aisha'});

  expect(screen.getByText(FAILED.failureReason)).toBeOnTheScreen();
  expect(screen.queryByRole('button')).toBeNull();
});
