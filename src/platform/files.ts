export interface LocalFile {
  /** The app's own copy. It outlasts a restart unless the system needs the space. */
  uri: string;
  /** The name that the user knows the file by. */
  name: string;
  size: number;
  /** As the picker reports it, if it does. */
  contentType?: string;
}

/** A request body that XMLHttpRequest accepts. */
export interface FileChunk {
  size: number;
}

export interface FileSystem {
  /** Rejects if the file no longer exists. */
  getSize(uri: string): Promise<number>;
  /** Reads a whole file into memory, so check its size first. */
  readBytes(uri: string): Promise<ArrayBuffer>;
  /** The bytes from `start` up to `end`. The chunk is valid until the next call for `uri`. */
  readChunk(uri: string, start: number, end: number): Promise<FileChunk>;
  /** Does nothing if the file no longer exists. */
  deleteFile(uri: string): Promise<void>;
  /** Deletes every picked, recorded, exported and downloaded file, those of pending uploads too. */
  deleteCachedFiles(): Promise<void>;
}

/** `image` and `galleryVideo` come from the photo library, the others from the file browser. */
export type FileKind = 'image' | 'galleryVideo' | 'video' | 'pdf' | 'spreadsheet';

/** `pictures` and `galleryMedia` come from the photo library, `documents` from the file browser. */
export type FileSource = 'pictures' | 'galleryMedia' | 'documents';

export interface FileSelection {
  files: LocalFile[];
  /** The chosen files that could not be copied, such as one that is only in the cloud. */
  unreadableNames: string[];
}

export interface FilePicker {
  /** Resolves to null if the user cancels. The caller deletes the copy when it is done with it. */
  pickFile(kind: FileKind): Promise<LocalFile | null>;
  /** Empty if the user cancels. Only some pickers enforce `maxCount`. */
  pickFiles(source: FileSource, maxCount: number): Promise<FileSelection>;
}
