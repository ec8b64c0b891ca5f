import {Mutex} from 'async-mutex';
import type {KeyValueStorage} from '../platform/Platform';

/** At 3 UTF-8 bytes for each UTF-16 code unit at most, a row stays under 500 KB. */
const CHUNK_LENGTH = 160_000;

interface Manifest {
  generation: number;
  chunkCount: number;
}

function getChunkKey(key: string, generation: number, index: number): string {
  return `${key}:${generation}:${index}`;
}

/** Never splits a surrogate pair, because half of one cannot be stored as UTF-8. */
function splitIntoChunks(value: string): string[] {
  const chunks: string[] = [];
  for (let start = 0; start < value.length;) {
    const splitsPair = (value.codePointAt(start + CHUNK_LENGTH - 1) ?? 0) > 0xffff;
    const end = start + CHUNK_LENGTH - (splitsPair ? 1 : 0);
    chunks.push(value.slice(start, end));
    start = end;
  }
  return chunks;
}

/**
 * Stores each value in several rows, because Android cannot read a row over about 2 MB. A write
 * fills the other generation's rows before it switches the manifest, so a kill loses nothing.
 */
export function createChunkedStorage(storage: KeyValueStorage): KeyValueStorage {
  const mutex = new Mutex();

  async function readManifest(key: string): Promise<Manifest> {
    const json = await storage.getItem(key);
    return json ? JSON.parse(json) : {generation: 0, chunkCount: 0};
  }

  async function readValue(key: string): Promise<string | null> {
    const {generation, chunkCount} = await readManifest(key);
    const chunks = await Promise.all(
      Array.from({length: chunkCount}, (_, index) =>
        storage.getItem(getChunkKey(key, generation, index)),
      ),
    );
    return chunks.join('') || null;
  }

  /**
   * Also removes the rows that an interrupted write left after `chunkCount`. Rows are written in
   * ascending order and removed in descending order, so their indexes never have a gap.
   */
  async function removeChunks(key: string, {generation, chunkCount}: Manifest): Promise<void> {
    let rowCount = chunkCount;
    while ((await storage.getItem(getChunkKey(key, generation, rowCount))) !== null) {
      rowCount += 1;
    }
    for (let index = rowCount - 1; index >= 0; index -= 1) {
      await storage.removeItem(getChunkKey(key, generation, index));
    }
  }

  async function writeValue(key: string, value: string): Promise<void> {
    const previousManifest = await readManifest(key);
    const generation = 1 - previousManifest.generation;
    const chunks = splitIntoChunks(value);
    await removeChunks(key, {generation, chunkCount: 0});
    for (const [index, chunk] of chunks.entries()) {
      await storage.setItem(getChunkKey(key, generation, index), chunk);
    }
    await storage.setItem(key, JSON.stringify({generation, chunkCount: chunks.length}));
    await removeChunks(key, previousManifest);
  }

  return {
    getItem: key => mutex.runExclusive(() => readValue(key)),
    setItem: (key, value) => mutex.runExclusive(() => writeValue(key, value)),
    removeItem: key => mutex.runExclusive(() => writeValue(key, '')),
  };
}
