import fc from 'fast-check';
import moment from 'moment-timezone';
import {expect, test} from 'vitest';
import {getDayStart, getLocalDate} from '../../src/calendar.ts';

const range = {min: new Date('2000-01-01'), max: new Date('2037-01-01'), noInvalidDate: true};
const timeZones = fc.constantFrom(...moment.tz.names());

test('a local date is the one that moment formats, in every zone', () => {
  fc.assert(
    fc.property(fc.date(range), timeZones, (instant, timeZone) => {
      expect(getLocalDate(instant, timeZone)).toBe(
        moment.tz(instant, timeZone).format('YYYY-MM-DD'),
      );
    }),
    {numRuns: 1_000},
  );
});

test('a day starts where moment starts it, in every zone', () => {
  fc.assert(
    fc.property(fc.date(range), timeZones, (instant, timeZone) => {
      const date = getLocalDate(instant, 'UTC');
      expect(getDayStart(date, timeZone)).toEqual(moment.tz(date, timeZone).toDate());
    }),
    {numRuns: 1_000},
  );
});
