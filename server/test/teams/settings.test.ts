import {expect, test} from 'vitest';
import {createLeader, createTeam} from '../support/factories.ts';
import {connectSocket} from '../support/sockets.ts';
import {getAccount} from '../support/teams.ts';

test('a member sees the new name and goals', async () => {
  const {leader, member} = await createTeam();
  const update = {name: 'North Star', dailyShareGoal: 8, dailyFollowUpGoal: 2};
  await leader.client.patch('/team').send(update).expect(200);
  expect((await getAccount(member)).team).toMatchObject(update);
});

test('a goal can be turned off with 0', async () => {
  const {client} = await createLeader();
  expect((await client.patch('/team').send({dailyFollowUpGoal: 0})).body.dailyFollowUpGoal).toBe(0);
});

test('a change is announced to members', async () => {
  const {leader, member} = await createTeam();
  const {getEvents} = await connectSocket(member);
  await leader.client.patch('/team').send({dailyShareGoal: 8});
  await expect.poll(() => getEvents('team:updated')).toHaveLength(1);
});

test.each([
  {},
  {name: ' '},
  {name: 'x'.repeat(61)},
  {dailyShareGoal: -1},
  {dailyShareGoal: 501},
  {dailyFollowUpGoal: 1.5},
  {joinCode: 'ABCDEF'},
])('update %j is refused', async update => {
  expect((await (await createLeader()).client.patch('/team').send(update)).status).toBe(400);
});
