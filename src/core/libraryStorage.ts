import type {EntityState} from '@reduxjs/toolkit';
import {Mutex} from 'async-mutex';
import type {KeyValueStorage} from '../platform/Platform';
import type {Item} from '../services/generated/api';

/** Past this many changed items, the whole library is written again. */
const MAX_DELTA_ITEM_COUNT = 200;

/** The library slice's persisted fields. Only those that this file reads are named. */
export interface StoredLibrary {
  etag: string | null;
  items: EntityState<Item, string>;
  _persist: {version: number};
}

/** The latest fields, with only the items that differ from the snapshot. */
interface Delta extends Omit<StoredLibrary, 'items'> {
  changedItems: Item[];
  removedIds: string[];
}

interface LibraryStorage {
  getItem(key: string): Promise<StoredLibrary | undefined>;
  setItem(key: string, library: StoredLibrary): Promise<void>;
  removeItem(key: string): Promise<void>;
}

function parseSnapshot(json: string): StoredLibrary {
  const fields = JSON.parse(json);
  // Version 1 stored each field as a JSON string.
  return typeof fields._persist === 'string'
    ? JSON.parse(`{${Object.entries(fields).map(([name, value]) => `"${name}":${value}`)}}`)
    : fields;
}

/** Compares by identity, because the store replaces an item whenever it changes. */
function computeDelta({items: oldItems}: StoredLibrary, {items, ...fields}: StoredLibrary): Delta {
  return {
    ...fields,
    changedItems: Object.values(items.entities).filter(item => item !== oldItems.entities[item.id]),
    removedIds: oldItems.ids.filter(id => !items.entities[id]),
  };
}

function applyDelta(snapshot: StoredLibrary, delta: Delta): StoredLibrary {
  const {changedItems, removedIds, ...fields} = delta;
  const entities = {...snapshot.items.entities};
  changedItems.forEach(item => (entities[item.id] = item));
  removedIds.forEach(id => delete entities[id]);
  return {...fields, items: {ids: Object.keys(entities), entities}};
}

/**
 * On the first change to the slice, Immer freezes every object in it, but does not descend into a
 * frozen one. Descending into 5,000 items took a sixth of the launch.
 */
function freezeItems(library: StoredLibrary): StoredLibrary {
  Object.values(library.items.entities).forEach(Object.freeze);
  return library;
}

/**
 * Stores the library as a snapshot and a delta, for redux-persist with `serialize: false`. Writing
 * 5,000 items after each edit took most of its time: see `bench/app/`.
 */
export function createLibraryStorage(storage: KeyValueStorage): LibraryStorage {
  const writeMutex = new Mutex();
  const getDeltaKey = (key: string): string => `${key}Delta`;
  /** What the storage holds under the key itself. Undefined if that is unknown. */
  let snapshot: StoredLibrary | undefined;

  async function writeLibrary(key: string, library: StoredLibrary): Promise<void> {
    // Without an ETag the library was cleared, and nothing of it may stay on the phone.
    const isSnapshotUsable =
      library.etag && snapshot?._persist.version === library._persist.version;
    const delta = isSnapshotUsable && snapshot ? computeDelta(snapshot, library) : undefined;
    if (delta && delta.changedItems.length + delta.removedIds.length <= MAX_DELTA_ITEM_COUNT) {
      return storage.setItem(getDeltaKey(key), JSON.stringify(delta));
    }
    // A kill between these two writes leaves the old snapshot with its own ETag.
    snapshot = undefined;
    await storage.removeItem(getDeltaKey(key));
    await storage.setItem(key, JSON.stringify(library));
    snapshot = library;
  }

  return {
    async getItem(key) {
      const snapshotJson = await storage.getItem(key);
      const deltaJson = await storage.getItem(getDeltaKey(key));
      snapshot = snapshotJson ? freezeItems(parseSnapshot(snapshotJson)) : undefined;
      return snapshot && deltaJson ? applyDelta(snapshot, JSON.parse(deltaJson)) : snapshot;
    },
    setItem(key, stagedLibrary) {
      // redux-persist changes the object that it passes.
      const library = {...stagedLibrary};
      return writeMutex.runExclusive(() => writeLibrary(key, library));
    },
    async removeItem(key) {
      snapshot = undefined;
      await storage.removeItem(getDeltaKey(key));
      await storage.removeItem(key);
    },
  };
}
