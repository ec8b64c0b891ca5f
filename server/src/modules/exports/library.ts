import type {Database} from '../../db/client.ts';
import {columnHeaders, type RowValues} from '../imports/columns.ts';
import {listLibraryEntries, type LibraryEntry} from '../imports/matching.ts';
import {getLibrary} from '../library/queries.ts';
import {formatCsv} from './formatCsv.ts';
import type {CsvFile} from './schemas.ts';

/** One row for each version, or a single row for an item without versions. */
function listItemRows({category, item, duplicateNumber}: LibraryEntry): RowValues[] {
  const versions = item.versions.length > 0 ? item.versions : [{label: '', body: ''}];
  return versions.map(({label, body}, index) => ({
    category: category.name,
    title: item.title,
    message: body,
    version: label,
    type: item.type,
    url: item.url ?? '',
    // An empty cell would import as a script's default recipient title.
    recipientTitle: item.recipientTitle ?? (item.type === 'script' ? item.title : ''),
    guideText: index === 0 ? (item.guideBody ?? '') : '',
    duplicateNumber,
  }));
}

export async function exportLibrary(database: Database, teamId: string): Promise<CsvFile> {
  const {categories, items} = await getLibrary(database, teamId, 'all');
  const rows = listLibraryEntries(categories, items).flatMap(listItemRows);
  const headers: Partial<RowValues> = {...columnHeaders};
  if (rows.every(row => row.duplicateNumber === '')) {
    delete headers.duplicateNumber;
  }
  return {fileName: 'pitchkey-library.csv', content: formatCsv(rows, headers)};
}
