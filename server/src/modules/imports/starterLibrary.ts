import {columns, type RowValues} from './columns.ts';
import type {ImportRow} from './readImportFile.ts';
import {starterCategories} from './starterScripts.ts';

const emptyValues = Object.fromEntries(columns.map(column => [column, ''])) as RowValues;

export const starterCategoryIcons = new Map(starterCategories.map(({name, icon}) => [name, icon]));

/** The starter scripts in the form of a spreadsheet's rows. */
export const starterRows: ImportRow[] = starterCategories
  .flatMap(({name: category, scripts}) =>
    Object.entries(scripts).flatMap(([title, messages]) =>
      Object.entries(messages).map(([version, message]) => ({category, title, version, message})),
    ),
  )
  .map((values, index) => ({
    location: {sheetName: null, rowNumber: index + 1},
    values: {...emptyValues, ...values},
  }));
