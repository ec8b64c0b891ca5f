import {NAME_TOKEN} from '../library/nameToken.ts';

const POSSESSIVE_TOKEN = /\{first_name\}['’]s\b/g;
/** A token that starts a line, with leftover punctuation that is not a smiley or a minus sign. */
const LEADING_TOKEN =
  /^ *\{first_name\}(?: *[\p{Terminal_Punctuation}…]+(?![()])| *\p{Dash}+(?!\d))? ?/gmu;
/** A token between a comma and other punctuation or the end of a line, as in `Thanks, {first_name}!`. */
const TOKEN_AFTER_COMMA = /, *\{first_name\}(?=[,;:.!?…]| *$)/gm;
const TOKEN_WITH_ADJACENT_SPACE = / \{first_name\}|\{first_name\} ?/g;

export function personalizeBody(body: string, recipientName: string | null): string {
  const name = recipientName?.trim();
  if (name) {
    return body.replaceAll(NAME_TOKEN, () => name);
  }
  return body
    .replace(POSSESSIVE_TOKEN, NAME_TOKEN)
    .replace(LEADING_TOKEN, '')
    .replace(TOKEN_AFTER_COMMA, '')
    .replace(TOKEN_WITH_ADJACENT_SPACE, '')
    .trim();
}

/** The personalized body, a blank line and the link; or only the link if there is no body. */
export function composeShareText(
  body: string | null,
  recipientName: string | null,
  url: string,
): string {
  const message = personalizeBody(body ?? '', recipientName);
  return message ? `${message}\n\n${url}` : url;
}
