import {screen, userEvent, waitFor} from '@testing-library/react-native';

import type {renderScreen} from '@dev/testing/renderWithProviders';

type Navigation = Awaited<ReturnType<typeof renderScreen>>['navigation'];

export async function pressControl(role: 'button' | 'checkbox' | 'radio', name: string | RegExp) {
  await userEvent.press(await screen.findByRole(role, {name}));
}

export function expectOpenConversation(navigation: Navigation, conversationId: string) {
  return waitFor(() =>
    expect(navigation.getCurrentRoute()).toMatchObject({
      name: 'Conversation',
      params: {conversationId},
    }),
  );
}
