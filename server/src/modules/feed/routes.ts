import {defineRoute} from '../../http/route.ts';
import {idParamsSchema} from '../../http/validation.ts';
import {deletePost} from './deletePosts.ts';
import {listPosts} from './listPosts.ts';
import {createPost, updatePost} from './savePost.ts';
import {
  newPostSchema,
  postListQuerySchema,
  postPageSchema,
  postSchema,
  postUpdateSchema,
} from './schemas.ts';
import {markPostSeen} from './views.ts';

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
      listPosts(dependencies.database, caller, query.cursor),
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
    operationId: 'updatePost',
    summary: "Change a post's text or attached item, or pin or unpin it",
    method: 'patch',
    path: '/posts/:id',
    access: 'subscribedMember',
    permission: 'publishPosts',
    params: idParamsSchema,
    body: postUpdateSchema,
    result: postSchema,
    handle: ({dependencies, caller, params, body}) =>
      updatePost(dependencies, caller, params.id, body),
  }),
  defineRoute({
    operationId: 'markPostSeen',
    summary: 'Record that the caller has seen this post and all before it',
    method: 'put',
    path: '/posts/:id/view',
    access: 'subscribedMember',
    params: idParamsSchema,
    handle: ({dependencies, caller, params}) =>
      markPostSeen(dependencies.database, caller, params.id),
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
