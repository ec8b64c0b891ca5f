import {eq, gte, ne, sql} from 'drizzle-orm';
import type {Database} from '../../db/client.ts';
import {getOnlyRow} from '../../db/rows.ts';
import {feedViews} from '../../db/schema/posts.ts';
import {memberships} from '../../db/schema/teams.ts';
import type {MemberCaller} from '../../http/caller.ts';
import {countWhere} from '../stats/activityCounts.ts';
import {filterByStatus} from '../teams/members.ts';
import {getPost} from './queries.ts';
import type {Post} from './schemas.ts';

/** Posts up to this time are not new to the caller. Those from before they joined never are. */
export async function getSeenUntil(database: Database, {membership}: MemberCaller): Promise<Date> {
  const [view] = await database
    .select({seenUntil: feedViews.seenUntil})
    .from(feedViews)
    .where(eq(feedViews.membershipId, membership.id));
  return view && view.seenUntil > membership.joinedAt ? view.seenUntil : membership.joinedAt;
}

/** Marks the post, and all before it, as seen by the caller. */
export async function markPostSeen(
  database: Database,
  {membership, team}: MemberCaller,
  postId: string,
): Promise<void> {
  const {createdAt} = await getPost(database, team.id, postId);
  await database
    .insert(feedViews)
    .values({membershipId: membership.id, seenUntil: createdAt})
    .onConflictDoUpdate({
      target: feedViews.membershipId,
      set: {seenUntil: sql`greatest(${feedViews.seenUntil}, ${createdAt})`},
    });
}

/** Counts, in one pass over the team, the active members besides its author who saw each post. */
export async function countViewers(
  database: Database,
  teamId: string,
  posts: Post[],
): Promise<Record<string, number>> {
  if (posts.length === 0) {
    return {};
  }
  const countColumns = posts.map(({id, authorId, createdAt}) => {
    const isViewer = sql`${gte(feedViews.seenUntil, createdAt)} and ${ne(memberships.userId, authorId)}`;
    return [id, countWhere(isViewer)] as const;
  });
  return getOnlyRow(
    await database
      .select(Object.fromEntries(countColumns))
      .from(memberships)
      .innerJoin(feedViews, eq(feedViews.membershipId, memberships.id))
      .where(filterByStatus(teamId, 'active')),
  );
}
