import {findLeadingLinkKey, normalizePlaceholders} from './placeholders.ts';

/** A scheme, unless the colon starts a port as in `example.com:8080`. */
const SCHEME_PATTERN = /^[a-z][a-z\d+.-]*:(?!\d+(?:[/?#]|$))/i;
const BRACED_TEXT = /\{[^{}/?#]*\}?|\}/g;
/** Replaces braced text while the URL is parsed. Valid in every part of a URL, and never encoded. */
const MASK = /zqmask(\d+)zq/g;
const MASK_ORIGIN = 'https://mask.example';

/** Returns the absolute http(s) URL that `input` stands for, or undefined if there is none. */
export function normalizeLinkUrl(input: string): string | undefined {
  const url = URL.parse(SCHEME_PATTERN.test(input) ? input : `https://${input}`);
  const isWebUrl = url && /^https?:$/.test(url.protocol) && url.hostname.includes('.');
  // Credentials would turn an email address into a link, and can disguise the real host.
  return isWebUrl && !url.username && !url.password ? url.href : undefined;
}

function normalizeWithMasks(input: string): string | undefined {
  const bracedTexts: string[] = [];
  const maskedInput = input.replace(BRACED_TEXT, text => `zqmask${bracedTexts.push(text) - 1}zq`);
  return normalizeLinkUrl(maskedInput)?.replace(MASK, (mask, index) => bracedTexts[index] ?? mask);
}

/** `normalizeLinkUrl` for an address that may hold placeholders, or start with a link field's. */
export function normalizeUrlTemplate(input: string, fieldKeys: string[] = []): string | undefined {
  const template = normalizePlaceholders(input, fieldKeys);
  const withoutScheme = template.replace(/^https?:\/\//i, '');
  const linkKey = findLeadingLinkKey(withoutScheme);
  if (linkKey === undefined) {
    return normalizeWithMasks(template);
  }
  const placeholder = `{${linkKey}}`;
  const suffix = withoutScheme.slice(placeholder.length).replace(/^&/, '?');
  const path = normalizeWithMasks(MASK_ORIGIN + suffix)?.slice(MASK_ORIGIN.length);
  return placeholder + (path ?? '').replace(/^\/(?=[?#]|$)/, '');
}
