import { parseManual } from './parseManual';

test('groups paragraphs under their headings', () => {
  expect(
    parseManual('Read this first.\n\nSet up\n\nLevel the feet.\n\nTighten the knobs.'),
  ).toEqual([
    { heading: null, paragraphs: ['Read this first.'] },
    { heading: 'Set up', paragraphs: ['Level the feet.', 'Tighten the knobs.'] },
  ]);
});

test('Windows line ends and extra blank lines give the same result', () => {
  expect(parseManual('\r\n Care \r\n \r\n\r\nWipe it.\r\n')).toEqual(
    parseManual('Care\n\nWipe it.'),
  );
});

test.each([
  ['final punctuation', 'You will need:'],
  ['punctuation inside a quote', 'It shows “Ready.”'],
  ['several lines', '- Spanner\n- Cloth'],
  ['more than 60 characters', 'a'.repeat(61)],
])('a block with %s is a paragraph', (_title, block) => {
  expect(parseManual(`${block}\n\nDone.`)).toEqual([
    { heading: null, paragraphs: [block, 'Done.'] },
  ]);
});

test('the last line is never a heading', () => {
  expect(parseManual('Help\n\nCall 0100 000 000')).toEqual([
    { heading: 'Help', paragraphs: ['Call 0100 000 000'] },
  ]);
});
