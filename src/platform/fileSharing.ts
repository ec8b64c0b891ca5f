export interface FileSharing {
  /** Opens the share sheet with `content` as a UTF-8 file. Resolves even if the user cancels. */
  shareCsvFile(fileName: string, content: string): Promise<void>;
  /** Downloads the JPEG at `url` and opens the share sheet with it. Rejects if the download fails. */
  sharePicture(url: string): Promise<void>;
}
