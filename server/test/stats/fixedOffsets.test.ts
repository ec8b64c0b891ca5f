import fc from 'fast-check';
import {expect, test} from 'vitest';
import {getDayStart, getLocalDate, timeZoneSchema} from '../../src/calendar.ts';

test.each([
  ['GMT+05:30', 'Asia/Kolkata'],
  ['GMT-09:30', 'Pacific/Marquesas'],
  ['GMT+14:00', 'Pacific/Kiritimati'],
  ['Etc/Unknown', 'UTC'],
])('%s has the days of %s', (offsetName, zoneName) => {
  const range = {min: new Date('2020-01-01'), max: new Date('2030-01-01'), noInvalidDate: true};
  fc.assert(
    fc.property(fc.date(range), instant => {
      const date = getLocalDate(instant, timeZoneSchema.parse(offsetName));
      expect(date).toBe(getLocalDate(instant, zoneName));
      expect(getDayStart(date, offsetName)).toEqual(getDayStart(date, zoneName));
    }),
    {seed: 1},
  );
});

test.each(['GMT+15:00', 'GMT+05:60', 'GMT+05:30\n'])('%j is refused', name => {
  expect(timeZoneSchema.safeParse(name).success).toBe(false);
});
