import {createItem, createLeader, createMember, createShare} from './support/api';
import {expect, getVisibleText, openTab, test} from './support/app';

/** Calcutta's midnight is at 18:30 UTC, and a week that ended mid-test would hide the share. */
const LEGACY_TIME_ZONE = new Date().getUTCHours() === 18 ? 'America/Buenos_Aires' : 'Asia/Calcutta';

test('a member in a zone with a legacy name sees their shares of this week', async ({openApp}) => {
  const leader = await createLeader();
  const member = await createMember(leader);
  await createShare(member, await createItem(leader));
  const app = await openApp(member, {timezoneId: LEGACY_TIME_ZONE});
  await openTab(app, 'Stats');
  await expect(app.getByLabel('Shares: 1. Last week: 0')).toBeVisible();
});

test("the Team view shows a member's new share on returning to the tab", async ({openApp}) => {
  const leader = await createLeader();
  const member = await createMember(leader);
  const app = await openApp(leader);
  await openTab(app, 'Stats');
  await openTab(app, 'Team');
  await expect(getVisibleText(app, 'Maya Rivera')).toBeVisible();

  await createShare(member, await createItem(leader));
  await openTab(app, 'Feed');
  await openTab(app, 'Stats');
  await expect(app.getByLabel('Maya Rivera. Shares: 1.')).toBeVisible();
});
