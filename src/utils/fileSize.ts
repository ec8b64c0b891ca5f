const KILOBYTE = 1024;
const MEGABYTE = 1024 * KILOBYTE;

/** "340 KB", "12.5 MB". Rounds up, so that a file over a limit never looks equal to it. */
export function formatFileSize(byteCount: number): string {
  return byteCount < MEGABYTE
    ? `${Math.ceil(byteCount / KILOBYTE)} KB`
    : `${(Math.ceil((10 * byteCount) / MEGABYTE) / 10).toLocaleString('en-US')} MB`;
}

/** Why a file of `byteCount` bytes cannot be uploaded, or undefined if it can. */
export function getFileSizeError(byteCount: number, maxBytes: number): string | undefined {
  if (byteCount === 0) {
    return 'That file is empty.';
  }
  return byteCount > maxBytes
    ? `That file is ${formatFileSize(byteCount)}. Choose one of up to ${formatFileSize(maxBytes)}.`
    : undefined;
}
