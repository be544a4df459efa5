import { timeZoneOffsets } from './time-zones';

// Node silently uses UTC for an unknown TZ, so each test file verifies the zone that it runs in.
test(`the process has the UTC offsets of ${process.env.TZ}`, () => {
  const dates = [new Date(2027, 0, 15), new Date(2027, 6, 15)];

  const offsets = dates.map((date) => -date.getTimezoneOffset() / 60);

  expect(offsets).toEqual(timeZoneOffsets[process.env.TZ ?? '']);
});
