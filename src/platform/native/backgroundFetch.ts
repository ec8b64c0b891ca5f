import NativeBackgroundFetch from 'react-native-background-fetch';
import type {BackgroundFetch} from '../push';

const MINIMUM_INTERVAL_MINUTES = 15;

export const backgroundFetch: BackgroundFetch = {
  registerTask(task) {
    const finishTask = (taskId: string): void => NativeBackgroundFetch.finish(taskId);
    const runTask = (taskId: string): Promise<void> => task().finally(() => finishTask(taskId));

    // Android runs the headless task once the app's activity is gone.
    NativeBackgroundFetch.registerHeadlessTask(async ({taskId, timeout}) =>
      timeout ? finishTask(taskId) : runTask(taskId),
    );
    NativeBackgroundFetch.configure(
      {
        minimumFetchInterval: MINIMUM_INTERVAL_MINUTES,
        requiredNetworkType: NativeBackgroundFetch.NETWORK_TYPE_ANY,
        enableHeadless: true,
        startOnBoot: true,
        stopOnTerminate: false,
      },
      runTask,
      finishTask,
      // iOS rejects if the user has turned off Background App Refresh.
    ).catch(error => console.warn('Background fetch is unavailable', error));
  },
};
