import {formatCount, formatNumber} from '../../utils/text';

/** "9 of 12 pages". */
export function formatPagesRead(viewedPageCount: number, pageCount: number | null): string {
  return pageCount === null
    ? formatCount(viewedPageCount, 'page')
    : `${formatNumber(viewedPageCount)} of ${formatCount(pageCount, 'page')}`;
}
