import {act, screen} from '@testing-library/react-native';
import {renderApp} from '../../../test/support/renderApp';
import {server} from '../../../test/support/server';
import {buildOpenedShare, buildTodayStats} from '../../../test/support/shareFixtures';

// The whole file uses fake intervals, because a fake `clearInterval` cannot clear a real one.
// Timeouts and microtasks stay real, so that requests complete and animations stop.
beforeAll(() =>
  jest.useFakeTimers({
    advanceTimers: true,
    doNotFake: [
      'setImmediate',
      'clearImmediate',
      'nextTick',
      'queueMicrotask',
      'setTimeout',
      'clearTimeout',
    ],
  }),
);
afterAll(() => jest.useRealTimers());

test("an open's time keeps updating", async () => {
  jest.setSystemTime(new Date('2027-01-04T13:04:00Z'));
  server.setReply('GET /share-summary', {recentOpens: [buildOpenedShare()], needsFollowUpCount: 1});
  renderApp();
  await screen.findByText('Opened 4 min ago');

  act(() => jest.advanceTimersByTime(60_000));

  expect(screen.getByText('Opened 5 min ago')).toBeOnTheScreen();
});

test('the rings roll over at local midnight', async () => {
  jest.setSystemTime(new Date(2027, 0, 4, 23, 59));
  server.setReply('GET /stats/today', () =>
    buildTodayStats({shareCount: new Date().getDate() === 4 ? 4 : 0}),
  );
  renderApp();
  await screen.findByText('One more share to go');
  // The socket's first connection refetches everything, so midnight passes after it.
  await server.waitForRequest('GET /push-messages');

  await act(async () => jest.advanceTimersByTime(60_000));

  expect(await screen.findByText('5 shares to go')).toBeOnTheScreen();
});
