import {and, asc, eq, sql} from 'drizzle-orm';
import type {SelectResultFields} from 'drizzle-orm/query-builders/select.types';
import type {Chat} from '../../chatLinks.ts';
import type {Database} from '../../db/client.ts';
import {filterByArray} from '../../db/columns.ts';
import {defineFlatQuery} from '../../db/defineFlatQuery.ts';
import {definePreparedQuery} from '../../db/definePreparedQuery.ts';
import {users} from '../../db/schema/accounts.ts';
import {items, versions} from '../../db/schema/library.ts';
import {memberFieldValues} from '../../db/schema/memberFields.ts';
import {shares} from '../../db/schema/shares.ts';
import {teamPages, type StoredButton} from '../../db/schema/teamPages.ts';
import {isActiveMembership, memberships, teams} from '../../db/schema/teams.ts';
import type {Dependencies} from '../../dependencies.ts';
import type {Language} from '../../languages.ts';
import type {TeamColorName} from '../../teamColors.ts';
import {cacheByRevision} from '../library/cacheByRevision.ts';
import {viewColumns} from './views/index.ts';

const itemColumns = {
  id: items.id,
  type: items.type,
  updatedAt: items.updatedAt,
  title: items.title,
  recipientTitle: items.recipientTitle,
  ...viewColumns,
  teamId: items.teamId,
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

const senderColumns = {
  teamId: teams.id,
  libraryRevision: teams.libraryRevision,
  language: teams.language,
  buttons: teamPages.buttons,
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

const getVersionsQuery = definePreparedQuery(database =>
  database
    .select({
      item: itemColumns,
      buttons: items.buttons,
      isTeamOnly: items.isTeamOnly,
      versionId: versions.id,
      body: versions.body,
      language: versions.language,
    })
    .from(items)
    .leftJoin(versions, eq(versions.itemId, items.id))
    .where(filterByArray(items.id, 'itemIds'))
    .orderBy(asc(versions.sortIndex))
    .prepare('list_page_versions'),
);

const listVersions = cacheByRevision((database, itemIds) =>
  getVersionsQuery(database).execute({itemIds}),
);

type SenderRow = Omit<PageContent, 'item' | 'body'> & {
  teamId: string | null;
  libraryRevision: number | null;
  itemId: string;
  versionId: string | null;
};

/** Adds the item with the version that `row` names, or with its first if that was deleted. */
async function addItem<Row extends SenderRow>(
  database: Database,
  row: Row,
  includesTeamOnly: boolean,
): Promise<Row & Pick<LinkPage, 'item' | 'body'>> {
  const {teamId: id, libraryRevision} = row;
  const itemVersions =
    id && libraryRevision !== null
      ? await listVersions(database, {id, libraryRevision}, row.itemId)
      : [];
  const version =
    itemVersions.find(({versionId}) => versionId === row.versionId) ?? itemVersions[0];
  const isShown = version && (includesTeamOnly || !version.isTeamOnly);
  return {
    item: isShown ? version.item : null,
    body: isShown ? version.body : null,
    ...row,
    language: version?.language ?? row.language,
    buttons: version?.buttons ?? row.buttons,
  };
}

const listLinks = defineFlatQuery('find_links', database =>
  database
    .select({
      ...senderColumns,
      slug: shares.slug,
      recipientName: shares.recipientName,
      itemId: shares.itemId,
      versionId: shares.versionId,
    })
    .from(shares)
    .innerJoin(users, eq(users.id, shares.userId))
    .leftJoin(teams, eq(teams.id, shares.teamId))
    .leftJoin(teamPages, eq(teamPages.teamId, shares.teamId))
    .leftJoin(memberFieldValues, isSenderValues)
    .where(filterByArray(shares.slug, 'slugs')),
);

/** Returns the page of each known slug. */
export async function findLinkPages(
  {database, pool}: Dependencies,
  slugs: string[],
): Promise<Map<string, LinkPage>> {
  const rows = await listLinks(pool, {slugs});
  const pages = await Promise.all(rows.map(row => addItem(database, row, false)));
  return new Map(pages.map(page => [page.slug, page]));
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
  const [row] = await database
    .select({...senderColumns, senderId: users.id})
    .from(items)
    .innerJoin(teams, eq(teams.id, items.teamId))
    .leftJoin(teamPages, eq(teamPages.teamId, teams.id))
    .leftJoin(memberships, and(eq(memberships.teamId, teams.id), isSender, isActiveMembership))
    .leftJoin(users, eq(users.id, memberships.userId))
    .leftJoin(memberFieldValues, isSenderValues)
    .where(and(eq(items.id, itemId), eq(items.status, 'published')));
  if (!row) {
    return undefined;
  }
  const page = await addItem(
    database,
    {...row, itemId, versionId: versionId ?? null},
    senderId !== undefined,
  );
  return page.item ? {...page, item: page.item} : undefined;
}
