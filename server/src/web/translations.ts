import {readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';
import {createInstance, type Resource} from 'i18next';
import {LRUCache} from 'lru-cache';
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
  interpolation: {escapeValue: false},
});

/** A page's i18next lookups take longer than the rest of its rendering. */
const textCache = new LRUCache<string, string>({max: 20_000});

export function createTranslator(language: string): Translate {
  return (key, values) => {
    const cacheKey = `${language} ${key} ${values ? JSON.stringify(values) : ''}`;
    let text = textCache.get(cacheKey);
    if (text === undefined) {
      text = i18next.t(key, {...values, lng: language});
      textCache.set(cacheKey, text);
    }
    return text;
  };
}
