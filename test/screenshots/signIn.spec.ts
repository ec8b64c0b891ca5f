import {createLeader, createUser, generateEmail, getLatestCode} from '../e2e/support/api';
import {expect, getField, pressButton, test} from '../e2e/support/app';
import {openInviteLink} from '../e2e/support/teams';
import {captureScreen, captureWithText, failRequests} from './support/capture';

test('sign-in', async ({openApp}) => {
  const app = await openApp();
  const email = generateEmail();
  await expect(getField(app, 'Email')).toBeVisible();
  await captureScreen(app, 'sign-in-email');

  await pressButton(app, 'Send my code');
  await captureWithText(app, /Enter an email address/, 'sign-in-invalid');

  await getField(app, 'Email').fill(email);
  await failRequests(app, /auth\/code/);
  await pressButton(app, 'Send my code');
  await captureWithText(app, /can't reach/, 'sign-in-error');

  await app.unrouteAll();
  await pressButton(app, 'Send my code');
  await expect(getField(app, 'Code')).toBeVisible();
  await captureScreen(app, 'sign-in-code');

  const code = await getLatestCode(email);
  await getField(app, 'Code').fill(code === '111111' ? '222222' : '111111');
  await captureWithText(app, /That code is wrong/, 'sign-in-wrong-code');

  await getField(app, 'Code').fill(code);
  await expect(getField(app, 'Your name')).toBeVisible();
  await captureScreen(app, 'sign-in-name');
});

test('sign-in with an invite', async ({openApp}) => {
  const app = await openApp();
  await openInviteLink(app, (await createLeader()).team.inviteUrl);
  await captureWithText(app, 'Sign in to join your team', 'sign-in-invited');
});

test('launch without a saved account', async ({openApp}) => {
  const app = await openApp();
  await failRequests(app, /\/me$/);
  await app.evaluate(token => localStorage.setItem('token', token), (await createUser()).token);
  await app.reload();
  await captureWithText(app, "That didn't load", 'launch-error');
});
