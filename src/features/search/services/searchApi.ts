import {getErrorCode} from '@core/api/errorMessages';
import {api, type SearchPage, type SearchRecordsApiArg} from '@core/api/generated';
import {CURSOR_PAGING} from '@core/api/paging';

/** The paged form of `searchRecords`: the generator writes no infinite queries. */
export const {useSearchRecordPagesInfiniteQuery} = api.injectEndpoints({
  endpoints: build => ({
    searchRecordPages: build.infiniteQuery<SearchPage, SearchRecordsApiArg, string | null>({
      infiniteQueryOptions: CURSOR_PAGING,
      query: ({queryArg, pageParam}) => ({
        url: '/search',
        params: {...queryArg, cursor: pageParam ?? undefined},
      }),
    }),
  }),
});

/** Returns whether the query itself was refused, so that a retry cannot succeed. */
export function isInvalidQueryError(error: unknown): boolean {
  return getErrorCode(error).startsWith('search_');
}
