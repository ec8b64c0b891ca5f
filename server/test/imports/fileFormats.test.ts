import {stringify} from 'csv-stringify/sync';
import fc from 'fast-check';
import {strFromU8, strToU8, unzipSync, zipSync} from 'fflate';
import {describe, expect, test} from 'vitest';
import {ApiError} from '../../src/http/ApiError.ts';
import {readImportFile} from '../../src/modules/imports/readImportFile.ts';
import {buildWorkbook, HEADER} from '../support/spreadsheets.ts';

const header = ['category', 'title', 'message'];
const dataRows = [
  ['Price', 'Café, 2; "two"', 'Hi 👩‍🎨\nSee you'],
  ['Category 1', 'Title 1', 'Message 1'],
];
const table = [header, ...dataRows];
const cleanCsv = stringify(table);

async function readRows(content) {
  return (await readImportFile(Buffer.from(content))).rows;
}

async function readCells(content) {
  return (await readRows(content)).map(
    ({values, problem}) => problem ?? [values.category, values.title, values.message],
  );
}

async function readRefusal(content) {
  return (await readRows(content).catch(error => error)).problem;
}

async function editWorksheet(editXml) {
  const files = unzipSync(await buildWorkbook({Scripts: table}));
  const path = 'xl/worksheets/sheet1.xml';
  return Buffer.from(zipSync({...files, [path]: strToU8(editXml(strFromU8(files[path])))}));
}

describe('delimited text', () => {
  test.each([
    ['commas', cleanCsv],
    ['semicolons', stringify(table, {delimiter: ';'})],
    ['tabs', stringify(table, {delimiter: '\t'})],
    ['a byte-order mark', stringify(table, {bom: true, quoted: true})],
    ['CRLF', cleanCsv.replaceAll('\n', '\r\n')],
    ['CR', cleanCsv.replaceAll('\n', '\r')],
    ['decomposed accents', cleanCsv.normalize('NFD')],
    ['a space after each comma', stringify(table, {delimiter: ', ', quoted: true})],
    ['decorated headers', stringify([['CATEGORY ', 'Title*', 'Message (required)'], ...dataRows])],
    ['reversed columns', stringify(table.map(row => row.toReversed()))],
    ['an unknown column', stringify(table.map(row => ['notes', ...row]))],
    ['empty rows', `${stringify([header, [], dataRows[0], ['', '', ''], dataRows[1]])}  \n\n`],
    ['a title above the header', `Scripts, 2027; "final"\n\n${stringify(table, {delimiter: ';'})}`],
    ['a million empty rows at the end', cleanCsv + ',,\r\n'.repeat(1_000_000)],
    ['a code fence', `\`\`\`csv\n${cleanCsv}\`\`\`\n`],
    ['a separator line', `sep=;\n${stringify(table, {delimiter: ';'})}`],
    ['a repeated header', stringify([header, dataRows[0], header, dataRows[1]])],
    ['a trailing comma on data rows', stringify([header, ...dataRows.map(row => [...row, ''])])],
  ])('reads a file with %s', async (_name, content) => {
    expect(await readCells(content)).toEqual(dataRows);
  });

  test('keeps the unescaped quotation marks of pasted cells', async () => {
    const cells = ['Price', '"Too much" objection', 'She said "maybe"'];
    expect(await readCells(`${header.join('\t')}\n${cells.join('\t')}`)).toEqual([cells]);
  });

  test('keeps the position of an empty pasted cell', async () => {
    expect(await readCells(`${header.join('\t')}\n\t\tHi`)).toEqual([['', '', 'Hi']]);
  });

  test('numbers rows as a spreadsheet does', async () => {
    const rows = await readRows(`Title\n\n${HEADER}\nA,B,"one\ntwo"\n\nA,C,three`);
    expect(rows.map(row => row.location.rowNumber)).toEqual([4, 6]);
  });

  test.each([
    ['an unquoted comma', 'A,B,Hi Dana, welcome', 'more cells than the first'],
    ['a replacement character', 'A,B,Caf\uFFFD', 'damaged'],
    ['a NUL', 'A,B,Hi\0', 'damaged'],
    ['a formula error', 'A,B,#NAME?', 'formula error'],
  ])('reports a row with %s', async (_name, line, expected) => {
    expect(await readCells(`${HEADER}\n${line}`)).toEqual([expect.stringContaining(expected)]);
  });

  test.each([
    ['Windows-1252', Buffer.from(`${HEADER}\nA,B,Café`, 'latin1'), 'CSV UTF-8'],
    ['UTF-16', Buffer.from(`\uFEFF${cleanCsv}`, 'utf16le'), 'CSV UTF-8'],
    ['UTF-16 without a byte-order mark', Buffer.from(`${HEADER}\nA,B,C`, 'utf16le'), 'CSV UTF-8'],
    ['a legacy Excel file', Buffer.from('d0cf11e0a1b11ae1', 'hex'), '.xlsx'],
    ['an empty file', '', 'no rows'],
    ['a header without rows', HEADER, 'no rows'],
    ['a quote that is never closed', `${HEADER}\nA,B,C\nA,D,"Hi\nA,E,F`, 'Row 3 has a quot'],
    ['a quote that a later row closes', `${HEADER}\nA,B,"Hi\nA,C,"Hello"`, 'Row 2 has a quot'],
    ['too many empty rows', `${HEADER}${'\n'.repeat(5_000_000)}A,B,C`, '30,000 rows'],
    ['too many cells in a row', `${HEADER}\nA,B,C${','.repeat(20_000)}`, '16,384 cells'],
    ['too many rows', `${HEADER}\n${'A,B,C\n'.repeat(25_001)}`, '25,000 rows'],
  ])('refuses %s', async (_name, content, expected) => {
    expect((await readRefusal(content)).title).toContain(expected);
  });

  test('reads back any cells that a CSV writer wrote', async () => {
    const unit = fc.constantFrom(...'a ,;\t\n"é👍');
    const cell = fc.string({unit, minLength: 1}).map(text => text.trim() || 'a');
    const line = cell.filter(text => !text.includes('\n'));
    const rows = fc.array(fc.tuple(line, line, cell), {minLength: 1});
    await fc.assert(
      fc.asyncProperty(rows, fc.constantFrom(',', ';', '\t'), async (cells, delimiter) => {
        expect(await readCells(stringify([header, ...cells], {delimiter}))).toEqual(cells);
      }),
    );
  });

  test('reads or refuses any text after the header', async () => {
    await fc.assert(
      fc.asyncProperty(fc.string({unit: fc.constantFrom(...'a ,\r\n"\0')}), async text => {
        const result = await readRows(`${HEADER}\n${text}`).catch(error => error);
        expect(Array.isArray(result) || result instanceof ApiError).toBe(true);
      }),
    );
  });
});

describe('workbooks', () => {
  test('reads a sheet with a title and empty rows', async () => {
    const workbook = await buildWorkbook({Scripts: [['My scripts'], [], ...table]});
    expect(await readCells(workbook)).toEqual(dataRows);
  });

  test('names the sheet of each row if several have a header', async () => {
    const rows = await readRows(await buildWorkbook({One: table, Two: [[], ...table]}));
    expect(rows.at(-1).location).toEqual({sheetName: 'Two', rowNumber: 4});
  });

  test('lists a sheet without a header as skipped', async () => {
    const file = await readImportFile(await buildWorkbook({Notes: [['Read me']], Scripts: table}));
    expect(file.skippedSheetNames).toEqual(['Notes']);
  });

  test('reads a whole number as text', async () => {
    const workbook = await buildWorkbook({Scripts: [header, ['A', 2027, 'Hi']]});
    expect(await readCells(workbook)).toEqual([['A', '2027', 'Hi']]);
  });

  test.each([new Date('2027-01-02'), 0.5])('reports the formatted value %s', async title => {
    const workbook = await buildWorkbook({Scripts: [header, ['A', title, 'Hi']]});
    expect(await readCells(workbook)).toEqual([expect.stringContaining('Format it as Text')]);
  });

  test('refuses a truncated workbook', async () => {
    const workbook = await buildWorkbook({Scripts: table});
    expect((await readRefusal(workbook.subarray(0, 500))).code).toBe('import_unreadable');
  });

  test('refuses a ZIP archive that is no workbook', async () => {
    const archive = zipSync({'content.xml': strToU8('<document/>')});
    expect((await readRefusal(archive)).code).toBe('import_unreadable');
  });

  test('refuses a workbook that inflates past the limit', async () => {
    const workbook = await editWorksheet(xml => xml + ' '.repeat(26 * 1024 * 1024));
    expect((await readRefusal(workbook)).code).toBe('import_too_large');
  });

  test('refuses a workbook that declares too small a size', async () => {
    const workbook = await editWorksheet(xml => xml + ' '.repeat(1024 * 1024));
    // In a central directory record, the uncompressed size starts 22 bytes before the file name.
    workbook.writeUInt32LE(10_000, workbook.lastIndexOf('xl/worksheets/sheet1.xml') - 22);
    expect((await readRefusal(workbook)).code).toBe('import_unreadable');
  });

  test('refuses a sheet with a value in its last cell', async () => {
    const lastRow = '<row r="1048576"><c r="XFD1048576"><v>1</v></c></row>';
    const workbook = await editWorksheet(xml => xml.replace('</sheetData>', `${lastRow}$&`));
    expect((await readRefusal(workbook)).code).toBe('import_too_large');
  });

  test('reads a sheet whose last row has only a format', async () => {
    const lastRow = '<row r="1048576" ht="12.8" customHeight="true"/>';
    const workbook = await editWorksheet(xml => xml.replace('</sheetData>', `${lastRow}$&`));
    expect(await readCells(workbook)).toEqual(dataRows);
  });

  test('refuses a long shared string that fills many cells', async () => {
    const rows = Array(400).fill(['A', 'B', 'x'.repeat(30_000)]);
    const workbook = await buildWorkbook({Scripts: [header, ...rows]});
    expect((await readRefusal(workbook)).code).toBe('import_too_large');
  });
});
