import type {Database} from '../../db/client.ts';
import type {Dependencies} from '../../dependencies.ts';
import {ApiError} from '../../http/ApiError.ts';
import type {MemberCaller} from '../../http/caller.ts';
import {withConvertedPicture} from '../ingestion/processing/convertPicture.ts';
import {generatePictureKey, type PublicPictureName} from '../media/pictures.ts';
import {deleteMedia} from '../media/service.ts';
import type {TeamPage} from '../teamPages/schemas.ts';
import {editTeamPage} from '../teamPages/service.ts';
import {lockAccount} from '../users/lockAccount.ts';
import {replacePhotoKey} from '../users/service.ts';

/** The largest that a page shows, at three pixels a point. */
const conversionOptions = {
  'photo.jpg': {maxEdge: 300, isCropped: true},
  'logo.png': {maxEdge: 144, format: 'png'},
} as const;

/** Converts and stores `content`, then passes its key to `saveKey`. A refusal leaves no file. */
export async function storePicture<Result>(
  {database, mediaStore}: Dependencies,
  {ownerId, fileName, content}: {ownerId: string; fileName: PublicPictureName; content: Buffer},
  saveKey: (key: string) => Promise<Result>,
): Promise<Result> {
  const key = generatePictureKey(ownerId, fileName);
  await withConvertedPicture(ownerId, content, conversionOptions[fileName], filePath =>
    mediaStore.writeFile(key, filePath),
  );
  try {
    return await saveKey(key);
  } catch (error) {
    // After any other failure, the key may have been committed.
    if (error instanceof ApiError) {
      await deleteMedia(database, key);
    }
    throw error;
  }
}

export function setPhoto(database: Database, userId: string, key: string | null): Promise<void> {
  return database.transaction(async transaction => {
    await lockAccount(transaction, userId);
    const previousKey = await replacePhotoKey(transaction, userId, key);
    if (previousKey) {
      await deleteMedia(transaction, previousKey);
    }
  });
}

export function setLogo(
  database: Database,
  caller: MemberCaller,
  logoKey: string | null,
): Promise<TeamPage> {
  return editTeamPage(database, caller, async (page, transaction) => {
    if (page.logoKey) {
      await deleteMedia(transaction, page.logoKey);
    }
    return {logoKey};
  });
}
