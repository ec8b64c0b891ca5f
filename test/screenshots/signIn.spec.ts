import {createUser, generateEmail, getLatestCode} from '../e2e/support/api';
import {expect, getField, pressButton, test} from '../e2e/support/app';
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

  await getField(app, 'Code').fill(await getLatestCode(email));
  await expect(getField(app, 'Your name')).toBeVisible();
  await captureScreen(app, 'sign-in-name');
});

test('launch without a saved account', async ({openApp}) => {
  const app = await openApp();
  await failRequests(app, /\/me$/);
  await app.evaluate(token => localStorage.setItem('token', token), (await createUser()).token);
  await app.reload();
  await captureWithText(app, "That didn't load", 'launch-error');
});
