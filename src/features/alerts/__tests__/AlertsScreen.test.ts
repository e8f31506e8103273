import {act, fireEvent, screen} from '@testing-library/react-native';

import {createFakeServices} from '@dev/fakes/createFakeServices';
import {createErrorResponse} from '@dev/testing/createFakeTransport';
import {renderScreen} from '@dev/testing/renderWithProviders';

import {buildAlert, createAlertServer} from './createAlertServer';

async function pressControl(role, name) {
  const control = await screen.findByRole(role, {name});
  await act(async () => fireEvent.press(control));
}

function renderAlerts(alerts, services = createFakeServices()) {
  return renderScreen('Alerts', undefined, {transport: createAlertServer(alerts), services});
}

function createServicesWithPrompt(promptResult) {
  const services = createFakeServices();
  services.permissions.statuses.notifications = 'denied';
  services.permissions.promptResult = promptResult;
  return services;
}

test('a filter shows only its kind', async () => {
  await renderAlerts([buildAlert()]);

  await pressControl('radio', 'Escalations');

  expect(await screen.findByText('No escalations')).toBeOnTheScreen();
});

test('an alert about a reply opens its thread', async () => {
  const {navigation} = await renderAlerts([buildAlert({parentId: 'parent'})]);

  await pressControl('button', /^Luis Ortega in dispatch, unread/);

  expect(navigation.getCurrentRoute()).toMatchObject({
    name: 'Thread',
    params: {conversationId: 'dispatch', parentId: 'parent', messageId: 'message-1'},
  });
});

test('mark all read moves every alert under Earlier', async () => {
  await renderAlerts([buildAlert()]);
  await screen.findByText('New');

  await pressControl('button', 'Mark all read');

  expect(await screen.findByText('Earlier')).toBeOnTheScreen();
  expect(screen.queryByText('New')).toBeNull();
});

test('the system prompt waits for the Turn on button', async () => {
  const {services} = await renderAlerts([], createServicesWithPrompt('granted'));
  expect(services.permissions.requestedNames).toEqual([]);

  await pressControl('button', 'Turn on');

  expect(screen.queryByText(/Notifications are off/)).toBeNull();
});

test('a blocked permission leads to the system settings', async () => {
  const {services} = await renderAlerts([], createServicesWithPrompt('blocked'));
  await pressControl('button', 'Turn on');

  await pressControl('button', 'Open settings');

  expect(services.permissions.openSettingsCount).toBe(1);
});

test('a switch that the server did not store returns to its value', async () => {
  const transport = createAlertServer();
  transport.setHandler('GET /notification-switches', () => ({silencedKinds: []}));
  transport.setHandler('PUT /notification-switches', () =>
    createErrorResponse(500, 'internal_error'),
  );
  await renderScreen('Settings', undefined, {transport});

  await pressControl('switch', 'Mentions');

  expect(await screen.findByRole('alert')).toBeOnTheScreen();
  expect(await screen.findByRole('switch', {name: 'Mentions', checked: true})).toBeOnTheScreen();
});
