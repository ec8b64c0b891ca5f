import {users} from '../../src/db/schema/accounts.ts';
import type {Dependencies} from '../../src/dependencies.ts';
import {createTeam, insertMembership} from '../../src/modules/teams/service.ts';
import {createSubscribedAccount} from '../accounts.ts';
import {createDemoLibrary} from './library.ts';
import {demoLeader, demoMember, otherDemoMembers} from './people.ts';
import {createDemoPosts} from './posts.ts';
import {createDemoShares} from './shares.ts';

/** Creates the demo team, unless the database already has users. */
export async function loadDemoData(dependencies: Dependencies): Promise<void> {
  const {database} = dependencies;
  if ((await database.$count(users)) > 0) {
    return;
  }
  const leader = await createSubscribedAccount(dependencies, demoLeader);
  const team = await createTeam(dependencies, leader.userId, 'Team Summit');
  for (const person of [demoMember, ...otherDemoMembers]) {
    const {userId} = await createSubscribedAccount(dependencies, person);
    await insertMembership(database, {teamId: team.id, userId, role: 'member'});
  }
  await createDemoLibrary(dependencies, team.id);
  await createDemoPosts(dependencies, team.id, leader.userId);
  await createDemoShares(database, team.id);
}
