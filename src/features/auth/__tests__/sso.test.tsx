import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';

import {getErrorMessage} from '@core/api/errorMessages';
import {networkChanged} from '@core/realtime/connectionSlice';
import {buildSession} from '@dev/testing/builders';
import {renderScreen} from '@dev/testing/renderWithProviders';

import {selectIsSignedIn} from '../state/authSlice';

const EXCHANGE_ROUTE = 'POST /auth/sso/exchange';

function buildRedirect(query) {
  return {status: 'redirected', redirectUrl: `outgate://auth/sso?${query}`};
}

async function renderSignIn(browserResult) {
  const context = await renderScreen('SignIn', undefined, {session: null});
  context.services.authSession.result = browserResult;
  context.transport.setHandler(EXCHANGE_ROUTE, () => buildSession());
  return context;
}

function pressSsoButton() {
  return act(async () => fireEvent.press(screen.getByRole('button', {name: 'Sign in with SSO'})));
}

test('redeems the code with the verifier whose hash started the flow', async () => {
  const {store, services, transport} = await renderSignIn(buildRedirect('code=single-use'));

  await pressSsoButton();
  await waitFor(() => expect(selectIsSignedIn(store.getState())).toBe(true));

  const {code, codeVerifier} = transport.listRequests(EXCHANGE_ROUTE)[0].body;
  const startParams = new URL(services.authSession.openedUrls[0]).searchParams;
  expect(code).toBe('single-use');
  expect(Object.fromEntries(startParams)).toEqual({
    codeChallenge: await services.crypto.computeSha256Hex(codeVerifier),
    redirectUri: 'outgate://auth/sso',
  });
});

test.each([
  ['closes the browser', {status: 'cancelled'}],
  ['cancels at the provider', buildRedirect('error=sso_cancelled')],
])('returns to the form without an error when the user %s', async (_name, browserResult) => {
  await renderSignIn(browserResult);

  await pressSsoButton();

  expect(screen.getByRole('button', {name: 'Sign in'})).toBeEnabled();
  expect(screen.queryByRole('alert')).toBeNull();
});

test.each([
  ['a browser failure', {status: 'failed'}, 'sso_failed'],
  ['a redirect without a code', buildRedirect(''), 'sso_failed'],
  ['an unknown account', buildRedirect('error=sso_account_not_found'), 'sso_account_not_found'],
])('explains %s', async (_name, browserResult, code) => {
  await renderSignIn(browserResult);

  await pressSsoButton();

  expect(await screen.findByRole('alert')).toHaveTextContent(getErrorMessage({code}));
});

test('shows an inactive account its message', async () => {
  await renderSignIn(buildRedirect('error=account_inactive'));

  await pressSsoButton();

  expect(await screen.findByText('Your carrier account is not active')).toBeOnTheScreen();
});

test('does not open the browser while offline', async () => {
  const {store, services} = await renderSignIn({status: 'cancelled'});
  await act(async () => store.dispatch(networkChanged(false)));

  await pressSsoButton();

  expect(await screen.findByRole('alert')).toHaveTextContent(/Can’t reach Outgate/);
  expect(services.authSession.openedUrls).toEqual([]);
});
