import {combineReducers, type Reducer} from '@reduxjs/toolkit';
import {createMigrate, persistReducer} from 'redux-persist';
import type {KeyValueStorage} from '../platform/Platform';
import {reducers, type RootState} from '../services/state';
import {createChunkedStorage} from './chunkedStorage';
import {createLibraryStorage} from './libraryStorage';
import {migrationsBySlice, PERSISTED_FORMAT_VERSION} from './migrations';

/** The query cache is never persisted: an eviction or an interrupted refetch would erase it. */
export function createRootReducer(keyValueStorage: KeyValueStorage): Reducer<RootState> {
  const storage = createChunkedStorage(keyValueStorage);

  function persistFields<State>(
    key: string,
    reducer: Reducer<State>,
    fields: (keyof State & string)[],
    storageOptions: object = {},
  ): Reducer<State> {
    // With a timeout, redux-persist would give up on a slow read and overwrite the stored value.
    const config = {
      key,
      storage,
      whitelist: fields,
      version: PERSISTED_FORMAT_VERSION,
      migrate: createMigrate(migrationsBySlice[key] ?? {}),
      timeout: 0,
      ...storageOptions,
    };
    return persistReducer(config, reducer) as unknown as Reducer<State>;
  }

  return combineReducers({
    ...reducers,
    feed: persistFields('feed', reducers.feed, [
      'recentPosts',
      'pinnedPost',
      'seenUntil',
      'unconfirmedPostId',
    ]),
    library: persistFields('library', reducers.library, ['etag', 'categories', 'items'], {
      storage: createLibraryStorage(storage),
      serialize: false,
      deserialize: false,
    }),
    onboarding: persistFields('onboarding', reducers.onboarding, [
      'pendingInvite',
      'pendingSignIn',
    ]),
    session: persistFields('session', reducers.session, ['account']),
    suggestions: persistFields('suggestions', reducers.suggestions, ['stored', 'pendingContacts']),
    unsavedText: persistFields('unsavedText', reducers.unsavedText, ['postText', 'itemsByKey']),
    uploads: persistFields('uploads', reducers.uploads, ['jobs', 'addedItems', 'refusedFiles']),
  });
}
