import {api, type FileKind} from '@core/api/generated';
import {useRequestFeedback} from '@core/api/useRequestFeedback';
import {FILE_KIND_LABELS} from '@features/files';
import {useAppDispatch} from '@shared/hooks/useAppStore';

const {setFileKind, setFileLoad, shareFileToLoadChannel} = api.endpoints;

/** Returns the operations on one stored file. Each reports its outcome in a toast. */
export function useFileCommands(fileId: string) {
  const dispatch = useAppDispatch();
  const reportOutcome = useRequestFeedback();

  function requestLoadChange(loadId: string | null) {
    return dispatch(setFileLoad.initiate({fileId, fileLoadRequest: {loadId}}));
  }

  return {
    changeKind: (kind: FileKind) =>
      reportOutcome(
        dispatch(setFileKind.initiate({fileId, fileKindRequest: {kind}})),
        `Filed as ${FILE_KIND_LABELS[kind]}`,
      ),
    linkLoad: (loadId: string) => reportOutcome(requestLoadChange(loadId), 'Linked to the load'),
    unlinkLoad: () => reportOutcome(requestLoadChange(null), 'Removed from the load'),
    dismissSuggestion: () => reportOutcome(requestLoadChange(null), 'Suggestion dismissed'),
    shareToLoadChannel: () =>
      reportOutcome(
        dispatch(shareFileToLoadChannel.initiate({fileId})),
        'Shared to the load channel',
      ),
  };
}
