import {and, desc, eq, isNull, ne, sql, type SQL} from 'drizzle-orm';
import type {Database} from '../../db/client.ts';
import {clicks} from '../../db/schema/clicks.ts';
import {items, versions} from '../../db/schema/library.ts';
import {activities, isSentShare, isSharedItem, openEvents, shares} from '../../db/schema/shares.ts';
import {formatPages} from '../../format.ts';
import {filterByCursor, splitPage} from '../../http/cursor.ts';
import {isSharedVersion} from '../shares/shareBody.ts';
import type {TimelineEntry, TimelinePage} from './schemas.ts';

const PAGE_SIZE = 30;

interface TimelineQuery {
  contactId: string;
  /** The caller's team. The items of a former team show only the title that their links show. */
  teamId: string;
  cursor?: string;
}

function selectItemTitle(teamId: string): SQL<string | null> {
  return sql`case when ${items.teamId} = ${teamId} then ${items.title}
    else coalesce(${items.recipientTitle}, ${items.title}) end`;
}

async function listShareEntries(
  database: Database,
  {contactId, teamId, cursor}: TimelineQuery,
): Promise<TimelineEntry[]> {
  const rows = await database
    .select({
      id: shares.id,
      createdAt: shares.createdAt,
      itemTitle: selectItemTitle(teamId),
      versionLabel: versions.label,
    })
    .from(shares)
    .leftJoin(items, isSharedItem)
    .leftJoin(versions, and(isSharedVersion, eq(items.teamId, teamId)))
    .where(and(eq(shares.contactId, contactId), isSentShare, filterByCursor(shares, cursor)))
    .orderBy(desc(shares.createdAt), desc(shares.id))
    .limit(PAGE_SIZE + 1);
  return rows.map(({id, createdAt, itemTitle, versionLabel}) => ({
    id,
    createdAt,
    shareId: id,
    kind: 'sent',
    title: `You sent ${itemTitle ?? 'an item that was removed'}`,
    subtitle: versionLabel,
  }));
}

function describeOpen(open: {
  watchPct: number | null;
  viewedPageCount: number | null;
  pageCount: number | null;
}): Pick<TimelineEntry, 'kind' | 'title'> {
  if (open.watchPct) {
    return {kind: 'watched', title: `Watched ${open.watchPct}%`};
  }
  if (open.viewedPageCount && open.pageCount) {
    return {kind: 'read', title: `Read ${formatPages(open.viewedPageCount, open.pageCount)}`};
  }
  return {kind: 'opened', title: 'Opened'};
}

async function listOpenEntries(
  database: Database,
  {contactId, teamId, cursor}: TimelineQuery,
): Promise<TimelineEntry[]> {
  const position = {id: openEvents.id, createdAt: openEvents.openedAt};
  const rows = await database
    .select({
      ...position,
      shareId: shares.id,
      subtitle: selectItemTitle(teamId),
      watchPct: openEvents.watchPct,
      viewedPageCount: openEvents.viewedPageCount,
      pageCount: shares.pageCount,
    })
    .from(shares)
    .innerJoin(openEvents, eq(openEvents.shareId, shares.id))
    .leftJoin(items, isSharedItem)
    .where(
      and(
        eq(shares.contactId, contactId),
        eq(openEvents.userAgentClass, 'human'),
        filterByCursor(position, cursor),
      ),
    )
    .orderBy(desc(position.createdAt), desc(position.id))
    .limit(PAGE_SIZE + 1);
  return rows.map(row => ({...row, ...describeOpen(row)}));
}

async function listClickEntries(
  database: Database,
  {contactId, teamId, cursor}: TimelineQuery,
): Promise<TimelineEntry[]> {
  const position = {id: clicks.id, createdAt: clicks.clickedAt};
  const rows = await database
    .select({
      ...position,
      shareId: shares.id,
      subtitle: selectItemTitle(teamId),
      label: clicks.label,
    })
    .from(shares)
    .innerJoin(clicks, eq(clicks.shareId, shares.id))
    .leftJoin(items, isSharedItem)
    .where(and(eq(shares.contactId, contactId), filterByCursor(position, cursor)))
    .orderBy(desc(position.createdAt), desc(position.id))
    .limit(PAGE_SIZE + 1);
  return rows.map(row => ({...row, kind: 'clicked', title: `Tapped ${row.label}`}));
}

/** A follow-up that was sent is on the timeline as its message. */
async function listOutcomeEntries(
  database: Database,
  {contactId, teamId, cursor}: TimelineQuery,
): Promise<TimelineEntry[]> {
  const position = {id: activities.id, createdAt: activities.at};
  const rows = await database
    .select({
      ...position,
      shareId: shares.id,
      subtitle: selectItemTitle(teamId),
      kind: activities.kind,
    })
    .from(shares)
    .innerJoin(activities, eq(activities.shareId, shares.id))
    .leftJoin(items, isSharedItem)
    .where(
      and(
        eq(shares.contactId, contactId),
        ne(activities.kind, 'share'),
        isNull(activities.sourceShareId),
        filterByCursor(position, cursor),
      ),
    )
    .orderBy(desc(position.createdAt), desc(position.id))
    .limit(PAGE_SIZE + 1);
  return rows.map(row =>
    row.kind === 'conversion'
      ? {...row, kind: 'converted', title: 'Converted'}
      : {...row, kind: 'followed_up', title: 'You followed up'},
  );
}

function compareNewestFirst(first: TimelineEntry, second: TimelineEntry): number {
  return second.createdAt.getTime() - first.createdAt.getTime() || (first.id < second.id ? 1 : -1);
}

/** The caller must own the contact. */
export async function getTimeline(database: Database, query: TimelineQuery): Promise<TimelinePage> {
  const entryLists = await Promise.all(
    [listShareEntries, listOpenEntries, listClickEntries, listOutcomeEntries].map(listEntries =>
      listEntries(database, query),
    ),
  );
  const {page, nextCursor} = splitPage(entryLists.flat().sort(compareNewestFirst), PAGE_SIZE);
  return {timeline: page, nextCursor};
}
