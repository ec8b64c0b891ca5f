/** A scheme, unless the colon starts a port as in `example.com:8080`. */
const SCHEME_PATTERN = /^[a-z][a-z\d+.-]*:(?!\d+(?:[/?#]|$))/i;

/** Returns the absolute http(s) URL that `input` stands for, or undefined if there is none. */
export function normalizeLinkUrl(input: string): string | undefined {
  const url = URL.parse(SCHEME_PATTERN.test(input) ? input : `https://${input}`);
  const isWebUrl = url && /^https?:$/.test(url.protocol) && url.hostname.includes('.');
  // Credentials would turn an email address into a link, and can disguise the real host.
  return isWebUrl && !url.username && !url.password ? url.href : undefined;
}
