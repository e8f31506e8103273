import Camera from 'lucide-react-native/icons/camera';
import FileText from 'lucide-react-native/icons/file-text';
import Images from 'lucide-react-native/icons/images';
import Settings from 'lucide-react-native/icons/settings';
import {useState} from 'react';

import {useDeviceServices} from '@core/device/DeviceServicesContext';
import type {PickedFile, PickResult} from '@core/device/FilePickerService';
import {useOverlayActions} from '@shared/hooks/useOverlayActions';
import type {MenuOption} from '@shared/types/overlays';

import {FILE_COUNT_REFUSAL, MAX_FILES_PER_MESSAGE} from '../services/fileRules';
import {prepareFiles, type PreparedFile, type RefusedFile} from '../services/prepareFiles';

type PhotoSource = 'camera' | 'photos';
type FileSource = PhotoSource | 'documents';

interface PickRequest {
  title: string;
  maxCount?: number;
  /** Listed after the file sources. */
  extraOptions?: MenuOption[];
  /** Called with at least one file. */
  onPick: (files: PreparedFile[]) => void | Promise<void>;
}

const PERMISSION_TEXTS: Record<PhotoSource, {title: string; description: string}> = {
  camera: {
    title: 'Camera access is off',
    description: 'Allow Outgate to use the camera to photograph paperwork.',
  },
  photos: {
    title: 'Photo access is off',
    description: 'Allow Outgate to see your photos to attach one.',
  },
};

const CAMERA_UNAVAILABLE_TEXT = 'The camera isn’t available. Choose a photo or document instead.';
const UNREADABLE_TEXT = 'That file couldn’t be read. Save it to your phone and try again.';

function describeRefusals(refusedFiles: RefusedFile[]) {
  const [firstFile] = refusedFiles;
  if (refusedFiles.length === 1) {
    return {title: `Can’t attach ${firstFile.name}`, message: firstFile.reason};
  }
  const message = refusedFiles.every(({reason}) => reason === firstFile.reason)
    ? firstFile.reason
    : refusedFiles.map(({name, reason}) => `${name}: ${reason}`).join('\n\n');
  return {title: `Can’t attach ${refusedFiles.length} files`, message};
}

/** `pickFiles` offers the camera, photos and documents, and explains each refusal. */
export function usePickFiles() {
  const {filePicker, permissions, photos} = useDeviceServices();
  const {confirm, showMenu, showToast} = useOverlayActions();
  const [isPreparing, setIsPreparing] = useState(false);

  function pickFiles(request: PickRequest): void {
    const {title, maxCount = MAX_FILES_PER_MESSAGE, extraOptions = [], onPick} = request;
    const documentOption: MenuOption = {
      label: 'Choose a document',
      description: 'PDF, JPEG, PNG or HEIC, up to 25 MB',
      icon: FileText,
      onPress: () => pickFromSource('documents'),
    };

    async function openPicker(source: FileSource): Promise<PickResult> {
      if (source === 'documents') {
        return filePicker.pickDocuments();
      }
      if ((await permissions.requestPermission(source)) !== 'granted') {
        return {status: 'failed', reason: 'permission_denied'};
      }
      return source === 'camera' ? filePicker.takePhoto() : filePicker.pickPhotos(maxCount);
    }

    function explainPermission(source: PhotoSource): void {
      const texts = PERMISSION_TEXTS[source];
      const settingsOption: MenuOption = {
        label: 'Open Settings',
        description: texts.description,
        icon: Settings,
        onPress: () => permissions.openSettings(),
      };
      showMenu({title: texts.title, options: [settingsOption, documentOption]});
    }

    async function acceptFiles(pickedFiles: PickedFile[]): Promise<void> {
      const {files, refusedFiles} = await prepareFiles(pickedFiles, maxCount, photos);
      if (refusedFiles.length > 0) {
        await confirm({...describeRefusals(refusedFiles), confirmLabel: 'OK', cancelLabel: null});
      }
      if (files.length > 0) {
        await onPick(files);
      }
    }

    async function pickFromSource(source: FileSource): Promise<void> {
      if (maxCount <= 0) {
        showToast(FILE_COUNT_REFUSAL, 'error');
        return;
      }
      const result = await openPicker(source);
      if (result.status === 'cancelled') {
        return;
      }
      if (result.status === 'picked') {
        setIsPreparing(true);
        await acceptFiles(result.files).finally(() => setIsPreparing(false));
      } else if (result.reason === 'permission_denied' && source !== 'documents') {
        explainPermission(source);
      } else {
        const isCameraError = result.reason === 'camera_unavailable';
        showToast(isCameraError ? CAMERA_UNAVAILABLE_TEXT : UNREADABLE_TEXT, 'error');
      }
    }

    showMenu({
      title,
      options: [
        {label: 'Take a photo', icon: Camera, onPress: () => pickFromSource('camera')},
        {label: 'Choose photos', icon: Images, onPress: () => pickFromSource('photos')},
        documentOption,
        ...extraOptions,
      ],
    });
  }

  return {pickFiles, isPreparing};
}
