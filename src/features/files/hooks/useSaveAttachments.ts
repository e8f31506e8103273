import {useDeviceServices} from '@core/device/DeviceServicesContext';
import type {Attachment} from '@features/outbox';
import {useToast} from '@shared/hooks/useToast';

import {getExtension} from '../services/fileRules';
import type {PreparedFile} from '../services/prepareFiles';

/** Returns a function that copies files to durable storage. It reports and omits each failure. */
export function useSaveAttachments() {
  const {crypto, fileStore} = useDeviceServices();
  const showToast = useToast();

  return async function saveAttachments(files: PreparedFile[]): Promise<Attachment[]> {
    const attachments: Attachment[] = [];
    for (const file of files) {
      const {name, mime, sizeBytes, kind} = file;
      const clientId = crypto.createUuid();
      const relativePath = `outbox/${clientId}.${getExtension(mime)}`;
      try {
        await fileStore.saveFile(file, relativePath);
        attachments.push({clientId, relativePath, name, mime, sizeBytes, kind, fileId: null});
      } catch {
        showToast(`Couldn’t attach ${name}. Free up some space and try again.`, 'error');
      }
    }
    return attachments;
  };
}
