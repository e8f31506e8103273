import {
  UNKNOWN_MIME,
  type FilePickerService,
  type PickedFile,
  type PickResult,
} from '@core/device/FilePickerService';

const PHOTO_TYPES = 'image/*,.heic,.heif';
const DOCUMENT_TYPES = '.pdf,.jpg,.jpeg,.png,.heic,.heif';

function toPickedFile(file: File): PickedFile {
  return {
    uri: URL.createObjectURL(file),
    name: file.name,
    mime: file.type || UNKNOWN_MIME,
    sizeBytes: file.size,
  };
}

function openFileInput(properties: Partial<HTMLInputElement>): Promise<PickResult> {
  const input = document.createElement('input');
  Object.assign(input, {type: 'file', hidden: true}, properties);
  document.body.append(input);

  return new Promise<PickResult>(resolve => {
    function resolveSelection(): void {
      const files = Array.from(input.files ?? [], toPickedFile);
      resolve(files.length > 0 ? {status: 'picked', files} : {status: 'cancelled'});
    }
    input.addEventListener('change', resolveSelection);
    input.addEventListener('cancel', resolveSelection);
    input.click();
  }).finally(() => input.remove());
}

export const filePicker: FilePickerService = {
  takePhoto: () => openFileInput({accept: PHOTO_TYPES, capture: 'environment'}),
  pickPhotos: maxCount => openFileInput({accept: PHOTO_TYPES, multiple: maxCount > 1}),
  pickDocuments: () => openFileInput({accept: DOCUMENT_TYPES, multiple: true}),
};
