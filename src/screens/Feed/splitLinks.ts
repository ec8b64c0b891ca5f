import {linkifier} from '../../utils/markdown';

interface TextPart {
  text: string;
  /** Set if `text` is an address. */
  url?: string;
}

export function splitLinks(text: string): TextPart[] {
  const parts: TextPart[] = [];
  let offset = 0;
  for (const {index, lastIndex, raw, url} of linkifier.match(text) ?? []) {
    parts.push({text: text.slice(offset, index)}, {text: raw, url});
    offset = lastIndex;
  }
  return [...parts, {text: text.slice(offset)}];
}
