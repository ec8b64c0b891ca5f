import {and, eq} from 'drizzle-orm';
import type {PgUpdateSetSource} from 'drizzle-orm/pg-core';
import type {Database} from '../../../db/client.ts';
import {items} from '../../../db/schema/library.ts';
import {uploads, type UploadRow} from '../../../db/schema/uploads.ts';
import type {Dependencies} from '../../../dependencies.ts';
import {editLibrary} from '../../library/editLibrary.ts';
import {listItems} from '../../library/queries.ts';
import {enqueueDirectoryDeletion} from '../../media/jobQueue.ts';
import {getUploadDirectory} from '../../media/keys.ts';
import {discardUploads} from '../../media/service.ts';
import {updateUploads} from '../../media/uploadRows.ts';

export function isAbandoned(upload: UploadRow): boolean {
  return upload.status === 'failed' || upload.status === 'discarded';
}

/**
 * Runs `applyChange` in a transaction. A change to an item's upload is a library edit, for which
 * `editorId` must still have the permission.
 */
export async function changeUpload(
  dependencies: Dependencies,
  {teamId, itemId, editorId}: Pick<UploadRow, 'teamId' | 'itemId'> & {editorId?: string},
  applyChange: (transaction: Database) => Promise<void>,
): Promise<void> {
  if (!itemId) {
    return dependencies.database.transaction(applyChange);
  }
  await editLibrary(dependencies, {teamId, userId: editorId}, async transaction => {
    await applyChange(transaction);
    return {items: await listItems(transaction, teamId, eq(items.id, itemId))};
  });
}

/**
 * Updates the upload and then calls `onUpdated` in the same transaction, but only if its status is
 * still `upload.status`. A replaced or cancelled upload therefore never advances.
 */
export function advanceUpload(
  dependencies: Dependencies,
  upload: UploadRow,
  columns: PgUpdateSetSource<typeof uploads>,
  onUpdated: (transaction: Database) => Promise<void>,
): Promise<void> {
  return changeUpload(dependencies, upload, async transaction => {
    const isUnchanged = and(eq(uploads.id, upload.id), eq(uploads.status, upload.status));
    if ((await updateUploads(transaction, isUnchanged, columns)).length === 1) {
      await onUpdated(transaction);
    }
  });
}

export function failUpload(
  dependencies: Dependencies,
  upload: UploadRow,
  errorMessage: string,
): Promise<void> {
  return advanceUpload(dependencies, upload, {status: 'failed', errorMessage}, transaction =>
    enqueueDirectoryDeletion(transaction, getUploadDirectory(upload)),
  );
}

/** Has no effect on a published upload. */
export function cancelUpload(dependencies: Dependencies, upload: UploadRow): Promise<void> {
  return changeUpload(dependencies, upload, transaction =>
    discardUploads(transaction, eq(uploads.id, upload.id)),
  );
}
