import {
  buildPlaceholderValues,
  fillText,
  listFieldKeys,
  type PlaceholderValues,
} from '../../placeholders.ts';
import {getTranslator, type Translate} from '../../web/translations.ts';
import {fillLinkUrl} from './fillLinkUrl.ts';
import type {PageContent, PageItem} from './pageContent.ts';

const translateToEnglish = getTranslator('en');

export function getPlaceholderValues(
  content: PageContent,
  recipientName: string | null,
): PlaceholderValues {
  return buildPlaceholderValues(recipientName, content.senderName, content.memberFieldValues);
}

/** The editor and the import store the English default title, which stands for the translated one. */
export function getPageTitle(
  item: PageItem,
  values: PlaceholderValues,
  translate: Translate,
): string {
  const defaultTitleKey = `defaultTitle.${item.type}`;
  const title = fillText(item.recipientTitle ?? item.title, values);
  return title && title !== translateToEnglish(defaultTitleKey)
    ? title
    : translate(defaultTitleKey);
}

/**
 * False if the sender is suspended, the link has nowhere to go, or the page needs values that were
 * erased with its sender's account.
 */
export function isPageAvailable(content: PageContent): boolean {
  const {item, body, senderDeletedAt} = content;
  if (content.isSenderSuspended) {
    return false;
  }
  if (item.url && !fillLinkUrl(item.url, getPlaceholderValues(content, null))) {
    return false;
  }
  const texts = [item.recipientTitle ?? item.title, body, item.guideBody];
  return !senderDeletedAt || listFieldKeys(texts).length === 0;
}
