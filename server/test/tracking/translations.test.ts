import {expect, test} from 'vitest';
import {getTranslator, readCatalogs} from '../../src/web/translations.ts';

/** Each key with the names of its values, such as `page.thanksWithName name`. */
function listKeys(catalog, prefix = '') {
  return Object.entries(catalog)
    .flatMap(([key, value]) =>
      typeof value === 'string'
        ? [prefix + key, ...(value.match(/{{\w+}}/g) ?? []).sort()].join(' ')
        : listKeys(value, `${prefix}${key}.`),
    )
    .filter(key => !key.includes('_many'))
    .sort();
}

test.each(['es', 'pt', 'fr', 'de'])(
  'the %s catalogs have the keys of the English ones',
  language => {
    const catalogs = readCatalogs();
    expect(listKeys(catalogs[language])).toEqual(listKeys(catalogs.en));
  },
);

test.each(['{{name}}', '$t(privacy)', '$&'])('the name %s stays text', name => {
  expect(getTranslator('es')('message', {name})).toBe(`Escribir a ${name}`);
});
