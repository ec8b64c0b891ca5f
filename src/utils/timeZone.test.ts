import {describeTimeZone, getTimeZone} from './timeZone';

afterEach(() => jest.restoreAllMocks());

test.each([
  ['Asia/Kolkata', 'Asia/Kolkata'],
  ['Etc/GMT-5', 'Etc/GMT-5'],
  ['GMT+05:30', 'GMT+05:30'],
  ['+05:30', 'GMT+05:30'],
  ['Etc/Unknown', 'GMT+05:30'],
  [undefined, 'GMT+05:30'],
])('a device at +05:30 that reports %s sends %s', (timeZone, expected) => {
  jest.spyOn(Intl.DateTimeFormat.prototype, 'resolvedOptions').mockReturnValue({timeZone});
  jest.spyOn(Date.prototype, 'getTimezoneOffset').mockReturnValue(-330);
  expect(getTimeZone()).toBe(expected);
});

test.each([
  ['America/Argentina/Buenos_Aires', 'Buenos Aires time'],
  ['GMT+05:30', 'GMT+05:30'],
  ['UTC', 'UTC'],
])('%s reads "%s"', (timeZone, expected) => {
  expect(describeTimeZone(timeZone)).toBe(expected);
});
