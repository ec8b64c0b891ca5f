import {items} from '../../../db/schema/library.ts';
import {renderGuide} from '../renderGuide.ts';
import type {SelectedItem, ViewContext} from './itemView.ts';

export const textColumns = {
  url: items.url,
  guideBody: items.guideBody,
  thumbnailKey: items.thumbnailKey,
};

/** The view of a script, a guide and a link. */
export function buildTextView(
  item: SelectedItem<typeof textColumns>,
  {signKey}: ViewContext,
): object {
  return {
    coverUrl: signKey(item.thumbnailKey),
    guideHtml: item.guideBody && renderGuide(item.guideBody),
    linkUrl: item.url,
  };
}
