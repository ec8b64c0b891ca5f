import {and, eq, inArray} from 'drizzle-orm';
import type {Database} from '../../db/client.ts';
import {memberships, type MembershipRow} from '../../db/schema/teams.ts';
import {uploads} from '../../db/schema/uploads.ts';
import type {Publisher} from '../../realtime/publisher.ts';
import {getPermissionRoom} from '../../realtime/rooms.ts';
import {discardUploads} from '../media/service.ts';
import {incrementLibraryRevision} from './libraryRevision.ts';

/** Only its uploader can finish an upload. Items report theirs, hence the new library revision. */
export async function discardLeaderUploads(
  transaction: Database,
  {teamId, userId}: MembershipRow,
): Promise<void> {
  const isUnfinished = and(
    eq(uploads.teamId, teamId),
    eq(uploads.userId, userId),
    inArray(uploads.status, ['uploading', 'ready']),
  );
  if ((await transaction.$count(uploads, isUnfinished)) > 0) {
    await discardUploads(transaction, isUnfinished);
    await incrementLibraryRevision(transaction, teamId);
  }
}

export async function saveRole(
  transaction: Database,
  membership: MembershipRow,
  role: MembershipRow['role'],
): Promise<void> {
  await transaction.update(memberships).set({role}).where(eq(memberships.id, membership.id));
  if (role !== 'leader') {
    await discardLeaderUploads(transaction, membership);
  }
}

/** Each leader's app then refetches its permissions, the members, and the library's uploads. */
export function disconnectLeaders(publisher: Publisher, teamId: string): void {
  publisher.disconnectRoom(getPermissionRoom(teamId, 'editLibrary'));
}
