import {defineRoute} from '../../http/route.ts';
import {idParamsSchema} from '../../http/validation.ts';
import {createMemberField, deleteMemberField, renameMemberField} from './fields.ts';
import {
  memberFieldSchema,
  memberFieldUpdateSchema,
  memberFieldValueSchema,
  newMemberFieldSchema,
} from './schemas.ts';
import {setMemberFieldValue} from './values.ts';

export const memberFieldRoutes = [
  defineRoute({
    operationId: 'createMemberField',
    summary: 'Add a link or a text that each member fills in. `GET /me` lists them',
    method: 'post',
    path: '/team/member-fields',
    access: 'subscribedMember',
    permission: 'editLibrary',
    body: newMemberFieldSchema,
    result: memberFieldSchema,
    successStatus: 201,
    handle: ({dependencies, caller, body}) => createMemberField(dependencies, caller, body),
  }),
  defineRoute({
    operationId: 'renameMemberField',
    summary: 'Rename a member field. Its placeholder stays the same',
    method: 'patch',
    path: '/team/member-fields/:id',
    access: 'subscribedMember',
    permission: 'editLibrary',
    params: idParamsSchema,
    body: memberFieldUpdateSchema,
    result: memberFieldSchema,
    handle: ({dependencies, caller, params, body}) =>
      renameMemberField(dependencies, caller, params.id, body.name),
  }),
  defineRoute({
    operationId: 'deleteMemberField',
    summary: 'Delete a member field with its values, or 409 naming where it is used',
    method: 'delete',
    path: '/team/member-fields/:id',
    access: 'subscribedMember',
    permission: 'editLibrary',
    params: idParamsSchema,
    handle: ({dependencies, caller, params}) => deleteMemberField(dependencies, caller, params.id),
  }),
  defineRoute({
    operationId: 'setMemberFieldValue',
    summary: "Set or clear the caller's value of a member field",
    method: 'put',
    path: '/me/member-fields/:id',
    access: 'subscribedMember',
    params: idParamsSchema,
    body: memberFieldValueSchema,
    result: memberFieldSchema,
    handle: ({dependencies, caller, params, body}) =>
      setMemberFieldValue(dependencies, caller, params.id, body.value),
  }),
];
