import {and, desc, eq, gt, gte, isNull, ne, or, sql} from 'drizzle-orm';
import type {Database} from '../../db/client.ts';
import {users} from '../../db/schema/accounts.ts';
import {deviceTokens} from '../../db/schema/notifications.ts';
import {feedViews, posts, type PostRow} from '../../db/schema/posts.ts';
import type {Dependencies} from '../../dependencies.ts';
import type {MemberCaller} from '../../http/caller.ts';
import type {PostMessage} from './schemas.ts';

const MAX_MESSAGE_COUNT = 5;

type PostSubject = Pick<PostRow, 'id' | 'authorId' | 'text'> & {authorName: string | null};

function composePostMessage({id, authorId, authorName, text}: PostSubject): PostMessage {
  return {
    id: `post_${id}`,
    postId: id,
    authorId,
    title: `${authorName ?? 'Your leader'} posted`,
    body: text ?? 'Listen to the voice note.',
  };
}

/** Sends one message for the whole team. A failure is logged and never fails the post. */
export function sendPostMessage(
  {logger, pushSender}: Dependencies,
  teamId: string,
  post: PostSubject,
): void {
  pushSender
    .sendPostMessage(teamId, composePostMessage(post))
    .catch(error => logger.error({error}, 'Push failed'));
}

/**
 * The caller's unseen posts of the last 24 hours since their device registered, oldest first. They
 * are derived from the posts, so that posting writes no row for each member.
 */
export async function listPostMessages(
  database: Database,
  {user, membership, sessionId}: MemberCaller,
): Promise<PostMessage[]> {
  if (membership.arePostsMuted) {
    return [];
  }
  const rows = await database
    .select({
      id: posts.id,
      authorId: posts.authorId,
      text: posts.text,
      authorName: users.displayName,
    })
    .from(posts)
    .innerJoin(users, eq(users.id, posts.authorId))
    .innerJoin(deviceTokens, eq(deviceTokens.sessionId, sessionId))
    .leftJoin(feedViews, eq(feedViews.membershipId, membership.id))
    .where(
      and(
        eq(posts.teamId, membership.teamId),
        ne(posts.authorId, user.id),
        gt(posts.createdAt, sql`now() - interval '1 day'`),
        gte(posts.createdAt, deviceTokens.createdAt),
        gte(posts.createdAt, membership.joinedAt),
        or(isNull(feedViews.seenUntil), gt(posts.createdAt, feedViews.seenUntil)),
      ),
    )
    .orderBy(desc(posts.createdAt))
    .limit(MAX_MESSAGE_COUNT);
  return rows.toReversed().map(composePostMessage);
}
