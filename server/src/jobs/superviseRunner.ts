import {setTimeout as delay} from 'node:timers/promises';
import type {Runner} from 'graphile-worker';
import type {Logger} from 'pino';

const RESTART_DELAY_MS = 1_000;

async function runUntilAborted(runner: Runner, signal: AbortSignal): Promise<void> {
  // `stop` rejects if the runner is already stopping by itself.
  const stopRunner = (): void => void runner.stop().catch(() => undefined);
  if (signal.aborted) {
    stopRunner();
  }
  signal.addEventListener('abort', stopRunner);
  await runner.promise.finally(() => signal.removeEventListener('abort', stopRunner));
}

/**
 * Keeps a runner going until `signal` aborts. A runner stops by itself when it cannot record a
 * job's result, as happens while PostgreSQL restarts.
 */
export async function superviseRunner(
  startRunner: () => Promise<Runner>,
  signal: AbortSignal,
  logger: Logger,
): Promise<void> {
  while (!signal.aborted) {
    try {
      await runUntilAborted(await startRunner(), signal);
    } catch (error) {
      logger.warn({error}, 'The job runner failed');
    }
    await delay(RESTART_DELAY_MS, undefined, {signal}).catch(() => undefined);
  }
}
