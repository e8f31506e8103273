import {act, fireEvent, screen, userEvent} from '@testing-library/react-native';

import {buildPage} from '@dev/testing/builders';
import {createFakeChannel} from '@dev/testing/createFakeChannel';
import {renderScreen} from '@dev/testing/renderWithProviders';

export const NO_COUNTS = {messages: 0, files: 0, loads: 0, actions: 0, maxCount: 100};

export function buildResult(text, {source, ...fields} = {}) {
  return {
    id: text,
    type: 'messages',
    title: {text: 'Luis Ortega', highlights: []},
    snippet: {text, highlights: []},
    occurredAt: '2025-03-14T12:00:00Z',
    loadReference: null,
    source: {
      messageId: 'message-1',
      parentId: null,
      replyCount: 0,
      authorId: 'luis',
      authorName: 'Luis Ortega',
      conversationId: 'dispatch',
      conversationKind: 'channel',
      conversationName: 'dispatch',
      ...source,
    },
    ...fields,
  };
}

/** By default, each query has one result, whose text names the query. */
export async function renderSearch(channel = createFakeChannel()) {
  const {transport} = channel;
  transport.setHandler('GET /search', ({params}) => buildPage([buildResult(`Found ${params.q}`)]));
  transport.setHandler('GET /search/counts', () => NO_COUNTS);
  transport.setHandler('GET /search/suggestions', () => ({channels: [], people: []}));
  return renderScreen('Tabs', {screen: 'Search'}, {transport});
}

export function flushDebounce() {
  return act(() => jest.advanceTimersByTimeAsync(300));
}

export async function typeQuery(text) {
  fireEvent.changeText(screen.getByRole('searchbox'), text);
  await flushDebounce();
}

export async function pressControl(role, name) {
  await userEvent.press(await screen.findByRole(role, {name}));
}
