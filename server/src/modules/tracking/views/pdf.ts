import {items} from '../../../db/schema/library.ts';
import {INITIAL_PAGE_COUNT} from '../../ingestion/processing/convertPdf.ts';
import {getPagesDirectory} from '../../media/keys.ts';
import type {SelectedItem, ViewContext} from './itemView.ts';

/** With a height, it gives the browser a page's shape before its picture arrives. */
const NOMINAL_PAGE_WIDTH = 1000;

export const pdfColumns = {
  mediaKey: items.mediaKey,
  thumbnailKey: items.thumbnailKey,
  posterKey: items.posterKey,
  pageCount: items.pageCount,
  pageAspectRatios: items.pageAspectRatios,
};

/** When the page must end by offering the original, because it does not show every page. */
function getRemainder(
  pageCount: number | null,
  inlinePageCount: number,
): 'always' | 'withoutScripts' | null {
  if (pageCount === null || pageCount > inlinePageCount) {
    return 'always';
  }
  return pageCount > INITIAL_PAGE_COUNT ? 'withoutScripts' : null;
}

/** A PDF whose pages are not drawn yet shows its poster instead. */
export function buildPdfView(
  item: SelectedItem<typeof pdfColumns>,
  {signKey}: ViewContext,
): object {
  const aspectRatios = item.pageAspectRatios ?? [];
  const pagesUrl = signKey(item.mediaKey && getPagesDirectory(item.mediaKey));
  return {
    pdfUrl: signKey(item.mediaKey),
    coverUrl: signKey(item.thumbnailKey),
    posterUrl: aspectRatios.length === 0 && signKey(item.posterKey),
    pageCount: item.pageCount,
    pagesUrl,
    aspectRatios: aspectRatios.join(),
    initialPages: aspectRatios.slice(0, INITIAL_PAGE_COUNT).map((aspectRatio, index) => ({
      number: index + 1,
      url: pagesUrl?.replace('?', `/${index + 1}-small.webp?`),
      width: NOMINAL_PAGE_WIDTH,
      height: Math.round(NOMINAL_PAGE_WIDTH / aspectRatio),
    })),
    remainder: getRemainder(item.pageCount, aspectRatios.length),
  };
}
