import {Logger, run, type Runner, type RunnerOptions, type TaskList} from 'graphile-worker';
import type {Dependencies} from '../dependencies.ts';
import {createMediaMaintenanceTasks, createMediaProcessingTasks} from '../modules/media/jobs.ts';
import {runDeleteAccountJob} from '../modules/accounts/command.ts';
import {runErasePersonalDataJob} from '../modules/accounts/deletion.ts';
import {runDisconnectRoomJob} from '../modules/subscriptions/grants.ts';
import {deleteExpiredRows} from './deleteExpiredRows.ts';

const crontab = [
  '17 * * * * deleteExpiredRows',
  '37 * * * * deleteExpiredUploads',
  '* * * * * restartStalledProcessing',
];

function createTaskList(dependencies: Dependencies): TaskList {
  return {
    deleteExpiredRows: () => deleteExpiredRows(dependencies),
    ...createMediaMaintenanceTasks(dependencies),
    deleteAccount: payload => runDeleteAccountJob(dependencies, payload),
    disconnectRoom: payload => runDisconnectRoomJob(dependencies, payload),
    erasePersonalData: payload => runErasePersonalDataJob(dependencies, payload),
  };
}

function startRunner({pool, logger}: Dependencies, options: RunnerOptions): Promise<Runner> {
  return run({
    pgPool: pool,
    concurrency: 2,
    noHandleSignals: true,
    ...options,
    logger: new Logger(
      () => (level, message) => logger[level === 'error' ? 'error' : 'debug'](message),
    ),
  });
}

export async function startWorker(dependencies: Dependencies): Promise<{stop(): Promise<unknown>}> {
  const runners = [
    await startRunner(dependencies, {
      crontab: crontab.join('\n'),
      taskList: createTaskList(dependencies),
    }),
    // A transcode takes minutes, so it has its own runner and never delays the other jobs.
    await startRunner(dependencies, {
      parsedCronItems: [],
      taskList: createMediaProcessingTasks(dependencies),
    }),
  ];
  return {stop: () => Promise.all(runners.map(runner => runner.stop()))};
}
