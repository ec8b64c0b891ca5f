import {pgEnum, pgTable, text, timestamp, uuid} from 'drizzle-orm/pg-core';
import {timestampOptions} from '../columns.ts';
import {users} from './accounts.ts';

export const subscriptionStatus = pgEnum('subscription_status', ['active', 'grace', 'expired']);

export const subscriptions = pgTable('subscriptions', {
  userId: uuid()
    .primaryKey()
    .references(() => users.id, {onDelete: 'cascade'}),
  productId: text().notNull(),
  status: subscriptionStatus().notNull(),
  expiresAt: timestamp(timestampOptions).notNull(),
  /** The store's stable identifier of the purchase, which renewals keep. */
  purchaseId: text().notNull().unique('subscriptions_purchase_id_unique'),
});

export type SubscriptionRow = typeof subscriptions.$inferSelect;
