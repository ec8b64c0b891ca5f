import {createApi, type BaseQueryFn} from '@reduxjs/toolkit/query/react';
import axios, {isAxiosError} from 'axios';
import {accessChanged, sessionEnded} from './actions';
import type {AppEnvironment} from './environment';
import type {PathsByMethod} from './generated/paths';

export const REQUEST_TIMEOUT_MS = 15_000;
const ACCESS_PROBLEM_CODES = ['subscription_required', 'not_a_member', 'not_the_leader'];

type Method = keyof PathsByMethod;

/** A method and a path that the server's OpenAPI document has. The default method is GET. */
type Route =
  | {method?: undefined; url: PathsByMethod['GET']}
  | {[Name in Method]: {method: Name; url: PathsByMethod[Name]}}[Method];

type RequestArguments = Route & {
  body?: unknown;
  params?: Record<string, unknown>;
  headers?: Record<string, string | undefined>;
};

export const networkError = {
  status: 0,
  code: 'network_error',
  title: "We can't reach Pitchkey. Check your connection and try again.",
};

/** Resolves to the response body, or null if there is none (204 and 304). Errors are problems. */
const sendRequest: BaseQueryFn<RequestArguments> = async (
  {body, headers, ...request},
  {dispatch, extra, getState, signal},
) => {
  const getToken = (): string | null =>
    (getState() as {session: {token: string | null}}).session.token;
  const token = getToken();
  try {
    const response = await axios.request({
      ...request,
      baseURL: (extra as AppEnvironment).apiBaseUrl,
      data: body,
      headers: {...headers, Authorization: token ? `Bearer ${token}` : undefined},
      signal,
      timeout: REQUEST_TIMEOUT_MS,
      validateStatus: status => status < 400,
    });
    return {data: response.data || null};
  } catch (error) {
    const problem = isAxiosError(error) ? error.response?.data : undefined;
    // A proxy's error page is not a problem document, and means that the server is unreachable.
    if (typeof problem?.code !== 'string') {
      return {error: {...networkError, detail: String(error)}};
    }
    if (problem.code === 'not_signed_in' && token !== null && token === getToken()) {
      dispatch(sessionEnded());
    } else if (ACCESS_PROBLEM_CODES.includes(problem.code)) {
      dispatch(accessChanged());
    }
    return {error: problem};
  }
};

/** `generated/api.ts` injects the endpoints, and each `*.api.ts` file adds its cache tags. */
export const baseApi = createApi({
  baseQuery: sendRequest,
  endpoints: () => ({}),
  refetchOnFocus: true,
  refetchOnReconnect: true,
});
