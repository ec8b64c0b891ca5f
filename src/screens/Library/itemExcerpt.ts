import type {Item} from '../../services/generated/api';
import {fillText, fillUrl} from '../../services/generated/placeholders';
import {parseMarkdown, type MarkdownNode} from '../../utils/markdown';
import {formatDuration} from '../../utils/time';
import {usePlaceholderValues} from '../MemberFields/usePlaceholderValues';

/** More than any row shows. A guide can be a hundred times as long. */
const EXCERPT_LENGTH = 240;

function getPlainText(nodes: MarkdownNode[]): string {
  return nodes
    .map(({token, children}) => {
      const text = children.length > 0 ? getPlainText(children) : token.content;
      if (token.type === 'heading_open') {
        return `${text.trim()} · `;
      }
      return token.block || token.type.endsWith('break') ? `${text} ` : text;
    })
    .join('');
}

/** A link's address, or the start of a script's or guide's text, as it is sent without a name. */
export function useItemExcerpt({type, url, guideBody, versions}: Item): string | undefined {
  const values = usePlaceholderValues(null);
  if (url) {
    return fillUrl(url, values)?.replace(/^https?:\/\/(www\.)?|\/$/g, '');
  }
  const source = type === 'script' ? versions[0]?.body : guideBody;
  if (!source) {
    return undefined;
  }
  const text = fillText(source.slice(0, EXCERPT_LENGTH), values);
  return (guideBody ? getPlainText(parseMarkdown(text)) : text).replace(/\s+/g, ' ').trim();
}

/** What the corner of the item's picture says: a video's duration, or a gallery's size. */
export function getPictureLabel({durationSec, pictures}: Item): string | undefined {
  if (durationSec) {
    return formatDuration(durationSec);
  }
  return pictures.length > 1 ? String(pictures.length) : undefined;
}
