import {fork, type ChildProcess} from 'node:child_process';
import {once} from 'node:events';
import {createRequire} from 'node:module';
import path from 'node:path';
import {pathToFileURL} from 'node:url';
import {LRUCache} from 'lru-cache';
import pLimit, {type LimitFunction} from 'p-limit';
import {ApiError, type Problem} from '../../http/ApiError.ts';
import {createImportTooLargeError} from './errors.ts';
import type {ImportInput, ImportTasks} from './importTasks.ts';

const MAX_PROCESS_COUNT = 2;
const MAX_HEAP_MEGABYTES = 512;
export const TASK_TIMEOUT_MS = 60_000;
/** A process waits this long for the import that follows a preview, because starting one is slow. */
const IDLE_TIMEOUT_MS = 120_000;
const MAX_WAITING_TASKS_PER_TEAM = 4;

type TaskResult<Name extends keyof ImportTasks> = Awaited<ReturnType<ImportTasks[Name]>>;

const limitProcesses = pLimit(MAX_PROCESS_COUNT);
/** One task at a time for each team, so that no team holds every process. */
const limitsByTeam = new LRUCache<string, LimitFunction>({max: 1_000, memoMethod: () => pLimit(1)});
const idleTimersByProcess = new Map<ChildProcess, NodeJS.Timeout>();

function startProcess(): ChildProcess {
  const extension = path.extname(import.meta.filename);
  // Tests and the development server run the sources, which Node cannot load by itself.
  const loaderArguments =
    extension === '.ts'
      ? ['--import', pathToFileURL(createRequire(import.meta.url).resolve('tsx')).href]
      : [];
  const child = fork(path.join(import.meta.dirname, `importTasks${extension}`), {
    execArgv: [`--max-old-space-size=${MAX_HEAP_MEGABYTES}`, ...loaderArguments],
    serialization: 'advanced',
    stdio: ['ignore', 'ignore', 'ignore', 'ipc'],
  });
  // The process ends by itself when the server does, and must not keep the server running.
  child.unref();
  child.channel?.unref();
  return child.once('exit', () => idleTimersByProcess.delete(child));
}

function acquireProcess(): ChildProcess {
  const [child, idleTimer] = idleTimersByProcess.entries().next().value ?? [startProcess()];
  clearTimeout(idleTimer);
  idleTimersByProcess.delete(child);
  return child;
}

function releaseProcess(child: ChildProcess): void {
  const idleTimer = setTimeout(() => {
    idleTimersByProcess.delete(child);
    child.kill();
  }, IDLE_TIMEOUT_MS);
  idleTimersByProcess.set(child, idleTimer.unref());
}

async function sendTask(
  task: object,
): Promise<{result?: unknown; problem?: Problem; error?: Error}> {
  const child = acquireProcess();
  const timeout = setTimeout(() => child.kill('SIGKILL'), TASK_TIMEOUT_MS);
  const listeners = new AbortController();
  try {
    child.send(task);
    const [reply] = await Promise.race([
      once(child, 'message', {signal: listeners.signal}),
      once(child, 'exit', {signal: listeners.signal}).then(([exitCode, signal]) => {
        const detail = `The import process ended with ${signal ?? `exit code ${exitCode}`}`;
        throw signal === 'SIGABRT' || signal === 'SIGKILL'
          ? createImportTooLargeError(
              'This file is too large to read. Split it into smaller files.',
              detail,
            )
          : new Error(detail);
      }),
    ]);
    releaseProcess(child);
    return reply;
  } finally {
    clearTimeout(timeout);
    listeners.abort();
  }
}

/** Runs a task in a process with a memory cap, so that no file can stall or crash the server. */
export async function runImportTask<Name extends keyof ImportTasks>(
  teamId: string,
  name: Name,
  input: ImportInput,
): Promise<TaskResult<Name>> {
  const limitTeam = limitsByTeam.memo(teamId);
  if (limitTeam.pendingCount >= MAX_WAITING_TASKS_PER_TEAM) {
    throw new ApiError({
      status: 429,
      code: 'rate_limited',
      title: "We're still reading your other files. Please try again in a moment.",
      detail: `The team has ${limitTeam.pendingCount} imports waiting`,
      retryAfterSec: 5,
    });
  }
  const {result, problem, error} = await limitTeam(() => limitProcesses(sendTask, {name, input}));
  if (problem || error) {
    throw problem ? new ApiError(problem) : error;
  }
  return result as TaskResult<Name>;
}
