import {expect, test} from 'vitest';
import {createItem, createShare, createTeam, openLink, postShare} from '../support/factories.ts';

function setTeamOnly(leader, item, isTeamOnly) {
  return leader.client.put(`/items/${item.id}/team-only`).send({isTeamOnly}).expect(200);
}

test('a member reads a team-only item but cannot share it', async () => {
  const {leader, member} = await createTeam();
  const item = await createItem(leader);
  await setTeamOnly(leader, item, true);

  expect((await member.client.get('/library')).body.items).toMatchObject([{isTeamOnly: true}]);
  expect((await postShare(member, item).expect(409)).body.code).toBe('item_team_only');
});

test('a sent link hides its item for as long as it is team only', async () => {
  const {leader, member} = await createTeam();
  const item = await createItem(leader, {title: 'Our margins'});
  const share = await createShare(member, item);

  await setTeamOnly(leader, item, true);
  expect((await openLink(share)).text).not.toContain('Our margins');

  await setTeamOnly(leader, item, false);
  expect((await openLink(share)).text).toContain('Our margins');
});

test('a save from an editor that was already open keeps the item team only', async () => {
  const {leader} = await createTeam();
  const item = await createItem(leader);
  await setTeamOnly(leader, item, true);

  const {body} = await leader.client.put(`/items/${item.id}`).send({...item, title: 'Renamed'});

  expect(body).toMatchObject({title: 'Renamed', isTeamOnly: true});
});
