import fc from 'fast-check';
import {createMemoryStorage, getStoredText} from '../../test/support/createFakePlatform';
import {buildItem} from '../../test/support/fixtures';
import {createLibraryStorage} from './libraryStorage';

const KEY = 'library';

function buildItems(count: number) {
  return Array.from({length: count}, (_, index) => buildItem({id: `item-${index}`}));
}

function buildStoredLibrary(etag: string | null, items) {
  const entities = Object.fromEntries(items.map(item => [item.id, item]));
  return {etag, items: {ids: Object.keys(entities), entities}, _persist: {version: 2}};
}

function readAfterRestart(rows) {
  return createLibraryStorage(rows).getItem(KEY);
}

test('any sequence of edits and restarts reads back the latest library', async () => {
  const stepArbitrary = fc.record({
    editedCount: fc.constantFrom(0, 1, 150),
    removedIndex: fc.nat(400),
    restarts: fc.boolean(),
  });
  await fc.assert(
    fc.asyncProperty(fc.array(stepArbitrary, {minLength: 1, maxLength: 6}), async steps => {
      const rows = createMemoryStorage();
      let storage = createLibraryStorage(rows);
      let items = buildItems(250);
      let library;
      for (const [stepIndex, {editedCount, removedIndex, restarts}] of steps.entries()) {
        items = items
          .map((item, index) => (index < editedCount ? {...item, revision: stepIndex} : item))
          .filter((_item, index) => index !== removedIndex)
          .concat(buildItem({id: `added-${stepIndex}`}))
          .reverse();
        library = buildStoredLibrary(`"${stepIndex}"`, items);
        await storage.setItem(KEY, library);
        if (restarts) {
          storage = createLibraryStorage(rows);
          items = Object.values((await storage.getItem(KEY)).items.entities);
        }
      }
      const storedLibrary = await readAfterRestart(rows);
      expect(storedLibrary.etag).toBe(library.etag);
      expect(storedLibrary.items.entities).toEqual(library.items.entities);
    }),
    {numRuns: 25},
  );
});

test('one edit leaves the snapshot unwritten', async () => {
  const rows = createMemoryStorage();
  const storage = createLibraryStorage(rows);
  const items = buildItems(300);
  await storage.setItem(KEY, buildStoredLibrary('"1"', items));

  await storage.setItem(KEY, buildStoredLibrary('"2"', [...items, buildItem({id: 'added'})]));

  expect(await rows.getItem(KEY)).not.toContain('added');
});

test('a failed snapshot leaves an earlier library with its own ETag', async () => {
  const rows = createMemoryStorage();
  const storage = createLibraryStorage(rows);
  const firstLibrary = buildStoredLibrary('"1"', buildItems(1));
  await storage.setItem(KEY, firstLibrary);
  await storage.setItem(KEY, buildStoredLibrary('"2"', buildItems(2)));
  jest.spyOn(rows, 'setItem').mockRejectedValueOnce(new Error('The disk is full'));

  await expect(storage.setItem(KEY, buildStoredLibrary('"3"', buildItems(300)))).rejects.toThrow();

  expect(await readAfterRestart(rows)).toEqual(firstLibrary);
});

test('a cleared library leaves no item on the phone', async () => {
  const keyValueStorage = createMemoryStorage();
  const storage = createLibraryStorage(keyValueStorage);
  await storage.setItem(KEY, buildStoredLibrary('"1"', buildItems(1)));
  await storage.setItem(KEY, buildStoredLibrary('"2"', buildItems(2)));

  await storage.setItem(KEY, buildStoredLibrary(null, []));

  expect(getStoredText({keyValueStorage})).not.toContain('First hello');
});
