import {useEffect, useReducer, useState} from 'react';

import {selectIsOffline} from '@core/realtime/connectionSlice';
import {useAppDispatch, useAppSelector} from '@shared/hooks/useAppStore';

import {openFile, type FileContent} from '../services/downloads';

const CONVERSION_POLL_INTERVAL_MS = 2_000;

const INITIAL_CONTENT: FileContent = {status: 'loading', percent: 0};

/** Opens a file while mounted. Unmounting cancels its download. */
export function useFileContent(fileId: string) {
  const dispatch = useAppDispatch();
  const isOffline = useAppSelector(selectIsOffline);
  const [wasOffline, setWasOffline] = useState(isOffline);
  const [content, setContent] = useState(INITIAL_CONTENT);
  const [attemptIndex, startNextAttempt] = useReducer((index: number) => index + 1, 0);

  useEffect(() => {
    const controller = new AbortController();
    const updateContent = (next: FileContent) => !controller.signal.aborted && setContent(next);
    const onProgress = (fraction: number) =>
      updateContent({status: 'loading', percent: Math.round(fraction * 100)});
    dispatch(openFile(fileId, {signal: controller.signal, onProgress})).then(updateContent);
    return () => controller.abort();
  }, [attemptIndex, dispatch, fileId]);

  useEffect(() => {
    if (content.status === 'converting') {
      const timer = setTimeout(startNextAttempt, CONVERSION_POLL_INTERVAL_MS);
      return () => clearTimeout(timer);
    }
  }, [content]);

  function retryOpen() {
    setContent(INITIAL_CONTENT);
    startNextAttempt();
  }

  if (isOffline !== wasOffline) {
    setWasOffline(isOffline);
    if (!isOffline && content.status === 'failed') {
      retryOpen();
    }
  }

  return {content, isOffline, retryOpen};
}
