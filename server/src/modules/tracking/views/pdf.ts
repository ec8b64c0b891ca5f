import {items} from '../../../db/schema/library.ts';
import type {SelectedItem, ViewContext} from './itemView.ts';

export const pdfColumns = {
  mediaKey: items.mediaKey,
  thumbnailKey: items.thumbnailKey,
  posterKey: items.posterKey,
};

export function buildPdfView(
  item: SelectedItem<typeof pdfColumns>,
  {signKey}: ViewContext,
): object {
  return {
    pdfUrl: signKey(item.mediaKey),
    coverUrl: signKey(item.thumbnailKey),
    posterUrl: signKey(item.posterKey),
  };
}
