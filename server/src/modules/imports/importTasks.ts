// The entry point of the import process, which `importProcess.ts` starts.
import {setPriority} from 'node:os';
import {ApiError} from '../../http/ApiError.ts';
import {measureAddition, type LibraryUsage} from '../library/capacity.ts';
import type {FieldDefinition} from '../memberFields/templates.ts';
import {createUnreadableFileError} from './errors.ts';
import {planImport, type ImportPlan} from './planImport.ts';
import {readImportFile} from './readImportFile.ts';
import {importPreviewSchema, type ImportQuery} from './schemas.ts';

const UNKNOWN_COLUMNS_MESSAGE =
  'We can\'t tell which column is which. Choose the columns, or start with a row that names them "category", "title" and "message".';

export interface ImportInput {
  bytes: Buffer;
  query: ImportQuery;
  libraryJson: Buffer;
  fields: FieldDefinition[];
}

/** Returns the reply as JSON, so that the server neither builds nor serializes its objects. */
async function buildPreview(input: ImportInput): Promise<{json: Buffer; addition: LibraryUsage}> {
  const {rows, mapping, skippedSheetNames} = await readImportFile(input.bytes, input.query);
  const plan = planImport(rows, JSON.parse(input.libraryJson.toString()), input.fields);
  if (mapping.needsConfirmation) {
    // For an app that has no step for the mapping.
    plan.validationErrors.push({sheetName: null, rowNumber: 1, message: UNKNOWN_COLUMNS_MESSAGE});
  }
  const preview = importPreviewSchema.parse({...plan, mapping, skippedSheetNames});
  const newItems = plan.items.filter(item => item.status === 'new');
  const newVersions = plan.items.flatMap(item => item.versions.filter(version => version.isNew));
  return {
    json: Buffer.from(JSON.stringify(preview)),
    addition: measureAddition(plan.newCategoryNames.length, newItems, newVersions),
  };
}

async function buildPlan(input: ImportInput): Promise<ImportPlan> {
  const {rows, mapping} = await readImportFile(input.bytes, input.query);
  if (mapping.needsConfirmation) {
    throw createUnreadableFileError(
      UNKNOWN_COLUMNS_MESSAGE,
      'query.columns names no message column',
    );
  }
  const plan = planImport(rows, JSON.parse(input.libraryJson.toString()), input.fields);
  const items = plan.items.filter(item => item.status !== 'existing');
  return {...plan, items, validationErrors: []};
}

const tasks = {buildPreview, buildPlan};

export type ImportTasks = typeof tasks;

setPriority(10);

process.on('message', async ({name, input}: {name: keyof ImportTasks; input: ImportInput}) => {
  try {
    process.send?.({result: await tasks[name](input)});
  } catch (error) {
    process.send?.(error instanceof ApiError ? {problem: error.problem} : {error});
  }
});
