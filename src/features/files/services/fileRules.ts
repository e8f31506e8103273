import {getErrorMessage} from '@core/api/errorMessages';
import type {PickedFile} from '@core/device/FilePickerService';
import {formatFileSize} from '@shared/utils/numbers';

export const MAX_FILE_BYTES = 25 * 1024 * 1024;
export const MAX_FILES_PER_MESSAGE = 10;
export const FILE_COUNT_REFUSAL = `A message can have up to ${MAX_FILES_PER_MESSAGE} files.`;

/** A type's first extension names its saved and downloaded copies. */
const FILE_TYPES = [
  {mime: 'application/pdf', extensions: ['pdf']},
  {mime: 'image/jpeg', extensions: ['jpg', 'jpeg']},
  {mime: 'image/png', extensions: ['png']},
  {mime: 'image/heic', extensions: ['heic', 'heif']},
];

export function isImage(mime: string): boolean {
  return mime.startsWith('image/');
}

/** Returns undefined for a type that the server refuses. */
export function getExtension(mime: string): string | undefined {
  return FILE_TYPES.find(type => type.mime === mime)?.extensions[0];
}

/** Some document providers report no type, or one such as `image/jpg`, so the name decides then. */
export function resolveMime({name, mime}: PickedFile): string {
  if (getExtension(mime)) {
    return mime;
  }
  const extension = name.trim().toLowerCase().split('.').pop() ?? '';
  return FILE_TYPES.find(type => type.extensions.includes(extension))?.mime ?? mime;
}

/** Returns the sentence that explains why `file` cannot be sent, or null if it can. */
export function findRefusal({mime, sizeBytes}: PickedFile): string | null {
  if (sizeBytes > MAX_FILE_BYTES) {
    return `That file is ${formatFileSize(sizeBytes)}. The limit is ${formatFileSize(MAX_FILE_BYTES)}.`;
  }
  if (!getExtension(mime)) {
    return getErrorMessage({code: 'file_type_unsupported'});
  }
  return sizeBytes === 0 ? getErrorMessage({code: 'file_empty'}) : null;
}
