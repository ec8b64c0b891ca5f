import {sql} from 'drizzle-orm';
import {users} from '../../src/db/schema/accounts.ts';
import type {Dependencies} from '../../src/dependencies.ts';
import {setFollowUpItemId} from '../../src/modules/teams/followUpScript.ts';
import {insertMembership} from '../../src/modules/teams/members.ts';
import {createTeam} from '../../src/modules/teams/service.ts';
import {createSubscribedAccount} from '../accounts.ts';
import {createDemoGalleries} from './galleries.ts';
import {createDemoLeadership} from './leading.ts';
import {createDemoLibrary} from './library.ts';
import {createDemoMemberFields} from './memberFields.ts';
import {createDemoPages} from './pages.ts';
import {demoLeader, demoMember, otherDemoMembers} from './people.ts';
import {createDemoPosts} from './posts.ts';
import {createDemoShares} from './shares.ts';

async function createDemoTeam(dependencies: Dependencies): Promise<void> {
  const {database} = dependencies;
  const leader = await createSubscribedAccount(dependencies, demoLeader);
  const team = await createTeam(dependencies, leader.userId, 'Team Summit');
  for (const person of [demoMember, ...otherDemoMembers]) {
    const {userId} = await createSubscribedAccount(dependencies, person);
    await insertMembership(database, {teamId: team.id, userId, role: 'member'});
  }
  await createDemoMemberFields(database, team.id);
  const items = await createDemoLibrary(dependencies, team.id);
  const followUpScript = items.find(item => item.title === 'Checking in');
  await setFollowUpItemId(database, team.id, followUpScript?.id ?? null);
  await createDemoGalleries(dependencies, team.id);
  await createDemoPosts(dependencies, team.id, leader.userId);
  await createDemoShares(database, team.id);
  await createDemoLeadership(dependencies, team.id, leader.userId);
  await createDemoPages(dependencies, team.id);
}

/** Creates the demo team, unless the database has users. A lock serializes simultaneous starts. */
export async function loadDemoData(dependencies: Dependencies): Promise<void> {
  await dependencies.database.transaction(async transaction => {
    await transaction.execute(sql`select pg_advisory_xact_lock(hashtext('demo data'))`);
    if ((await transaction.$count(users)) === 0) {
      await createDemoTeam(dependencies);
    }
  });
}
