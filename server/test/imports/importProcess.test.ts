import {afterEach, expect, test, vi} from 'vitest';
import {runImportTask, TASK_TIMEOUT_MS} from '../../src/modules/imports/importProcess.ts';

const TOO_LARGE = {status: 413, code: 'import_too_large'};
const EMPTY_LIBRARY_JSON = Buffer.from(JSON.stringify({categories: [], items: []}));

afterEach(() => vi.useRealTimers());

function buildPlan(text: string) {
  const input = {bytes: Buffer.from(text), query: {}, libraryJson: EMPTY_LIBRARY_JSON, fields: []};
  return runImportTask('team-1', 'buildPlan', input);
}

async function exceedTimeout() {
  vi.useFakeTimers({toFake: ['setTimeout', 'clearTimeout']});
  const result = buildPlan('A note\n\n'.repeat(20_000)).catch(error => error);
  await vi.advanceTimersByTimeAsync(TASK_TIMEOUT_MS);
  return result;
}

test('a task that exceeds the timeout is refused as too large', async () => {
  expect((await exceedTimeout()).problem).toMatchObject(TOO_LARGE);
});

test('the task after a timeout runs in a new process', async () => {
  await exceedTimeout();
  expect((await buildPlan('Hello')).items).toMatchObject([{title: 'Hello'}]);
});

test('a task that exceeds the heap limit is refused as too large', async () => {
  await expect(buildPlan('a\n\n'.repeat(11_000_000))).rejects.toMatchObject({
    problem: {...TOO_LARGE, detail: expect.stringContaining('SIGABRT')},
  });
});
