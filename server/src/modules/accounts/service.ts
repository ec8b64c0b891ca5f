import type {Config} from '../../config.ts';
import type {Dependencies} from '../../dependencies.ts';
import type {Caller} from '../../http/caller.ts';
import {presentTeam} from '../teams/service.ts';
import {setDisplayName} from '../users/service.ts';
import type {Account} from './schemas.ts';

export function presentAccount(config: Config, caller: Caller): Account {
  const {user, team, membership, permissions, subscription} = caller;
  return {
    user,
    team: team && presentTeam(config, team, permissions),
    membership,
    permissions,
    subscription,
    operator: {name: config.OPERATOR_NAME, email: config.OPERATOR_EMAIL},
  };
}

export async function updateDisplayName(
  {config, database}: Dependencies,
  caller: Caller,
  displayName: string,
): Promise<Account> {
  await setDisplayName(database, caller.user.id, displayName);
  return presentAccount(config, {...caller, user: {...caller.user, displayName}});
}
