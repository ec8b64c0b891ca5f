import {defineRoute} from '../../http/route.ts';
import {exportLibrary} from './library.ts';
import {csvFileSchema, statsExportQuerySchema} from './schemas.ts';
import {exportTeamStats} from './teamStats.ts';

export const exportRoutes = [
  defineRoute({
    operationId: 'exportLibrary',
    summary: "Get the library's text as a CSV file that can be imported",
    method: 'get',
    path: '/library/export',
    access: 'subscribedMember',
    permission: 'editLibrary',
    result: csvFileSchema,
    handle: ({dependencies, caller}) => exportLibrary(dependencies.database, caller.team.id),
  }),
  defineRoute({
    operationId: 'exportTeamStats',
    summary: "Get a week's counts per member or rates per item as a CSV file",
    method: 'get',
    path: '/stats/team/export',
    access: 'subscribedMember',
    permission: 'viewTeamStats',
    query: statsExportQuerySchema,
    result: csvFileSchema,
    handle: ({dependencies, caller, query}) =>
      exportTeamStats(dependencies.database, caller.team.id, query),
  }),
];
