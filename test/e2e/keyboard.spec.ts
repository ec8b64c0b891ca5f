import {createItem, createLeader, createMember} from './support/api';
import {expect, getVisibleText, pressButton, test} from './support/app';

function readCachedTitles(app) {
  return app.evaluate(() => window.platform.keyboardBridge.cache?.items.map(item => item.title));
}

test('Home invites the user to set up the keyboard until that is done', async ({openApp}) => {
  const app = await openApp(await createLeader());

  await pressButton(app, /Set up your keyboard/);
  await pressButton(app, 'Open settings');
  await expect(getVisibleText(app, "You're all set")).toBeVisible();
  await pressButton(app, 'Back');

  await expect(app.getByRole('tab', {name: 'Home'})).toBeVisible();
  await expect(app.getByText('Set up your keyboard')).toHaveCount(0);
});

test("the leader's new item reaches a member's keyboard cache", async ({openApp}) => {
  const leader = await createLeader();
  const app = await openApp(await createMember(leader));
  await expect.poll(() => readCachedTitles(app)).toEqual([]);

  await createItem(leader);

  await expect.poll(() => readCachedTitles(app)).toEqual(['First hello']);
});
