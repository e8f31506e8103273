import {useMemo} from 'react';

import {getErrorCode, getErrorMessage} from '@core/api/errorMessages';
import {api, type ListConversationFilesApiArg, type PostedFilePage} from '@core/api/generated';
import {buildNextPage, CURSOR_PAGING} from '@core/api/paging';
import {selectConversation} from '@features/conversations';
import {useAppSelector} from '@shared/hooks/useAppStore';

const PAGE_SIZE = 40;

interface FileListKey {
  conversationId: string;
  /** Not sent. Its change refetches the list. */
  revision: number | undefined;
}

const {useListFilePagesInfiniteQuery} = api.injectEndpoints({
  endpoints: build => ({
    listFilePages: build.infiniteQuery<PostedFilePage, FileListKey, string | null>({
      infiniteQueryOptions: CURSOR_PAGING,
      serializeQueryArgs: ({queryArgs: {conversationId}}) => ({conversationId}),
      query: ({queryArg: {conversationId}, pageParam}) => ({
        url: `/conversations/${conversationId}/files`,
        params: {
          limit: PAGE_SIZE,
          cursor: pageParam ?? undefined,
        } satisfies Partial<ListConversationFilesApiArg>,
      }),
    }),
  }),
});

export function useConversationFiles(conversationId: string) {
  const revision = useAppSelector(state => selectConversation(state, conversationId)?.revision);
  const {data, error, ...result} = useListFilePagesInfiniteQuery({conversationId, revision});
  const pages = getErrorCode(error) === 'not_found' ? undefined : data?.pages;
  const files = useMemo(() => pages?.flatMap(page => page.items) ?? [], [pages]);

  return {
    files,
    isLoading: result.isFetching && !pages,
    errorMessage: error && getErrorMessage(error),
    refetch: result.refetch,
    nextPage: buildNextPage(result),
  };
}
