import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';

import {REQUEST_TIMEOUT_MS} from '@core/api/createHttpClient';
import {api} from '@core/api/generated';
import {buildSession} from '@dev/testing/builders';
import {createErrorResponse} from '@dev/testing/createFakeTransport';
import {renderScreen} from '@dev/testing/renderWithProviders';

import {selectToken} from '../state/authSlice';

const LOGIN_ROUTE = 'POST /auth/login';
const EMAIL = 'maria@carrier.example';
const PASSWORD = ` ${crypto.randomUUID()} `;

async function renderSignIn(handleLogin?) {
  const context = await renderScreen('SignIn', undefined, {session: null});
  context.transport.setHandler(LOGIN_ROUTE, handleLogin);
  return context;
}

async function submitForm(email = EMAIL, password = PASSWORD) {
  fireEvent.changeText(screen.getByLabelText('Work email'), email);
  fireEvent.changeText(screen.getByLabelText('Password'), password);
  await act(async () => fireEvent.press(screen.getByRole('button', {name: 'Sign in'})));
}

test('starts the session that the server returns', async () => {
  const {store} = await renderSignIn(() => buildSession({token: 'issued-token'}));

  await submitForm();

  await waitFor(() => expect(selectToken(store.getState())).toBe('issued-token'));
});

test('trims the email and sends the password as typed', async () => {
  const {transport} = await renderSignIn();

  await submitForm(` ${EMAIL} `);
  await screen.findByRole('alert');

  expect(transport.listRequests(LOGIN_ROUTE)[0].body).toEqual({email: EMAIL, password: PASSWORD});
});

test.each([
  ['Enter your work email.', ' ', PASSWORD],
  ['Enter a full email, like name@company.com.', 'maria', PASSWORD],
  ['Enter your password.', EMAIL, ''],
])('shows "%s" without a request', async (expectedMessage, email, password) => {
  const {transport} = await renderSignIn();

  await submitForm(email, password);

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(transport.listRequests(LOGIN_ROUTE)).toEqual([]);
});

test('clears a field error when the field changes', async () => {
  await renderSignIn();
  await submitForm('');

  fireEvent.changeText(screen.getByLabelText('Work email'), 'm');

  expect(screen.queryByText('Enter your work email.')).toBeNull();
});

test.each([
  [401, 'invalid_credentials', /email and password don’t match/],
  [429, 'rate_limited', /Too many tries/],
])('explains a %s %s response', async (status, code, expectedMessage) => {
  await renderSignIn(() => createErrorResponse(status, code));

  await submitForm();

  expect(await screen.findByRole('alert')).toHaveTextContent(expectedMessage);
});

test('explains an unreachable server and keeps the typed text', async () => {
  await renderSignIn();

  await submitForm();

  expect(await screen.findByRole('alert')).toHaveTextContent(/Can’t reach Outgate/);
  expect(screen.getByLabelText('Work email')).toHaveDisplayValue(EMAIL);
});

test('allows a retry after the request timeout', async () => {
  await renderSignIn(() => new Promise(() => {}));
  await submitForm();

  await act(() => jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS));

  expect(await screen.findByRole('alert')).toHaveTextContent(/taking too long/);
  expect(screen.getByRole('button', {name: 'Sign in'})).toBeEnabled();
});

test('ignores the return key while a request is pending', async () => {
  const {transport} = await renderSignIn(() => new Promise(() => {}));
  await submitForm();
  await waitFor(() => expect(transport.listRequests(LOGIN_ROUTE)).toHaveLength(1));

  fireEvent(screen.getByLabelText('Password'), 'submitEditing');
  await act(() => jest.advanceTimersByTimeAsync(0));

  expect(transport.listRequests(LOGIN_ROUTE)).toHaveLength(1);
});

test('shows an inactive account its message and no tabs', async () => {
  await renderSignIn(() => createErrorResponse(403, 'account_inactive'));

  await submitForm();

  expect(await screen.findByText('Your carrier account is not active')).toBeOnTheScreen();
  expect(screen.queryByRole('tab')).toBeNull();
});

test('explains the sign-out after a 401', async () => {
  const {store, transport} = await renderScreen('Settings');
  transport.setHandler('POST /auth/renew', () => createErrorResponse(401, 'invalid_token'));

  await act(() => store.dispatch(api.endpoints.renewSession.initiate()));

  expect(await screen.findByText(/You were signed out/)).toBeOnTheScreen();
});

test('shows no sign-out notice at first launch', async () => {
  await renderSignIn();

  expect(screen.queryByText(/You were signed out/)).toBeNull();
});
