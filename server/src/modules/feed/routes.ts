import {defineRoute} from '../../http/route.ts';
import {idParamsSchema} from '../../http/validation.ts';
import {newPostSchema, postListQuerySchema, postPageSchema, postSchema} from './schemas.ts';
import {createPost, deletePost, listPosts} from './service.ts';

export const feedRoutes = [
  defineRoute({
    operationId: 'listPosts',
    summary: "List the team's posts, newest first",
    method: 'get',
    path: '/posts',
    access: 'subscribedMember',
    query: postListQuerySchema,
    result: postPageSchema,
    handle: ({dependencies, caller, query}) =>
      listPosts(dependencies.database, caller.team.id, query.cursor),
  }),
  defineRoute({
    operationId: 'createPost',
    summary: "Post text, a voice note or both to the team's feed",
    method: 'post',
    path: '/posts',
    access: 'subscribedMember',
    permission: 'publishPosts',
    body: newPostSchema,
    result: postSchema,
    successStatus: 201,
    handle: ({dependencies, caller, body}) => createPost(dependencies, caller, body),
  }),
  defineRoute({
    operationId: 'deletePost',
    summary: 'Delete a post and its voice note',
    method: 'delete',
    path: '/posts/:id',
    access: 'subscribedMember',
    permission: 'publishPosts',
    params: idParamsSchema,
    handle: ({dependencies, caller, params}) => deletePost(dependencies, caller, params.id),
  }),
];
