import {defineRoute} from '../../http/route.ts';
import {todayQuerySchema} from '../stats/schemas.ts';
import {userIdSchema} from '../teams/schemas.ts';
import {getCoachingSummary, listGroupMembers} from './groups.ts';
import {getMemberDetail} from './memberDetail.ts';
import {
  coachingSummarySchema,
  groupPageSchema,
  groupQuerySchema,
  memberDetailSchema,
} from './schemas.ts';

export const coachingRoutes = [
  defineRoute({
    operationId: 'getCoachingSummary',
    summary: 'Count the members who shared this week, and those in each coaching group',
    method: 'get',
    path: '/team/coaching',
    access: 'subscribedMember',
    permission: 'viewTeamStats',
    query: todayQuerySchema,
    result: coachingSummarySchema,
    handle: ({dependencies, caller, query}) =>
      getCoachingSummary(dependencies.database, caller.team, query.timeZone),
  }),
  defineRoute({
    operationId: 'listGroupMembers',
    summary: 'List the members of a coaching group, newest first',
    method: 'get',
    path: '/team/coaching/members',
    access: 'subscribedMember',
    permission: 'viewTeamStats',
    query: groupQuerySchema,
    result: groupPageSchema,
    handle: ({dependencies, caller, query}) =>
      listGroupMembers(dependencies.database, caller.team, query),
  }),
  defineRoute({
    operationId: 'getMemberDetail',
    summary: "Get an active member's last four weeks, last activity and set-up",
    method: 'get',
    path: '/team/members/:userId',
    access: 'subscribedMember',
    permission: 'viewTeamStats',
    params: userIdSchema,
    query: todayQuerySchema,
    result: memberDetailSchema,
    handle: ({dependencies, caller, params, query}) =>
      getMemberDetail(dependencies.database, caller.team, params.userId, query.timeZone),
  }),
];
