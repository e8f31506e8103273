import {screen} from '@testing-library/react-native';

import {buildOperator, buildPage} from '@dev/testing/builders';
import {createFakeChannel} from '@dev/testing/createFakeChannel';
import {renderScreen} from '@dev/testing/renderWithProviders';

test('the Conversations tab has no shortcut to an unavailable operator', async () => {
  const {transport} = createFakeChannel();
  const command = buildOperator({id: 'command', name: 'Command', domain: 'command'});
  transport.setHandler('GET /operators', () =>
    buildPage([command, buildOperator({available: false})]),
  );

  await renderScreen('Tabs', {screen: 'Conversations'}, {transport});

  expect(await screen.findByText('Ask Command')).toBeOnTheScreen();
  expect(screen.queryByText('Billing')).toBeNull();
});
