// A share is normally one statement without a transaction, which triples the rate of `POST /shares`.
import {and, eq, gt, sql, type Placeholder, type SQL} from 'drizzle-orm';
import {generateRandomString} from '../../crypto.ts';
import type {Database} from '../../db/client.ts';
import {definePreparedQuery} from '../../db/definePreparedQuery.ts';
import {findDatabaseError, sqlStates} from '../../db/errors.ts';
import {getOnlyRow} from '../../db/rows.ts';
import {activities, deletedShares, shares, type ShareRow} from '../../db/schema/shares.ts';
import {buildRecipientUpsert} from '../contacts/service.ts';
import type {SelectedShare} from './presentShare.ts';
import {shareColumns} from './queries.ts';

const SLUG_ALPHABET = 'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789';

const {placeholder} = sql;

export type ShareValues = Pick<
  ShareRow,
  | 'id'
  | 'userId'
  | 'teamId'
  | 'itemId'
  | 'versionId'
  | 'contactId'
  | 'recipientName'
  | 'channel'
  | 'followUpShareId'
  | 'isSent'
>;

type InsertQuery = {execute(values: Record<string, unknown>): Promise<SelectedShare[]>};

export function filterLastDayShares(userId: string | Placeholder): SQL | undefined {
  return and(eq(shares.userId, userId), gt(shares.createdAt, sql`now() - interval '1 day'`));
}

function prepareInsertQuery(database: Database, isSent: boolean, hasContact: boolean): InsertQuery {
  const sender = {userId: placeholder('userId'), teamId: placeholder('teamId')};
  const activity = database
    .$with('activity')
    .as(database.insert(activities).values({...sender, shareId: placeholder('id'), kind: 'share'}));
  const recipient = buildRecipientUpsert(database, isSent);
  const isDeleted = and(
    eq(deletedShares.userId, sender.userId),
    eq(deletedShares.shareId, placeholder('id')),
  );
  const precondition = and(
    sql`${database.$count(shares, filterLastDayShares(sender.userId))} < ${placeholder('maxDailyCount')}`,
    sql`${database.$count(deletedShares, isDeleted)} = 0`,
    hasContact ? sql`exists (select from ${recipient})` : undefined,
  );
  return database
    .with(...(isSent ? [activity] : []), ...(hasContact ? [recipient] : []))
    .insert(shares)
    .values({
      ...sender,
      id: placeholder('id'),
      itemId: placeholder('itemId'),
      versionId: placeholder('versionId'),
      // A null slug violates its constraint, which undoes the whole statement.
      slug: sql`(select ${placeholder('slug')}::text where ${precondition})`,
      contactId: placeholder('contactId'),
      recipientName: placeholder('recipientName'),
      channel: placeholder('channel'),
      followUpShareId: placeholder('followUpShareId'),
      isSent,
    })
    .returning(shareColumns)
    .prepare(`${isSent ? 'insert' : 'reserve'}_${hasContact ? 'named' : 'unnamed'}_share`);
}

const getInsertQueries = definePreparedQuery(database => ({
  sent: {
    named: prepareInsertQuery(database, true, true),
    unnamed: prepareInsertQuery(database, true, false),
  },
  reserved: {
    named: prepareInsertQuery(database, false, true),
    unnamed: prepareInsertQuery(database, false, false),
  },
}));

/**
 * Inserts the share with its contact, and its activity if it is sent. Writes nothing and returns
 * undefined if the user has `maxDailyCount` shares in the last day, deleted `values.id`, or does not
 * own `values.contactId`. A transaction must then be rolled back.
 */
export async function insertShare(
  database: Database,
  values: ShareValues,
  maxDailyCount: number,
): Promise<SelectedShare | undefined> {
  const query =
    getInsertQueries(database)[values.isSent ? 'sent' : 'reserved'][
      values.contactId ? 'named' : 'unnamed'
    ];
  try {
    const slug = generateRandomString(SLUG_ALPHABET, 8);
    return getOnlyRow(await query.execute({...values, slug, maxDailyCount}));
  } catch (error) {
    if (findDatabaseError(error, sqlStates.notNullViolation)?.column === shares.slug.name) {
      return undefined;
    }
    throw error;
  }
}
