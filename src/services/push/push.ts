import {sessionEnded} from '../actions';
import {syncReminders} from '../contacts/reminderSync';
import type {AppEnvironment} from '../environment';
import {generatedApi, type PushMessageList} from '../generated/api';
import {
  postMessageReceived,
  pushMessageReceived,
  realtimeConnected,
} from '../realtime/realtimeEvents';
import {selectAccount, selectActiveTeamId} from '../session/session.slice';
import type {AppThunk, StartListening} from '../state';
import {fetchWithoutStore} from './fetchWithoutStore';

async function fetchStoredMessages(environment: AppEnvironment): Promise<void> {
  const reply = await fetchWithoutStore<PushMessageList>(environment, '/push-messages');
  if (reply) {
    await environment.platform.push.receiveMessages([...reply.messages, ...reply.postMessages]);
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
  backgroundFetch.registerTask(async () => {
    await Promise.all(
      [fetchStoredMessages(environment), syncReminders(environment)].map(ignoreFailure),
    );
  });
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
    actionCreator: postMessageReceived,
    async effect({payload}, {extra, getState}) {
      if (payload.authorId !== selectAccount(getState())?.user.id) {
        await ignoreFailure(extra.platform.push.receiveMessages([payload]));
      }
    },
  });

  startListening({
    actionCreator: sessionEnded,
    effect: (_action, {extra}) => extra.platform.notifications.removeAll(),
  });
}
