import moment from 'moment';

const DATE_FORMAT = 'YYYY-MM-DD';

/** The Monday of the device's week at `now`. */
export function getWeekStart(now: number): string {
  return moment(now).startOf('isoWeek').format(DATE_FORMAT);
}

export function addWeeks(weekStart: string, weekCount: number): string {
  return moment(weekStart).add(weekCount, 'weeks').format(DATE_FORMAT);
}

/** "Jan 4 – 10" or "Dec 28 – Jan 3", with the year unless the week ends in the current one. */
export function formatWeekRange(weekStart: string, now: number): string {
  const monday = moment(weekStart);
  const sunday = moment(weekStart).add(6, 'days');
  const end = sunday.format(sunday.isSame(monday, 'month') ? 'D' : 'MMM D');
  const year = sunday.year() < moment(now).year() ? `, ${sunday.year()}` : '';
  return `${monday.format('MMM D')} – ${end}${year}`;
}

/** What to call a week, and the week that it is compared with. */
export function describeWeek(
  weekStart: string,
  now: number,
): {title: string; previousLabel: string} {
  const currentWeekStart = getWeekStart(now);
  if (weekStart === currentWeekStart) {
    return {title: 'This week', previousLabel: 'Last week'};
  }
  const isLastWeek = weekStart === addWeeks(currentWeekStart, -1);
  return {
    title: isLastWeek ? 'Last week' : `Week of ${moment(weekStart).format('MMMM D')}`,
    previousLabel: 'Week before',
  };
}

/** The title of a week without activity. On its Monday, it is too early to call it quiet. */
export function describeEmptyWeek({today, weekStart}: {today: string; weekStart: string}): string {
  return today === weekStart ? 'A new week' : 'A quiet week';
}
