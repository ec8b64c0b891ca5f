export const NAME_TOKEN = '{first_name}';

/** Pasted text can have a no-break space (U+00A0) wherever typed text has a space. */
const TOKEN_SPELLING = /\{{1,2}[ \u00A0]*first[ \u00A0_-]?name[ \u00A0]*\}{1,2}/gi;

/** Rewrites spellings such as `{First_Name}`, `{firstname}` and `{ first name }` to `NAME_TOKEN`. */
export function normalizeNameTokens(body: string): string {
  // A share without a name removes the space before the token, but not a no-break space.
  return body
    .replace(TOKEN_SPELLING, NAME_TOKEN)
    .replaceAll(`\u00A0${NAME_TOKEN}`, ` ${NAME_TOKEN}`);
}
