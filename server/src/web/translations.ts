import {readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';
import {createInstance, type Resource} from 'i18next';
import {languages} from '../languages.ts';
import {memoize} from '../memoize.ts';
import {resolvePackagePath} from '../paths.ts';

/** `key` is `namespace:path`, or a path in the namespace `page`. The result is not HTML-escaped. */
export type Translate = (key: string, values?: Record<string, string | number>) => string;

/** Reads every `web/locales/<namespace>/<language>.json`. */
export function readCatalogs(): Resource {
  const directory = resolvePackagePath('web/locales');
  const catalogs: Resource = {};
  for (const namespace of readdirSync(directory)) {
    for (const fileName of readdirSync(path.join(directory, namespace))) {
      const language = path.basename(fileName, '.json');
      const catalog = JSON.parse(readFileSync(path.join(directory, namespace, fileName), 'utf8'));
      catalogs[language] = {...catalogs[language], [namespace]: catalog};
    }
  }
  return catalogs;
}

const i18next = createInstance();
await i18next.init({
  resources: readCatalogs(),
  fallbackLng: 'en',
  defaultNS: 'page',
});

/**
 * i18next selects each text once, with its plural form. Its own lookups and interpolation would
 * take longer than the rest of a page's rendering.
 */
function buildTranslator(language: string): Translate {
  /** Literal text at even indexes, and the names of `{{values}}` between them. */
  const partsByKey = new Map<string, string[]>();
  return (key, values = {}) => {
    const count = values.count as number | undefined;
    const cacheKey = count === undefined ? key : `${key} ${count}`;
    let parts = partsByKey.get(cacheKey);
    if (!parts) {
      parts = i18next.t(key, {lng: language, count, skipInterpolation: true}).split(/{{(\w+)}}/);
      partsByKey.set(cacheKey, parts);
    }
    return parts.reduce((text, part, index) => text + (index % 2 ? values[part] : part));
  };
}

export const getTranslator = memoize(languages.length, buildTranslator);
