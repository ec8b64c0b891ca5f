import {eq} from 'drizzle-orm';
import {memberships} from '../../db/schema/teams.ts';
import type {Dependencies} from '../../dependencies.ts';
import type {MemberCaller} from '../../http/caller.ts';
import {getAccountRoom} from '../../realtime/rooms.ts';

/** The user's sockets then reconnect, into or out of the room that is notified of posts. */
export async function setPostsMuted(
  {database, publisher}: Dependencies,
  {membership}: MemberCaller,
  arePostsMuted: boolean,
): Promise<void> {
  await database.update(memberships).set({arePostsMuted}).where(eq(memberships.id, membership.id));
  publisher.disconnectRoom(getAccountRoom(membership.userId));
}
