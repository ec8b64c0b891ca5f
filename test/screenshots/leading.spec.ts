import {callApi, getDemoUser} from '../e2e/support/api';
import {expect, getVisibleText, openTab, pressButton, test} from '../e2e/support/app';
import {captureScreen, captureWithText, failRequests, stallRequests} from './support/capture';

test('coaching', async ({openApp}) => {
  const app = await openApp(await getDemoUser('leader'));
  await captureWithText(app, /shared this week/, 'home-leader-team');
  await pressButton(app, /^Not started/);
  await captureWithText(app, 'Tessa Lindqvist', 'coaching-group');
  await pressButton(app, 'Back');
  await pressButton(app, /^Slowing down/);
  await pressButton(app, /Amy Cook/);
  await captureWithText(app, 'Shares by week', 'member-detail');
  await pressButton(app, 'Member options');
  await captureWithText(app, 'Make co-leader', 'member-detail-menu');
});

for (const [state, interceptRequests, getIndicator] of [
  ['loading', stallRequests, app => app.getByRole('progressbar', {name: 'Loading'}).last()],
  ['error', failRequests, app => getVisibleText(app, "That didn't load")],
]) {
  test(`member detail ${state}`, async ({openApp}) => {
    const app = await openApp(await getDemoUser('leader'));
    await pressButton(app, /^Slowing down/);
    await interceptRequests(app, /\/team\/members\//);
    await pressButton(app, /Amy Cook/);
    await expect(getIndicator(app)).toBeVisible();
    await captureScreen(app, `member-detail-${state}`);
  });
}

test('a new member', async ({openApp}) => {
  const app = await openApp(
    await callApi(null, 'POST', '/dev/sessions?email=newcomer@example.com'),
  );
  await captureWithText(app, 'Send your first share', 'home-new-member');
  await openTab(app, 'Feed');
  await captureWithText(app, 'Pinned', 'feed-pinned');
  await openTab(app, 'Home');
  await pressButton(app, /Welcome from Jordan/);
  await captureWithText(app, /so it can't be shared/, 'item-team-only');
});

test('the playbook editor', async ({openApp}) => {
  const app = await openApp(await getDemoUser('leader'));
  await openTab(app, 'Library');
  await pressButton(app, /^Start here/);
  await captureWithText(app, '2 of 10', 'playbook-editor');
  await pressButton(app, 'Add an item');
  await captureWithText(app, 'Add to Start here', 'playbook-chooser');
});
