import {LRUCache} from 'lru-cache';
import moment from 'moment-timezone';
import {z} from 'zod';

// Dates in this module are calendar dates such as `2027-01-04`. Queries receive instants, so they
// do not depend on PostgreSQL's zone names, which lack legacy aliases on some systems.

const DATE_FORMAT = 'YYYY-MM-DD';
const timeZoneNames = new Set(moment.tz.names());

export const DAYS_PER_WEEK = 7;

export const timeZoneSchema = z
  .string('A time zone is required.')
  .refine(name => timeZoneNames.has(name), "We don't recognize your device's time zone.")
  .describe('An IANA time zone name or alias, such as America/Los_Angeles, Asia/Calcutta or UTC');

export function getLocalDate(instant: Date, timeZone: string): string {
  return moment.tz(instant, timeZone).format(DATE_FORMAT);
}

export function addDays(date: string, dayCount: number): string {
  const result = new Date(date);
  result.setUTCDate(result.getUTCDate() + dayCount);
  return result.toISOString().slice(0, DATE_FORMAT.length);
}

/** Returns the Monday of the week that contains `date`. */
export function getWeekStart(date: string): string {
  return moment.utc(date).startOf('isoWeek').format(DATE_FORMAT);
}

const dayStartTimes = new LRUCache<string, number, {date: string; timeZone: string}>({
  max: 10_000,
  memoMethod: (_key, _staleTime, {context: {date, timeZone}}) =>
    moment.tz(date, DATE_FORMAT, timeZone).valueOf(),
});

/** Returns the first instant of `date`, also where daylight saving skips or repeats midnight. */
export function getDayStart(date: string, timeZone: string): Date {
  return new Date(dayStartTimes.memo(`${date} ${timeZone}`, {context: {date, timeZone}}));
}
