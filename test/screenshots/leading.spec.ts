import {callApi, createItem, createLeader, createMember, getDemoUser} from '../e2e/support/api';
import {expect, getVisibleText, openTab, pressButton, test} from '../e2e/support/app';
import {captureScreen, captureWithText, failRequests, stallRequests} from './support/capture';

async function openStartHere(app) {
  await openTab(app, 'Library');
  await pressButton(app, /^Start here/);
}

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

  test(`coaching ${state}`, async ({openApp}) => {
    const app = await openApp(await getDemoUser('leader'));
    await interceptRequests(app, /\/team\/coaching\/members/);
    await pressButton(app, /^Slowing down/);
    await expect(getIndicator(app)).toBeVisible();
    await captureScreen(app, `coaching-group-${state}`);

    await interceptRequests(app, /\/team\/coaching/);
    await app.reload();
    await captureWithText(app, 'Your team', `home-leader-team-${state}`);
  });

  for (const [role, name] of [
    ['member', 'playbook'],
    ['leader', 'playbook-editor'],
  ] as const) {
    test(`${name} ${state}`, async ({openApp}) => {
      const app = await openApp(await getDemoUser(role));
      await interceptRequests(app, /\/playbook$/);
      await app.reload();
      await openStartHere(app);
      await expect(getIndicator(app)).toBeVisible();
      await captureScreen(app, `${name}-${state}`);
    });
  }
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
  await openStartHere(app);
  await captureWithText(app, '2 of 10', 'playbook-editor');
  await pressButton(app, 'Add an item');
  await captureWithText(app, 'Add to Start here', 'playbook-chooser');
});

test("a member's playbook", async ({openApp}) => {
  const app = await openApp(await getDemoUser('member'));
  await openStartHere(app);
  await captureWithText(app, 'Send your first share', 'playbook');
});

test('an empty group, an empty playbook and a long name', async ({openApp}) => {
  const leader = await createLeader();
  await createItem(leader);
  await createMember(leader, 'Maximiliana Featherstonehaugh-Cholmondeley');
  const app = await openApp(leader);
  await pressButton(app, /^Slowing down/);
  await captureWithText(app, 'Nobody right now', 'coaching-group-empty');
  await pressButton(app, 'Back');
  await pressButton(app, /^New this week/);
  await pressButton(app, /Maximiliana/);
  await captureWithText(app, 'No shares yet', 'member-detail-long');
  await pressButton(app, 'Back');
  await pressButton(app, 'Back');
  await openStartHere(app);
  await captureWithText(app, '0 of 10', 'playbook-editor-empty');
});
