import {z} from 'zod';
import type {Database} from '../db/client.ts';
import type {Dependencies} from '../dependencies.ts';
import {enqueueJob} from '../jobs/enqueueJob.ts';

/** An operator's command has no socket server, so a running server disconnects `room` for it. */
export function enqueueRoomDisconnection(database: Database, room: string): Promise<void> {
  return enqueueJob(database, 'disconnectRoom', {room});
}

export function runDisconnectRoomJob({publisher}: Dependencies, payload: unknown): void {
  publisher.disconnectRoom(z.object({room: z.string()}).parse(payload).room);
}
