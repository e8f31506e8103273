import {useNavigation} from '@react-navigation/native';
import ImageIcon from 'lucide-react-native/icons/image';
import {Pressable, View, type PressableProps} from 'react-native';

import type {FileRecord} from '@core/api/generated';
import type {Attachment, OutboxItem} from '@features/outbox';
import {ListRowContent} from '@shared/components/ListRowContent';
import {OPACITY, RADIUS, SHADOWS} from '@shared/constants/theme';
import {createStylesHook} from '@shared/hooks/createStylesHook';
import {useTheme} from '@shared/hooks/useTheme';

import {useUploadStatus} from '../hooks/useUploadStatus';
import {describeFile} from '../services/fileKinds';
import {isImage} from '../services/fileRules';
import {AttachmentTile, StoredFileTile} from './FileTile';
import {ProgressBar} from './ProgressBar';
import {Thumbnail} from './Thumbnail';

const CARD_WIDTH = 272;
const MIN_PHOTO_ASPECT_RATIO = 1;
const MAX_PHOTO_ASPECT_RATIO = 2;

interface FileCardProps extends Pick<
  PressableProps,
  'onLongPress' | 'accessibilityActions' | 'onAccessibilityAction'
> {
  file: FileRecord;
  loadReference?: string;
}

function getPhotoAspectRatio({width, height}: FileRecord): number {
  const aspectRatio = width && height ? width / height : MIN_PHOTO_ASPECT_RATIO;
  return Math.min(Math.max(aspectRatio, MIN_PHOTO_ASPECT_RATIO), MAX_PHOTO_ASPECT_RATIO);
}

/** A stored file in a message. Its height is final before the thumbnail loads. */
export function FileCard({file, loadReference, ...pressableProps}: FileCardProps) {
  const styles = useStyles();
  const {colors} = useTheme();
  const navigation = useNavigation();
  const isPhoto = isImage(file.mime);
  const description = describeFile(file, loadReference);

  return (
    <Pressable
      {...pressableProps}
      role="button"
      aria-label={`${file.name}, ${description}`}
      onPress={() => navigation.navigate('FileViewer', {fileId: file.id})}
      style={({pressed}) => [styles.card, pressed && styles.pressed]}>
      {isPhoto && (
        <View style={[styles.photo, {aspectRatio: getPhotoAspectRatio(file)}]}>
          <ImageIcon size={32} color={colors.secondaryText} />
          <Thumbnail file={file} />
        </View>
      )}
      <ListRowContent
        title={file.name}
        subtitle={description}
        leading={!isPhoto && <StoredFileTile file={file} />}
      />
    </Pressable>
  );
}

interface UnsentFileCardProps {
  item: OutboxItem;
  attachment: Attachment;
}

export function UnsentFileCard({item, attachment}: UnsentFileCardProps) {
  const styles = useStyles();
  const {text, percent} = useUploadStatus(item, attachment);

  return (
    <View style={styles.card}>
      <ListRowContent
        title={attachment.name}
        subtitle={text}
        leading={<AttachmentTile attachment={attachment} />}
      />
      {percent !== undefined && (
        <View style={styles.progress}>
          <ProgressBar label={`Uploading ${attachment.name}`} percent={percent} />
        </View>
      )}
    </View>
  );
}

const useStyles = createStylesHook(({colors}) => ({
  card: {
    width: CARD_WIDTH,
    maxWidth: '100%',
    overflow: 'hidden',
    borderRadius: RADIUS.card,
    backgroundColor: colors.card,
    boxShadow: SHADOWS.card,
  },
  pressed: {opacity: OPACITY.pressed},
  photo: {
    width: '100%',
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.border,
  },
  progress: {position: 'absolute', right: 0, bottom: 0, left: 0},
}));
