import {and, eq, ne, type SQL} from 'drizzle-orm';
import type {Config} from '../../config.ts';
import type {Database} from '../../db/client.ts';
import {uploads, type UploadKind, type UploadRow} from '../../db/schema/uploads.ts';
import type {MemberCaller} from '../../http/caller.ts';
import {createFileNotFoundError, createUploadNotFoundError} from './errors.ts';
import {enqueueDirectoryDeletion} from './jobQueue.ts';
import {getKeyDirectory, getOutputKey, getUploadDirectory, parseMediaPath} from './keys.ts';
import {signPath} from './signedUrls.ts';

export {getMediaPath} from './keys.ts';

interface VoiceNote {
  audioKey: string;
  audioSec: number;
  /** Loudness over time, each value from 0 to 1. */
  waveform: number[];
}

export function createMediaUrl(
  config: Config,
  caller: MemberCaller,
  mediaPath: string,
): {url: string; expiresAt: Date} {
  if (parseMediaPath(mediaPath)?.teamId !== caller.team.id) {
    throw createFileNotFoundError();
  }
  const {signedPath, expiresAt} = signPath(config.SECRET_KEY, mediaPath, {
    membershipId: caller.membership.id,
  });
  return {url: config.PUBLIC_URL + signedPath, expiresAt};
}

/**
 * Takes ownership of the caller's finished upload of `kind`, or throws a 404. An upload can be
 * claimed once, so call this in the transaction that stores its key.
 */
export async function claimUpload(
  database: Database,
  caller: MemberCaller,
  uploadId: string,
  kind: UploadKind,
): Promise<UploadRow> {
  const [upload] = await database
    .update(uploads)
    .set({status: 'published'})
    .where(
      and(
        eq(uploads.id, uploadId),
        eq(uploads.userId, caller.user.id),
        eq(uploads.teamId, caller.team.id),
        eq(uploads.kind, kind),
        eq(uploads.status, 'ready'),
      ),
    )
    .returning();
  if (!upload) {
    throw createUploadNotFoundError(uploadId);
  }
  return upload;
}

export async function claimVoiceNote(
  database: Database,
  caller: MemberCaller,
  uploadId: string,
): Promise<VoiceNote> {
  const upload = await claimUpload(database, caller, uploadId, 'voice_note');
  if (!upload.audioSec || !upload.waveform) {
    throw createUploadNotFoundError(uploadId);
  }
  const {audioSec, waveform} = upload;
  return {audioKey: getOutputKey(upload, 'audio.m4a'), audioSec, waveform};
}

/** Deletes the file at `key`, and every file made from the same upload, once `database` commits. */
export function deleteMedia(database: Database, key: string): Promise<void> {
  return enqueueDirectoryDeletion(database, getKeyDirectory(key));
}

/** Deletes every file and unfinished upload of the team once `database` commits. */
export function deleteTeamMedia(database: Database, teamId: string): Promise<void> {
  return enqueueDirectoryDeletion(database, teamId);
}

/** Ends the unpublished uploads that match `filter`, and deletes their files. */
export async function discardUploads(database: Database, filter: SQL | undefined): Promise<void> {
  const discardedUploads = await database
    .update(uploads)
    .set({status: 'discarded', itemId: null})
    .where(and(filter, ne(uploads.status, 'published')))
    .returning();
  for (const upload of discardedUploads) {
    await enqueueDirectoryDeletion(database, getUploadDirectory(upload));
  }
}
