import {defineRoute} from '../../http/route.ts';
import {createShare} from './createShare.ts';
import {listShares} from './queries.ts';
import {newShareSchema, shareListQuerySchema, sharePageSchema, shareSchema} from './schemas.ts';

export const shareRoutes = [
  defineRoute({
    operationId: 'createShare',
    summary: 'Create a tracked link and the text to send',
    method: 'post',
    path: '/shares',
    access: 'subscribedMember',
    body: newShareSchema,
    result: shareSchema,
    successStatus: 201,
    handle: ({dependencies, caller, body}) => createShare(dependencies, caller, body),
  }),
  defineRoute({
    operationId: 'listShares',
    summary: "List the caller's shares, newest first",
    method: 'get',
    path: '/shares',
    access: 'subscribedMember',
    query: shareListQuerySchema,
    result: sharePageSchema,
    handle: ({dependencies, caller, query}) => listShares(dependencies, caller.user.id, query),
  }),
];
