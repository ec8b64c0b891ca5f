import {ConfigurationError} from './config.ts';

/** Below the 30 seconds that process managers usually wait before SIGKILL. */
const SHUTDOWN_TIMEOUT_MS = 28_000;

/** Runs an entry point. A `ConfigurationError` is printed without a stack trace. */
export async function runEntryPoint(main: () => Promise<void>): Promise<void> {
  try {
    await main();
  } catch (error) {
    console.error(error instanceof ConfigurationError ? error.message : error);
    process.exit(1);
  }
}

/** Resolves at the first SIGINT or SIGTERM. */
export function waitForShutdownSignal(): Promise<void> {
  return new Promise(resolve => {
    process.on('SIGINT', resolve).on('SIGTERM', resolve);
  });
}

/** At the first SIGINT or SIGTERM, closes `server` and ends the process. */
export async function closeOnShutdownSignal(server: {close(): Promise<void>}): Promise<never> {
  await waitForShutdownSignal();
  setTimeout(() => {
    console.error(`The shutdown exceeded ${SHUTDOWN_TIMEOUT_MS} ms`);
    process.exit(1);
  }, SHUTDOWN_TIMEOUT_MS);
  await server.close();
  // During an outage, libraries leave reconnection timers running.
  process.exit(0);
}
