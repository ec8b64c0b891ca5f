import {
  getField,
  getVisibleText,
  openTab,
  pressButton,
  readShareSheet,
  test,
} from '../e2e/support/app';
import {openInviteLink, signUp, subscribeAndCreateTeam} from '../e2e/support/teams';
import {captureScreen, captureWithText} from './support/capture';

test('a new team: its leader, a member and a prospect', async ({openApp, page: recipientPage}) => {
  test.slow();
  const leaderApp = await openApp();
  await signUp(leaderApp, 'Jordan Okafor');
  await subscribeAndCreateTeam(leaderApp);
  await pressButton(leaderApp, 'Use starter scripts');
  await pressButton(leaderApp, /^Just curious/);
  await captureWithText(leaderApp, 'Just curious', 'first-use-1-starter-scripts');
  await openTab(leaderApp, 'Home');
  await pressButton(leaderApp, /^Invite your team/);
  await captureScreen(leaderApp, 'first-use-2-invite');
  await pressButton(leaderApp, 'Share invite');
  const [inviteUrl] = (await readShareSheet(leaderApp)).match(/http\S+/);

  const memberApp = await openApp();
  await openInviteLink(memberApp, inviteUrl);
  await signUp(memberApp, 'Maya Rivera');
  await pressButton(memberApp, 'Continue');
  await pressButton(memberApp, 'Subscribe and join');
  await captureWithText(memberApp, 'Send your first share', 'first-use-3-member-home');
  await pressButton(memberApp, /Send your first share/);
  await pressButton(memberApp, /^Just curious/);
  await pressButton(memberApp, /^First hello/);
  await getField(memberApp, 'Who is it for?').fill('Dana');
  await captureScreen(memberApp, 'first-use-4-item');
  await pressButton(memberApp, 'Share with Dana');
  const link = (await readShareSheet(memberApp)).split('\n').at(-1);
  await captureScreen(
    memberApp,
    'first-use-5-sent',
    getVisibleText(memberApp, 'Remind me about Dana'),
  );

  await recipientPage.goto(link);
  await captureScreen(recipientPage, 'first-use-6-page');
  await pressButton(recipientPage, "I'm interested");
  await captureWithText(recipientPage, 'Thanks, Dana', 'first-use-7-thanks');

  await pressButton(memberApp, 'Back');
  await openTab(memberApp, 'Home');
  await captureWithText(memberApp, /^Tapped I'm interested/, 'first-use-8-follow-up');
  await pressButton(leaderApp, 'Back');
  await captureWithText(leaderApp, /shared this week/, 'first-use-9-leader-home');
});
