import type {Readable} from 'node:stream';
import type {DataStore} from '@tus/utils';

/** Both offsets are inclusive, as in an HTTP `Range` header. */
export interface ByteRange {
  start: number;
  end: number;
}

export interface MediaStore {
  /** Receives tus uploads. A finished upload can be read here with its tus ID as the key. */
  uploadStore: DataStore;
  /** Undefined if nothing is stored at `key`. */
  getSize(key: string): Promise<number | undefined>;
  openStream(key: string, range?: ByteRange): Promise<Readable>;
  /** Copies the local file at `sourcePath` to `key`. Readers never see a partial file. */
  writeFile(key: string, sourcePath: string): Promise<void>;
  /**
   * Deletes every key and unfinished upload under `directory`, which need not exist. A write that
   * overlaps the deletion succeeds, and its key may remain.
   */
  deleteDirectory(directory: string): Promise<void>;
}
