import {and, eq, not, sql} from 'drizzle-orm';
import type {Database} from '../../db/client.ts';
import {filterByTextArray} from '../../db/columns.ts';
import {definePreparedQuery} from '../../db/definePreparedQuery.ts';
import {users} from '../../db/schema/accounts.ts';
import {items, versions, type ItemType} from '../../db/schema/library.ts';
import {isSharedItem, shares} from '../../db/schema/shares.ts';
import {isActiveMembership, memberships, teams} from '../../db/schema/teams.ts';
import type {Dependencies} from '../../dependencies.ts';
import {firstVersionBody, isSharedVersion, shareBody} from '../shares/shareBody.ts';
import {viewColumns, type ViewItem} from './views/index.ts';

/** What a recipient may see of an item and its sender. */
export interface PageContent extends ViewItem {
  senderName: string | null;
  teamName: string | null;
  itemId: string;
  itemType: ItemType;
  itemUpdatedAt: Date;
  title: string;
  body: string | null;
}

/** What a share's link shows. `content` is null once the item is deleted or team only. */
export interface LinkPage {
  recipientName: string | null;
  content: PageContent | null;
}

const itemColumns = {
  itemId: items.id,
  itemType: items.type,
  itemUpdatedAt: items.updatedAt,
  title: items.title,
  recipientTitle: items.recipientTitle,
  ...viewColumns,
};

const contentColumns = {item: itemColumns, senderName: users.displayName, teamName: teams.name};

type SenderFields = 'senderName' | 'teamName' | 'body';
type SelectedItem = Omit<PageContent, SenderFields> & {recipientTitle: string | null};

function buildPageContent(
  item: SelectedItem,
  {senderName, teamName, body}: Pick<PageContent, SenderFields>,
): PageContent {
  return Object.assign(item, {
    title: item.recipientTitle ?? item.title,
    senderName,
    teamName,
    body,
  });
}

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
  return new Map(
    rows.map(row => [
      row.slug,
      {recipientName: row.recipientName, content: row.item && buildPageContent(row.item, row)},
    ]),
  );
}

/** A published item with its first version, as `senderId` would send it. Team-only items need one. */
export async function findPageContent(
  {database}: Dependencies,
  itemId: string,
  senderId: string | null,
): Promise<(PageContent & {isSenderOnTeam: boolean}) | undefined> {
  const isSender = senderId ? eq(memberships.userId, senderId) : sql`false`;
  const [row] = await database
    .select({...contentColumns, senderId: users.id, body: firstVersionBody})
    .from(items)
    .innerJoin(teams, eq(teams.id, items.teamId))
    .leftJoin(memberships, and(eq(memberships.teamId, teams.id), isSender, isActiveMembership))
    .leftJoin(users, eq(users.id, memberships.userId))
    .where(
      and(
        eq(items.id, itemId),
        eq(items.status, 'published'),
        senderId ? undefined : not(items.isTeamOnly),
      ),
    );
  return row && {...buildPageContent(row.item, row), isSenderOnTeam: row.senderId !== null};
}
