import {and, count, desc, eq, max, sql, type SQL} from 'drizzle-orm';
import {v7 as generateTimeOrderedId} from 'uuid';
import type {Database} from '../../db/client.ts';
import {getOnlyRow} from '../../db/rows.ts';
import type {ContactRow} from '../../db/schema/contacts.ts';
import {isSentShare, shares, type ShareRow} from '../../db/schema/shares.ts';
import {getContactRow} from '../contacts/queries.ts';
import {deleteUneditedContact, setLastSharedAt} from '../contacts/service.ts';
import type {NewShare} from './schemas.ts';

type Recipient = Pick<ShareRow, 'contactId' | 'recipientName'>;

/** The shares that went to the same person as `share`. A share without a name is a person of its own. */
export function filterRecipientShares(share: Pick<ShareRow, 'id' | 'contactId'>): SQL {
  return share.contactId ? eq(shares.contactId, share.contactId) : eq(shares.id, share.id);
}

export async function findLatestShare(
  database: Database,
  userId: string,
  contactId: string,
): Promise<ShareRow | undefined> {
  const [share] = await database
    .select()
    .from(shares)
    .where(and(eq(shares.contactId, contactId), eq(shares.userId, userId), isSentShare))
    .orderBy(desc(shares.createdAt))
    .limit(1);
  return share;
}

/**
 * A name alone is a new person, unless the request also names a share with that very name, as a
 * follow-up does.
 */
export async function resolveRecipient(
  transaction: Database,
  userId: string,
  {contactId, recipientName}: Pick<NewShare, 'contactId' | 'recipientName'>,
  namedShare: ShareRow | undefined,
): Promise<Recipient> {
  if (contactId) {
    const name = recipientName || (await getContactRow(transaction, userId, contactId)).name;
    return {contactId, recipientName: name};
  }
  if (!recipientName) {
    return {contactId: null, recipientName: null};
  }
  const knownContactId = namedShare?.recipientName === recipientName ? namedShare.contactId : null;
  return {contactId: knownContactId ?? generateTimeOrderedId(), recipientName};
}

/** Call this after a contact gained or lost a share. */
export async function refreshContact(
  transaction: Database,
  contactId: string | null,
): Promise<void> {
  if (!contactId) {
    return;
  }
  const {shareCount, lastSharedAt} = getOnlyRow(
    await transaction
      .select({
        shareCount: count(),
        lastSharedAt: sql`${max(shares.createdAt)} filter (where ${isSentShare})`.mapWith(
          shares.createdAt,
        ),
      })
      .from(shares)
      .where(eq(shares.contactId, contactId)),
  );
  await setLastSharedAt(transaction, contactId, lastSharedAt);
  if (shareCount === 0) {
    await deleteUneditedContact(transaction, contactId);
  }
}

export async function renameContactShares(
  transaction: Database,
  {id, name}: ContactRow,
): Promise<void> {
  await transaction.update(shares).set({recipientName: name}).where(eq(shares.contactId, id));
}

/** The shares keep the name that they were sent with. */
export async function moveContactShares(
  transaction: Database,
  sourceContactId: string,
  targetContactId: string,
): Promise<void> {
  await transaction
    .update(shares)
    .set({contactId: targetContactId})
    .where(eq(shares.contactId, sourceContactId));
  await refreshContact(transaction, targetContactId);
}

/** The dismissal keeps the shares from returning to the follow-up list as people without a name. */
export async function anonymizeContactShares(
  transaction: Database,
  contactId: string,
): Promise<void> {
  await transaction
    .update(shares)
    .set({contactId: null, recipientName: null, dismissedAt: sql`now()`})
    .where(eq(shares.contactId, contactId));
}
