import {Logger, run, type Runner, type RunnerOptions, type TaskList} from 'graphile-worker';
import type {Dependencies} from '../dependencies.ts';
import {runErasePersonalDataJob} from '../modules/accounts/deletion.ts';
import {
  createMediaMaintenanceTasks,
  createMediaProcessingTasks,
} from '../modules/ingestion/jobs.ts';
import {runDeleteAccountJob} from '../modules/operator/deleteAccountCommand.ts';
import {runDetachTeamHistoryJob} from '../modules/shares/detachTeamHistory.ts';
import {runPushClickJob} from '../modules/shares/recordClick.ts';
import {runDisconnectRoomJob} from '../realtime/disconnectRoomJob.ts';
import {deleteExpiredRows} from './deleteExpiredRows.ts';
import {unlockInterruptedJobs, withRunnerLock} from './interruptedJobs.ts';
import {superviseRunner} from './superviseRunner.ts';

const crontab = [
  '17 * * * * deleteExpiredRows',
  '37 * * * * deleteExpiredUploads',
  '* * * * * restartStalledProcessing',
  '* * * * * unlockInterruptedJobs',
];

/** Each of these tasks must be safe to run again after an interruption. */
function createTaskList(dependencies: Dependencies): TaskList {
  const {database} = dependencies;
  const taskList: TaskList = {
    deleteExpiredRows: () => deleteExpiredRows(dependencies),
    ...createMediaMaintenanceTasks(dependencies),
    deleteAccount: payload => runDeleteAccountJob(dependencies, payload),
    detachTeamHistory: payload => runDetachTeamHistoryJob(dependencies, payload),
    disconnectRoom: payload => runDisconnectRoomJob(dependencies, payload),
    pushClick: payload => runPushClickJob(dependencies, payload),
    erasePersonalData: payload => runErasePersonalDataJob(dependencies, payload),
    unlockInterruptedJobs: () => unlockInterruptedJobs(database, Object.keys(taskList)),
  };
  return Object.fromEntries(
    Object.entries(taskList).map(([name, task]) => [name, task && withRunnerLock(database, task)]),
  );
}

function startRunner({pool, logger}: Dependencies, options: RunnerOptions): Promise<Runner> {
  return run({
    pgPool: pool,
    concurrency: 2,
    noHandleSignals: true,
    // Without batching, a failure to record a job's result is an unhandled rejection.
    preset: {worker: {completeJobBatchDelay: 0, failJobBatchDelay: 0}},
    ...options,
    logger: new Logger(
      () => (level, message) => logger[level === 'error' ? 'error' : 'debug'](message),
    ),
  });
}

export function startWorker(dependencies: Dependencies): {stop(): Promise<void>} {
  const runnerOptions: RunnerOptions[] = [
    {crontab: crontab.join('\n'), taskList: createTaskList(dependencies)},
    // A transcode takes minutes, so it has its own runner and never delays the other jobs.
    {parsedCronItems: [], taskList: createMediaProcessingTasks(dependencies)},
  ];
  const controller = new AbortController();
  const supervisors = runnerOptions.map(options =>
    superviseRunner(
      () => startRunner(dependencies, options),
      controller.signal,
      dependencies.logger,
    ),
  );
  return {
    async stop() {
      controller.abort();
      await Promise.all(supervisors);
    },
  };
}
