import {eq} from 'drizzle-orm';
import {z} from 'zod';
import {ConfigurationError} from '../../config.ts';
import type {Database} from '../../db/client.ts';
import {users} from '../../db/schema/accounts.ts';
import {teams} from '../../db/schema/teams.ts';
import type {Dependencies} from '../../dependencies.ts';
import {enqueueJob} from '../../jobs/enqueueJob.ts';
import {deleteAccount} from '../accounts/deletion.ts';
import {emailSchema} from '../users/schemas.ts';

/** For a user who asks by email. A running server performs the deletion, as it does for the app. */
export async function runDeleteAccountCommand(database: Database, args: string[]): Promise<string> {
  const email = z.tuple([emailSchema]).safeParse(args).data?.[0];
  if (!email) {
    throw new ConfigurationError('Usage: delete-account <email>');
  }
  const [user] = await database.select({id: users.id}).from(users).where(eq(users.email, email));
  if (!user) {
    throw new ConfigurationError(`${email} has no account`);
  }
  if ((await database.$count(teams, eq(teams.leaderId, user.id))) > 0) {
    throw new ConfigurationError(`${email} leads a team, and must transfer or delete it first`);
  }
  await enqueueJob(database, 'deleteAccount', {userId: user.id});
  return `The deletion of ${email} is queued.`;
}

export async function runDeleteAccountJob(
  dependencies: Dependencies,
  payload: unknown,
): Promise<void> {
  const {userId} = z.object({userId: z.uuid()}).parse(payload);
  const [user] = await dependencies.database.select().from(users).where(eq(users.id, userId));
  if (user?.email) {
    await deleteAccount(dependencies, {...user, email: user.email});
  }
}
