import {eq} from 'drizzle-orm';
import {subscriptions} from '../../src/db/schema/subscriptions.ts';
import {createLeader} from './factories.ts';
import {database} from './testServer.ts';

export async function getAccount(user) {
  return (await user.client.get('/me').expect(200)).body;
}

export function postMembership(user, {joinCode}) {
  return user.client.post('/memberships').send({joinCode});
}

/** Moves `member` to a new team, and returns its leader. */
export async function changeTeam(member) {
  const leader = await createLeader();
  await member.client.delete('/membership').expect(204);
  await postMembership(member, leader.team).expect(201);
  return leader;
}

export function removeMember(leader, member) {
  return leader.client.delete(`/team/members/${member.userId}`);
}

export function transferTeam(leader, member) {
  return leader.client.put('/team/leader').send({userId: member.userId});
}

export async function expireSubscription(user) {
  await database
    .update(subscriptions)
    .set({expiresAt: new Date(Date.now() - 1000)})
    .where(eq(subscriptions.userId, user.userId));
}

/** Adds `memberCount` members named "Member 1" and so on, who all joined at the same time. */
export async function insertMembers(team, memberCount) {
  await database.$client.query(
    `with added as (
       insert into users (display_name) select 'Member ' || generate_series(1, $2::int) returning id
     )
     insert into memberships (team_id, user_id, role) select $1, id, 'member' from added`,
    [team.id, memberCount],
  );
}
