export {AttachmentList} from './components/AttachmentList';
export {FileCard, UnsentFileCard} from './components/FileCard';
export {FileContentView} from './components/FileContentView';
export {FileKindPill} from './components/FileKindPill';
export {StoredFileTile} from './components/FileTile';
export {UnsentFileRow} from './components/UnsentFileRow';
export {useFileKindMenu} from './hooks/useFileKindMenu';
export {usePickFiles} from './hooks/usePickFiles';
export {useSaveAttachments} from './hooks/useSaveAttachments';
export {
  describeFile,
  describePublicAudience,
  FILE_KIND_LABELS,
  isFinancialKind,
} from './services/fileKinds';
export {registerFileListeners} from './services/fileListeners';
export {MAX_FILES_PER_MESSAGE} from './services/fileRules';
export type {PreparedFile} from './services/prepareFiles';
export {
  OPENED_FILES_PERSISTENCE,
  openedFilesReducer,
  selectOpenedFile,
  type OpenedFile,
} from './state/openedFilesSlice';
