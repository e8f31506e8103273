import type {RootStackParamList} from './types';

type DeepLinkScreen = 'Conversation' | 'Thread' | 'LoadDetail' | 'Alerts';

export type DeepLinkRoute = {
  [Name in DeepLinkScreen]: {name: Name; params: RootStackParamList[Name]};
}[DeepLinkScreen];

// React Native's `URL` parses the host and path of http and https URLs only.
const DEEP_LINK_PATTERN = /^outgate:\/\/([^?#]*)\??([^#]*)/i;

/** Returns null for a URL that names no screen, such as the single sign-on redirect. */
export function parseDeepLink(url: string): DeepLinkRoute | null {
  const match = DEEP_LINK_PATTERN.exec(url);
  if (!match) {
    return null;
  }
  const [, path, query] = match;
  try {
    const segments = path.split('/').filter(Boolean).map(decodeURIComponent);
    return matchRoute(segments, new URLSearchParams(query).get('messageId') || undefined);
  } catch {
    // `decodeURIComponent` throws on a malformed escape sequence.
    return null;
  }
}

function matchRoute(segments: string[], messageId?: string): DeepLinkRoute | null {
  const [resource, id, subresource, parentId] = segments;

  if (resource === 'alerts' && segments.length === 1) {
    return {name: 'Alerts', params: undefined};
  }
  if (resource === 'loads' && segments.length === 2) {
    return {name: 'LoadDetail', params: {loadId: id}};
  }
  if (resource === 'conversations' && segments.length === 2) {
    return {name: 'Conversation', params: {conversationId: id, messageId}};
  }
  if (resource === 'conversations' && subresource === 'threads' && segments.length === 4) {
    return {name: 'Thread', params: {conversationId: id, parentId, messageId}};
  }
  return null;
}
