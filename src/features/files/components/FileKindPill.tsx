import type {FileKind} from '@core/api/generated';
import {StatusPill} from '@shared/components/StatusPill';

import {FILE_KIND_LABELS} from '../services/fileKinds';

interface FileKindPillProps {
  kind: FileKind;
}

export function FileKindPill({kind}: FileKindPillProps) {
  return kind === 'other' ? null : <StatusPill label={FILE_KIND_LABELS[kind]} />;
}
