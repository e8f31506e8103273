import type {SearchResult, SearchSource} from '@core/api/generated';
import {formatDay} from '@shared/utils/time';

/** "in dispatch", "in a DM with Luis Ortega", or "in a DM" if that would repeat the author. */
export function describeLocation({
  conversationKind,
  conversationName,
  authorName,
}: SearchSource): string {
  if (conversationKind === 'channel') {
    return `in ${conversationName}`;
  }
  return conversationName === authorName ? 'in a DM' : `in a DM with ${conversationName}`;
}

/** "Aisha Bello in DR-1001 · Thursday" */
export function describeOrigin({source, occurredAt}: SearchResult): string {
  const day = formatDay(occurredAt);
  return source ? `${source.authorName} ${describeLocation(source)} · ${day}` : day;
}
