import { extractCode } from './signInInput';

test.each([
  ['a typed digit', '482', '48', '482'],
  ['a code pasted with spaces', ' 482 913\n', '', '482913'],
  ['a code pasted after typed digits', '48482913', '48', '482913'],
  ['a seventh digit', '4829137', '482913', '482913'],
  ['Arabic digits', '٤٨٢٩١٣', '', '482913'],
])('extractCode reads %s', (_, text, previousCode, expectedCode) => {
  expect(extractCode(text, previousCode)).toBe(expectedCode);
});
