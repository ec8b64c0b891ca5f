import {generateEmail, getLatestCode} from '../e2e/support/api';
import {expect, getField, pressButton, test} from '../e2e/support/app';
import {captureScreen} from './support/capture';

test('sign-in', async ({openApp}) => {
  const app = await openApp();
  const email = generateEmail();
  await expect(getField(app, 'Email')).toBeVisible();
  await captureScreen(app, 'sign-in-email');

  await getField(app, 'Email').fill(email);
  await pressButton(app, 'Send my code');
  await expect(getField(app, 'Code')).toBeVisible();
  await captureScreen(app, 'sign-in-code');

  await getField(app, 'Code').fill(await getLatestCode(email));
  await expect(getField(app, 'Your name')).toBeVisible();
  await captureScreen(app, 'sign-in-name');
});
