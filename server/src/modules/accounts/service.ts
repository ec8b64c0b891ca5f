import type {Dependencies} from '../../dependencies.ts';
import type {Caller} from '../../http/caller.ts';
import {getPicturePath} from '../media/pictures.ts';
import {listMemberFields, presentMemberField} from '../memberFields/queries.ts';
import {presentTeam} from '../teams/service.ts';
import {getPublicDetails, setDisplayName} from '../users/service.ts';
import type {Account} from './schemas.ts';

export async function getAccount(
  {config, database}: Dependencies,
  caller: Caller,
): Promise<Account> {
  const {user, team, membership, permissions, subscription} = caller;
  const fields = team ? await listMemberFields(database, team.id) : [];
  const {photoKey, contactMethod} = await getPublicDetails(database, user.id);
  return {
    user: {...user, photoPath: getPicturePath(photoKey), contactMethod},
    team: team && presentTeam(config, team, permissions),
    membership,
    permissions,
    memberFields: fields.map(field => presentMemberField(field, caller.memberFieldValues)),
    subscription,
    operator: {name: config.OPERATOR_NAME, email: config.OPERATOR_EMAIL},
  };
}

export async function updateDisplayName(
  dependencies: Dependencies,
  caller: Caller,
  displayName: string,
): Promise<Account> {
  await setDisplayName(dependencies.database, caller.user.id, displayName);
  return getAccount(dependencies, {...caller, user: {...caller.user, displayName}});
}
