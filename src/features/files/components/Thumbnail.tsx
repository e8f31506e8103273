import {Image, StyleSheet} from 'react-native';

import type {FileRecord} from '@core/api/generated';

import {useGetThumbnailUriQuery} from '../services/thumbnails';

interface ThumbnailProps {
  file: Pick<FileRecord, 'id' | 'previewState'>;
}

/** Covers its parent. After a failed download, it tries again on reconnect. */
export function Thumbnail({file}: ThumbnailProps) {
  const {currentData: uri} = useGetThumbnailUriQuery(file.id, {
    skip: file.previewState !== 'ready',
  });

  return uri ? (
    <Image testID="thumbnail" aria-hidden source={{uri}} style={StyleSheet.absoluteFill} />
  ) : null;
}
