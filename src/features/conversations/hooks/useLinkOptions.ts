import {skipToken} from '@reduxjs/toolkit/query';
import {useState} from 'react';

import {getErrorMessage} from '@core/api/errorMessages';
import {
  useListCustomersQuery,
  useListLanesQuery,
  useListLoadsQuery,
  type LinkType,
} from '@core/api/generated';
import type {SelectionSource} from '@shared/components/SelectionList';
import type {SelectionOption} from '@shared/types/overlays';
import {formatContainerNumber, formatLane} from '@shared/utils/freight';
import {foldText, matchesQuery} from '@shared/utils/text';

import {useSearchQuery} from './useSearchQuery';

export type LinkTargetType = Exclude<LinkType, 'none'>;

const PAGE_SIZE = 100;
/** The server's page limit. The search field reaches the records beyond it. */
const MAX_OPTION_COUNT = 500;
const COMMON_TEAM_NAMES = ['Dispatch', 'Drivers', 'Billing', 'Customer service', 'Yard', 'Safety'];

/** The platform has no team records, so a typed name is offered after the common ones. */
function listTeamOptions(query: string): SelectionOption[] {
  const names = COMMON_TEAM_NAMES.filter(name => matchesQuery(name, query));
  const options = names.map(name => ({id: name, title: name}));
  const isNewName = query !== '' && !names.some(name => foldText(name) === foldText(query));
  return isNewName ? [...options, {id: query, title: query, subtitle: 'Use this name'}] : options;
}

export function useLinkOptions(linkType: LinkTargetType): SelectionSource {
  const {query, setQuery, requestQuery} = useSearchQuery();
  const [limit, setLimit] = useState(PAGE_SIZE);
  const nameQuery = {name: requestQuery, limit};
  const customers = useListCustomersQuery(linkType === 'customer' ? nameQuery : skipToken);
  const lanes = useListLanesQuery(linkType === 'lane' ? nameQuery : skipToken);
  const loads = useListLoadsQuery(
    linkType === 'load'
      ? {text: requestQuery, limit, scope: requestQuery ? 'all' : 'current'}
      : skipToken,
  );

  if (linkType === 'team') {
    return {options: listTeamOptions(query.trim()), onQueryChange: setQuery};
  }
  const options = {
    customer: customers.data?.items.map(({id, name}) => ({id, title: name})),
    lane: lanes.data?.items.map(({name}) => ({id: name, title: formatLane(name)})),
    load: loads.data?.items.map(({id, reference, container, lane}) => ({
      id,
      title: reference,
      subtitle: `${formatContainerNumber(container)} · ${formatLane(lane)}`,
    })),
  }[linkType];
  const {data, error, isFetching, refetch} = {customer: customers, lane: lanes, load: loads}[
    linkType
  ];

  return {
    options: options && !error ? options : [],
    isLoading: isFetching,
    errorMessage: error && getErrorMessage(error),
    onRetry: refetch,
    onQueryChange: setQuery,
    onEndReached: () => {
      if (data?.nextCursor && !isFetching) {
        setLimit(Math.min(limit + PAGE_SIZE, MAX_OPTION_COUNT));
      }
    },
  };
}
