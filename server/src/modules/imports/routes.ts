import express from 'express';
import {defineRoute} from '../../http/route.ts';
import {limits} from '../../limits.ts';
import {importBodySchema, importPreviewSchema, importResultSchema} from './schemas.ts';
import {addStarterLibrary, importFile, previewImport} from './service.ts';

/** The bytes decide the format, because phones report unreliable content types for CSV files. */
const bodyParser = {
  contentType: 'application/octet-stream',
  middleware: express.raw({type: () => true, limit: limits.importBytes}),
};

export const importRoutes = [
  defineRoute({
    operationId: 'previewImport',
    summary: 'List what a spreadsheet would add, what exists already and the problem in each row',
    method: 'post',
    path: '/library/imports/preview',
    access: 'subscribedMember',
    permission: 'editLibrary',
    body: importBodySchema,
    bodyParser,
    result: importPreviewSchema,
    handle: ({dependencies, caller, body}) =>
      previewImport(dependencies.database, caller.team.id, body),
  }),
  defineRoute({
    operationId: 'importFile',
    summary: "Add a spreadsheet's valid rows. Repeating the request adds nothing",
    method: 'post',
    path: '/library/imports',
    access: 'subscribedMember',
    permission: 'editLibrary',
    body: importBodySchema,
    bodyParser,
    result: importResultSchema,
    handle: ({dependencies, caller, body}) => importFile(dependencies, caller.membership, body),
  }),
  defineRoute({
    operationId: 'addStarterLibrary',
    summary: 'Add five categories of ready-made scripts. Repeating the request adds nothing',
    method: 'post',
    path: '/library/starter',
    access: 'subscribedMember',
    permission: 'editLibrary',
    result: importResultSchema,
    handle: ({dependencies, caller}) => addStarterLibrary(dependencies, caller.membership),
  }),
];
