import {expect, test} from 'vitest';
import {runWhileNeeded} from '../../src/modules/ingestion/processing/runWhileNeeded.ts';

const {signal} = new AbortController();
const readDeletedSource = () => Promise.reject(new Error('ENOENT'));

test('an error of a discarded operation is no failure', async () => {
  await expect(
    runWhileNeeded(async () => false, signal, readDeletedSource),
  ).resolves.toBeUndefined();
});

test('an error of a needed operation is thrown', async () => {
  await expect(runWhileNeeded(async () => true, signal, readDeletedSource)).rejects.toThrow(
    'ENOENT',
  );
});
