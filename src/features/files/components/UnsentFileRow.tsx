import Trash from 'lucide-react-native/icons/trash';
import X from 'lucide-react-native/icons/x';
import {StyleSheet, View} from 'react-native';

import {getErrorMessage} from '@core/api/errorMessages';
import {
  canCancelUpload,
  discardItem,
  itemRetried,
  uploadCancelled,
  type Attachment,
  type OutboxItem,
} from '@features/outbox';
import {Button} from '@shared/components/Button';
import {FieldError} from '@shared/components/FieldError';
import {IconButton} from '@shared/components/IconButton';
import {ListRow} from '@shared/components/ListRow';
import {CARD_PADDING} from '@shared/constants/layout';
import {SPACING} from '@shared/constants/theme';
import {useAppDispatch} from '@shared/hooks/useAppStore';
import {useConfirm} from '@shared/hooks/useConfirm';
import {formatCount} from '@shared/utils/numbers';

import {useUploadStatus} from '../hooks/useUploadStatus';
import {AttachmentTile} from './FileTile';
import {ProgressBar} from './ProgressBar';

interface UnsentFileRowProps {
  item: OutboxItem;
  attachment: Attachment;
}

/** A file that is still in the outbox. Its controls act on the whole `item`. */
export function UnsentFileRow({item, attachment}: UnsentFileRowProps) {
  const {text, percent} = useUploadStatus(item, attachment);

  return (
    <View>
      <ListRow
        title={attachment.name}
        subtitle={text}
        leading={<AttachmentTile attachment={attachment} />}
        action={<UploadControls item={item} />}
      />
      {percent !== undefined && (
        <View style={styles.status}>
          <ProgressBar label={`Uploading ${attachment.name}`} percent={percent} />
        </View>
      )}
      {item.sendState === 'failed' && (
        <View style={styles.status}>
          <FieldError message={`Not sent. ${getErrorMessage({code: item.errorCode})}`} />
        </View>
      )}
    </View>
  );
}

function UploadControls({item}: {item: OutboxItem}) {
  const dispatch = useAppDispatch();
  const confirm = useConfirm();

  async function deleteItem() {
    const isConfirmed = await confirm({
      title: `Delete ${formatCount(item.attachments.length, 'unsent file')}?`,
      message: item.body ? 'The message is deleted too.' : 'You can’t undo this.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) {
      dispatch(discardItem(item.clientId));
    }
  }

  if (item.sendState === 'failed') {
    return (
      <View style={styles.controls}>
        <Button label="Retry" variant="link" onPress={() => dispatch(itemRetried(item.clientId))} />
        <IconButton icon={Trash} label="Delete unsent file" variant="subtle" onPress={deleteItem} />
      </View>
    );
  }
  return (
    canCancelUpload(item) && (
      <IconButton
        icon={X}
        label="Cancel upload"
        variant="subtle"
        onPress={() => dispatch(uploadCancelled(item.clientId))}
      />
    )
  );
}

const styles = StyleSheet.create({
  status: {paddingHorizontal: CARD_PADDING, paddingBottom: SPACING.md},
  controls: {flexDirection: 'row', alignItems: 'center'},
});
