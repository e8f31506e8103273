import {selectIsConnected} from '@core/realtime/connectionSlice';
import {selectUploadProgress, type Attachment, type OutboxItem} from '@features/outbox';
import {useAppSelector} from '@shared/hooks/useAppStore';

import {describeFile} from '../services/fileKinds';

interface UploadStatus {
  text: string;
  /** Set while the file is being uploaded. */
  percent?: number;
}

export function useUploadStatus(item: OutboxItem, attachment: Attachment): UploadStatus {
  const isConnected = useAppSelector(selectIsConnected);
  const percent = useAppSelector(state => selectUploadProgress(state, attachment.clientId));

  if (item.sendState === 'failed') {
    return {text: describeFile(attachment)};
  }
  if (percent !== undefined) {
    return {text: `Uploading ${percent}%`, percent};
  }
  if (!isConnected) {
    return {text: 'Waiting for signal'};
  }
  return {text: attachment.fileId ? 'Sending' : 'Waiting to upload'};
}
