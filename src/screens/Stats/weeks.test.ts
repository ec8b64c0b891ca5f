import {describeWeek, formatWeekRange, getWeekStart} from './weeks';

const sundayNight = new Date(2027, 0, 10, 23, 59).getTime();

test('Sunday belongs to the week that began on Monday', () => {
  expect(getWeekStart(sundayNight)).toBe('2027-01-04');
});

test.each([
  ['2027-01-04', 'Jan 4 – 10'],
  ['2026-12-28', 'Dec 28 – Jan 3'],
  ['2026-12-21', 'Dec 21 – 27, 2026'],
])('the week of %s reads "%s"', (weekStart, expectedLabel) => {
  expect(formatWeekRange(weekStart, sundayNight)).toBe(expectedLabel);
});

test.each([
  ['2027-01-04', 'This week'],
  ['2026-12-28', 'Last week'],
  ['2026-12-21', 'Week of December 21'],
])('the week of %s is titled "%s"', (weekStart, expectedTitle) => {
  expect(describeWeek(weekStart, sundayNight).title).toBe(expectedTitle);
});
