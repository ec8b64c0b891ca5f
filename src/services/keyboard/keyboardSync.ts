import {Mutex} from 'async-mutex';
import {shallowEqual} from 'react-redux';
import {appForegrounded} from '../actions';
import type {AppEnvironment} from '../environment';
import type {Item} from '../generated/api';
import {selectCategories, selectItems, selectLibraryEtag} from '../library/library.slice';
import {selectAccessState, selectAccount, selectToken} from '../session/session.slice';
import type {RootState, StartListening} from '../state';
import {serializeKeyboardCache} from './keyboardCache';

/** The part of the state that the keyboard's files are derived from. */
interface KeyboardSource {
  accessState: ReturnType<typeof selectAccessState>;
  token: string | null;
  userId: string | undefined;
  etag: string | null;
  categories: ReturnType<typeof selectCategories>;
  items: Item[];
}

function selectKeyboardSource(state: RootState): KeyboardSource {
  return {
    accessState: selectAccessState(state),
    token: selectToken(state),
    userId: selectAccount(state)?.user.id,
    etag: selectLibraryEtag(state),
    categories: selectCategories(state),
    items: selectItems(state),
  };
}

async function writeKeyboardFiles(
  {platform: {keyboardBridge}, apiBaseUrl}: AppEnvironment,
  source: KeyboardSource,
): Promise<void> {
  const {accessState, token, userId, etag, categories, items} = source;
  if (accessState === 'signedOut') {
    await keyboardBridge.clearSession();
  } else if (token && userId) {
    // Without access the session stays, so that the server can tell the keyboard the reason.
    await keyboardBridge.setSession({serverUrl: apiBaseUrl, userId, token});
    await (accessState === 'active' && etag
      ? keyboardBridge.writeLibraryCache(serializeKeyboardCache(userId, {etag, categories, items}))
      : keyboardBridge.clearLibraryCache());
  }
}

/** Keeps the keyboard's session and library cache equal to the store's. */
export function registerKeyboardListeners(startListening: StartListening): void {
  // Writes run one at a time, so that a slow one cannot restore the cache after a sign-out.
  const writeMutex = new Mutex();
  let hasWriteFailed = false;

  startListening({
    predicate: (action, state, previousState) =>
      (hasWriteFailed && appForegrounded.match(action)) ||
      !shallowEqual(selectKeyboardSource(state), selectKeyboardSource(previousState)),
    async effect(_action, {extra, getState}) {
      const source = selectKeyboardSource(getState());
      await writeMutex.runExclusive(async () => {
        const isSuperseded = !shallowEqual(source, selectKeyboardSource(getState()));
        if (isSuperseded && source.accessState !== 'signedOut') {
          return;
        }
        hasWriteFailed = await writeKeyboardFiles(extra, source).then(
          () => false,
          () => true,
        );
      });
    },
  });
}
