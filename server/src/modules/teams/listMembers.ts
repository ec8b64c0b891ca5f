import {and, desc, eq, sql, type SQL} from 'drizzle-orm';
import type {Database} from '../../db/client.ts';
import {users} from '../../db/schema/accounts.ts';
import {subscriptions} from '../../db/schema/subscriptions.ts';
import {memberships, type TeamRow} from '../../db/schema/teams.ts';
import {buildSearchKey} from '../../db/searchKey.ts';
import {filterByCursor, splitPage} from '../../http/cursor.ts';
import {
  evaluateSubscription,
  isCurrentSubscription,
  isSubscribed,
} from '../subscriptions/status.ts';
import {countMembers, filterByStatus} from './members.ts';
import type {MemberPage, MemberQuery} from './schemas.ts';

const PAGE_SIZE = 50;

function filterByName(search: string): SQL | undefined {
  const words = [...new Set(search.split(/\s+/).filter(Boolean))];
  const nameKey = buildSearchKey(sql`${users.displayName}`);
  return and(
    ...words.map(word => sql`strpos(${nameKey}, ${buildSearchKey(sql`${word}::text`)}) > 0`),
  );
}

/** Lists the newest members first. */
export async function listMembers(
  database: Database,
  team: TeamRow,
  {status, search, cursor}: MemberQuery,
): Promise<MemberPage> {
  const sortColumns = {id: memberships.id, createdAt: memberships.joinedAt};
  const rows = await database
    .select({
      ...sortColumns,
      userId: users.id,
      displayName: users.displayName,
      role: memberships.role,
      subscription: subscriptions,
    })
    .from(memberships)
    .innerJoin(users, eq(users.id, memberships.userId))
    .leftJoin(subscriptions, isCurrentSubscription)
    .where(
      and(
        filterByStatus(team.id, status),
        filterByName(search),
        filterByCursor(sortColumns, cursor),
      ),
    )
    .orderBy(desc(memberships.joinedAt), desc(memberships.id))
    .limit(PAGE_SIZE + 1);

  const {page, nextCursor} = splitPage(rows, PAGE_SIZE);
  const now = new Date();
  return {
    members: page.map(row => ({
      ...row,
      status,
      joinedAt: row.createdAt,
      isSubscribed: isSubscribed(evaluateSubscription(row.subscription, team, now)),
    })),
    nextCursor,
    activeCount: await countMembers(database, team.id, 'active'),
    removedCount: await countMembers(database, team.id, 'removed'),
  };
}
