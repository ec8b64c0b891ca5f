import {and, eq, sql} from 'drizzle-orm';
import {
  boolean,
  index,
  integer,
  pgEnum,
  pgTable,
  primaryKey,
  smallint,
  text,
  timestamp,
  uuid,
} from 'drizzle-orm/pg-core';
import {createdAtColumn, timeOrderedIdColumn, timestampOptions} from '../columns.ts';
import {buildSearchKey} from '../searchKey.ts';
import {users} from './accounts.ts';
import {contacts} from './contacts.ts';
import {items} from './library.ts';

export const shareChannel = pgEnum('share_channel', ['app', 'keyboard']);
export const userAgentClass = pgEnum('user_agent_class', ['bot', 'human']);
export const activityKind = pgEnum('activity_kind', ['share', 'follow_up', 'conversion']);

/**
 * A share outlives its team, item and version, because its link was already sent. Those columns
 * have no foreign key, so that a deletion neither rewrites nor locks the history. Read the item
 * through `isSharedItem`.
 *
 * A migration sets the table's `fillfactor` to 90, which Drizzle cannot declare. The free space
 * lets an update that changes no indexed column, such as a repeated open, skip every index.
 */
export const shares = pgTable(
  'shares',
  {
    id: uuid().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    teamId: uuid(),
    itemId: uuid().notNull(),
    versionId: uuid(),
    slug: text().notNull().unique(),
    /** Null exactly when `recipientName` is. */
    contactId: uuid().references(() => contacts.id),
    recipientName: text(),
    recipientSearchKey: text().generatedAlwaysAs(buildSearchKey(sql`recipient_name`)),
    channel: shareChannel().notNull(),
    /** False while the link is only reserved. Lists and statistics filter by `isSentShare`. */
    isSent: boolean().notNull().default(true),
    /** The share that this one follows up, once it is sent. That share may have been deleted. */
    followUpShareId: uuid(),
    /** When the share was sent, or while `isSent` is false, when its link was reserved. */
    createdAt: createdAtColumn,
    firstOpenedAt: timestamp(timestampOptions),
    lastOpenedAt: timestamp(timestampOptions),
    openCount: integer().notNull().default(0),
    maxWatchPct: integer().notNull().default(0),
    /** The distinct pages that any open read. */
    viewedPageNumbers: smallint().array(),
    viewedPageCount: integer().notNull().default(0),
    /** Of the PDF that was read. */
    pageCount: integer(),
    followedUpAt: timestamp(timestampOptions),
    /** The activity that set `followedUpAt`. It may belong to another share of the contact. */
    followUpId: uuid(),
    /** The follow-up was sent before the first open, which therefore needs one of its own. */
    isFollowUpProvisional: boolean().notNull().default(false),
    convertedAt: timestamp(timestampOptions),
    /** The conversion, of this share or another of the contact, that cleared this share's flag. */
    conversionId: uuid(),
    /** When the sender last dismissed this share's recipient from the follow-up suggestions. */
    dismissedAt: timestamp(timestampOptions),
    lastClickedAt: timestamp(timestampOptions),
    /** The click whose push waits for the end of the hour. Opens do not push meanwhile. */
    pendingClickId: uuid(),
    /** When the share last pushed to its sender. It enforces the limit of one push an hour. */
    pushedAt: timestamp(timestampOptions),
  },
  table => [
    // The search key lets a search run through a user's history without reading the table.
    index('shares_user_index').on(
      table.userId,
      table.createdAt,
      table.id,
      table.recipientSearchKey,
      table.isSent,
    ),
    index('shares_opened_index')
      .on(table.userId, table.createdAt, table.id)
      .where(sql`${table.firstOpenedAt} is not null`),
    index('shares_needs_follow_up_index')
      .on(table.userId, table.createdAt, table.id)
      .where(
        sql`${table.firstOpenedAt} is not null and ${table.followedUpAt} is null and ${table.conversionId} is null`,
      ),
    index('shares_contact_index')
      .on(table.contactId, table.createdAt)
      .where(sql`${table.contactId} is not null`),
    index('shares_clicked_index')
      .on(table.userId, table.lastClickedAt)
      .where(sql`${table.lastClickedAt} is not null`),
    index('shares_follow_up_index')
      .on(table.followUpId)
      .where(sql`${table.followUpId} is not null`),
    index('shares_conversion_index')
      .on(table.conversionId)
      .where(sql`${table.conversionId} is not null`),
    index('shares_team_index').on(table.teamId, table.createdAt),
    index('shares_item_index').on(table.itemId, table.userId, table.createdAt),
    // Covers the per-version counts. Indexing `openCount` or `lastOpenedAt` would slow every open.
    index('shares_version_index')
      .on(table.versionId, table.firstOpenedAt, table.convertedAt, table.lastClickedAt)
      .where(sql`${table.isSent}`),
  ],
);

export const openEvents = pgTable(
  'open_events',
  {
    id: timeOrderedIdColumn,
    shareId: uuid()
      .notNull()
      .references(() => shares.id, {onDelete: 'cascade'}),
    openedAt: timestamp(timestampOptions).notNull().defaultNow(),
    userAgentClass: userAgentClass().notNull(),
    watchPct: integer(),
    viewedPageNumbers: smallint().array(),
    viewedPageCount: integer(),
    pageCount: integer(),
  },
  table => [index('open_events_share_index').on(table.shareId, table.openedAt)],
);

export const activities = pgTable(
  'activities',
  {
    id: timeOrderedIdColumn,
    userId: uuid()
      .notNull()
      .references(() => users.id),
    teamId: uuid(),
    shareId: uuid()
      .notNull()
      .references(() => shares.id, {onDelete: 'cascade'}),
    kind: activityKind().notNull(),
    /** The sent share that logged this follow-up. Null if the user marked it. */
    sourceShareId: uuid(),
    at: timestamp(timestampOptions).notNull().defaultNow(),
  },
  table => [
    // Not unique: a reminder or a tap can call for a second follow-up about one share.
    index('activities_share_index').on(table.shareId, table.kind),
    index('activities_user_index').on(table.userId, table.at),
    index('activities_team_index').on(table.teamId, table.at),
    // Finds a member's earlier conversions without reading their shares.
    index('activities_conversion_index')
      .on(table.userId, table.teamId, table.at)
      .where(sql`${table.kind} = 'conversion'`),
  ],
);

/** The IDs of recently deleted shares, so that a delayed request cannot create one again. */
export const deletedShares = pgTable(
  'deleted_shares',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id),
    shareId: uuid().notNull(),
    deletedAt: timestamp(timestampOptions).notNull().defaultNow(),
  },
  table => [primaryKey({columns: [table.userId, table.shareId]})],
);

/** Without a parameter, so that a prepared query can use the indexes with this condition. */
export const isSentShare = eq(shares.isSent, sql`true`);

/** Joins `items` to `shares`. Clients choose item IDs, so another team can reuse a deleted one. */
export const isSharedItem = and(eq(items.id, shares.itemId), eq(items.teamId, shares.teamId));

export type ShareRow = typeof shares.$inferSelect;
