import {pgEnum, pgTable, text, timestamp, unique, uuid} from 'drizzle-orm/pg-core';
import {timeOrderedIdColumn, timestampOptions} from '../columns.ts';
import {shares} from './shares.ts';

export const clickKind = pgEnum('click_kind', ['interest', 'message', 'button']);

/** The first tap on each button of a share's page. */
export const clicks = pgTable(
  'clicks',
  {
    id: timeOrderedIdColumn,
    shareId: uuid()
      .notNull()
      .references(() => shares.id, {onDelete: 'cascade'}),
    kind: clickKind().notNull(),
    /** Set only for the kind `button`. The button may have been deleted since. */
    buttonId: uuid(),
    /** The button's label at the time, as the sender reads it. */
    label: text().notNull(),
    /** The page load, if the page reported it. Removing that open removes the click. */
    openId: uuid(),
    clickedAt: timestamp(timestampOptions).notNull().defaultNow(),
  },
  table => [
    unique('clicks_share_button_unique')
      .on(table.shareId, table.kind, table.buttonId)
      .nullsNotDistinct(),
  ],
);

export type ClickRow = typeof clicks.$inferSelect;
