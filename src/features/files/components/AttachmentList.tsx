import ChevronDown from 'lucide-react-native/icons/chevron-down';
import X from 'lucide-react-native/icons/x';
import {ScrollView, StyleSheet, View} from 'react-native';

import type {FileKind} from '@core/api/generated';
import type {Attachment} from '@features/outbox';
import {AppText} from '@shared/components/AppText';
import {Chip} from '@shared/components/Chip';
import {IconButton} from '@shared/components/IconButton';
import {SPACING} from '@shared/constants/theme';
import {formatFileSize} from '@shared/utils/numbers';

import {useFileKindMenu} from '../hooks/useFileKindMenu';
import {FILE_KIND_LABELS} from '../services/fileKinds';
import {AttachmentTile} from './FileTile';

/** Cuts through the third row, which shows that the list scrolls. */
const MAX_LIST_HEIGHT = 120;

interface AttachmentListProps {
  attachments: Attachment[];
  onKindChange: (attachment: Attachment, kind: FileKind) => void;
  onRemove: (attachment: Attachment) => void;
}

/** The files of a draft, each with its kind and a remove button. */
export function AttachmentList({attachments, onKindChange, onRemove}: AttachmentListProps) {
  const showKindMenu = useFileKindMenu();

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      style={styles.list}
      contentContainerStyle={styles.content}>
      {attachments.map(attachment => (
        <View key={attachment.clientId} style={styles.row}>
          <AttachmentTile attachment={attachment} />
          <View style={styles.texts}>
            <AppText variant="captionStrong" numberOfLines={1}>
              {attachment.name}
            </AppText>
            <AppText variant="caption" tone="neutral">
              {formatFileSize(attachment.sizeBytes)}
            </AppText>
          </View>
          <Chip
            label={FILE_KIND_LABELS[attachment.kind]}
            trailingIcon={ChevronDown}
            onPress={() =>
              showKindMenu({
                selectedKind: attachment.kind,
                onSelect: kind => onKindChange(attachment, kind),
              })
            }
          />
          <IconButton
            icon={X}
            label={`Remove ${attachment.name}`}
            variant="subtle"
            onPress={() => onRemove(attachment)}
          />
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  list: {maxHeight: MAX_LIST_HEIGHT, marginHorizontal: -SPACING.xs},
  content: {gap: SPACING.xs, paddingLeft: 2},
  row: {flexDirection: 'row', alignItems: 'center'},
  texts: {flex: 1, paddingHorizontal: SPACING.md},
});
