import {and, eq} from 'drizzle-orm';
import {z} from 'zod';
import type {Database} from '../../../db/client.ts';
import {uploads, type UploadKind} from '../../../db/schema/uploads.ts';
import type {Dependencies} from '../../../dependencies.ts';
import {formatMegabytes} from '../../../format.ts';
import {ApiError} from '../../../http/ApiError.ts';
import type {RateLimit} from '../../../http/rateLimiter.ts';
import {idSchema, parseInput} from '../../../http/validation.ts';
import {itemTypes, uploadKinds} from '../../../itemTypes.ts';
import {getItem} from '../../library/queries.ts';
import {InvalidFileError} from '../../media/errors.ts';
import {discardUploads} from '../../media/service.ts';
import {insertUpload} from '../../media/uploadRows.ts';
import {assertFfmpegIsInstalled, assertTemporarySpace} from '../processing/checkConverters.ts';
import {uploadHandlers} from '../uploadHandlers.ts';
import {changeUpload} from './lifecycle.ts';

/** `filename` is ignored: the content decides the type, and the server chooses the key. */
const metadataSchema = z.discriminatedUnion('uploadType', [
  z.object({uploadType: z.enum(['item', 'thumbnail']), itemId: idSchema}),
  z.object({uploadType: z.enum(['picture', 'voice_note'])}),
]);

const uploadsPerUser: RateLimit = {
  name: 'uploads_per_user',
  maxCount: 500,
  windowSec: 24 * 3600,
  formatTitle: maxCount =>
    `You can start at most ${maxCount} uploads a day. Please try again tomorrow.`,
};

interface UploadRequest {
  id: string;
  teamId: string;
  userId: string;
  /** Undefined with `Upload-Defer-Length`. */
  sizeBytes: number | undefined;
  metadata: unknown;
}

async function resolveTarget(
  database: Database,
  request: UploadRequest,
): Promise<{kind: UploadKind; itemId: string | null}> {
  const metadata = parseInput(metadataSchema, request.metadata, 'Upload-Metadata');
  if (!('itemId' in metadata)) {
    return {kind: metadata.uploadType, itemId: null};
  }
  const {id: itemId, type} = await getItem(database, request.teamId, metadata.itemId);
  if (metadata.uploadType === 'thumbnail') {
    return {kind: 'thumbnail', itemId};
  }
  const kind = itemTypes[type].uploadKind;
  if (!kind) {
    throw new ApiError({
      status: 400,
      code: 'item_takes_no_file',
      title: `A ${itemTypes[type].noun} can't have a file.`,
      detail: `item.type is "${type}", which has no uploadKind`,
    });
  }
  return {kind, itemId};
}

function assertSizeIsAllowed(kind: UploadKind, sizeBytes?: number): asserts sizeBytes is number {
  const {noun, maxBytes} = uploadKinds[kind];
  if (sizeBytes === undefined) {
    throw new ApiError({
      status: 400,
      code: 'upload_length_required',
      title: "We couldn't tell how large that file is.",
      detail: 'Upload-Length is required; Upload-Defer-Length is not supported',
    });
  }
  if (sizeBytes === 0) {
    throw new InvalidFileError('file_empty', 'That file is empty.', 'Upload-Length is 0');
  }
  if (sizeBytes > maxBytes) {
    throw new ApiError({
      status: 413,
      code: 'file_too_large',
      title: `A ${noun} can be at most ${formatMegabytes(maxBytes)}.`,
      detail: `Upload-Length is ${sizeBytes}; the limit is ${maxBytes}`,
    });
  }
}

/** Records a new upload. It replaces the item's pending upload of the same kind. */
export async function createUpload(
  dependencies: Dependencies,
  request: UploadRequest,
): Promise<void> {
  const {id, teamId, userId, sizeBytes} = request;
  const {kind, itemId} = await resolveTarget(dependencies.database, request);
  assertSizeIsAllowed(kind, sizeBytes);
  if (uploadHandlers[kind].needsFfmpeg) {
    await assertFfmpegIsInstalled();
  }
  await assertTemporarySpace(sizeBytes);
  await dependencies.rateLimiter.consume(uploadsPerUser, userId);
  await changeUpload(dependencies, {teamId, itemId, editorId: userId}, async transaction => {
    if (itemId) {
      // The item may have been deleted before the library was locked.
      await getItem(transaction, teamId, itemId);
      await discardUploads(transaction, and(eq(uploads.itemId, itemId), eq(uploads.kind, kind)));
    }
    await insertUpload(transaction, {id, teamId, userId, itemId, kind, sizeBytes});
  });
}
