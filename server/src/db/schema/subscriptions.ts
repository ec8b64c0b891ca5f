import {index, pgEnum, pgTable, text, timestamp, uuid} from 'drizzle-orm/pg-core';
import {timestampOptions} from '../columns.ts';
import {users} from './accounts.ts';

export const subscriptionStatus = pgEnum('subscription_status', ['active', 'grace', 'expired']);
export const subscriptionSource = pgEnum('subscription_source', ['store', 'user_grant']);

/** One row per store purchase or operator grant. A user's row that expires last is the current one. */
export const subscriptions = pgTable(
  'subscriptions',
  {
    /** The store's stable identifier of the purchase, which renewals keep. */
    purchaseId: text().primaryKey(),
    /** Null until an account claims the purchase, and after that account is deleted. */
    userId: uuid().references(() => users.id, {onDelete: 'set null'}),
    source: subscriptionSource().notNull().default('store'),
    productId: text(),
    status: subscriptionStatus().notNull(),
    expiresAt: timestamp(timestampOptions).notNull(),
    /** The start of the billing period that the row describes. */
    periodStartedAt: timestamp(timestampOptions).notNull().defaultNow(),
    /** When the store reported this state of the period. */
    reportedAt: timestamp(timestampOptions).notNull().defaultNow(),
  },
  table => [index('subscriptions_user_index').on(table.userId, table.expiresAt)],
);

export type SubscriptionRow = typeof subscriptions.$inferSelect;
