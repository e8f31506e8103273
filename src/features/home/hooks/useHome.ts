import {selectUnreadThreads, syncAlerts} from '@features/alerts';
import {selectUnreadConversations, syncConversations} from '@features/conversations';
import {
  selectAreLoadsFetched,
  selectLoadsByFilter,
  selectLoadsError,
  selectOwnLoads,
  isOpen,
  syncLoads,
} from '@features/loads';
import {refreshWaitingApprovals, selectWaitingApprovals} from '@features/operators';
import {useAppDispatch, useAppSelector} from '@shared/hooks/useAppStore';

import {getHeadline, type HeadlineCounts} from '../services/headlines';
import {syncHome} from '../services/homeSync';
import {selectEscalations, selectHomeError} from '../state/homeSlice';

const SYNC_THUNKS = [syncLoads, syncHome, syncConversations, syncAlerts, refreshWaitingApprovals];

export function useHome() {
  const dispatch = useAppDispatch();
  const areLoadsFetched = useAppSelector(selectAreLoadsFetched);
  const loadsByFilter = useAppSelector(selectLoadsByFilter);
  const ownLoads = useAppSelector(selectOwnLoads);
  const escalations = useAppSelector(selectEscalations);
  const waitingApprovals = useAppSelector(selectWaitingApprovals);
  const unreadConversations = useAppSelector(selectUnreadConversations);
  const unreadThreads = useAppSelector(selectUnreadThreads);
  const error = useAppSelector(state => selectLoadsError(state) ?? selectHomeError(state));
  const counts: HeadlineCounts = {
    ownLoadCount: ownLoads.filter(isOpen).length,
    needsMeCount: loadsByFilter.needsMe.length,
    approvalCount: waitingApprovals.length,
    escalationCount: escalations?.length ?? 0,
    needsAttentionCount: loadsByFilter.needsAttention.length,
    unreadCount: unreadConversations.length + unreadThreads.length,
  };

  return {
    isLoaded: areLoadsFetched && escalations !== null,
    error,
    headline: getHeadline(counts),
    isCaughtUp:
      counts.needsMeCount + counts.approvalCount + counts.escalationCount + counts.unreadCount ===
      0,
    loadsByFilter,
    ownLoads,
    waitingApprovals,
    escalations: escalations ?? [],
    unreadConversations,
    unreadThreads,
    refresh: () => Promise.all(SYNC_THUNKS.map(createThunk => dispatch(createThunk()))),
  };
}
