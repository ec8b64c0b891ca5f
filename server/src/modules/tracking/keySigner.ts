import {LRUCache} from 'lru-cache';
import type {Config} from '../../config.ts';
import {memoizeByOwner} from '../../memoizeByOwner.ts';
import {getMediaPath} from '../media/keys.ts';
import {signPath} from '../media/signedUrls.ts';
import type {ViewContext} from './views/itemView.ts';

/** Negligible beside a signed URL's lifetime of a day. */
const REUSE_DURATION_MS = 5 * 60_000;

/** Every recipient of an item gets the same URLs, so their HMACs are computed once. */
export const getKeySigner = memoizeByOwner(({SECRET_KEY}: Config): ViewContext['signKey'] => {
  const pathsByKey = new LRUCache<string, string>({
    max: 20_000,
    ttl: REUSE_DURATION_MS,
    ttlResolution: 1_000,
    memoMethod: key => signPath(SECRET_KEY, getMediaPath(key)).signedPath,
  });
  return key => key && pathsByKey.memo(key);
});
