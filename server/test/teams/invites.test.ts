import fc from 'fast-check';
import {describe, expect, test} from 'vitest';
import {limits} from '../../src/limits.ts';
import {generateJoinCode, parseJoinCode} from '../../src/modules/teams/joinCode.ts';
import {createLeader, createMember, createSubscriber, createUser} from '../support/factories.ts';
import {getAccount, insertMembers, postMembership, removeMember} from '../support/teams.ts';

function lookUpInvite(user, invite) {
  return user.client.post('/invites/lookup').send(invite);
}

describe('join codes', () => {
  test('a generated code has six characters and no look-alikes', () => {
    expect(Array.from({length: 500}, generateJoinCode).join(' ')).toMatch(
      /^([A-HJ-NP-Z2-9]{6} ?)+$/,
    );
  });

  test('spaces, dashes and lower case are ignored', () => {
    const separator = fc.constantFrom('', ' ', '-', '–', '\u00a0');
    fc.assert(
      fc.property(fc.stringMatching(/^[A-HJ-NP-Z2-9]{6}$/), separator, (code, text) => {
        expect(parseJoinCode(text + [...code.toLowerCase()].join(text))).toBe(code);
      }),
    );
  });
});

describe('lookup', () => {
  test('a typed code gives the team and its leader', async () => {
    const {joinCode} = (await createLeader()).team;
    const typedCode = ` ${joinCode.slice(0, 3)}-${joinCode.slice(3)}`.toLowerCase();
    expect((await lookUpInvite(await createUser(), {joinCode: typedCode})).body).toEqual({
      teamName: 'Team Summit',
      leaderName: 'Jordan Okafor',
      memberCount: 1,
      isSubscriptionRequired: true,
    });
  });

  test.each([
    {joinCode: 'ABC12Z'},
    {joinCode: 'ZZZZZZ'},
    {joinCode: ''},
    {joinCode: 'A'.repeat(500)},
    {joinCode: 'ABC\0DE'},
    {inviteToken: '\0'},
  ])('unknown invite %# gives "Code not found"', async invite => {
    expect((await lookUpInvite(await createUser(), invite)).body).toMatchObject({
      status: 404,
      title: 'Code not found',
    });
  });

  test.each([{}, {joinCode: 'ABCDEF', inviteToken: 'token'}])(
    '%j is invalid input',
    async invite => {
      expect((await lookUpInvite(await createUser(), invite)).status).toBe(400);
    },
  );

  test('after 20 failures even the right code is refused', async () => {
    const {joinCode} = (await createLeader()).team;
    const user = await createSubscriber();
    for (let index = 0; index < 10; index++) {
      await lookUpInvite(user, {joinCode: 'ZZZZZZ'}).expect(404);
      await postMembership(user, {joinCode: 'ZZZZZZ'}).expect(404);
    }
    expect((await lookUpInvite(user, {joinCode})).status).toBe(429);
  });

  test('successful lookups are not limited', async () => {
    const {joinCode} = (await createLeader()).team;
    const user = await createUser();
    for (let index = 0; index < 21; index++) {
      expect((await lookUpInvite(user, {joinCode})).status).toBe(200);
    }
  });

  test('a removed member is refused before paying', async () => {
    const leader = await createLeader();
    const member = await createMember(leader);
    await removeMember(leader, member).expect(204);
    const {body} = await lookUpInvite(member, {joinCode: leader.team.joinCode});
    expect(body.code).toBe('removed_from_team');
  });

  test('a full team is refused with its limit', async () => {
    const {team} = await createLeader();
    await insertMembers(team, limits.membersPerTeam - 1);
    const {body} = await lookUpInvite(await createUser(), {joinCode: team.joinCode});
    expect(body.title).toContain('20,000 members');
  });
});

describe('joining', () => {
  test('an invite token joins the team', async () => {
    const {team} = await createLeader();
    const user = await createSubscriber();
    await user.client.post('/memberships').send({inviteToken: team.inviteToken}).expect(201);
    expect((await getAccount(user)).team.id).toBe(team.id);
  });

  test('a member does not receive the code or the link', async () => {
    const member = await createMember(await createLeader());
    expect((await getAccount(member)).team).toMatchObject({
      joinCode: null,
      inviteToken: null,
      inviteUrl: null,
    });
  });

  test('a subscription in its grace period can join', async () => {
    const user = await createUser();
    const purchaseToken = `fake.pitchkey.monthly.grace.${user.userId}`;
    await user.client
      .post('/subscription/verify')
      .send({productId: 'pitchkey.monthly', purchaseToken})
      .expect(200);
    expect((await postMembership(user, (await createLeader()).team)).status).toBe(201);
  });

  test('joining needs a subscription', async () => {
    expect((await postMembership(await createUser(), (await createLeader()).team)).status).toBe(
      402,
    );
  });

  test.each([
    ['the same team', 0],
    ['different teams', 1],
  ])('two simultaneous joins of %s leave one membership', async (_name, secondIndex) => {
    const teams = [(await createLeader()).team, (await createLeader()).team];
    const user = await createSubscriber();
    const responses = await Promise.all([
      postMembership(user, teams[0]),
      postMembership(user, teams[secondIndex]),
    ]);
    expect(responses.map(response => response.status).sort()).toEqual([201, 409]);
  });

  test('two simultaneous joins cannot exceed the member limit', async () => {
    const {team} = await createLeader();
    await insertMembers(team, limits.membersPerTeam - 2);
    const users = [await createSubscriber(), await createSubscriber()];
    const responses = await Promise.all(users.map(user => postMembership(user, team)));
    expect(responses.map(response => response.status).sort()).toEqual([201, 409]);
  });

  test('acceptance 12: after regeneration the old code fails and the new code joins', async () => {
    const leader = await createLeader();
    const {body: regeneratedTeam} = await leader.client.post('/team/join-code').expect(200);
    const user = await createSubscriber();
    expect((await postMembership(user, leader.team)).status).toBe(404);
    expect((await postMembership(user, regeneratedTeam)).status).toBe(201);
  });

  test('regeneration invalidates the invite link', async () => {
    const leader = await createLeader();
    await leader.client.post('/team/join-code').expect(200);
    const invite = {inviteToken: leader.team.inviteToken};
    expect((await lookUpInvite(await createUser(), invite)).status).toBe(404);
  });
});
