import {Logger, run, type Runner, type TaskList} from 'graphile-worker';
import type {Dependencies} from '../dependencies.ts';
import {runErasePersonalDataJob} from '../modules/accounts/deletion.ts';
import {runDisconnectRoomJob} from '../modules/subscriptions/grants.ts';
import {deleteExpiredRows} from './deleteExpiredRows.ts';

const crontab = ['17 * * * * deleteExpiredRows'];

function createTaskList(dependencies: Dependencies): TaskList {
  return {
    deleteExpiredRows: () => deleteExpiredRows(dependencies),
    disconnectRoom: payload => runDisconnectRoomJob(dependencies, payload),
    erasePersonalData: payload => runErasePersonalDataJob(dependencies, payload),
  };
}

export function startWorker(dependencies: Dependencies): Promise<Runner> {
  const {pool, logger} = dependencies;
  return run({
    pgPool: pool,
    concurrency: 2,
    noHandleSignals: true,
    crontab: crontab.join('\n'),
    taskList: createTaskList(dependencies),
    logger: new Logger(
      () => (level, message) => logger[level === 'error' ? 'error' : 'debug'](message),
    ),
  });
}
