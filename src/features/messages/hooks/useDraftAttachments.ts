import type {FileKind} from '@core/api/generated';
import {
  MAX_FILES_PER_MESSAGE,
  usePickFiles,
  useSaveAttachments,
  type PreparedFile,
} from '@features/files';
import {
  draftChanged,
  selectDraft,
  type Attachment,
  type Destination,
  type Draft,
} from '@features/outbox';
import {useAppDispatch, useAppSelector} from '@shared/hooks/useAppStore';
import type {MenuOption} from '@shared/types/overlays';
import type {AppThunk} from '@store/types';

/** Reads the draft at dispatch time, because the user can type while files are being prepared. */
function updateDraft(
  destination: Destination,
  getChanges: (draft: Draft) => Partial<Draft>,
): AppThunk {
  return (dispatch, getState) => {
    const draft = selectDraft(getState(), destination);
    dispatch(draftChanged({destination, draft: {...draft, ...getChanges(draft)}}));
  };
}

/** Returns the operations on the files and the load link of a destination's draft. */
export function useDraftAttachments(destination: Destination) {
  const dispatch = useAppDispatch();
  const fileCount = useAppSelector(
    state => selectDraft(state, destination).attachments?.length ?? 0,
  );
  const {pickFiles, isPreparing} = usePickFiles();
  const saveAttachments = useSaveAttachments();

  function updateAttachments(update: (attachments: Attachment[]) => Attachment[]) {
    dispatch(updateDraft(destination, draft => ({attachments: update(draft.attachments ?? [])})));
  }

  async function addFiles(files: PreparedFile[]) {
    const savedAttachments = await saveAttachments(files);
    updateAttachments(attachments => [...attachments, ...savedAttachments]);
  }

  return {
    isPreparing,
    openAttachMenu: (extraOptions: MenuOption[]) =>
      pickFiles({
        title: 'Attach',
        maxCount: MAX_FILES_PER_MESSAGE - fileCount,
        extraOptions,
        onPick: addFiles,
      }),
    changeKind: ({clientId}: Attachment, kind: FileKind) =>
      updateAttachments(attachments =>
        attachments.map(item => (item.clientId === clientId ? {...item, kind} : item)),
      ),
    removeAttachment: ({clientId}: Attachment) =>
      updateAttachments(attachments => attachments.filter(item => item.clientId !== clientId)),
    setLoadId: (loadId: string | undefined) => dispatch(updateDraft(destination, () => ({loadId}))),
  };
}
