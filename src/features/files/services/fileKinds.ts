import type {FileKind, FileRecord, Org} from '@core/api/generated';
import {formatFileSize} from '@shared/utils/numbers';
import {foldText} from '@shared/utils/text';

export const FILE_KIND_LABELS: Record<FileKind, string> = {
  pod: 'POD',
  bol: 'BOL',
  rate_con: 'Rate con',
  invoice: 'Invoice',
  other: 'Other',
};

/** Equals the server's patterns. The app needs its own copy to guess while offline. */
const KIND_PATTERNS: [FileKind, RegExp][] = [
  ['pod', /\b(p ?o ?ds?|proof ?of ?delivery|delivery ?receipt)\b/],
  ['bol', /\b(b ?o ?ls?|[hm]?bl|bill ?of ?lading)\b/],
  ['rate_con', /\b(rate|load) ?con(f|firmation)?\b/],
  ['invoice', /\b(inv|invoices?|factura)\b/],
];

/** Returns the kind that `name` mentions first. */
export function guessFileKind(name: string): FileKind {
  const words = foldText(name.replace(/([a-z])([A-Z])/g, '$1 $2')).replace(/[^a-z]+/g, ' ');
  const matches = KIND_PATTERNS.map(([kind, pattern]) => ({kind, index: words.search(pattern)}))
    .filter(({index}) => index >= 0)
    .sort((first, second) => first.index - second.index);
  return matches[0]?.kind ?? 'other';
}

export function isFinancialKind(kind: FileKind): boolean {
  return kind === 'invoice' || kind === 'rate_con';
}

/** The warning before financial content is posted in a public channel. */
export function describePublicAudience(org: Org): string {
  return `Everyone at ${org.name} can see this`;
}

/** "POD · 212 KB · on DR-1001" */
export function describeFile(
  {kind, sizeBytes}: Pick<FileRecord, 'kind' | 'sizeBytes'>,
  loadReference?: string,
): string {
  const parts = [
    kind !== 'other' && FILE_KIND_LABELS[kind],
    formatFileSize(sizeBytes),
    loadReference && `on ${loadReference}`,
  ];
  return parts.filter(Boolean).join(' · ');
}
