import {Logger, run, type Runner, type RunnerOptions, type TaskList} from 'graphile-worker';
import {createPool} from '../db/client.ts';
import type {Dependencies} from '../dependencies.ts';
import {runErasePersonalDataJob} from '../modules/accounts/deletion.ts';
import {createConversionTaskLists, createMediaMaintenanceTasks} from '../modules/ingestion/jobs.ts';
import {runDeleteAccountJob} from '../modules/operator/deleteAccountCommand.ts';
import {runRemoveContentJob} from '../modules/operator/moderationCommand.ts';
import {runDetachTeamHistoryJob} from '../modules/shares/detachTeamHistory.ts';
import {runPushClickJob} from '../modules/shares/recordClick.ts';
import {runDisconnectRoomJob} from '../realtime/disconnectRoomJob.ts';
import {deleteExpiredRows} from './deleteExpiredRows.ts';
import {enqueueJob} from './enqueueJob.ts';
import {unlockInterruptedJobs, withJobLock} from './interruptedJobs.ts';
import {superviseRunner} from './superviseRunner.ts';

/** Each of the four runners keeps one connection to listen on. Tasks query through `database`. */
const RUNNER_CLIENT_COUNT = 6;

const crontab = [
  '17 * * * * deleteExpiredRows',
  '37 * * * * deleteExpiredUploads',
  '* * * * * unlockInterruptedJobs',
];

/** Each of these tasks must be safe to run again after an interruption. */
function createTaskList(dependencies: Dependencies): TaskList {
  return {
    deleteExpiredRows: () => deleteExpiredRows(dependencies),
    ...createMediaMaintenanceTasks(dependencies),
    deleteAccount: payload => runDeleteAccountJob(dependencies, payload),
    detachTeamHistory: payload => runDetachTeamHistoryJob(dependencies, payload),
    disconnectRoom: payload => runDisconnectRoomJob(dependencies, payload),
    pushClick: payload => runPushClickJob(dependencies, payload),
    removeContent: payload => runRemoveContentJob(dependencies, payload),
    erasePersonalData: payload => runErasePersonalDataJob(dependencies, payload),
    unlockInterruptedJobs: () => unlockInterruptedJobs(dependencies.database),
  };
}

function startRunner(
  {advisoryLocks, logger}: Dependencies,
  {taskList = {}, ...options}: RunnerOptions,
): Promise<Runner> {
  return run({
    noHandleSignals: true,
    // Without batching, a failure to record a job's result is an unhandled rejection.
    preset: {worker: {completeJobBatchDelay: 0, failJobBatchDelay: 0}},
    ...options,
    taskList: Object.fromEntries(
      Object.entries(taskList).map(([name, task]) => [
        name,
        task && withJobLock(advisoryLocks, task),
      ]),
    ),
    logger: new Logger(
      () => (level, message) => logger[level === 'error' ? 'error' : 'debug'](message),
    ),
  });
}

export async function startWorker(dependencies: Dependencies): Promise<{stop(): Promise<void>}> {
  const {config, database, logger} = dependencies;
  await enqueueJob(database, 'upgradeStoredMedia', {}, {jobKey: 'upgradeStoredMedia'});
  const pgPool = createPool(config.DATABASE_URL, logger, RUNNER_CLIENT_COUNT);
  const runnerOptions: RunnerOptions[] = [
    {concurrency: 2, crontab: crontab.join('\n'), taskList: createTaskList(dependencies)},
    // A conversion can take minutes, so it never shares a runner with the other jobs.
    ...createConversionTaskLists(dependencies).map(options => ({...options, parsedCronItems: []})),
  ];
  const controller = new AbortController();
  const supervisors = runnerOptions.map(options =>
    superviseRunner(
      () => startRunner(dependencies, {...options, pgPool}),
      controller.signal,
      logger,
    ),
  );
  return {
    async stop() {
      controller.abort();
      await Promise.all(supervisors);
      await pgPool.end();
    },
  };
}
