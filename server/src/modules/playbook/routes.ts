import {z} from 'zod';
import {defineRoute} from '../../http/route.ts';
import {idParamsSchema} from '../../http/validation.ts';
import {itemSchema} from '../library/schemas.ts';
import {setTeamOnly} from '../library/teamOnly.ts';
import {getPlaybook, saveProgress} from './checklist.ts';
import {setPlaybookItems} from './playbookItems.ts';
import {playbookItemsSchema, playbookSchema, progressUpdateSchema} from './schemas.ts';

export const playbookRoutes = [
  defineRoute({
    operationId: 'getPlaybook',
    summary: 'Get the "Start here" checklist with the progress of the caller',
    method: 'get',
    path: '/playbook',
    access: 'subscribedMember',
    result: playbookSchema,
    handle: ({dependencies, caller}) => getPlaybook(dependencies.database, caller),
  }),
  defineRoute({
    operationId: 'setPlaybookItems',
    summary: 'Choose and order the items of "Start here"',
    method: 'put',
    path: '/playbook',
    access: 'subscribedMember',
    permission: 'editLibrary',
    body: playbookItemsSchema,
    handle: ({dependencies, caller, body}) => setPlaybookItems(dependencies, caller, body.itemIds),
  }),
  defineRoute({
    operationId: 'savePlaybookProgress',
    summary: "Record one of the caller's steps, or hide the checklist from Home",
    method: 'patch',
    path: '/playbook/progress',
    access: 'subscribedMember',
    body: progressUpdateSchema,
    handle: ({dependencies, caller, body}) =>
      saveProgress(dependencies.database, caller.membership, body),
  }),
  defineRoute({
    operationId: 'setTeamOnly',
    summary: 'Keep an item inside the team, which also hides it from sent links, or undo that',
    method: 'put',
    path: '/items/:id/team-only',
    access: 'subscribedMember',
    permission: 'editLibrary',
    params: idParamsSchema,
    body: z.object({isTeamOnly: z.boolean()}),
    result: itemSchema,
    handle: ({dependencies, caller, params, body}) =>
      setTeamOnly(
        dependencies,
        {teamId: caller.team.id, userId: caller.user.id},
        params.id,
        body.isTeamOnly,
      ),
  }),
];
