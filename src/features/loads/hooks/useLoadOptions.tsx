import {skipToken} from '@reduxjs/toolkit/query';
import Container from 'lucide-react-native/icons/container';

import {getErrorMessage} from '@core/api/errorMessages';
import {useListLoadsQuery, type Load} from '@core/api/generated';
import {useRequestQuery} from '@features/conversations';
import {IconTile} from '@shared/components/IconTile';
import type {SelectionSource} from '@shared/components/SelectionList';
import {useAppSelector} from '@shared/hooks/useAppStore';
import type {SelectionOption} from '@shared/types/overlays';

import {LOAD_STATUS_PILLS} from '../components/LoadStatusPills';
import {buildMatchKey, getMatchKeys} from '../services/identifiers';
import {describeLoad} from '../services/loadLabels';
import {selectSortedLoads} from '../state/loadsSlice';

function buildOption(load: Load): SelectionOption {
  return {
    id: load.id,
    title: load.reference,
    subtitle: describeLoad(load),
    leading: <IconTile icon={Container} tone={LOAD_STATUS_PILLS[load.status].tone} />,
  };
}

/** Lists the cached loads that match `query`, which works offline, then the server's matches. */
export function useLoadOptions(query: string): SelectionSource {
  const text = useRequestQuery(query);
  const cachedLoads = useAppSelector(selectSortedLoads);
  const {currentData, error, isFetching, refetch} = useListLoadsQuery(text ? {text} : skipToken);
  const cachedIds = new Set(cachedLoads.map(load => load.id));
  const olderLoads = currentData?.items.filter(load => !cachedIds.has(load.id)) ?? [];
  const queryKey = buildMatchKey(query);

  return {
    options: [...cachedLoads, ...olderLoads]
      .filter(load => Object.values(getMatchKeys(load)).some(key => key.includes(queryKey)))
      .map(buildOption),
    searchLabel: 'Search loads',
    isLoading: isFetching,
    errorMessage: error && getErrorMessage(error),
    onRetry: refetch,
  };
}
