import { convertHeightDraft, createProfileDraft, parseProfileDraft } from './profileDraft';
import { createProfile } from '../../../test/factories';

function parseChanges(changes) {
  return parseProfileDraft({ ...createProfileDraft(createProfile()), ...changes }, 2027);
}

test('an unchanged draft gives back its profile', () => {
  expect(parseChanges({}).profile).toEqual(createProfile());
});

test('whitespace in a name is collapsed', () => {
  expect(parseChanges({ displayName: '  Sam \n Lee ' }).profile.displayName).toBe('Sam Lee');
});

test.each(['S', ' S ', '💪', 'x'.repeat(31)])('the name %j is refused', (displayName) => {
  expect(parseChanges({ displayName }).errors.displayName).toBe(
    'Enter a name of 2 to 30 characters.',
  );
});

test.each([
  ['2011', undefined],
  ['2012', 'You need to be 16 or older to use Homestretch.'],
  ['90', 'Enter the year you were born, like 1990.'],
])('the birth year %s gives the error %j', (birthYearText, expected) => {
  expect(parseChanges({ birthYearText }).errors.birthYear).toBe(expected);
});

test.each([
  ['cm', ' 172,5 ', '', 172.5],
  ['ftIn', '5', '10', 177.8],
  ['ftIn', '6', '', 182.9],
])('a height in %s of %j and %j is %d cm', (heightUnit, heightText, inchesText, expected) => {
  expect(parseChanges({ heightUnit, heightText, inchesText }).profile.heightCm).toBe(expected);
});

test.each([
  ['cm', '1,75', '', 'Enter a height from 100 to 250 cm.'],
  ['ftIn', '5.10', '', 'Enter whole feet, then the inches.'],
  ['ftIn', '5', '12', 'Inches must be less than 12.'],
  ['ftIn', '9', '', 'Enter a height from 3 ft 4 in to 8 ft 2 in.'],
])('a height in %s of %j and %j is refused', (heightUnit, heightText, inchesText, expected) => {
  expect(parseChanges({ heightUnit, heightText, inchesText }).errors.height).toBe(expected);
});

test('changing the height unit converts what was typed', () => {
  expect(
    convertHeightDraft({ heightUnit: 'cm', heightText: '175', inchesText: '' }, 'ftIn'),
  ).toEqual({ heightUnit: 'ftIn', heightText: '5', inchesText: '9' });
});
