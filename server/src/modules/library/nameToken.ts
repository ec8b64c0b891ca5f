export const NAME_TOKEN = '{first_name}';

/** Rewrites spellings such as `{First_Name}`, `{firstname}` and `{ first name }` to `NAME_TOKEN`. */
export function normalizeNameTokens(body: string): string {
  return body.replace(/\{{1,2} *first[ _-]?name *\}{1,2}/gi, NAME_TOKEN);
}
