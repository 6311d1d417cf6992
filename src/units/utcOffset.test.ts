import { getUtcOffsetMin } from './utcOffset';
import { mockTimeZone } from '../../test/timeZone';

afterEach(() => jest.restoreAllMocks());

test.each([
  ['Europe/London', '2027-01-13T00:00:30Z', 0],
  ['Europe/London', '2027-06-30T23:30:00Z', 60],
  ['Asia/Kathmandu', '2027-01-13T09:00:00Z', 345],
  ['Pacific/Kiritimati', '2026-12-31T10:00:00Z', 840],
  ['America/St_Johns', '2027-01-01T01:00:00Z', -210],
])('the offset of %s at %s is %i min', (timeZone, timestamp, expectedOffsetMin) => {
  mockTimeZone(timeZone);

  expect(getUtcOffsetMin(Date.parse(timestamp))).toBe(expectedOffsetMin);
});
