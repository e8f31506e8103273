import {useCallback, useEffect, useState} from 'react';
import {Image, StyleSheet} from 'react-native';

import type {FileRecord} from '@core/api/generated';
import {selectIsConnected} from '@core/realtime/connectionSlice';
import {useAppSelector} from '@shared/hooks/useAppStore';

import {useThumbnailUrl} from '../hooks/useThumbnailUrl';

interface ThumbnailProps {
  file: Pick<FileRecord, 'id' | 'previewState'>;
}

/** Covers its parent. After a failed request, it tries again when the connection changes. */
export function Thumbnail({file}: ThumbnailProps) {
  const uri = useThumbnailUrl(file);
  const isConnected = useAppSelector(selectIsConnected);
  const [hasFailed, setHasFailed] = useState(false);
  const handleError = useCallback(() => setHasFailed(true), []);

  useEffect(() => setHasFailed(false), [isConnected, uri]);

  return uri && !hasFailed ? (
    <Image
      testID="thumbnail"
      aria-hidden
      source={{uri}}
      onError={handleError}
      style={StyleSheet.absoluteFill}
    />
  ) : null;
}
