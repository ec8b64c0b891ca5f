import express from 'express';
import {defineRoute} from '../../http/route.ts';
import {limits} from '../../limits.ts';
import {
  importBodySchema,
  importPreviewSchema,
  importQuerySchema,
  importResultSchema,
  starterQuerySchema,
} from './schemas.ts';
import {importFile, previewImport} from './service.ts';
import {addStarterLibrary} from './starterLibrary.ts';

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
    query: importQuerySchema,
    body: importBodySchema,
    bodyParser,
    result: importPreviewSchema,
    async handle({dependencies, caller, body, query, response}) {
      response.type('json').end(await previewImport(dependencies.database, caller, body, query));
      return undefined;
    },
  }),
  defineRoute({
    operationId: 'importFile',
    summary: "Add a spreadsheet's valid items. Repeating the request adds nothing",
    method: 'post',
    path: '/library/imports',
    access: 'subscribedMember',
    permission: 'editLibrary',
    query: importQuerySchema,
    body: importBodySchema,
    bodyParser,
    result: importResultSchema,
    handle: ({dependencies, caller, body, query}) => importFile(dependencies, caller, body, query),
  }),
  defineRoute({
    operationId: 'addStarterLibrary',
    summary: 'Add five categories of ready-made scripts. Repeating the request adds nothing',
    method: 'post',
    path: '/library/starter',
    access: 'subscribedMember',
    permission: 'editLibrary',
    query: starterQuerySchema,
    result: importResultSchema,
    handle: ({dependencies, caller, query}) =>
      addStarterLibrary(dependencies, caller, query.language),
  }),
];
