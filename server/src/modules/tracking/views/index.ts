import type {ItemType} from '../../../db/schema/library.ts';
import {buildImageView, imageColumns} from './image.ts';
import type {SelectedItem, ViewContext} from './itemView.ts';
import {buildPdfView, pdfColumns} from './pdf.ts';
import {buildTextView, textColumns} from './text.ts';
import {buildVideoView, videoColumns} from './video.ts';

export const viewColumns = {...textColumns, ...videoColumns, ...pdfColumns, ...imageColumns};

export type ViewItem = SelectedItem<typeof viewColumns>;

/** `web/templates/share/<type>.eta` receives the result as `it.view`. */
export const viewBuilders: Record<ItemType, (item: ViewItem, context: ViewContext) => object> = {
  script: buildTextView,
  guide: buildTextView,
  link: buildTextView,
  video: buildVideoView,
  pdf: buildPdfView,
  image: buildImageView,
};
