import {normalizeLinkUrl} from '../../linkUrl.ts';
import {fillUrl, type PlaceholderValues} from '../../placeholders.ts';

/** Undefined if a value is missing, or the values make no web address. */
export function fillLinkUrl(urlTemplate: string, values: PlaceholderValues): string | undefined {
  if (!urlTemplate.includes('{')) {
    return urlTemplate;
  }
  const url = fillUrl(urlTemplate, values);
  return url ? normalizeLinkUrl(url) : undefined;
}
