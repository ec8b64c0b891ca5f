import {fillText, type PlaceholderValues} from '../../placeholders.ts';

/** The personalized body, a blank line and the link; or only the link if there is no body. */
export function composeShareText(
  body: string | null,
  values: PlaceholderValues,
  url: string,
): string {
  const message = fillText(body ?? '', values);
  return message ? `${message}\n\n${url}` : url;
}
