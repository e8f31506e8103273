import {useNavigation} from '@react-navigation/native';

import {getErrorMessage} from '@core/api/errorMessages';
import type {FileKind, Load} from '@core/api/generated';
import {selectIsConnected} from '@core/realtime/connectionSlice';
import {useCurrentOrg} from '@features/auth';
import {
  describePublicAudience,
  FILE_KIND_LABELS,
  isFinancialKind,
  useFileKindMenu,
  usePickFiles,
  useSaveAttachments,
  type PreparedFile,
} from '@features/files';
import {queueMessage, type Attachment} from '@features/outbox';
import {useAppDispatch} from '@shared/hooks/useAppStore';
import {useConfirm} from '@shared/hooks/useConfirm';
import {useToast} from '@shared/hooks/useToast';
import type {ToastKind} from '@shared/types/overlays';
import type {AppThunk} from '@store/types';

/** Returns the toast that reports the outcome. */
function queuePaperwork(load: Load, attachments: Attachment[]): AppThunk<[string, ToastKind]> {
  return (dispatch, getState, {services}) => {
    const errorCode = dispatch(
      queueMessage(
        {target: {loadId: load.id}, parentId: null},
        {body: '', mentionIds: [], loadId: load.id, attachments},
      ),
    );
    if (errorCode) {
      attachments.forEach(({relativePath}) => services.fileStore.deleteFile(relativePath));
      return [getErrorMessage({code: errorCode}), 'error'];
    }
    return selectIsConnected(getState())
      ? [`Sending to ${load.reference}`, 'info']
      : ['Saved. It sends when you’re back online.', 'success'];
  };
}

/** Returns a function that picks files and queues them for a load's channel. It works offline. */
export function useAddPaperwork() {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const org = useCurrentOrg();
  const {pickFiles} = usePickFiles();
  const showKindMenu = useFileKindMenu();
  const saveAttachments = useSaveAttachments();
  const confirm = useConfirm();
  const showToast = useToast();

  function confirmAudience(): Promise<boolean> {
    return confirm({
      title: describePublicAudience(org),
      message: 'Files added here are posted in the load channel, which drivers can read too.',
      confirmLabel: 'Add to load',
    });
  }

  async function sendFiles(load: Load, files: PreparedFile[]): Promise<void> {
    if (files.some(file => isFinancialKind(file.kind)) && !(await confirmAudience())) {
      return;
    }
    const attachments = await saveAttachments(files);
    if (attachments.length > 0) {
      showToast(...dispatch(queuePaperwork(load, attachments)));
    }
  }

  function askForKind(load: Load, files: PreparedFile[]): void {
    function sendWithKind(kind: FileKind) {
      const classifiedFiles = files.map(file => (file.kind === 'other' ? {...file, kind} : file));
      sendFiles(load, classifiedFiles);
    }

    // A photo from the camera has no other copy.
    async function confirmDiscard() {
      const isConfirmed = await confirm({
        title: files.length === 1 ? 'Discard this file?' : `Discard ${files.length} files?`,
        message: `Nothing has been added to ${load.reference} yet.`,
        confirmLabel: 'Discard',
        cancelLabel: 'Choose a kind',
        isDestructive: true,
      });
      if (!isConfirmed && navigation.isFocused()) {
        askForKind(load, files);
      }
    }

    showKindMenu({onSelect: sendWithKind, onDismiss: confirmDiscard});
  }

  /** Without `kind`, it asks for the kind of the files whose names suggest none. */
  return function addPaperwork(load: Load, kind?: FileKind): void {
    function handlePick(files: PreparedFile[]) {
      if (kind || files.every(file => file.kind !== 'other')) {
        sendFiles(
          load,
          files.map(file => ({...file, kind: kind ?? file.kind})),
        );
      } else {
        askForKind(load, files);
      }
    }

    const subject = kind ? FILE_KIND_LABELS[kind] : 'paperwork';
    pickFiles({title: `Add ${subject} to ${load.reference}`, onPick: handlePick});
  };
}
