import moment from 'moment';

/** An IANA name, such as `Asia/Kolkata` or `UTC`. An offset has a colon or starts with a sign. */
const ZONE_NAME_PATTERN = /^[A-Z][\w/+-]*$/;

/**
 * The device's time zone, read on each call because it changes when the user travels. If the device
 * has no name for it, the result is its current offset, such as `GMT+05:30`.
 */
export function getTimeZone(): string {
  const {timeZone = ''} = new Intl.DateTimeFormat().resolvedOptions();
  const isNamed = ZONE_NAME_PATTERN.test(timeZone) && timeZone !== 'Etc/Unknown';
  return isNamed ? timeZone : `GMT${moment().format('Z')}`;
}

/** "Los Angeles time" for `America/Los_Angeles`. A zone without a city keeps its name. */
export function describeTimeZone(timeZone: string): string {
  if (timeZone.startsWith('Etc/')) {
    // These names have the opposite sign of their offset.
    return `GMT${moment().format('Z')}`;
  }
  const [, ...nameSegments] = timeZone.split('/');
  const cityName = nameSegments.at(-1);
  return cityName ? `${cityName.replaceAll('_', ' ')} time` : timeZone;
}
