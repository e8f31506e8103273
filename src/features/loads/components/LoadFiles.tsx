import CloudOff from 'lucide-react-native/icons/cloud-off';
import Plus from 'lucide-react-native/icons/plus';
import {shallowEqual} from 'react-redux';

import type {Load, PostedFile} from '@core/api/generated';
import {UnsentFileRow} from '@features/files';
import {Button} from '@shared/components/Button';
import {IconTile} from '@shared/components/IconTile';
import {ListRow} from '@shared/components/ListRow';
import {ListSkeleton} from '@shared/components/ListSkeleton';
import {RowGroup} from '@shared/components/RowGroup';
import {SectionLabel} from '@shared/components/SectionLabel';
import {useAppSelector} from '@shared/hooks/useAppStore';

import {useAddPaperwork} from '../hooks/useAddPaperwork';
import {selectUnsentPaperwork} from '../state/selectors';
import {PaperworkChecklist} from './PaperworkChecklist';
import {PostedFileRow} from './PostedFileRow';

interface LoadFilesProps {
  load: Load;
  /** Undefined until the load's detail has been fetched once. */
  files: PostedFile[] | undefined;
  hasError: boolean;
  now: number;
  onRetry: () => void;
}

export function LoadFiles({load, files, hasError, now, onRetry}: LoadFilesProps) {
  const addPaperwork = useAddPaperwork();
  const unsentItems = useAppSelector(state => selectUnsentPaperwork(state, load.id), shallowEqual);
  const hasUnsentFiles = unsentItems.length > 0;

  return (
    <>
      <SectionLabel title="Files" action={{label: 'Add', onPress: () => addPaperwork(load)}} />
      {files || hasError || hasUnsentFiles ? (
        <RowGroup>
          {files && <PaperworkChecklist files={files} />}
          {unsentItems.flatMap(item =>
            item.attachments.map(attachment => (
              <UnsentFileRow key={attachment.clientId} item={item} attachment={attachment} />
            )),
          )}
          {files?.map(file => (
            <PostedFileRow key={file.id} file={file} now={now} showsPrivacy />
          ))}
          {files?.length === 0 && !hasUnsentFiles && (
            <ListRow
              title="No files yet"
              subtitle="Add a photo or a PDF"
              leading={<IconTile icon={Plus} />}
              onPress={() => addPaperwork(load)}
            />
          )}
          {!files && hasError && (
            <ListRow
              title="Files didn’t load"
              subtitle="You can still add paperwork."
              maxLines={2}
              leading={<IconTile icon={CloudOff} tone="neutral" />}
              action={<Button label="Retry" variant="link" onPress={onRetry} />}
            />
          )}
        </RowGroup>
      ) : (
        <ListSkeleton rowCount={2} />
      )}
    </>
  );
}
