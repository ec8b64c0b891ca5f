import axios from 'axios';
import {sessionEnded} from '../actions';
import type {AppEnvironment} from '../environment';
import {generatedApi, type PushMessageList} from '../generated/api';
import {pushMessageReceived, realtimeConnected} from '../realtime/realtimeEvents';
import {selectActiveTeamId} from '../session/session.slice';
import type {AppThunk, StartListening} from '../state';

/** iOS ends a background fetch after 30 seconds. */
const FETCH_TIMEOUT_MS = 20_000;

/** Uses no store, because a background fetch runs without `App`. */
async function fetchStoredMessages({apiBaseUrl, platform}: AppEnvironment): Promise<void> {
  const token = await platform.tokenStorage.getToken();
  if (token === null) {
    return;
  }
  const {data} = await axios.get<PushMessageList>('/push-messages', {
    baseURL: apiBaseUrl,
    headers: {Authorization: `Bearer ${token}`},
    timeout: FETCH_TIMEOUT_MS,
  });
  // The user may have signed out during the request.
  if (token === (await platform.tokenStorage.getToken())) {
    await platform.push.receiveMessages(data.messages);
  }
}

/** The next connection or background fetch tries again, and Home and Shares show the open. */
function ignoreFailure(operation: Promise<void>): Promise<void> {
  return operation.catch(() => undefined);
}

function registerDevice(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, {platform}) => {
    const registration = await platform.push.register();
    await dispatch(generatedApi.endpoints.saveDeviceToken.initiate(registration, {track: false}));
  };
}

/** Registers everything that must also run without `App`. The entry point calls this once. */
export function startPush(environment: AppEnvironment): void {
  const {backgroundFetch, notifications, push} = environment.platform;
  push.onMessage(message => notifications.showMessage(message));
  notifications.registerHandlers();
  backgroundFetch.registerTask(() => ignoreFailure(fetchStoredMessages(environment)));
}

export function registerPushListeners(startListening: StartListening): void {
  startListening({
    actionCreator: realtimeConnected,
    async effect(_action, {dispatch, extra, getState}) {
      await ignoreFailure(dispatch(registerDevice()));
      if (selectActiveTeamId(getState()) !== null) {
        await ignoreFailure(fetchStoredMessages(extra));
      }
    },
  });

  startListening({
    actionCreator: pushMessageReceived,
    effect: ({payload}, {extra}) => ignoreFailure(extra.platform.push.receiveMessages([payload])),
  });

  startListening({
    actionCreator: sessionEnded,
    effect: (_action, {extra}) => extra.platform.notifications.removeAll(),
  });
}
