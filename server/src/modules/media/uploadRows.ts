import {eq, type SQL} from 'drizzle-orm';
import type {PgUpdateSetSource} from 'drizzle-orm/pg-core';
import type {Database} from '../../db/client.ts';
import {uploads, type UploadRow} from '../../db/schema/uploads.ts';

export async function findUpload(database: Database, id: string): Promise<UploadRow | undefined> {
  const [upload] = await database.select().from(uploads).where(eq(uploads.id, id));
  return upload;
}

export async function insertUpload(
  transaction: Database,
  values: typeof uploads.$inferInsert,
): Promise<void> {
  await transaction.insert(uploads).values(values);
}

/** Returns the updated rows. */
export async function updateUploads(
  database: Database,
  filter: SQL | undefined,
  columns: PgUpdateSetSource<typeof uploads>,
): Promise<UploadRow[]> {
  return database.update(uploads).set(columns).where(filter).returning();
}

export async function deleteUploadRow(transaction: Database, uploadId: string): Promise<void> {
  await transaction.delete(uploads).where(eq(uploads.id, uploadId));
}
