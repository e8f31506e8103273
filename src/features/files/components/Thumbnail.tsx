import {useState} from 'react';
import {Image, StyleSheet} from 'react-native';

import type {FileRecord} from '@core/api/generated';

import {useGetThumbnailUriQuery} from '../services/thumbnails';

interface ThumbnailProps {
  file: Pick<FileRecord, 'id' | 'previewState'>;
}

/** Covers its parent. After a failed download, it tries again on reconnect. */
export function Thumbnail({file}: ThumbnailProps) {
  const {
    currentData: uri,
    fulfilledTimeStamp,
    refetch,
  } = useGetThumbnailUriQuery(file.id, {
    skip: file.previewState !== 'ready',
  });
  const [hasLoadFailed, setHasLoadFailed] = useState(false);

  // An eviction that started before the mount can still delete the file.
  function restoreDownload() {
    setHasLoadFailed(true);
    refetch();
  }

  return uri ? (
    <Image
      // The restored file has the same URI, so only a remount loads it.
      key={hasLoadFailed ? fulfilledTimeStamp : undefined}
      testID="thumbnail"
      aria-hidden
      source={{uri}}
      onError={hasLoadFailed ? undefined : restoreDownload}
      style={StyleSheet.absoluteFill}
    />
  ) : null;
}
