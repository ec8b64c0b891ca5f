import {randomUUID} from 'node:crypto';
import {callApi, createItem, createLeader, createMember, createShare} from './support/api';
import {expect, getField, getVisibleText, openTab, pressButton, test} from './support/app';

test("a promotion and a demotion reach the member's open app", async ({openApp}) => {
  const leader = await createLeader();
  const member = await createMember(leader);
  const memberApp = await openApp(member);
  await expect(getVisibleText(memberApp, 'Send your first share')).toBeVisible();

  const leaderApp = await openApp(leader);
  await pressButton(leaderApp, 'Not started: 1');
  await pressButton(leaderApp, /Maya Rivera/);
  await pressButton(leaderApp, 'Member options');
  await pressButton(leaderApp, /^Make co-leader/);
  await pressButton(leaderApp, 'Make co-leader');
  await pressButton(memberApp, 'New this week: 1');
  await expect(getVisibleText(memberApp, 'Co-leader')).toBeVisible();

  await callApi(leader, 'PUT', `/team/members/${member.userId}/role`, {role: 'member'});
  await expect(getVisibleText(memberApp, 'Send your first share')).toBeVisible();
});

test('a new member works through the playbook, which then leaves Home', async ({openApp}) => {
  const leader = await createLeader();
  const script = await createItem(leader);
  const welcome = await createItem(leader, {categoryId: script.categoryId, title: 'Welcome'});
  await callApi(leader, 'PUT', `/items/${welcome.id}/team-only`, {isTeamOnly: true});
  await callApi(leader, 'PUT', '/playbook', {itemIds: [welcome.id]});
  const member = await createMember(leader);
  await callApi(member, 'PATCH', '/playbook/progress', {hasKeyboard: true});
  const app = await openApp(member);

  await pressButton(app, /Welcome/);
  await expect(getVisibleText(app, /so it can't be shared/)).toBeVisible();
  await pressButton(app, 'Back');
  await expect(getVisibleText(app, '2 of 3 done · from Jordan')).toBeVisible();

  await createShare(member, script);
  await app.reload();
  await expect(getVisibleText(app, 'Set up your keyboard')).toBeVisible();
  await expect(getVisibleText(app, 'Start here')).toBeHidden();
});

test('a post is counted as unread, and its leader sees that it was seen', async ({openApp}) => {
  const leader = await createLeader();
  const item = await createItem(leader);
  const memberApp = await openApp(await createMember(leader));
  await expect(getVisibleText(memberApp, 'Start here')).toBeVisible();
  await callApi(leader, 'POST', '/posts', {id: randomUUID(), text: 'Call at 8', itemId: item.id});

  await memberApp.getByRole('tab', {name: 'Feed, 1 unread'}).click();
  await expect(memberApp.getByRole('tab', {name: 'Feed', exact: true})).toBeVisible();

  const leaderApp = await openApp(leader);
  await openTab(leaderApp, 'Feed');
  await expect(getVisibleText(leaderApp, 'Seen by 1 person')).toBeVisible();
});

test('a post that is edited after a lost reply is posted once', async ({openApp}) => {
  const leader = await createLeader();
  const app = await openApp(leader);
  await openTab(app, 'Feed');
  await pressButton(app, 'Write the first post');
  await getField(app, 'Your update').fill('Call at 8');
  await app.route(/\/posts$/, async route => {
    if (route.request().postData()?.includes('Call at 8')) {
      await route.fetch();
      return route.abort();
    }
    return route.continue();
  });
  await pressButton(app, 'Post to the team');
  await expect(getVisibleText(app, /can't reach Pitchkey/)).toBeVisible();

  await getField(app, 'Your update').fill('Call at 9');
  await pressButton(app, 'Post to the team');
  await expect(getField(app, 'Your update')).toBeHidden();
  expect((await callApi(leader, 'GET', '/posts')).posts).toMatchObject([{text: 'Call at 9'}]);
});
