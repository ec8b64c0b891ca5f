import {and, eq, isNull} from 'drizzle-orm';
import type {Config} from '../../config.ts';
import {users} from '../../db/schema/accounts.ts';
import type {Dependencies} from '../../dependencies.ts';
import type {Caller} from '../../http/caller.ts';
import {presentTeam} from '../teams/service.ts';
import type {Account} from './schemas.ts';

export function presentAccount(config: Config, caller: Caller): Account {
  const {user, team, membership, subscription} = caller;
  return {
    user,
    team: team && presentTeam(config, team, user.id),
    membership,
    subscription,
    operator: {name: config.OPERATOR_NAME, email: config.OPERATOR_EMAIL},
  };
}

export async function updateDisplayName(
  {config, database}: Dependencies,
  caller: Caller,
  displayName: string,
): Promise<Account> {
  await database
    .update(users)
    .set({displayName})
    .where(and(eq(users.id, caller.user.id), isNull(users.deletedAt)));
  return presentAccount(config, {...caller, user: {...caller.user, displayName}});
}
