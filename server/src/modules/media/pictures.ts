import {randomUUID} from 'node:crypto';

/**
 * Members' photos and teams' logos, which every recipient sees. Their paths are unguessable and
 * need no signature, so that a list shows them without a request for each.
 */
export const publicPictureNames = ['photo.jpg', 'logo.png'] as const;

export type PublicPictureName = (typeof publicPictureNames)[number];

/** `ownerId` is a user's or a team's. Deleting the owner's directory deletes the picture. */
export function generatePictureKey(ownerId: string, fileName: PublicPictureName): string {
  return `${ownerId}/${randomUUID()}/${fileName}`;
}

export function getPicturePath(key: string | null): string | null {
  return key && `/pictures/${key}`;
}
