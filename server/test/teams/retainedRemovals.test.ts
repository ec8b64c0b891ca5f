import {beforeEach, expect, test} from 'vitest';
import {createSession} from '../../src/modules/auth/sessions.ts';
import {createLeader, createMember} from '../support/factories.ts';
import {createClient, database} from '../support/testServer.ts';

let leader, member;
beforeEach(async () => {
  leader = await createLeader();
  member = await createMember(leader);
});

async function recreateAccount() {
  await member.client.delete('/me').expect(204);
  const {token, user} = await createSession(database, member.email);
  return {userId: user.id, client: createClient(token)};
}

function lookUpInvite({client}, {team} = leader) {
  return client.post('/invites/lookup').send({joinCode: team.joinCode});
}

function removeMember() {
  return leader.client.delete(`/team/members/${member.userId}`).expect(204);
}

test('a removed member cannot join with a new account for the same email', async () => {
  await removeMember();
  const {client} = await recreateAccount();
  const {body} = await client.post('/memberships').send({joinCode: leader.team.joinCode});
  expect(body.code).toBe('removed_from_team');
});

test('the leader can allow the new account back', async () => {
  await removeMember();
  const user = await recreateAccount();
  await lookUpInvite(user).expect(403);
  await leader.client.delete(`/team/removals/${user.userId}`).expect(204);
  expect((await lookUpInvite(user)).status).toBe(200);
});

test('a member who was not removed can come back with a new account', async () => {
  expect((await lookUpInvite(await recreateAccount())).status).toBe(200);
});

test("a member's lookup says whether the invite is to their own team", async () => {
  const replies = [await lookUpInvite(member), await lookUpInvite(member, await createLeader())];
  expect(replies.map(({body}) => body.isSameTeam)).toEqual([true, false]);
});
