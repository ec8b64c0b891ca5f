import {and, eq} from 'drizzle-orm';
import {z} from 'zod';
import type {Database} from '../../../db/client.ts';
import {uploads, type UploadKind} from '../../../db/schema/uploads.ts';
import type {Dependencies} from '../../../dependencies.ts';
import {ApiError} from '../../../http/ApiError.ts';
import type {RateLimit} from '../../../http/rateLimiter.ts';
import {idSchema, parseInput} from '../../../http/validation.ts';
import {limits} from '../../../limits.ts';
import {getItem} from '../../library/queries.ts';
import {InvalidFileError} from '../errors.ts';
import {discardUploads} from '../service.ts';
import {changeUpload} from './lifecycle.ts';

/** `filename` is ignored: the content decides the type, and the server chooses the key. */
const metadataSchema = z.discriminatedUnion('uploadType', [
  z.object({uploadType: z.enum(['item', 'thumbnail']), itemId: idSchema}),
  z.object({uploadType: z.literal('voice_note')}),
]);

const sizeLimits: Record<UploadKind, {noun: string; maxBytes: number}> = {
  video: {noun: 'video', maxBytes: limits.videoBytes},
  pdf: {noun: 'PDF', maxBytes: limits.pdfBytes},
  thumbnail: {noun: 'picture', maxBytes: limits.thumbnailBytes},
  voice_note: {noun: 'voice note', maxBytes: limits.voiceNoteBytes},
};

const uploadsPerUser: RateLimit = {
  name: 'uploads_per_user',
  maxCount: 500,
  windowSec: 24 * 3600,
  title: 'You can start at most 500 uploads a day. Please try again tomorrow.',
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
  if (metadata.uploadType === 'voice_note') {
    return {kind: 'voice_note', itemId: null};
  }
  const {id: itemId, type} = await getItem(database, request.teamId, metadata.itemId);
  if (metadata.uploadType === 'thumbnail') {
    return {kind: 'thumbnail', itemId};
  }
  if (type !== 'video' && type !== 'pdf') {
    throw new ApiError({
      status: 400,
      code: 'item_takes_no_file',
      title: 'Only a video or PDF item can have a file.',
      detail: `item.type is "${type}"; expected "video" or "pdf"`,
    });
  }
  return {kind: type, itemId};
}

function assertSizeIsAllowed(kind: UploadKind, sizeBytes?: number): asserts sizeBytes is number {
  const {noun, maxBytes} = sizeLimits[kind];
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
      title: `A ${noun} can be at most ${maxBytes / 1024 / 1024} MB.`,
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
  await dependencies.rateLimiter.consume(uploadsPerUser, userId);
  await changeUpload(dependencies, {teamId, itemId}, async transaction => {
    if (itemId) {
      // The item may have been deleted before the library was locked.
      await getItem(transaction, teamId, itemId);
      await discardUploads(transaction, and(eq(uploads.itemId, itemId), eq(uploads.kind, kind)));
    }
    await transaction.insert(uploads).values({id, teamId, userId, itemId, kind, sizeBytes});
  });
}
