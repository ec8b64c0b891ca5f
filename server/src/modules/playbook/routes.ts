import {z} from 'zod';
import {defineRoute} from '../../http/route.ts';
import {idParamsSchema} from '../../http/validation.ts';
import {itemSchema} from '../library/schemas.ts';
import {setTeamOnly} from '../library/teamOnly.ts';

export const playbookRoutes = [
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
