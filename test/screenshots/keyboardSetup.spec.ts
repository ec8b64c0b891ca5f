import {getDemoUser} from '../e2e/support/api';
import {expect, getField, getVisibleText, pressButton, test} from '../e2e/support/app';
import {captureScreen} from './support/capture';

async function openGuide(openApp, configureBridge = () => undefined) {
  const app = await openApp(await getDemoUser('member'));
  await pressButton(app, 'Profile');
  await app.evaluate(configureBridge);
  await pressButton(app, /Pitchkey keyboard/);
  return app;
}

test('keyboard invitation and row', async ({openApp}) => {
  const app = await openApp(await getDemoUser('member'));
  await expect(getVisibleText(app, 'Set up your keyboard')).toBeVisible();
  await captureScreen(app, 'keyboard-invitation');

  await pressButton(app, 'Profile');
  await captureScreen(app, 'keyboard-profile-row');
});

test('keyboard set-up on iOS', async ({openApp}) => {
  const app = await openGuide(openApp);
  await captureScreen(app, 'keyboard-setup-ios');

  await app.evaluate(() => {
    window.platform.keyboardBridge.status = {isEnabled: true, hasFullAccess: false};
  });
  await expect(getVisibleText(app, 'Almost done')).toBeVisible();
  await captureScreen(app, 'keyboard-setup-partial');

  await pressButton(app, 'Open settings');
  await expect(getVisibleText(app, "You're all set")).toBeVisible();
  await captureScreen(app, 'keyboard-setup-ready');
});

test('keyboard set-up on Android', async ({openApp}) => {
  const app = await openGuide(openApp, () => {
    window.platform.keyboardBridge.operatingSystem = 'android';
  });
  await captureScreen(app, 'keyboard-setup-android');

  await app.context().setOffline(true);
  await getField(app, 'Practice message').fill('Hi Dana, I wondered about the price too.');
  await captureScreen(app, 'keyboard-setup-offline');
});

test('keyboard set-up with an unreadable status', async ({openApp}) => {
  const app = await openGuide(openApp, () => {
    window.platform.keyboardBridge.getStatus = () => Promise.reject(new Error('No container'));
  });
  await expect(getVisibleText(app, "We couldn't check your keyboard.")).toBeVisible();
  await captureScreen(app, 'keyboard-setup-error');
});
