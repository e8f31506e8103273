import FileLock from 'lucide-react-native/icons/file-lock';
import FileText from 'lucide-react-native/icons/file-text';
import ImageIcon from 'lucide-react-native/icons/image';
import {useEffect, useState} from 'react';
import {Image, StyleSheet, View} from 'react-native';

import type {FileRecord} from '@core/api/generated';
import {useDeviceServices} from '@core/device/DeviceServicesContext';
import type {Attachment} from '@features/outbox';
import {IconTile} from '@shared/components/IconTile';
import {RADIUS} from '@shared/constants/theme';

import {isImage} from '../services/fileRules';
import {Thumbnail} from './Thumbnail';

interface FileTypeTileProps {
  mime: string;
}

function FileTypeTile({mime}: FileTypeTileProps) {
  return isImage(mime) ? <IconTile icon={ImageIcon} /> : <IconTile icon={FileText} tone="danger" />;
}

interface StoredFileTileProps {
  file: Pick<FileRecord, 'id' | 'mime' | 'previewState'>;
}

/** A photo's thumbnail covers its icon once it has loaded. */
export function StoredFileTile({file}: StoredFileTileProps) {
  if (file.previewState === 'password_protected') {
    return <IconTile icon={FileLock} tone="danger" />;
  }
  return (
    <View style={styles.tile}>
      <FileTypeTile mime={file.mime} />
      {isImage(file.mime) && <Thumbnail key={file.id} file={file} />}
    </View>
  );
}

interface AttachmentTileProps {
  attachment: Attachment;
}

export function AttachmentTile({attachment: {mime, relativePath}}: AttachmentTileProps) {
  const {fileStore} = useDeviceServices();
  const [uri, setUri] = useState<string | null>(null);

  useEffect(() => {
    if (isImage(mime)) {
      fileStore.getFileUri(relativePath).then(setUri);
    }
  }, [fileStore, mime, relativePath]);

  return (
    <View aria-hidden style={styles.tile}>
      <FileTypeTile mime={mime} />
      {uri && <Image source={{uri}} style={StyleSheet.absoluteFill} />}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {overflow: 'hidden', borderRadius: RADIUS.tile},
});
