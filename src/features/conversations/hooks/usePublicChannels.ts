import {useMemo} from 'react';

import {getErrorMessage} from '@core/api/errorMessages';
import {api, type ConversationPage, type ListConversationsApiArg} from '@core/api/generated';
import {buildNextPage, CURSOR_PAGING} from '@core/api/paging';

import {useSearchQuery} from './useSearchQuery';

const PAGE_SIZE = 40;

const {useListPublicChannelsInfiniteQuery} = api.injectEndpoints({
  endpoints: build => ({
    listPublicChannels: build.infiniteQuery<ConversationPage, string, string | null>({
      infiniteQueryOptions: CURSOR_PAGING,
      query: ({queryArg: name, pageParam}) => ({
        url: '/conversations',
        params: {
          scope: 'public',
          name,
          limit: PAGE_SIZE,
          cursor: pageParam ?? undefined,
        } satisfies ListConversationsApiArg,
      }),
    }),
  }),
});

export function usePublicChannels() {
  const {query, setQuery, requestQuery} = useSearchQuery();
  const {data, currentData, ...result} = useListPublicChannelsInfiniteQuery(requestQuery);
  // The previous query's rows stay visible while the next query loads, but not after it fails.
  const pages = (result.isFetching ? data : currentData)?.pages;
  const channels = useMemo(() => pages?.flatMap(page => page.items) ?? [], [pages]);

  return {
    channels,
    query,
    setQuery,
    isLoading: result.isFetching,
    errorMessage: result.error && getErrorMessage(result.error),
    refetch: result.refetch,
    nextPage: buildNextPage(result),
  };
}
