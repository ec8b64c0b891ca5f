import fc from 'fast-check';
import {buildTodayStats} from '../../../test/support/shareFixtures';
import {describeGoalProgress, describeStreak, getGoalPercent} from './goals';

const noGoals = {dailyShareGoal: 0, dailyFollowUpGoal: 0};

test.each([
  [4, 5, 80],
  [7, 5, 100],
  [0, 0, 100],
  [499, 500, 99],
])('%i of %i is %i%%', (count, goal, expectedPercent) => {
  expect(getGoalPercent(count, goal)).toBe(expectedPercent);
});

test('a ring is full exactly when its goal is met', () => {
  fc.assert(
    fc.property(fc.nat(600), fc.nat(500), (count, goal) => {
      expect(getGoalPercent(count, goal) === 100).toBe(count >= goal);
    }),
  );
});

test.each([
  [{}, '5 shares to go'],
  [{shareCount: 4}, 'One more share to go'],
  [{shareCount: 6, followUpCount: 1}, '2 more follow-ups to go'],
  [{shareCount: 5, followUpCount: 3}, 'Goals met for today'],
  [noGoals, 'Go at your own pace'],
])('progress %j reads "%s"', (stats, expectedText) => {
  expect(describeGoalProgress(buildTodayStats(stats))).toBe(expectedText);
});

test.each([
  [1, '1-day streak'],
  [6, '6 days in a row'],
])('a streak of %i reads "%s"', (dayCount, expectedText) => {
  expect(describeStreak(dayCount)).toBe(expectedText);
});
