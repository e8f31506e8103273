import {describeFile, FileContentView, selectOpenedFile, type OpenedFile} from '@features/files';
import type {RootScreenProps} from '@navigation/types';
import {Screen} from '@shared/components/Screen';
import {StackHeader} from '@shared/components/StackHeader';
import {useAppSelector} from '@shared/hooks/useAppStore';

import {FileActionsButton} from '../components/FileActionsButton';
import {LoadSuggestion} from '../components/LoadSuggestion';
import {ShareFileButton} from '../components/ShareFileButton';
import {useLoad} from '../hooks/useLoad';

function renderFooter(file: OpenedFile) {
  if (file.loadId) {
    return file.canShare && <ShareFileButton fileId={file.id} />;
  }
  return file.suggestedLoadId && <LoadSuggestion file={file} />;
}

/** Shows a file with the actions that put it on a load. */
export function FileViewerScreen({navigation, route}: RootScreenProps<'FileViewer'>) {
  const {fileId, pageNumber} = route.params;
  const file = useAppSelector(state => selectOpenedFile(state, fileId));
  const load = useLoad(file?.loadId);

  return (
    <Screen
      header={
        <StackHeader
          title={file?.name ?? 'File'}
          subtitle={file && describeFile(file, load?.reference)}
          actions={file && <FileActionsButton file={file} />}
          onBack={navigation.goBack}
        />
      }
      footer={file && renderFooter(file)}>
      <FileContentView key={fileId} fileId={fileId} initialPage={pageNumber} />
    </Screen>
  );
}
