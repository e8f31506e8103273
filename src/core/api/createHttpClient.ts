import {
  fetchBaseQuery,
  type BaseQueryFn,
  type FetchArgs,
  type FetchBaseQueryError,
} from '@reduxjs/toolkit/query';

import type {ApiError} from './ApiError';
import type {ErrorResponse} from './generated';

export const REQUEST_TIMEOUT_MS = 15_000;

interface RequestArgs extends FetchArgs {
  /** Defaults to the current session's token. */
  token?: string | null;
}

export type HttpClient = BaseQueryFn<RequestArgs, unknown, ApiError>;

export interface ServerAccess {
  serverUrl: string;
  getToken: () => string | null;
  onUnauthorized: () => void;
}

export function createHttpClient(
  {serverUrl, getToken, onUnauthorized}: ServerAccess,
  fetchFn: typeof fetch,
): HttpClient {
  const sendRequest = fetchBaseQuery({baseUrl: serverUrl, timeout: REQUEST_TIMEOUT_MS, fetchFn});

  return async ({token = getToken(), ...args}, queryApi, extraOptions) => {
    const headers = token ? {Authorization: `Bearer ${token}`} : undefined;
    const result = await sendRequest({...args, headers}, queryApi, extraOptions);
    if (!result.error) {
      return result;
    }
    // A late 401 for an earlier token must not end the current session.
    if (result.error.status === 401 && token && token === getToken()) {
      onUnauthorized();
    }
    // React Native's fetch drops the abort reason, so RTK Query reports no TIMEOUT_ERROR there.
    if (result.meta?.request.signal.aborted && !queryApi.signal.aborted) {
      return {error: {code: 'timeout', message: `No response within ${REQUEST_TIMEOUT_MS} ms`}};
    }
    return {error: convertFetchError(result.error)};
  };
}

function convertFetchError(error: FetchBaseQueryError): ApiError {
  if (error.status === 'FETCH_ERROR') {
    return {code: 'unreachable', message: error.error};
  }
  // A proxy's error page or a captive portal does not use the API's error format.
  const body = error.data as Partial<ErrorResponse> | null | undefined;
  return body?.error ?? {code: 'service_unavailable', message: `status=${error.status}`};
}
