import {and, desc, eq, sql, type SQL} from 'drizzle-orm';
import type {Database} from '../../db/client.ts';
import {users} from '../../db/schema/accounts.ts';
import {subscriptions} from '../../db/schema/subscriptions.ts';
import {memberships, type TeamRow} from '../../db/schema/teams.ts';
import {buildSearchKey} from '../../db/searchKey.ts';
import {filterByCursor, splitPage} from '../../http/cursor.ts';
import {isTeamOwner} from '../../permissions.ts';
import {getPicturePath} from '../media/pictures.ts';
import {
  evaluateSubscription,
  isCurrentSubscription,
  isSubscribed,
} from '../subscriptions/status.ts';
import {maskEmail} from './maskEmail.ts';
import {countMembers} from './members.ts';
import type {MemberPage, MemberQuery} from './schemas.ts';

const PAGE_SIZE = 50;

export function filterByName(search: string): SQL | undefined {
  const words = [...new Set(search.split(/\s+/).filter(Boolean))];
  const nameKey = buildSearchKey(sql`${users.displayName}`);
  return and(
    ...words.map(word => sql`strpos(${nameKey}, ${buildSearchKey(sql`${word}::text`)}) > 0`),
  );
}

/** The team's memberships that match `filter`, newest first. */
export async function selectMembers(
  database: Database,
  team: TeamRow,
  filter: SQL | undefined,
  cursor?: string,
): Promise<Pick<MemberPage, 'members' | 'nextCursor'>> {
  const sortColumns = {id: memberships.id, createdAt: memberships.joinedAt};
  const rows = await database
    .select({
      ...sortColumns,
      userId: users.id,
      displayName: users.displayName,
      email: users.email,
      photoKey: users.photoKey,
      role: memberships.role,
      status: memberships.status,
      subscription: subscriptions,
    })
    .from(memberships)
    .innerJoin(users, eq(users.id, memberships.userId))
    .leftJoin(subscriptions, isCurrentSubscription)
    .where(and(eq(memberships.teamId, team.id), filter, filterByCursor(sortColumns, cursor)))
    .orderBy(desc(memberships.joinedAt), desc(memberships.id))
    .limit(PAGE_SIZE + 1);

  const {page, nextCursor} = splitPage(rows, PAGE_SIZE);
  const now = new Date();
  return {
    members: page.map(({email, photoKey, subscription, ...row}) => ({
      ...row,
      joinedAt: row.createdAt,
      maskedEmail: email && maskEmail(email),
      photoPath: getPicturePath(photoKey),
      isOwner: isTeamOwner(team, row.userId),
      isSubscribed: isSubscribed(evaluateSubscription(subscription, team, now)),
    })),
    nextCursor,
  };
}

export async function listMembers(
  database: Database,
  team: TeamRow,
  {status, role, search, cursor}: MemberQuery,
): Promise<MemberPage> {
  const filter = and(
    eq(memberships.status, status),
    role && eq(memberships.role, role),
    filterByName(search),
  );
  return {
    ...(await selectMembers(database, team, filter, cursor)),
    activeCount: await countMembers(database, team.id, 'active'),
    removedCount: await countMembers(database, team.id, 'removed'),
  };
}
