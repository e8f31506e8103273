import {useEffect, useMemo} from 'react';

import {getErrorMessage} from '@core/api/errorMessages';
import {api, type AlertKind, type AlertPage, type ListAlertsApiArg} from '@core/api/generated';
import {buildNextPage, CURSOR_PAGING} from '@core/api/paging';
import {useAppDispatch, useAppSelector} from '@shared/hooks/useAppStore';

import {syncAlerts} from '../services/alertSync';
import {selectLatestPage, selectPendingReadIds} from '../state/alertsSlice';

const pagedApi = api.enhanceEndpoints({addTagTypes: ['AlertPages']}).injectEndpoints({
  endpoints: build => ({
    listAlertPages: build.infiniteQuery<AlertPage, {kind?: AlertKind}, string | null>({
      infiniteQueryOptions: CURSOR_PAGING,
      providesTags: ['AlertPages'],
      query: ({queryArg: {kind}, pageParam}) => ({
        url: '/alerts',
        params: {kind, cursor: pageParam ?? undefined} satisfies ListAlertsApiArg,
      }),
    }),
  }),
});

/** Returns the server's pages, or the cached alerts until those load. Unread alerts are first. */
export function useAlertList(kind: AlertKind | undefined) {
  const dispatch = useAppDispatch();
  const latestPage = useAppSelector(selectLatestPage);
  const pendingReadIds = useAppSelector(selectPendingReadIds);
  const {currentData, ...result} = pagedApi.useListAlertPagesInfiniteQuery({kind});

  // Unlike `refetch`, an invalidation waits for a running request instead of joining it.
  useEffect(() => {
    dispatch(pagedApi.util.invalidateTags(['AlertPages']));
  }, [dispatch, latestPage]);

  const alerts = useMemo(() => {
    const pages = currentData?.pages ?? (latestPage ? [latestPage] : []);
    const items = pages
      .flatMap(page => page.items)
      .filter(alert => !kind || alert.kind === kind)
      .map(alert => (pendingReadIds.includes(alert.id) ? {...alert, read: true} : alert));
    return [...items.filter(alert => !alert.read), ...items.filter(alert => alert.read)];
  }, [currentData, kind, latestPage, pendingReadIds]);

  // With no next page, the cache holds every alert, so an empty list is the true answer.
  const isComplete = currentData !== undefined || latestPage?.nextCursor === null;
  return {
    alerts,
    isLoading: !isComplete && result.isFetching,
    errorMessage: !isComplete && result.error ? getErrorMessage(result.error) : undefined,
    refresh: () => Promise.all([result.refetch(), dispatch(syncAlerts())]),
    nextPage: buildNextPage(result),
  };
}
