import {act, screen} from '@testing-library/react-native';

import {waitForState} from '@dev/testing/createTestStore';
import {renderScreen} from '@dev/testing/renderWithProviders';
import {selectConversation, selectMember} from '@features/conversations';

import {selectRange} from '../state/selectors';

/** A bottom-anchored FlashList mounts its rows on timers. */
export function flushListLayout() {
  return act(() => jest.advanceTimersByTimeAsync(500));
}

export async function renderConversation(channel, params = {}) {
  const location = {conversationId: 'dispatch', parentId: null, anchorId: params.messageId};
  const context = await renderScreen(
    'Conversation',
    {conversationId: 'dispatch', ...params},
    {transport: channel.transport},
  );
  await act(() =>
    waitForState(context.store, state =>
      Boolean(
        selectRange(state, location) &&
        selectConversation(state, 'dispatch') &&
        selectMember(state, 'luis'),
      ),
    ),
  );
  await flushListLayout();
  return context;
}

export function getComposer() {
  return screen.getByLabelText('Message');
}
