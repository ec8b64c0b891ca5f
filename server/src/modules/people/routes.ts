import {z} from 'zod';
import {defineRoute} from '../../http/route.ts';
import {idParamsSchema, idSchema} from '../../http/validation.ts';
import {listContacts} from '../contacts/listContacts.ts';
import {getContactRow} from '../contacts/queries.ts';
import {listUpcomingReminders} from '../contacts/reminders.ts';
import {
  contactChangeSchema,
  contactListQuerySchema,
  contactPageSchema,
  contactSchema,
  newContactSchema,
  reminderChangeSchema,
  reminderSchema,
} from '../contacts/schemas.ts';
import {csvFileSchema} from '../exports/schemas.ts';
import {changeDefaultFollowUpScript} from '../library/defaultFollowUp.ts';
import {getContactDetail} from './contactDetail.ts';
import {createContact, deleteContact, mergeContacts, updateContact} from './editContacts.ts';
import {exportContacts} from './exportContacts.ts';
import {
  contactDetailSchema,
  contactMergeSchema,
  timelinePageSchema,
  timelineQuerySchema,
} from './schemas.ts';
import {getTimeline} from './timeline.ts';

export const peopleRoutes = [
  defineRoute({
    operationId: 'listContacts',
    summary: "List the caller's contacts, most recently sent to first, or search them",
    method: 'get',
    path: '/contacts',
    access: 'subscribedMember',
    query: contactListQuerySchema,
    result: contactPageSchema,
    handle: ({dependencies, caller, query}) =>
      listContacts(dependencies.database, caller.user.id, query),
  }),
  defineRoute({
    operationId: 'createContact',
    summary: 'Add a contact without a share',
    method: 'post',
    path: '/contacts',
    access: 'subscribedMember',
    body: newContactSchema,
    result: contactSchema,
    successStatus: 201,
    handle: ({dependencies, caller, body}) =>
      createContact(dependencies.database, caller.user.id, body),
  }),
  defineRoute({
    operationId: 'exportContacts',
    summary: "Get all of the caller's contacts as a CSV file",
    method: 'get',
    path: '/contacts/export',
    access: 'subscribedMember',
    result: csvFileSchema,
    handle: ({dependencies, caller}) => exportContacts(dependencies.database, caller.user.id),
  }),
  defineRoute({
    operationId: 'getContact',
    summary: 'Get a contact with the first page of its timeline',
    method: 'get',
    path: '/contacts/:id',
    access: 'subscribedMember',
    params: idParamsSchema,
    result: contactDetailSchema,
    handle: ({dependencies, caller, params}) =>
      getContactDetail(dependencies.database, caller, params.id),
  }),
  defineRoute({
    operationId: 'getContactTimeline',
    summary: "Get a page of a contact's timeline",
    method: 'get',
    path: '/contacts/:id/timeline',
    access: 'subscribedMember',
    params: idParamsSchema,
    query: timelineQuerySchema,
    result: timelinePageSchema,
    async handle({dependencies: {database}, caller, params, query}) {
      await getContactRow(database, caller.user.id, params.id);
      return getTimeline(database, {...query, contactId: params.id, teamId: caller.team.id});
    },
  }),
  defineRoute({
    operationId: 'updateContact',
    summary:
      "Change a contact's details or reminder. A new name also replaces the one on its shares",
    method: 'patch',
    path: '/contacts/:id',
    access: 'subscribedMember',
    params: idParamsSchema,
    body: contactChangeSchema,
    result: contactDetailSchema,
    async handle({dependencies: {database}, caller, params, body}) {
      await updateContact(database, caller.user.id, params.id, body);
      return getContactDetail(database, caller, params.id);
    },
  }),
  defineRoute({
    operationId: 'setReminder',
    summary: "Set or remove a contact's reminder. Android's HTTP client cannot send PATCH",
    method: 'put',
    path: '/contacts/:id/reminder',
    access: 'subscribedMember',
    params: idParamsSchema,
    body: reminderChangeSchema,
    handle: ({dependencies, caller, params, body}) =>
      updateContact(dependencies.database, caller.user.id, params.id, body),
  }),
  defineRoute({
    operationId: 'deleteContact',
    summary: 'Delete a contact and erase its name from its shares',
    method: 'delete',
    path: '/contacts/:id',
    access: 'subscribedMember',
    params: idParamsSchema,
    handle: ({dependencies, caller, params}) =>
      deleteContact(dependencies.database, caller.user.id, params.id),
  }),
  defineRoute({
    operationId: 'mergeContacts',
    summary: 'Merge a duplicate into this contact',
    method: 'post',
    path: '/contacts/:id/merge',
    access: 'subscribedMember',
    params: idParamsSchema,
    body: contactMergeSchema,
    result: contactDetailSchema,
    async handle({dependencies: {database}, caller, params, body}) {
      const ids = {sourceId: body.sourceContactId, targetId: params.id};
      await mergeContacts(database, caller.user.id, ids);
      return getContactDetail(database, caller, params.id);
    },
  }),
  defineRoute({
    operationId: 'listReminders',
    summary: "List the caller's upcoming reminders, earliest first",
    method: 'get',
    path: '/reminders',
    access: 'subscribedMember',
    result: z.object({reminders: z.array(reminderSchema)}),
    handle: async ({dependencies, caller}) => ({
      reminders: await listUpcomingReminders(dependencies.database, caller.user.id),
    }),
  }),
  defineRoute({
    operationId: 'setDefaultFollowUpScript',
    summary: 'Choose the follow-up script for the items that have none of their own',
    method: 'put',
    path: '/team/follow-up-script',
    access: 'subscribedMember',
    permission: 'editLibrary',
    body: z.object({itemId: idSchema.nullable()}),
    handle: ({dependencies, caller, body}) =>
      changeDefaultFollowUpScript(dependencies, caller, body.itemId),
  }),
];
