import {buildOpenedShare} from '../../../test/support/shareFixtures';
import {describeEngagement} from './describeEngagement';

test.each([
  [[84], 'Dana watched most of it.'],
  [[null, 84], 'Dana came back and watched most of it.'],
  [[84, null], 'Dana watched most of it, and opened it again.'],
  [[100, 10], 'Dana watched all of it, and opened it again.'],
  [[null, null], 'Dana came back for another look.'],
])('visits with the watch percents %j read "%s"', (watchPcts, expectedText) => {
  const share = buildOpenedShare({
    openCount: watchPcts.length,
    maxWatchPct: Math.max(...watchPcts),
    events: watchPcts.map(watchPct => ({watchPct})).reverse(),
  });
  expect(describeEngagement(share)).toBe(expectedText);
});
