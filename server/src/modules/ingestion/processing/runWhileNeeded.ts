const POLL_INTERVAL_MS = 1_000;

/**
 * Aborts `operation` when `signal` does, or within a second after `isNeeded` turns false. It polls,
 * because any server process can discard the work.
 */
export async function runWhileNeeded(
  isNeeded: () => Promise<boolean>,
  signal: AbortSignal,
  operation: (signal: AbortSignal) => Promise<void>,
): Promise<void> {
  const controller = new AbortController();
  async function abortIfDiscarded(): Promise<void> {
    // A conversion outlasts a database outage.
    if (!(await isNeeded().catch(() => true))) {
      controller.abort();
    }
  }

  const timer = setInterval(() => void abortIfDiscarded(), POLL_INTERVAL_MS);
  try {
    await operation(AbortSignal.any([signal, controller.signal]));
  } catch (error) {
    // The source of discarded work can be deleted before the next poll.
    await abortIfDiscarded();
    if (!controller.signal.aborted) {
      throw error;
    }
  } finally {
    clearInterval(timer);
  }
}
