import {useNavigation} from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';

import type {PostedFile} from '@core/api/generated';
import {selectMemberName} from '@features/conversations';
import {FileKindPill, StoredFileTile} from '@features/files';
import {ListRow} from '@shared/components/ListRow';
import {StatusPill} from '@shared/components/StatusPill';
import {useAppSelector} from '@shared/hooks/useAppStore';
import {formatFileSize} from '@shared/utils/numbers';
import {formatDay} from '@shared/utils/time';

interface PostedFileRowProps {
  file: PostedFile;
  now: number;
  /** Marks a private conversation's file, in a list that also has public ones. */
  showsPrivacy?: boolean;
}

export function PostedFileRow({file, now, showsPrivacy}: PostedFileRowProps) {
  const navigation = useNavigation();
  const uploaderName = useAppSelector(state => selectMemberName(state, file.uploadedBy));
  const details = [uploaderName, formatDay(file.createdAt, now), formatFileSize(file.sizeBytes)];

  return (
    <ListRow
      title={file.name}
      subtitle={details.join(' · ')}
      leading={<StoredFileTile file={file} />}
      pill={
        showsPrivacy && file.isPrivate ? (
          <StatusPill label="Private" icon={Lock} />
        ) : (
          <FileKindPill kind={file.kind} />
        )
      }
      onPress={() => navigation.navigate('FileViewer', {fileId: file.id})}
    />
  );
}
