import {setImmediate} from 'node:timers/promises';
import type {Database} from '../../db/client.ts';
import {columnHeaders, type RowValues} from '../imports/columns.ts';
import {listLibraryEntries, type LibraryEntry} from '../imports/matching.ts';
import {getLibrary} from '../library/queries.ts';
import {formatCsv} from './formatCsv.ts';
import type {CsvFile} from './schemas.ts';

/** Small enough that formatting a batch does not delay other requests. */
const ITEMS_PER_BATCH = 100;

/** One row for each version, or a single row for an item without versions. */
function listItemRows({category, item, duplicateNumber}: LibraryEntry): RowValues[] {
  const versions = item.versions.length > 0 ? item.versions : [undefined];
  // An empty cell would import as a script's default recipient title.
  const recipientTitle = item.recipientTitle ?? (item.type === 'script' ? item.title : '');
  return versions.map((version, index) => ({
    category: category.name,
    title: item.title,
    message: version?.body ?? '',
    version: version?.label ?? '',
    type: item.type,
    // Writing these once keeps the largest library's export within `limits.importBytes`.
    url: index === 0 ? (item.url ?? '') : '',
    recipientTitle: index === 0 ? recipientTitle : '',
    guideText: index === 0 ? (item.guideBody ?? '') : '',
    language: version?.language ?? '',
    duplicateNumber,
  }));
}

export async function exportLibrary(database: Database, teamId: string): Promise<CsvFile> {
  const {categories, items} = await getLibrary(database, teamId, 'all');
  const entries = listLibraryEntries(categories, items);
  const headers: Partial<RowValues> = {...columnHeaders};
  if (entries.every(entry => entry.duplicateNumber === '')) {
    delete headers.duplicateNumber;
  }
  if (items.every(item => item.versions.every(version => !version.language))) {
    delete headers.language;
  }
  let content = formatCsv<RowValues>([], headers);
  for (let index = 0; index < entries.length; index += ITEMS_PER_BATCH) {
    const rows = entries.slice(index, index + ITEMS_PER_BATCH).flatMap(listItemRows);
    content += formatCsv(rows, headers, {isContinuation: true});
    await setImmediate();
  }
  return {fileName: 'pitchkey-library.csv', content};
}
