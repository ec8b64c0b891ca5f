import {act, screen, waitFor} from '@testing-library/react-native';
import {createFakePlatform} from '../../../test/support/createFakePlatform';
import {changeAppState, pressLabel, pressRetry, renderApp} from '../../../test/support/renderApp';
import {server} from '../../../test/support/server';
import {buildTodayStats} from '../../../test/support/shareFixtures';

test('a goal of 0 shows the count in a full ring', async () => {
  server.setReply('GET /stats/today', buildTodayStats({dailyFollowUpGoal: 0}));
  renderApp();
  expect(await screen.findByLabelText('Follow-ups today')).toHaveAccessibilityValue({
    now: 100,
    text: '0, no goal',
  });
});

test('a failed load can be retried', async () => {
  server.setReply('GET /stats/today', undefined, 502);
  renderApp();
  await screen.findByText("That didn't load");

  await pressRetry(() => server.setReply('GET /stats/today', buildTodayStats()));

  expect(await screen.findByText('5 shares to go')).toBeOnTheScreen();
});

describe('after an offline launch', () => {
  async function launchOffline() {
    server.setReply('GET /stats/today', undefined, 502);
    const platform = createFakePlatform();
    platform.networkStatus.setOnline(false);
    renderApp(platform);
    await screen.findByText('This needs a connection');
    return platform;
  }

  test('Home leads to the library', async () => {
    await launchOffline();
    await pressLabel('Open the library');
    expect(await screen.findByText('Just curious')).toBeOnTheScreen();
  });

  test('Home loads on reconnect', async () => {
    const {networkStatus} = await launchOffline();
    server.setReply('GET /stats/today', buildTodayStats());
    await act(async () => networkStatus.setOnline(true));
    expect(await screen.findByText('5 shares to go')).toBeOnTheScreen();
  });
});

describe('the notification prompt', () => {
  function renderWithoutPermission(shareCount) {
    server.setReply('GET /stats/today', buildTodayStats({shareCount}));
    const platform = createFakePlatform();
    platform.notifications.hasPermission.mockResolvedValue(false);
    platform.notifications.requestPermission.mockResolvedValue(false);
    return renderApp(platform);
  }

  test('waits for the first share', async () => {
    const {notifications} = renderWithoutPermission(0);
    await screen.findByText('No opens yet');
    expect(notifications.hasPermission).not.toHaveBeenCalled();
  });

  test('points to the settings after a refusal', async () => {
    renderWithoutPermission(1);
    await pressLabel('Notify me');
    expect(await screen.findByLabelText('Open settings')).toBeOnTheScreen();
  });

  test('disappears when the user returns with permission', async () => {
    const {notifications} = renderWithoutPermission(1);
    await screen.findByLabelText('Notify me');
    notifications.hasPermission.mockResolvedValue(true);

    await changeAppState('active');

    await waitFor(() => expect(screen.queryByLabelText('Notify me')).not.toBeOnTheScreen());
  });
});
