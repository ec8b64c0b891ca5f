import axios from 'axios';
import type {AppEnvironment} from '../environment';

/** iOS ends a background fetch after 30 seconds. */
const FETCH_TIMEOUT_MS = 20_000;

/**
 * A GET request for a background fetch, which runs without `App`. Resolves to undefined if the user
 * is signed out, or signs out during the request.
 */
export async function fetchWithoutStore<Body>(
  {apiBaseUrl, platform}: AppEnvironment,
  path: string,
): Promise<Body | undefined> {
  const token = await platform.tokenStorage.getToken();
  if (token === null) {
    return undefined;
  }
  const {data} = await axios.get<Body>(path, {
    baseURL: apiBaseUrl,
    headers: {Authorization: `Bearer ${token}`},
    timeout: FETCH_TIMEOUT_MS,
  });
  return token === (await platform.tokenStorage.getToken()) ? data : undefined;
}
