// Placeholders such as `{first_name}`: their spellings, their problems and their replacement.
// `npm run generate` copies this file into the app, so it imports nothing and must run on Hermes.

export const RECIPIENT_NAME_KEY = 'first_name';
export const SENDER_NAME_KEY = 'my_name';

/** By key: `{shop_link}` has the key `shop_link`. */
export type PlaceholderValues = Record<string, string | null | undefined>;

const RECIPIENT_NAME_SPELLING =
  /^(?:(?:first|their|prospect|recipient|customer|client|contact|friend)_?)?name$|^(?:fname|nombre|nome|prenom|vorname)$/;
const SENDER_NAME_SPELLING = /^(?:my|your|sender)_?name$|^(?:mi|tu)_nombre$|^(?:meu|seu)_nome$/;

/** Pasted text can have a no-break space (U+00A0) wherever typed text has a space. */
const NAME = String.raw`[ \u00A0]{0,3}\p{L}[\p{L}\p{M}\p{N}_ \u00A0-]{0,50}`;
const BRACED_NAME = String.raw`(?<!\{)\{+${NAME}\}+`;
/** Not the label of a Markdown link. */
const BRACKETED_NAME = String.raw`\[{1,2}${NAME}\]{1,2}(?![(\]])|<{1,2}${NAME}>{1,2}`;
const UNCLOSED_NAME = String.raw`\{{1,3}\p{L}[\p{L}\p{M}\p{N}_]{0,50}\]?`;
const UNOPENED_NAME = String.raw`\[?\b[a-zA-Z]{1,25}_\w{1,25}\}{1,3}`;

const SPELLING = new RegExp(String.raw`${BRACED_NAME}|(?<!\{)\{*(?:${BRACKETED_NAME})\}*`, 'gu');
const PLACEHOLDER = new RegExp(`${BRACED_NAME}|${UNCLOSED_NAME}|${UNOPENED_NAME}`, 'gu');
const BRACKETED_TEXT = /\[\p{L}[^[\]\n]{1,60}\](?!\()/gu;

/** A placeholder that stands for the start of an address, and the path, query and fragment after it. */
const LINK_PLACEHOLDER_URL = /^\{([^{}]+)\}(\/[^?#]*)?(?:[?&]([^#]*))?(#.*)?$/;
const URL_PARTS = /^([^?#]*)(?:\?([^#]*))?(#.*)?$/;
const MAY_HOLD_URL = /[/?]\S|www\./i;
const URL_IN_TEXT =
  /(?:https?:\/\/|\bwww\.|\b[a-z\d-]{1,63}\.[a-z]{2,24}\/|\{\w{1,50}\}(?=\/|\?\w))[^\s<>()]*[^\s<>().,;:!?*"'”]/gi;
const MARKDOWN_LINK = /\[([^[\]\n]{0,500})\]\(([^\s()]{1,2000})\)/g;

/** Marks where a missing value was. Stored text never holds it. */
const GAP = '\0';
/** How much of the text before a gap decides its punctuation. */
const GAP_CONTEXT_LENGTH = 24;
const ENCLOSING_PAIRS = ['()', '[]', '""', "''", '“”', '‘’', '„“', '«»', '¡!', '¿?', '**', '__'];
const SENTENCE_START =
  /(?:\n *(?:(?:[-*>]|#+|\d+\.) +)*|[.!?…。！？\p{Extended_Pictographic}\p{Emoji_Modifier}\uFE0F][)"”»*_]* *|[¡¿(“«] *| (?="))["*_]*$/u;
const CLAUSE_START = /[:;\p{Dash}] *$/u;
/** Punctuation that is not the start of a smiley or a minus sign. */
const LEADING_PUNCTUATION =
  /^(?: *[\p{Terminal_Punctuation}…](?!-?\(|-\)|(?<=[:;])\))| *\p{Dash}+(?!\d))+/u;
const CLAUSE_END = /^ *(?:[)”»\n]|$)/;
const TRAILING_SEPARATOR = /(?: *[,;、，]| +\p{Dash}+| *—)* *$/u;

export function formatPlaceholder(key: string): string {
  return `{${key}}`;
}

/** `Shop link`, `{Shop-Link}` and `[shop link]` all give `shop_link`. */
export function getPlaceholderKey(name: string): string {
  const key = name
    .normalize('NFD')
    .replace(/[\u0300-\u036F]/g, '')
    .normalize('NFC')
    .toLowerCase()
    .replace(/[^\p{L}\p{M}\p{N}]+/gu, '_')
    .replace(/^_|_$/g, '');
  if (RECIPIENT_NAME_SPELLING.test(key)) {
    return RECIPIENT_NAME_KEY;
  }
  return SENDER_NAME_SPELLING.test(key) ? SENDER_NAME_KEY : key;
}

export function isNameKey(key: string): boolean {
  return key === RECIPIENT_NAME_KEY || key === SENDER_NAME_KEY;
}

/** Skips the normalization for the placeholder that nearly every message holds. */
function parseKey(placeholder: string): string {
  return placeholder === '{first_name}' ? RECIPIENT_NAME_KEY : getPlaceholderKey(placeholder);
}

function hasBrace(text: string): boolean {
  return text.includes('{') || text.includes('}');
}

function listPlaceholders(text: string): string[] {
  return (hasBrace(text) && text.match(PLACEHOLDER)) || [];
}

/** Rewrites spellings such as `[Name]`, `{{name}}` and `[Shop link]` to their placeholders. */
export function normalizePlaceholders(text: string, fieldKeys: string[] = []): string {
  return text
    .replace(SPELLING, spelling => {
      const key = parseKey(spelling);
      return isNameKey(key) || fieldKeys.includes(key) ? formatPlaceholder(key) : spelling;
    })
    .replace(/\u00A0(?=\{first_name\})/g, ' ');
}

/** The message for the first misspelled or unclosed placeholder in `text`, if it has one. */
export function findPlaceholderProblem(text: string, fieldKeys: string[]): string | undefined {
  const knownKeys = [RECIPIENT_NAME_KEY, SENDER_NAME_KEY, ...fieldKeys];
  for (const placeholder of listPlaceholders(text)) {
    const key = parseKey(placeholder);
    if (!knownKeys.includes(key)) {
      const choices = knownKeys.map(formatPlaceholder).join(', ');
      return `${placeholder} isn't a placeholder. Remove it, or use one of these: ${choices}.`;
    }
    if (!placeholder.startsWith('{') || !placeholder.endsWith('}')) {
      return `${placeholder} is missing a bracket. Write ${formatPlaceholder(key)}.`;
    }
  }
  return undefined;
}

/** Text in square brackets, such as `[Company]`, which is sent as it is. */
export function listBracketedText(text: string): string[] {
  return [...new Set(text.match(BRACKETED_TEXT))];
}

/** The keys of the placeholders in `texts`, apart from the two names. */
export function listFieldKeys(texts: (string | null | undefined)[]): string[] {
  const keys = texts.flatMap(text => listPlaceholders(text ?? '')).map(parseKey);
  return [...new Set(keys.filter(key => !isNameKey(key)))];
}

export function buildPlaceholderValues(
  recipientName: string | null | undefined,
  senderName: string | null | undefined,
  memberFieldValues: PlaceholderValues | null | undefined,
): PlaceholderValues {
  return {...memberFieldValues, first_name: recipientName, my_name: senderName};
}

/** Empty if the value is missing. `{constructor}` must not find the prototype's property. */
export function getPlaceholderValue(values: PlaceholderValues, key: string): string {
  const value = values[key];
  return typeof value === 'string' ? value.trim() : '';
}

function isLinkValue(key: string, value: string): boolean {
  return !isNameKey(key) && /^https?:\/\/\S+$/.test(value);
}

/** The key in `{shop_link}` or `{shop_link}/sale`, where it has to be a link field's. */
export function findLeadingLinkKey(urlTemplate: string): string | undefined {
  return LINK_PLACEHOLDER_URL.exec(urlTemplate)?.[1];
}

/** Also encodes what would end a link in a chat app or in Markdown. */
function encodeUrlValue(value: string): string {
  return encodeURIComponent(value).replace(
    /[!'()*]|^\.|\.$/g,
    character => `%${character.charCodeAt(0).toString(16).toUpperCase()}`,
  );
}

/**
 * Fills a web address. A link at its start keeps its own query, and every other value is encoded.
 * Returns null if a member field's value is missing.
 */
export function fillUrl(urlTemplate: string, values: PlaceholderValues): string | null {
  if (listFieldKeys([urlTemplate]).some(key => !getPlaceholderValue(values, key))) {
    return null;
  }
  const fillPart = (part = ''): string =>
    part.replace(PLACEHOLDER, name => encodeUrlValue(getPlaceholderValue(values, parseKey(name))));
  const [, linkKey, path, query, fragment] = LINK_PLACEHOLDER_URL.exec(urlTemplate) ?? [];
  if (linkKey === undefined) {
    return fillPart(urlTemplate);
  }
  const link = getPlaceholderValue(values, linkKey);
  if (!isLinkValue(linkKey, link)) {
    return null;
  }
  const [, linkPath = '', linkQuery, linkFragment = ''] = URL_PARTS.exec(link) ?? [];
  const fullQuery = [linkQuery, fillPart(query)].filter(Boolean).join('&');
  return [
    path ? linkPath.replace(/\/$/, '') + fillPart(path) : linkPath,
    fullQuery && `?${fullQuery}`,
    fillPart(fragment) || linkFragment,
  ].join('');
}

/** Joins the text on both sides of a missing value, without the punctuation that belonged to it. */
function closeGap(before: string, after: string): string {
  if (/^['’]s\b/.test(after) && !/['‘]$/.test(before)) {
    return closeGap(before, after.slice(2));
  }
  if (ENCLOSING_PAIRS.includes(before.slice(-1) + after.slice(0, 1))) {
    return closeGap(before.slice(0, -1), after.slice(1));
  }
  const punctuation = LEADING_PUNCTUATION.exec(after)?.[0] ?? '';
  const startsClause = CLAUSE_START.test(before) && /^ *[,\p{Dash}]+$/u.test(punctuation);
  if (SENTENCE_START.test(before) || startsClause) {
    const rest = after.slice(punctuation.length).replace(/^ +/, '');
    return (rest.startsWith('\n') ? before.replace(/ +$/, '') : before) + rest;
  }
  if (punctuation || CLAUSE_END.test(after)) {
    return (
      before.replace(/:(?= *$)/, punctuation ? '' : ':').replace(TRAILING_SEPARATOR, '') + after
    );
  }
  return before.endsWith(' ') ? before.slice(0, -1) + after : before + after.replace(/^ /, '');
}

function closeGaps(text: string): string {
  return `\n${text}`
    .split(GAP)
    .reduce(
      (before, after) =>
        before.slice(0, -GAP_CONTEXT_LENGTH) + closeGap(before.slice(-GAP_CONTEXT_LENGTH), after),
    )
    .trim();
}

function fillUrlsInText(text: string, values: PlaceholderValues): string {
  return text.replace(URL_IN_TEXT, url => {
    const key = findLeadingLinkKey(url);
    const isAddress = key ? isLinkValue(key, getPlaceholderValue(values, key)) : url[0] !== '{';
    return isAddress && url.includes('{') ? (fillUrl(url, values) ?? GAP) : url;
  });
}

function fillPlaceholders(
  text: string,
  values: PlaceholderValues,
  formatValue: (value: string, key: string) => string,
): string {
  if (!hasBrace(text)) {
    return text;
  }
  // Most messages hold only the recipient's name, and a page of shares fills thirty of them.
  const recipientName = getPlaceholderValue(values, RECIPIENT_NAME_KEY);
  const parts = text.split('{first_name}');
  if (recipientName && !parts.some(hasBrace) && !MAY_HOLD_URL.test(text)) {
    return parts.join(formatValue(recipientName, RECIPIENT_NAME_KEY));
  }
  const gappedText = (MAY_HOLD_URL.test(text) ? fillUrlsInText(text, values) : text).replace(
    PLACEHOLDER,
    placeholder => (getPlaceholderValue(values, parseKey(placeholder)) ? placeholder : GAP),
  );
  return (gappedText.includes(GAP) ? closeGaps(gappedText) : gappedText).replace(
    PLACEHOLDER,
    placeholder => {
      const key = parseKey(placeholder);
      return formatValue(getPlaceholderValue(values, key), key);
    },
  );
}

/** Fills a message or a title. A placeholder without a value is removed with its punctuation. */
export function fillText(text: string, values: PlaceholderValues): string {
  return fillPlaceholders(text, values, value => value);
}

/** Fills a guide. A text value renders as text, and a link value as a link. */
export function fillMarkdown(markdown: string, values: PlaceholderValues): string {
  const linkedMarkdown = markdown.replace(MARKDOWN_LINK, (link, label: string, target: string) => {
    const url = target.includes('{') ? fillUrl(target, values) : target;
    return url === target ? link : url ? `[${label}](<${url}>)` : label;
  });
  return fillPlaceholders(linkedMarkdown, values, (value, key) =>
    isLinkValue(key, value) && !/[<>]/.test(value)
      ? `<${value}>`
      : value.replace(/\s+/g, ' ').replace(/[!-/:-@[-`{-~]/g, '\\$&'),
  );
}
