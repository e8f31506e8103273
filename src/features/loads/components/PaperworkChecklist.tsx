import Check from 'lucide-react-native/icons/check';
import {StyleSheet, View} from 'react-native';

import type {FileKind, FileRecord} from '@core/api/generated';
import {FILE_KIND_LABELS} from '@features/files';
import {StatusPill} from '@shared/components/StatusPill';
import {CARD_PADDING} from '@shared/constants/layout';
import {SPACING} from '@shared/constants/theme';

const EXPECTED_PAPERWORK: {kind: FileKind; missingLabel: string}[] = [
  {kind: 'rate_con', missingLabel: 'No rate con'},
  {kind: 'bol', missingLabel: 'No BOL'},
  {kind: 'pod', missingLabel: 'No POD'},
  {kind: 'invoice', missingLabel: 'No invoice'},
];

interface PaperworkChecklistProps {
  files: FileRecord[];
}

export function PaperworkChecklist({files}: PaperworkChecklistProps) {
  return (
    <View role="group" aria-label="Paperwork checklist" style={styles.pills}>
      {EXPECTED_PAPERWORK.map(({kind, missingLabel}) =>
        files.some(file => file.kind === kind) ? (
          <StatusPill key={kind} label={FILE_KIND_LABELS[kind]} tone="success" icon={Check} />
        ) : (
          <StatusPill key={kind} label={missingLabel} />
        ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  pills: {flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs, padding: CARD_PADDING},
});
