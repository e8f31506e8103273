export {LoadCard} from './components/LoadCard';
export {LoadLink} from './components/LoadLink';
export {LoadPickerSheet} from './components/LoadPickerSheet';
export {LoadsSyncBanner} from './components/LoadsSyncBanner';
export {LoadStatusBar} from './components/LoadStatusBar';
export {LoadStatusPills} from './components/LoadStatusPills';
export {LoadSuggestion} from './components/LoadSuggestion';
export {PostedActionList} from './components/PostedActionList';
export {PostedFileRow} from './components/PostedFileRow';
export {StuckLoadsProvider} from './components/StuckLoadsProvider';
export {useAddPaperwork} from './hooks/useAddPaperwork';
export {useLoad} from './hooks/useLoad';
export {useLoadOptions} from './hooks/useLoadOptions';
export {useOpenLoadByIdentifier} from './hooks/useOpenLoadByIdentifier';
export {FileViewerScreen} from './screens/FileViewerScreen';
export {LoadDetailScreen} from './screens/LoadDetailScreen';
export {LoadsScreen} from './screens/LoadsScreen';
export {isOpen} from './services/deadlines';
export {findLoadIdentifiers, type TextRange} from './services/identifiers';
export {registerLoadListeners} from './services/loadListeners';
export {syncLoads} from './services/loadSync';
export {loadDetailsReducer} from './state/loadDetailsSlice';
export {selectLoadIndex} from './state/loadIndexSelector';
export {
  loadsReducer,
  selectAreLoadsFetched,
  selectLoadsError,
  selectSortedLoads,
} from './state/loadsSlice';
export {LOAD_DETAILS_PERSISTENCE, LOADS_PERSISTENCE} from './state/persistence';
export {
  selectLoad,
  selectLoadsByFilter,
  selectOwnLoads,
  selectTargetLoadId,
} from './state/selectors';
