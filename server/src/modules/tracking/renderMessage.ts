import escapeHtml from 'escape-html';
import {markdown} from './markdown.ts';

/** Every web address has one of these. The test spares most messages the slower search. */
const ADDRESS_HINT = /\S\.\S|:\/\//;

/** Returns plain `text` as HTML in which web and email addresses are links. */
export function renderMessage(text: string): string {
  const links = (ADDRESS_HINT.test(text) && markdown.linkify.match(text)) || [];
  let html = '';
  let offset = 0;
  for (const {index, lastIndex, raw, url} of links) {
    html += `${escapeHtml(text.slice(offset, index))}<a href="${escapeHtml(url)}">${escapeHtml(raw)}</a>`;
    offset = lastIndex;
  }
  return html + escapeHtml(text.slice(offset));
}
