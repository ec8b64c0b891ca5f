import {and, desc, eq, gt, isNotNull, isNull, lte, notExists, or, sql, type SQL} from 'drizzle-orm';
import {alias} from 'drizzle-orm/pg-core';
import type {Database} from '../../db/client.ts';
import {definePreparedQuery} from '../../db/definePreparedQuery.ts';
import {clicks} from '../../db/schema/clicks.ts';
import {contacts} from '../../db/schema/contacts.ts';
import {pushMessages} from '../../db/schema/notifications.ts';
import {isSentShare, shares} from '../../db/schema/shares.ts';
import {shareFilters} from '../shares/queries.ts';
import {hasUnansweredClick} from '../shares/unansweredClicks.ts';

// One query for each reason to follow up, in the list's order. Each reads an index
// range of recent or pending rows, so its cost does not depend on the length of the user's history.

export const MAX_FOLLOW_UP_COUNT = 50;

/** An open, or a share that stays unopened, leaves the list after this long. */
const windowStart = sql`now() - interval '14 days'`;
const unopenedCutoff = sql`now() - interval '3 days'`;

const userId = sql.placeholder('userId');
const isOwnShare = and(eq(shares.userId, userId), eq(shares.teamId, sql.placeholder('teamId')));
const otherShares = alias(shares, 'other_shares');

/** Each share without a name is a person of its own. */
const personId = sql<string>`coalesce(${shares.contactId}, ${shares.id})`;

export const getClickedQuery = definePreparedQuery(database =>
  database
    .select({personId, shareId: shares.id, clickedAt: clicks.clickedAt, label: clicks.label})
    .from(shares)
    .innerJoin(
      clicks,
      and(eq(clicks.shareId, shares.id), eq(clicks.clickedAt, shares.lastClickedAt)),
    )
    .where(and(isOwnShare, hasUnansweredClick))
    .orderBy(desc(shares.lastClickedAt))
    // A person may have tapped on several shares.
    .limit(2 * MAX_FOLLOW_UP_COUNT)
    .prepare('list_clicked_follow_ups'),
);

export const getDueRemindersQuery = definePreparedQuery(database => {
  const latestShareId = database
    .select({id: shares.id})
    .from(shares)
    .where(and(eq(shares.contactId, contacts.id), isSentShare))
    .orderBy(desc(shares.createdAt))
    .limit(1)
    .as('latest_share');
  return database
    .select({
      personId: contacts.id,
      shareId: latestShareId.id,
      reminderDate: sql<string>`${contacts.reminderDate}`,
      note: contacts.note,
    })
    .from(contacts)
    .leftJoinLateral(latestShareId, sql`true`)
    .where(and(eq(contacts.userId, userId), lte(contacts.reminderDate, sql.placeholder('today'))))
    .orderBy(desc(contacts.reminderDate), desc(contacts.reminderSetAt))
    .limit(MAX_FOLLOW_UP_COUNT)
    .prepare('list_due_reminders');
});

/**
 * `lastOpenedAt` has no index, because every open changes it. A share that was opened inside the
 * window was either sent inside it, or stored a push message at most an hour before that open.
 */
function filterRecentlyOpened(database: Database): SQL | undefined {
  const recentIds = database
    .select({id: shares.id})
    .from(shares)
    .where(
      and(
        eq(shares.userId, userId),
        shareFilters.needs_follow_up,
        gt(shares.createdAt, windowStart),
      ),
    );
  const pushedIds = database
    .select({id: pushMessages.shareId})
    .from(pushMessages)
    .where(
      and(
        eq(pushMessages.userId, userId),
        gt(pushMessages.createdAt, sql`${windowStart} - interval '1 hour'`),
      ),
    );
  return sql`${shares.id} = any(array${recentIds.union(pushedIds)})`;
}

export const getOpenedQuery = definePreparedQuery(database => {
  const readPct = sql`${shares.viewedPageCount} * 100 / nullif(${shares.pageCount}, 0)`;
  const engagementPct = sql`greatest(${shares.maxWatchPct}, ${readPct})`;
  const byEngagement = sql`${engagementPct} desc, ${shares.openCount} desc, ${shares.lastOpenedAt} desc`;
  const byReading = sql`${readPct} desc nulls last, ${shares.pageCount} desc`;
  const openCount = sql`sum(${shares.openCount})`.mapWith(Number);
  const lastOpenedAt = sql`max(${shares.lastOpenedAt})`;
  // `is true` hides these conditions from the planner, which would scan every flagged share.
  const isPending = sql`(${and(
    isOwnShare,
    shareFilters.needs_follow_up,
    sql`${shares.lastOpenedAt} > greatest(${shares.dismissedAt}, ${windowStart})`,
  )}) is true`;
  return database
    .select({
      personId,
      shareId: sql<string>`(array_agg(${shares.id} order by ${byEngagement}))[1]`,
      maxWatchPct: sql<number>`max(${shares.maxWatchPct})`,
      viewedPageCount: sql<number>`(array_agg(${shares.viewedPageCount} order by ${byReading}))[1]`,
      pageCount: sql<number | null>`(array_agg(${shares.pageCount} order by ${byReading}))[1]`,
      openCount,
    })
    .from(shares)
    .where(and(filterRecentlyOpened(database), isPending))
    .groupBy(personId)
    .orderBy(sql`max(${engagementPct}) desc`, desc(openCount), desc(lastOpenedAt))
    .limit(MAX_FOLLOW_UP_COUNT)
    .prepare('list_opened_follow_ups');
});

export const getUnopenedQuery = definePreparedQuery(database => {
  const {createdAt, lastOpenedAt, followedUpAt, convertedAt, dismissedAt} = otherShares;
  const isNewer = and(
    otherShares.isSent,
    sql`(${createdAt}, ${otherShares.id}) > (${shares.createdAt}, ${shares.id})`,
  );
  const hasChangedSince = sql`greatest(${lastOpenedAt}, ${followedUpAt}, ${convertedAt}, ${dismissedAt}) > ${shares.createdAt}`;
  // A person who stays silent is suggested once.
  const wasSuggested = and(
    isNull(lastOpenedAt),
    or(isNotNull(followedUpAt), isNotNull(dismissedAt)),
  );
  const reasonsToOmit = database
    .select({id: otherShares.id})
    .from(otherShares)
    .where(
      and(eq(otherShares.contactId, shares.contactId), or(isNewer, hasChangedSince, wasSuggested)),
    );
  return database
    .select({personId: contacts.id, shareId: shares.id, sentAt: shares.createdAt})
    .from(shares)
    .innerJoin(contacts, and(eq(contacts.id, shares.contactId), isNull(contacts.reminderDate)))
    .where(
      and(
        isOwnShare,
        isSentShare,
        gt(shares.createdAt, windowStart),
        lte(shares.createdAt, unopenedCutoff),
        isNull(shares.firstOpenedAt),
        notExists(reasonsToOmit),
      ),
    )
    .orderBy(desc(shares.createdAt))
    .limit(MAX_FOLLOW_UP_COUNT)
    .prepare('list_unopened_follow_ups');
});
