import moment from 'moment-timezone';
import {z} from 'zod';

// Dates in this module are calendar dates such as `2027-01-04`. Queries receive instants, so they
// do not depend on PostgreSQL's zone names, which lack legacy aliases on some systems.

const DATE_FORMAT = 'YYYY-MM-DD';
const MS_PER_MINUTE = 60_000;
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

/**
 * The minutes west of UTC, at an instant (`utcOffset`) or at a local time (`parse`). A streak needs
 * dozens of offsets, and a lookup is far faster than the construction of a moment.
 */
function getZoneOffsets(timeZone: string): Pick<moment.MomentZone, 'utcOffset' | 'parse'> {
  const fixedOffset = getFixedOffset(timeZone);
  if (fixedOffset) {
    const minutesWest = -moment.duration(fixedOffset).asMinutes();
    return {utcOffset: () => minutesWest, parse: () => minutesWest};
  }
  const zone = moment.tz.zone(timeZone);
  if (!zone) {
    throw new RangeError(`Unknown timeZone "${timeZone}"`);
  }
  return zone;
}

function formatUtcDate(instant: Date): string {
  return instant.toISOString().slice(0, DATE_FORMAT.length);
}

export function getLocalDate(instant: Date, timeZone: string): string {
  const minutesWest = getZoneOffsets(timeZone).utcOffset(instant.getTime());
  return formatUtcDate(new Date(instant.getTime() - minutesWest * MS_PER_MINUTE));
}

export function addDays(date: string, dayCount: number): string {
  const result = new Date(date);
  result.setUTCDate(result.getUTCDate() + dayCount);
  return formatUtcDate(result);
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
  const localMidnight = Date.parse(date);
  return new Date(localMidnight + getZoneOffsets(timeZone).parse(localMidnight) * MS_PER_MINUTE);
}
