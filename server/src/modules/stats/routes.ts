import {defineRoute} from '../../http/route.ts';
import {idParamsSchema} from '../../http/validation.ts';
import {getMemberStatsPage} from './memberStats.ts';
import {getItemRetention, itemRetentionSchema} from './retention.ts';
import {
  itemResultsSchema,
  memberStatsPageSchema,
  memberStatsQuerySchema,
  teamStatsQuerySchema,
  teamStatsSchema,
  todayQuerySchema,
  todayStatsSchema,
  weekQuerySchema,
  weekStatsSchema,
} from './schemas.ts';
import {getTeamStats} from './team.ts';
import {getTeamWeek} from './teamPeriod.ts';
import {getTodayStats} from './today.ts';
import {getItemResults} from './versionResults.ts';
import {getWeekStats} from './week.ts';

export const statsRoutes = [
  defineRoute({
    operationId: 'getTodayStats',
    summary: "Count the caller's activities today, with the daily goals and the streak",
    method: 'get',
    path: '/stats/today',
    access: 'subscribedMember',
    query: todayQuerySchema,
    result: todayStatsSchema,
    handle: ({dependencies, caller, query}) =>
      getTodayStats(dependencies.database, caller, query.timeZone),
  }),
  defineRoute({
    operationId: 'getWeekStats',
    summary: "Compare the caller's activities in a week with the week before",
    method: 'get',
    path: '/stats/week',
    access: 'subscribedMember',
    query: weekQuerySchema,
    result: weekStatsSchema,
    handle: ({dependencies, caller, query}) => getWeekStats(dependencies.database, caller, query),
  }),
  defineRoute({
    operationId: 'getTeamStats',
    summary: "Get the team's totals in a week, with counts per member and rates per item",
    method: 'get',
    path: '/stats/team',
    access: 'subscribedMember',
    permission: 'viewTeamStats',
    query: teamStatsQuerySchema,
    result: teamStatsSchema,
    handle: ({dependencies, caller, query}) =>
      getTeamStats(dependencies.database, caller.team.id, query),
  }),
  defineRoute({
    operationId: 'listMemberStats',
    summary: "Sort, search and page a week's counts per member",
    method: 'get',
    path: '/stats/team/members',
    access: 'subscribedMember',
    permission: 'viewTeamStats',
    query: memberStatsQuerySchema,
    result: memberStatsPageSchema,
    handle: ({dependencies, caller, query}) =>
      getMemberStatsPage(dependencies.database, caller.team.id, query),
  }),
  defineRoute({
    operationId: 'getItemRetention',
    summary: "Count how far the recipients of a week's shares got in a video or PDF",
    method: 'get',
    path: '/stats/team/items/:id',
    access: 'subscribedMember',
    permission: 'viewTeamStats',
    params: idParamsSchema,
    query: weekQuerySchema,
    result: itemRetentionSchema,
    handle: ({dependencies, caller, params, query}) =>
      getItemRetention(dependencies.database, getTeamWeek(caller.team.id, query), params.id),
  }),
  defineRoute({
    operationId: 'getItemResults',
    summary: "Count each version's shares, opens and conversions across the team",
    method: 'get',
    path: '/items/:id/results',
    access: 'subscribedMember',
    params: idParamsSchema,
    result: itemResultsSchema,
    handle: ({dependencies, caller, params}) =>
      getItemResults(dependencies.database, caller, params.id),
  }),
];
