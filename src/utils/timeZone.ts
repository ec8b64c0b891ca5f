/** The device's IANA time zone, read on each call because it changes when the user travels. */
export function getTimeZone(): string {
  return new Intl.DateTimeFormat().resolvedOptions().timeZone;
}
