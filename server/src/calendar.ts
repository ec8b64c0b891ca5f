import moment from 'moment-timezone';
import {z} from 'zod';

// Dates in this module are calendar dates such as `2027-01-04`. Queries receive instants, so they
// do not depend on PostgreSQL's zone names, which lack legacy aliases on some systems.

const DATE_FORMAT = 'YYYY-MM-DD';
const timeZoneNames = new Set(moment.tz.names());

/** Java's and ICU's name for a fixed offset. Unlike in `Etc/GMT+5`, a plus is east of Greenwich. */
const FIXED_OFFSET_PATTERN = /^GMT([+-](?:0\d|1[0-4]):[0-5]\d)$/;
/** ICU's name for a zone that it cannot identify, which behaves like UTC. */
const UNKNOWN_TIME_ZONE = 'Etc/Unknown';

export const DAYS_PER_WEEK = 7;

/** Such as `+05:30`. Undefined unless `timeZone` is a fixed offset. */
function getFixedOffset(timeZone: string): string | undefined {
  return timeZone === UNKNOWN_TIME_ZONE ? '+00:00' : FIXED_OFFSET_PATTERN.exec(timeZone)?.[1];
}

export const timeZoneSchema = z
  .string('A time zone is required.')
  .refine(
    name => timeZoneNames.has(name) || getFixedOffset(name) !== undefined,
    "We don't recognize your device's time zone.",
  )
  .describe(
    'An IANA time zone name or alias, such as Asia/Calcutta, or an offset such as GMT+05:30',
  );

export function getLocalDate(instant: Date, timeZone: string): string {
  const offset = getFixedOffset(timeZone);
  const time = offset
    ? moment.utc(instant).add(moment.duration(offset))
    : moment.tz(instant, timeZone);
  return time.format(DATE_FORMAT);
}

export function addDays(date: string, dayCount: number): string {
  const result = new Date(date);
  result.setUTCDate(result.getUTCDate() + dayCount);
  return result.toISOString().slice(0, DATE_FORMAT.length);
}

/** Negative if `lastDate` is before `firstDate`. */
export function countDaysBetween(firstDate: string, lastDate: string): number {
  return moment.utc(lastDate).diff(moment.utc(firstDate), 'days');
}

/** Returns the Monday of the week that contains `date`. */
export function getWeekStart(date: string): string {
  return moment.utc(date).startOf('isoWeek').format(DATE_FORMAT);
}

/** Returns the first instant of `date`, also where daylight saving skips or repeats midnight. */
export function getDayStart(date: string, timeZone: string): Date {
  const offset = getFixedOffset(timeZone);
  return offset
    ? new Date(`${date}T00:00${offset}`)
    : moment.tz(date, DATE_FORMAT, timeZone).toDate();
}
