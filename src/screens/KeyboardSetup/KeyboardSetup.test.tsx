import {screen} from '@testing-library/react-native';
import {createFakePlatform} from '../../../test/support/createFakePlatform';
import {pressLabel, pressText, renderApp} from '../../../test/support/renderApp';

async function openGuide(bridgeOverrides = {}) {
  const platform = createFakePlatform();
  Object.assign(platform.keyboardBridge, bridgeOverrides);
  renderApp(platform);
  await pressLabel('Profile');
  await pressText('Pitchkey keyboard');
  return platform.keyboardBridge;
}

test('the iOS guide asks for Full Access', async () => {
  await openGuide({operatingSystem: 'ios'});

  expect(await screen.findByText('Allow Full Access')).toBeOnTheScreen();
});

test('the Android guide has no Full Access step', async () => {
  await openGuide({operatingSystem: 'android'});

  expect(await screen.findByText(/list of on-screen keyboards/)).toBeOnTheScreen();
  expect(screen.queryByText('Allow Full Access')).not.toBeOnTheScreen();
});

test('a keyboard without Full Access has only its first step checked off', async () => {
  await openGuide({status: {isEnabled: true, hasFullAccess: false}});

  expect(await screen.findByLabelText('Turn on Pitchkey. Done.')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Allow Full Access. Done.')).not.toBeOnTheScreen();
});

test('the status updates by itself after the keyboard is turned on in Settings', async () => {
  await openGuide();

  await pressLabel('Open settings');

  expect(await screen.findByText("You're all set")).toBeOnTheScreen();
});

test('a failure to open Settings is reported', async () => {
  await openGuide({openSettings: () => Promise.reject(new Error('No activity found'))});

  await pressLabel('Open settings');

  expect(await screen.findByText(/Settings didn't open/)).toBeOnTheScreen();
});

describe('with an unreadable status', () => {
  beforeEach(() => openGuide({getStatus: () => Promise.reject(new Error('No container'))}));

  test('a retry is offered', async () => {
    expect(await screen.findByLabelText('Try again')).toBeOnTheScreen();
  });

  test('the steps stay', async () => {
    await screen.findByLabelText('Try again');
    expect(screen.getByText('Turn on Pitchkey')).toBeOnTheScreen();
  });

  test('the practice field stays', async () => {
    await screen.findByLabelText('Try again');
    expect(screen.getByLabelText('Practice message')).toBeOnTheScreen();
  });
});
