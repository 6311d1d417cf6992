import { normalizeLine } from './normalizeLine';

test.each([
  [' Floor\r\n\tpress\0\0', 'Floor press'],
  ['Curl 💪', 'Curl 💪'],
  ['Curl 💪'.slice(0, -1), 'Curl'],
])('normalizes %j to %j', (text, expected) => {
  expect(normalizeLine(text)).toBe(expected);
});
