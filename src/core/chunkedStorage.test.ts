import {createMemoryStorage, getStoredText} from '../../test/support/createFakePlatform';
import {createChunkedStorage} from './chunkedStorage';

const largeValue = `a${'😀'.repeat(300_000)}${'語'.repeat(400_000)}`;

test('a large value is read back unchanged', async () => {
  const storage = createChunkedStorage(createMemoryStorage());
  await storage.setItem('library', largeValue);
  expect(await storage.getItem('library')).toBe(largeValue);
});

test('every row is valid text under 500 KB', async () => {
  const deviceStorage = createMemoryStorage();
  await createChunkedStorage(deviceStorage).setItem('library', largeValue);
  const rows = [...deviceStorage.rows.values()];
  expect(rows.every(row => row.isWellFormed() && Buffer.byteLength(row) < 500_000)).toBe(true);
});

test('an interrupted write keeps the previous value', async () => {
  const deviceStorage = createMemoryStorage();
  const storage = createChunkedStorage(deviceStorage);
  await storage.setItem('library', 'previous');
  jest.spyOn(deviceStorage, 'setItem').mockRejectedValueOnce(new Error('Disk full'));
  await storage.setItem('library', largeValue).catch(() => undefined);
  expect(await storage.getItem('library')).toBe('previous');
});

test('the next write removes the rows that an interrupted write left', async () => {
  const keyValueStorage = createMemoryStorage();
  const storage = createChunkedStorage(keyValueStorage);
  await storage.setItem('library', largeValue);
  jest.spyOn(keyValueStorage, 'removeItem').mockRejectedValue(new Error('Killed'));
  await storage.setItem('library', 'interrupted').catch(() => undefined);
  keyValueStorage.removeItem.mockRestore();

  await storage.setItem('library', 'next');

  expect(getStoredText({keyValueStorage})).not.toMatch(/😀|語/);
});
