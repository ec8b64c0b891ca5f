import {act, screen, waitFor} from '@testing-library/react-native';
import {createFakePlatform} from '../../../test/support/createFakePlatform';
import {changeAppState, pressLabel, renderApp} from '../../../test/support/renderApp';
import {server} from '../../../test/support/server';
import {buildSuggestions, buildTodayStats} from '../../../test/support/shareFixtures';

function serveFollowUp(recipientName = 'Dana') {
  const followUp = {
    shareId: 'share-1',
    recipientName,
    itemTitle: 'Offer',
    reason: 'Opened twice',
    followUpItemId: 'item-1',
  };
  server.setReply('GET /suggestions', buildSuggestions({followUps: [followUp]}));
}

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
  server.setReply('GET /stats/today', buildTodayStats());

  await pressLabel('Try again');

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

test('a follow-up without a name says which item was opened', async () => {
  serveFollowUp(null);
  renderApp();
  expect(await screen.findByText('Opened twice · Offer')).toBeOnTheScreen();
});

test('a follow-up whose script is gone opens the library', async () => {
  serveFollowUp();
  server.setProblem(
    'POST /shares',
    404,
    'item_not_found',
    'That item is no longer in the library.',
  );
  renderApp();

  await pressLabel('Follow up with Dana');

  expect(await screen.findByText('Just curious')).toBeOnTheScreen();
});

test('a failed dismissal says so and keeps the person', async () => {
  serveFollowUp();
  renderApp();

  await pressLabel('Dismiss Dana');

  await screen.findByText(/can't reach Pitchkey/);
  expect(screen.getByText('Opened twice')).toBeOnTheScreen();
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
