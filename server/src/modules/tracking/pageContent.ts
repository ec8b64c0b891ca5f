import {and, eq, not, sql, type SQL} from 'drizzle-orm';
import type {SelectResultFields} from 'drizzle-orm/query-builders/select.types';
import type {Chat} from '../../chatLinks.ts';
import type {Database} from '../../db/client.ts';
import {filterByTextArray} from '../../db/columns.ts';
import {definePreparedQuery} from '../../db/definePreparedQuery.ts';
import {users} from '../../db/schema/accounts.ts';
import {items, versions} from '../../db/schema/library.ts';
import {memberFieldValues} from '../../db/schema/memberFields.ts';
import {isSharedItem, shares} from '../../db/schema/shares.ts';
import {teamPages, type StoredButton} from '../../db/schema/teamPages.ts';
import {isActiveMembership, memberships, teams} from '../../db/schema/teams.ts';
import type {Language} from '../../languages.ts';
import type {TeamColorName} from '../../teamColors.ts';
import {isSharedVersion, shareBody, shareLanguage} from '../shares/shareBody.ts';
import {viewColumns} from './views/index.ts';

const itemColumns = {
  id: items.id,
  type: items.type,
  updatedAt: items.updatedAt,
  title: items.title,
  recipientTitle: items.recipientTitle,
  ...viewColumns,
};

export type PageItem = SelectResultFields<typeof itemColumns>;

/** What a recipient may see of an item, its team and its sender. */
export interface PageContent {
  item: PageItem;
  body: string | null;
  language: Language | null;
  buttons: StoredButton[] | null;
  teamName: string | null;
  color: TeamColorName | null;
  logoKey: string | null;
  isInterestEnabled: boolean | null;
  /** Null before the sender has chosen a name, and once their account is deleted. */
  senderName: string | null;
  senderDeletedAt: Date | null;
  isSenderSuspended: boolean | null;
  photoKey: string | null;
  contactMethod: Chat | null;
  memberFieldValues: Record<string, string> | null;
}

/** What a share's link shows. `item` is null once it is deleted or team only. */
export interface LinkPage extends Omit<PageContent, 'item'> {
  item: PageItem | null;
  recipientName: string | null;
}

export function hasItem<Page extends LinkPage>(page: Page): page is Page & PageContent {
  return page.item !== null;
}

const language: SQL<Language | null> = sql`coalesce(${shareLanguage}, ${teams.language})`;
const buttons: SQL<StoredButton[] | null> = sql`coalesce(${items.buttons}, ${teamPages.buttons})`;

const contentColumns = {
  item: itemColumns,
  language,
  buttons,
  teamName: teams.name,
  color: teamPages.color,
  logoKey: teamPages.logoKey,
  isInterestEnabled: teamPages.isInterestEnabled,
  senderName: users.displayName,
  senderDeletedAt: users.deletedAt,
  isSenderSuspended: users.isSuspended,
  photoKey: users.photoKey,
  contactMethod: users.contactMethod,
  memberFieldValues: memberFieldValues.valuesByKey,
};

const isSenderValues = and(
  eq(memberFieldValues.userId, users.id),
  eq(memberFieldValues.teamId, teams.id),
);

const getLinkPagesQuery = definePreparedQuery(database =>
  database
    .select({
      ...contentColumns,
      slug: shares.slug,
      recipientName: shares.recipientName,
      body: shareBody,
    })
    .from(shares)
    .innerJoin(users, eq(users.id, shares.userId))
    .leftJoin(teams, eq(teams.id, shares.teamId))
    .leftJoin(teamPages, eq(teamPages.teamId, shares.teamId))
    .leftJoin(memberFieldValues, isSenderValues)
    .leftJoin(items, and(isSharedItem, not(items.isTeamOnly)))
    .leftJoin(versions, isSharedVersion)
    .where(filterByTextArray(shares.slug, 'slugs'))
    .prepare('find_link_pages'),
);

/** Returns the page of each known slug. */
export async function findLinkPages(
  database: Database,
  slugs: string[],
): Promise<Map<string, LinkPage>> {
  const rows = await getLinkPagesQuery(database).execute({slugs});
  return new Map(rows.map(row => [row.slug, row]));
}

/**
 * A published item as `senderId` would send it, with its first version if `versionId` is not one
 * of its own. A team-only item needs a sender.
 */
export async function findPageContent(
  database: Database,
  itemId: string,
  {senderId, versionId}: {senderId?: string; versionId?: string} = {},
): Promise<(PageContent & {senderId: string | null}) | undefined> {
  const isSender = senderId ? eq(memberships.userId, senderId) : sql`false`;
  const isVersion = versionId ? eq(versions.id, versionId) : sql`false`;
  const [row] = await database
    .select({...contentColumns, senderId: users.id, body: shareBody})
    .from(items)
    .innerJoin(teams, eq(teams.id, items.teamId))
    .leftJoin(teamPages, eq(teamPages.teamId, teams.id))
    .leftJoin(memberships, and(eq(memberships.teamId, teams.id), isSender, isActiveMembership))
    .leftJoin(users, eq(users.id, memberships.userId))
    .leftJoin(memberFieldValues, isSenderValues)
    .leftJoin(versions, and(eq(versions.itemId, items.id), isVersion))
    .where(
      and(
        eq(items.id, itemId),
        eq(items.status, 'published'),
        senderId ? undefined : not(items.isTeamOnly),
      ),
    );
  return row;
}
