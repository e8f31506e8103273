import {useMemo} from 'react';

import {getErrorMessage} from '@core/api/errorMessages';
import {api, type ConversationPage, type ListConversationsApiArg} from '@core/api/generated';

import {useSearchQuery} from './useSearchQuery';

const PAGE_SIZE = 40;

// The code generator does not emit infinite queries.
const {useListPublicChannelsInfiniteQuery} = api.injectEndpoints({
  endpoints: build => ({
    listPublicChannels: build.infiniteQuery<ConversationPage, string, string | null>({
      infiniteQueryOptions: {initialPageParam: null, getNextPageParam: page => page.nextCursor},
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

  function loadNextPage() {
    if (result.hasNextPage && !result.isFetching) {
      result.fetchNextPage();
    }
  }

  return {
    channels,
    query,
    setQuery,
    isLoading: result.isFetching,
    errorMessage: result.error && getErrorMessage(result.error),
    refetch: result.refetch,
    isLoadingNextPage: result.isFetchingNextPage,
    hasNextPageError: result.isFetchNextPageError,
    loadNextPage,
  };
}
