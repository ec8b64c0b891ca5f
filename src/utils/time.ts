import moment from 'moment';

/** How the API writes a day. Such dates compare as strings. */
export const DATE_FORMAT = 'YYYY-MM-DD';

/** "1:40", or "1:01:40" from one hour. */
export function formatDuration(durationSec: number): string {
  return moment.utc(durationSec * 1000).format(durationSec >= 3600 ? 'H:mm:ss' : 'm:ss');
}

/** "Today", "Yesterday", a weekday within the last week, otherwise a date. */
export function formatDay(time: string, now: number): string {
  return moment(time).calendar(now, {
    sameDay: '[Today]',
    nextDay: '[Today]',
    lastDay: '[Yesterday]',
    lastWeek: 'dddd',
    sameElse: moment(time).isSame(now, 'year') ? 'MMM D' : 'MMM D, YYYY',
  });
}

/** For a day or a time inside a sentence. The names of weekdays and months keep their capital. */
export function lowerCaseRelativeTime(text: string): string {
  return /^(Just now|Yesterday|Today|Tomorrow)$/.test(text) ? text.toLowerCase() : text;
}

export function formatClockTime(time: string): string {
  return moment(time).format('LT');
}

/** "Just now", "5 min ago" or "2 hr ago" on the same day, otherwise the day. */
export function formatTimeAgo(time: string, now: number): string {
  const elapsedMinutes = moment(now).diff(time, 'minutes');
  if (elapsedMinutes < 1) {
    return 'Just now';
  }
  if (elapsedMinutes < 60) {
    return `${elapsedMinutes} min ago`;
  }
  const isToday = moment(time).isSame(now, 'day');
  return isToday ? `${Math.floor(elapsedMinutes / 60)} hr ago` : formatDay(time, now);
}
