import {defineRoute} from '../../http/route.ts';
import {inviteSchema, membershipSchema, newTeamSchema, teamSchema} from './schemas.ts';
import {createTeam, joinTeam} from './service.ts';

export const teamRoutes = [
  defineRoute({
    operationId: 'createTeam',
    summary: 'Create a team led by the caller',
    method: 'post',
    path: '/teams',
    access: 'subscribed',
    body: newTeamSchema,
    result: teamSchema,
    successStatus: 201,
    handle: ({dependencies, caller, body}) => createTeam(dependencies, caller.user.id, body.name),
  }),
  defineRoute({
    operationId: 'joinTeam',
    summary: 'Join a team',
    method: 'post',
    path: '/memberships',
    access: 'subscribed',
    body: inviteSchema,
    result: membershipSchema,
    successStatus: 201,
    handle: ({dependencies, caller, body}) => joinTeam(dependencies, caller.user.id, body.joinCode),
  }),
];
