import {createItem, createLeader, createMember, createShare, getDemoUser} from '../e2e/support/api';
import {expect, getVisibleText, openTab, pressButton, test} from '../e2e/support/app';
import {captureScreen, captureWithText, failRequests, stallRequests} from './support/capture';

test('stats of a member', async ({openApp}) => {
  const app = await openApp(await getDemoUser('member'));
  await openTab(app, 'Stats');
  await expect(getVisibleText(app, 'This week')).toBeVisible();
  await captureScreen(app, 'stats');
  await captureScreen(app, 'stats-charts', getVisibleText(app, 'Follow-ups by day'));

  await stallRequests(app, /\/stats\/week/);
  await pressButton(app, 'Previous week');
  await captureScreen(app, 'stats-loading');

  await pressButton(app, 'Next week');
  await app.context().setOffline(true);
  await expect(app.getByRole('alert')).toContainText("You're offline");
  await captureScreen(app, 'stats-offline');
});

test('stats of the team', async ({openApp}) => {
  const app = await openApp(await getDemoUser('leader'));
  await openTab(app, 'Stats');
  await openTab(app, 'Team');
  await expect(getVisibleText(app, 'This week')).toBeVisible();
  await captureScreen(app, 'stats-team');
  await captureScreen(app, 'stats-team-tables', getVisibleText(app, 'Most shared'));

  await pressButton(app, 'See all members');
  await captureScreen(app, 'stats-members');
  await pressButton(app, 'Back');
  await pressButton(app, 'See all items');
  await captureScreen(app, 'stats-items');
  await app.getByRole('searchbox').fill('zebra');
  await captureWithText(app, 'No matches', 'stats-items-no-match');

  await pressButton(app, 'Back');
  await pressButton(app, 'Previous week');
  await captureWithText(app, 'Week before', 'stats-team-last-week');
});

test('stats without activity, after an error and with long names', async ({openApp}) => {
  const leader = await createLeader();
  const app = await openApp(leader);
  await openTab(app, 'Stats');
  await expect(getVisibleText(app, 'A quiet week')).toBeVisible();
  await captureScreen(app, 'stats-empty');

  await failRequests(app, /\/stats\/team/);
  await openTab(app, 'Team');
  await expect(getVisibleText(app, "That didn't load")).toBeVisible();
  await captureScreen(app, 'stats-error');

  await app.unrouteAll();
  await pressButton(app, 'Try again');
  await captureWithText(app, 'Invite members', 'stats-team-empty');

  const member = await createMember(
    leader,
    'Maximiliana Featherstonehaugh-Cholmondeley de la Cruz',
  );
  await createShare(member, await createItem(leader));
  await openTab(app, 'Home');
  await openTab(app, 'Stats');
  await getVisibleText(app, 'Most shared').waitFor();
  await pressButton(app, 'See all members');
  await captureScreen(app, 'stats-long-names');
});

for (const [state, interceptRequests, getIndicator] of [
  ['loading', stallRequests, app => app.getByRole('progressbar', {name: 'Loading'}).last()],
  ['error', failRequests, app => getVisibleText(app, "That didn't load")],
]) {
  test(`member stats ${state}`, async ({openApp}) => {
    const app = await openApp(await getDemoUser('leader'));
    await openTab(app, 'Stats');
    await openTab(app, 'Team');
    await interceptRequests(app, /\/stats\/team\/members/);
    await pressButton(app, 'See all members');
    await expect(getIndicator(app)).toBeVisible();
    await captureScreen(app, `stats-members-${state}`);
  });
}
