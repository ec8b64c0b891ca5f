import {defineRoute} from '../../http/route.ts';
import {reportSchema} from './schemas.ts';
import {reportItem, reportPost} from './service.ts';

export const reportRoutes = [
  defineRoute({
    operationId: 'createReport',
    summary: "Report one of the team's items or posts to the operator",
    method: 'post',
    path: '/reports',
    access: 'subscribedMember',
    body: reportSchema,
    handle: ({dependencies, caller, body}) =>
      (body.kind === 'item' ? reportItem : reportPost)(dependencies, caller, body),
  }),
];
