import {mkdtemp, readdir, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {setImmediate as yieldToEventLoop} from 'node:timers/promises';
import {afterEach, beforeEach, expect, test} from 'vitest';
import {createDirectoryStore} from '../../src/modules/media/store/directoryStore.ts';

const SOURCE_PATH = import.meta.filename;

let rootDirectory;
let store;
beforeEach(async () => {
  rootDirectory = await mkdtemp(path.join(tmpdir(), 'pitchkey-store-'));
  store = await createDirectoryStore(rootDirectory);
});
afterEach(() => rm(rootDirectory, {recursive: true}));

async function deleteAfterTicks(directory, tickCount) {
  for (let tickIndex = 0; tickIndex < tickCount; tickIndex++) {
    await yieldToEventLoop();
  }
  await store.deleteDirectory(directory);
}

test('a write and a deletion of its directory both succeed when they overlap', async () => {
  const results = [];
  for (let tickCount = 0; tickCount < 50; tickCount++) {
    await store.writeFile(`team${tickCount}/upload/source`, SOURCE_PATH);
    results.push(
      ...(await Promise.allSettled([
        store.writeFile(`team${tickCount}/upload/pages/1.json`, SOURCE_PATH),
        deleteAfterTicks(`team${tickCount}`, tickCount),
      ])),
    );
  }
  expect(results.filter(({status}) => status === 'rejected')).toEqual([]);
});

test('a failed write leaves no staging file', async () => {
  const missingPath = path.join(rootDirectory, 'missing');
  await expect(store.writeFile('team/upload/image.jpg', missingPath)).rejects.toThrow('ENOENT');
  expect(await readdir(path.join(rootDirectory, 'team/upload'))).toEqual([]);
});
