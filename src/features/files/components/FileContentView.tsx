import CloudOff from 'lucide-react-native/icons/cloud-off';
import FileX from 'lucide-react-native/icons/file-x';
import {useCallback, useState} from 'react';
import {ActivityIndicator, StyleSheet, View} from 'react-native';

import type {ApiErrorCode} from '@core/api/ApiError';
import {getErrorMessage} from '@core/api/errorMessages';
import {AppText} from '@shared/components/AppText';
import {EmptyListNotice} from '@shared/components/EmptyListNotice';
import {ErrorNotice} from '@shared/components/ErrorNotice';
import {SPACING} from '@shared/constants/theme';
import {useAppSelector} from '@shared/hooks/useAppStore';
import {useTheme} from '@shared/hooks/useTheme';

import {useFileContent} from '../hooks/useFileContent';
import {isImage} from '../services/fileRules';
import {selectOpenedFile} from '../state/openedFilesSlice';
import {PdfDocument} from './PdfDocument';
import {ProgressBar} from './ProgressBar';
import {ZoomableImage} from './ZoomableImage';

const UNREADABLE_NOTICE = {
  icon: FileX,
  title: 'This file can’t be shown',
  message: 'It may be damaged. Ask the sender for another copy.',
};
const UNAVAILABLE_NOTICE = {
  icon: FileX,
  title: 'This file is no longer available',
  message: 'Its message was deleted, or you don’t have access to it.',
};
const OFFLINE_NOTICE = {
  icon: CloudOff,
  title: 'You’re offline',
  message: 'This file isn’t on your phone yet. It opens when you’re back.',
};

interface FileContentViewProps {
  fileId: string;
  initialPage?: number;
}

/** Downloads a file if necessary and fills its parent with it. Mount one for each `fileId`. */
export function FileContentView({fileId, initialPage}: FileContentViewProps) {
  const file = useAppSelector(state => selectOpenedFile(state, fileId));
  const {content, isOffline, retryOpen} = useFileContent(fileId);
  const [hasRenderError, setHasRenderError] = useState(false);
  const handleRenderError = useCallback(() => setHasRenderError(true), []);

  function renderFailure(code: ApiErrorCode) {
    if (code === 'not_found') {
      return <EmptyListNotice {...UNAVAILABLE_NOTICE} />;
    }
    return isOffline ? (
      <EmptyListNotice {...OFFLINE_NOTICE} tone="warning" />
    ) : (
      <ErrorNotice message={getErrorMessage({code})} onRetry={retryOpen} />
    );
  }

  if (content.status === 'loading') {
    return <OpeningIndicator label="Opening the file" percent={content.percent} />;
  }
  if (content.status === 'converting') {
    return <OpeningIndicator label="Preparing the photo" percent={0} />;
  }
  if (content.status === 'failed') {
    return renderFailure(content.errorCode);
  }
  if (!file) {
    return renderFailure('not_found');
  }
  if (content.status === 'unreadable' || hasRenderError) {
    return <EmptyListNotice {...UNREADABLE_NOTICE} tone="danger" />;
  }
  return isImage(file.viewMime) ? (
    <ZoomableImage file={file} uri={content.uri} onError={handleRenderError} />
  ) : (
    <PdfDocument uri={content.uri} initialPage={initialPage} onError={handleRenderError} />
  );
}

function OpeningIndicator({label, percent}: {label: string; percent: number}) {
  const {colors} = useTheme();

  return (
    <View style={styles.indicator}>
      {percent > 0 ? (
        <ProgressBar label={label} percent={percent} />
      ) : (
        <ActivityIndicator aria-label={label} color={colors.secondaryText} />
      )}
      <AppText tone="neutral" style={styles.label}>{`${label}…`}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  indicator: {
    flex: 1,
    width: '60%',
    alignSelf: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
  },
  label: {textAlign: 'center'},
});
