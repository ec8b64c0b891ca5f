const MAX_BATCH_SIZE = 256;

export type Batcher<Input, Output> = (input: Input) => Promise<Output | undefined>;

interface Call<Input, Output> {
  input: Input;
  resolve(output: Output | undefined): void;
  reject(error: unknown): void;
}

/**
 * Groups the calls that arrive while a batch is running into the next batch, so that they share
 * one statement and one commit. A call never joins a batch that has started, so it never reads
 * older data than a statement of its own would. `runBatch` returns one output for each input.
 */
export function createBatcher<Input, Output>(
  runBatch: (inputs: Input[]) => Promise<(Output | undefined)[]>,
): Batcher<Input, Output> {
  const pendingCalls: Call<Input, Output>[] = [];
  let isRunning = false;

  async function runPendingCalls(): Promise<void> {
    while (pendingCalls.length > 0) {
      const calls = pendingCalls.splice(0, MAX_BATCH_SIZE);
      try {
        const outputs = await runBatch(calls.map(call => call.input));
        // Deferred, so that the next batch is sent before the callers build their replies.
        setImmediate(() => calls.forEach((call, index) => call.resolve(outputs[index])));
      } catch (error) {
        calls.forEach(call => call.reject(error));
      }
    }
    isRunning = false;
  }

  return input =>
    new Promise((resolve, reject) => {
      pendingCalls.push({input, resolve, reject});
      if (!isRunning) {
        isRunning = true;
        setImmediate(runPendingCalls);
      }
    });
}
