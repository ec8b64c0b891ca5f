import {defineRoute} from '../../http/route.ts';
import {idParamsSchema} from '../../http/validation.ts';
import {deleteTeamButton, saveTeamButton} from './buttons.ts';
import {buttonInputSchema, buttonSchema, teamPageSchema, teamPageUpdateSchema} from './schemas.ts';
import {editTeamPage, getTeamPage} from './service.ts';

export const teamPageRoutes = [
  defineRoute({
    operationId: 'getTeamPage',
    summary: "Get the color, logo and buttons of the team's recipient pages",
    method: 'get',
    path: '/team/page',
    access: 'subscribedMember',
    result: teamPageSchema,
    handle: ({dependencies, caller}) => getTeamPage(dependencies.database, caller.team.id),
  }),
  defineRoute({
    operationId: 'updateTeamPage',
    summary: 'Set the color of the recipient pages, or whether they offer "I\'m interested"',
    method: 'patch',
    path: '/team/page',
    access: 'subscribedMember',
    permission: 'editLibrary',
    body: teamPageUpdateSchema,
    result: teamPageSchema,
    handle: ({dependencies, caller, body}) =>
      editTeamPage(dependencies.database, caller, async () => body),
  }),
  defineRoute({
    operationId: 'createTeamButton',
    summary: 'Add a button to the page of every item that does not choose its own',
    method: 'post',
    path: '/team/buttons',
    access: 'subscribedMember',
    permission: 'editLibrary',
    body: buttonInputSchema,
    result: buttonSchema,
    successStatus: 201,
    handle: ({dependencies, caller, body}) =>
      saveTeamButton(dependencies.database, caller, body, {canAdd: true}),
  }),
  defineRoute({
    operationId: 'updateTeamButton',
    summary: "Replace a button's labels and link",
    method: 'put',
    path: '/team/buttons/:id',
    access: 'subscribedMember',
    permission: 'editLibrary',
    params: idParamsSchema,
    body: buttonInputSchema,
    result: buttonSchema,
    handle: ({dependencies, caller, params, body}) =>
      saveTeamButton(dependencies.database, caller, {...body, id: params.id}, {canAdd: false}),
  }),
  defineRoute({
    operationId: 'deleteTeamButton',
    summary: "Delete one of the team's buttons",
    method: 'delete',
    path: '/team/buttons/:id',
    access: 'subscribedMember',
    permission: 'editLibrary',
    params: idParamsSchema,
    handle: ({dependencies, caller, params}) =>
      deleteTeamButton(dependencies.database, caller, params.id),
  }),
];
