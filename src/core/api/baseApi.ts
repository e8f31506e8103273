import {createApi} from '@reduxjs/toolkit/query/react';

import type {HttpClient} from './createHttpClient';

/** Each store passes its own client as the thunk middleware's extra argument. */
const sendWithStoreClient: HttpClient = (args, queryApi, extraOptions) => {
  const {httpClient} = queryApi.extra as {httpClient: HttpClient};
  return httpClient(args, queryApi, extraOptions);
};

/** `generated.ts` adds the endpoints. Import `api` and its hooks from there. */
export const baseApi = createApi({
  baseQuery: sendWithStoreClient,
  refetchOnMountOrArgChange: true,
  refetchOnReconnect: true,
  endpoints: () => ({}),
});

/**
 * Options of `endpoint.initiate` for a thunk that stores the response in its own slice. Without
 * `retainFor`, the expiry of the previous response would abort the running request.
 */
export const UNCACHED_QUERY = {subscribe: false, forceRefetch: true, retainFor: 1} as const;
