import {eq} from 'drizzle-orm';
import {z} from 'zod';
import {ConfigurationError} from '../../config.ts';
import type {Database} from '../../db/client.ts';
import {users} from '../../db/schema/accounts.ts';
import {items} from '../../db/schema/library.ts';
import {posts} from '../../db/schema/posts.ts';
import type {Dependencies} from '../../dependencies.ts';
import {idSchema} from '../../http/validation.ts';
import {enqueueJob} from '../../jobs/enqueueJob.ts';
import {enqueueRoomDisconnection} from '../../realtime/disconnectRoomJob.ts';
import {getAccountRoom} from '../../realtime/rooms.ts';
import {deleteUserSessions} from '../auth/sessions.ts';
import {removePost} from '../feed/deletePosts.ts';
import {deleteItems} from '../library/deleteItems.ts';
import {emailSchema} from '../users/schemas.ts';
import {setSuspension} from '../users/service.ts';

const USAGE = `Usage:
  moderate remove-item <item ID>
  moderate remove-post <post ID>
  moderate suspend <email or user ID>
  moderate restore <email or user ID>`;

const removalActionSchema = z.enum(['remove-item', 'remove-post']);

const argumentsSchema = z.union([
  z.tuple([removalActionSchema, idSchema]),
  z.tuple([z.enum(['suspend', 'restore']), z.union([idSchema, emailSchema])]),
]);

const removalSchema = z.object({action: removalActionSchema, id: z.uuid(), teamId: z.uuid()});

/** A running server performs the removal, because it also tells the team's devices. */
async function queueRemoval(
  database: Database,
  action: z.output<typeof removalActionSchema>,
  id: string,
): Promise<string> {
  const [noun, table] =
    action === 'remove-item' ? (['item', items] as const) : (['post', posts] as const);
  const [row] = await database.select({teamId: table.teamId}).from(table).where(eq(table.id, id));
  if (!row) {
    throw new ConfigurationError(`No ${noun} has the ID ${id}`);
  }
  await enqueueJob(database, 'removeContent', {action, id, teamId: row.teamId});
  return `The removal of ${noun} ${id} is queued.`;
}

export async function runRemoveContentJob(
  dependencies: Dependencies,
  payload: unknown,
): Promise<void> {
  const {action, id, teamId} = removalSchema.parse(payload);
  if (action === 'remove-post') {
    await removePost(dependencies, id);
  } else if ((await dependencies.database.$count(items, eq(items.id, id))) > 0) {
    await deleteItems(dependencies, {teamId}, [id]);
  }
}

async function changeSuspension(
  database: Database,
  emailOrId: string,
  isSuspended: boolean,
): Promise<string> {
  const column = emailOrId.includes('@') ? users.email : users.id;
  const [user] = await database.select().from(users).where(eq(column, emailOrId));
  if (!user) {
    throw new ConfigurationError(`${emailOrId} has no account`);
  }
  await database.transaction(async transaction => {
    await setSuspension(transaction, user.id, isSuspended);
    if (isSuspended) {
      await deleteUserSessions(transaction, user.id);
      await enqueueRoomDisconnection(transaction, getAccountRoom(user.id));
    }
  });
  const outcome = isSuspended ? 'is suspended, with its links' : 'can sign in, and its links work';
  return `The account of ${user.email ?? user.id} ${outcome}.`;
}

/** Runs the operator's command line `args`, and returns the line to print. */
export async function runModerationCommand(database: Database, args: string[]): Promise<string> {
  const [action, target] = argumentsSchema.safeParse(args).data ?? [];
  if (!action || !target) {
    throw new ConfigurationError(USAGE);
  }
  return action === 'suspend' || action === 'restore'
    ? changeSuspension(database, target, action === 'suspend')
    : queueRemoval(database, action, target);
}
