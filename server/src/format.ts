/** `2,000`. */
export function formatCount(count: number): string {
  return count.toLocaleString('en-US');
}

/** `25 MB`. */
export function formatMegabytes(sizeBytes: number): string {
  return `${formatCount(sizeBytes / 1024 / 1024)} MB`;
}

/** `1:40`, or `1:01:40` from one hour. */
export function formatDuration(durationSec: number): string {
  return new Date(durationSec * 1000)
    .toISOString()
    .slice(11, 19)
    .replace(/^0(0:0?)?/, '');
}

/** `9 of 12 pages`. */
export function formatPages(viewedPageCount: number, pageCount: number): string {
  return `${viewedPageCount} of ${pageCount} ${pageCount === 1 ? 'page' : 'pages'}`;
}
