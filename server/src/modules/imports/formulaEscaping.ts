/** A spreadsheet app evaluates a cell that starts with one of these, or their full-width forms. */
const FORMULA_PREFIX = /^'*[=+\-@\t\r＝＋－＠]/;

/** Also escapes text that only looks escaped, so that `unescapeFormula` is the exact inverse. */
export function escapeFormula(text: string): string {
  return FORMULA_PREFIX.test(text) ? `'${text}` : text;
}

export function unescapeFormula(text: string): string {
  return text.startsWith("'") && FORMULA_PREFIX.test(text) ? text.slice(1) : text;
}
