import {skipToken} from '@reduxjs/toolkit/query';
import Container from 'lucide-react-native/icons/container';

import {getErrorMessage} from '@core/api/errorMessages';
import {useListLoadsQuery, type Load} from '@core/api/generated';
import {useSearchQuery} from '@features/conversations';
import {IconTile} from '@shared/components/IconTile';
import {SelectionSheet} from '@shared/components/SelectionSheet';
import {useAppSelector} from '@shared/hooks/useAppStore';
import type {SelectionOption} from '@shared/types/overlays';

import {buildMatchKey} from '../services/identifiers';
import {describeLoad} from '../services/loadLabels';
import {selectSortedLoads} from '../state/selectors';
import {LOAD_STATUS_PILLS} from './LoadStatusPills';

interface LoadPickerSheetProps {
  title: string;
  selectedId?: string | null;
  /** Called after the sheet has closed. */
  onSelect: (loadId: string) => void;
  onClose: () => void;
}

function filterLoads(loads: Load[], query: string): Load[] {
  const key = buildMatchKey(query);
  return loads.filter(({reference, container, lane, customerName}) =>
    [reference, container, lane, customerName ?? ''].some(text =>
      buildMatchKey(text).includes(key),
    ),
  );
}

function buildOption(load: Load): SelectionOption {
  return {
    id: load.id,
    title: load.reference,
    subtitle: describeLoad(load),
    leading: <IconTile icon={Container} tone={LOAD_STATUS_PILLS[load.status].tone} />,
  };
}

/** Opens when mounted. Lists the cached loads, so it works offline, then the server's matches. */
export function LoadPickerSheet(props: LoadPickerSheetProps) {
  const {query, setQuery, requestQuery} = useSearchQuery();
  const cachedLoads = useAppSelector(selectSortedLoads);
  const {currentData, error, isFetching, refetch} = useListLoadsQuery(
    requestQuery ? {text: requestQuery} : skipToken,
  );
  const cachedIds = new Set(cachedLoads.map(load => load.id));
  const olderLoads = currentData?.items.filter(load => !cachedIds.has(load.id)) ?? [];

  return (
    <SelectionSheet
      {...props}
      options={filterLoads([...cachedLoads, ...olderLoads], query).map(buildOption)}
      searchLabel="Search loads"
      isLoading={isFetching}
      errorMessage={error && getErrorMessage(error)}
      onRetry={refetch}
      onQueryChange={setQuery}
    />
  );
}
