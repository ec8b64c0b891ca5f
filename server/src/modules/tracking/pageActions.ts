import {buildChatUrl} from '../../chatLinks.ts';
import type {Language} from '../../languages.ts';
import {
  fillText,
  getPlaceholderValue,
  listFieldKeys,
  type PlaceholderValues,
} from '../../placeholders.ts';
import {fillLinkUrl} from './fillLinkUrl.ts';
import type {PageContent} from './pageContent.ts';

interface PageButton {
  id: string;
  label: string;
  url: string;
}

/** The next steps that a page offers. */
export interface PageActions {
  buttons: PageButton[];
  isInterestOffered: boolean;
  messageUrl: string | null;
}

/** Leaves out a button that needs a value which the sender lacks. */
export function listPageButtons(
  content: PageContent,
  values: PlaceholderValues,
  language: Language | null,
): PageButton[] {
  return (content.buttons ?? []).flatMap(button => {
    const labelTemplate = (language && button.labels[language]) || button.label;
    const label = fillText(labelTemplate, values);
    const url = fillLinkUrl(button.url, values);
    const hasValues = listFieldKeys([labelTemplate]).every(key => getPlaceholderValue(values, key));
    return url && label && hasValues ? {id: button.id, label, url} : [];
  });
}

/** Undefined if there is none. */
export function getPageActions(
  content: PageContent,
  values: PlaceholderValues,
): PageActions | undefined {
  const {contactMethod} = content;
  const buttons = listPageButtons(content, values, content.language);
  const isInterestOffered = content.isInterestEnabled !== false && !content.senderDeletedAt;
  const messageUrl = contactMethod && buildChatUrl(contactMethod);
  return buttons.length > 0 || isInterestOffered || messageUrl
    ? {buttons, isInterestOffered, messageUrl}
    : undefined;
}
