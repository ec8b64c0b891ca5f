import {items} from '../../../db/schema/library.ts';
import {fillMarkdown} from '../../../placeholders.ts';
import {fillLinkUrl} from '../fillLinkUrl.ts';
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
  {signKey, values}: ViewContext,
): object {
  return {
    coverUrl: signKey(item.thumbnailKey),
    guideHtml: item.guideBody && renderGuide(fillMarkdown(item.guideBody, values)),
    linkUrl: item.url && fillLinkUrl(item.url, values),
  };
}
