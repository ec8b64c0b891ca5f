import {and, eq, isNull, type SQLWrapper} from 'drizzle-orm';
import type {Chat} from '../../chatLinks.ts';
import type {Database} from '../../db/client.ts';
import {getOnlyRow} from '../../db/rows.ts';
import {users} from '../../db/schema/accounts.ts';

export async function findOrCreateUser(
  database: Database,
  email: string,
): Promise<{id: string; displayName: string | null; isSuspended: boolean}> {
  return getOnlyRow(
    await database
      .insert(users)
      .values({email})
      .onConflictDoUpdate({target: users.email, set: {email}})
      .returning({id: users.id, displayName: users.displayName, isSuspended: users.isSuspended}),
  );
}

export async function setDisplayName(
  database: Database,
  userId: string,
  displayName: string,
): Promise<void> {
  await database
    .update(users)
    .set({displayName})
    .where(and(eq(users.id, userId), isNull(users.deletedAt)));
}

export async function getPublicDetails(
  database: Database,
  userId: string,
): Promise<{photoKey: string | null; contactMethod: Chat | null}> {
  const columns = {photoKey: users.photoKey, contactMethod: users.contactMethod};
  return getOnlyRow(await database.select(columns).from(users).where(eq(users.id, userId)));
}

/** Call it with the account locked. Returns the previous `photoKey`. */
export async function replacePhotoKey(
  transaction: Database,
  userId: string,
  photoKey: string | null,
): Promise<string | null> {
  const previous = await getPublicDetails(transaction, userId);
  await transaction.update(users).set({photoKey}).where(eq(users.id, userId));
  return previous.photoKey;
}

export async function setContactMethod(
  database: Database,
  userId: string,
  contactMethod: Chat | null,
): Promise<void> {
  await database
    .update(users)
    .set({contactMethod})
    .where(and(eq(users.id, userId), isNull(users.deletedAt)));
}

export async function setSuspension(
  database: Database,
  userId: string,
  isSuspended: boolean,
): Promise<void> {
  await database.update(users).set({isSuspended}).where(eq(users.id, userId));
}

/** The row stays, so that team totals hold. */
export async function anonymizeUser(transaction: Database, userId: string): Promise<void> {
  await transaction
    .update(users)
    .set({
      email: null,
      displayName: null,
      photoKey: null,
      contactMethod: null,
      deletedAt: new Date(),
    })
    .where(eq(users.id, userId));
}

export function selectUserId(database: Database, email: string): SQLWrapper {
  return database.select({id: users.id}).from(users).where(eq(users.email, email));
}
