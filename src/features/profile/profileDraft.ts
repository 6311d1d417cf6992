import type { Goal, HeightUnit, Profile, Sex } from '@/api/types';
import { convertFeetToCm, splitFeet } from '@/units/conversions';
import { parseDecimal, parseInteger, parseRemainder, type ParseResult } from '@/units/parsing';

const MIN_NAME_LENGTH = 2;
const MAX_NAME_LENGTH = 30;
const MIN_AGE_YEARS = 16;
const MIN_BIRTH_YEAR = 1900;
const MIN_HEIGHT_CM = 100;
const MAX_HEIGHT_CM = 250;

/** A profile as it is being typed. */
export interface ProfileDraft extends Omit<Profile, 'sex' | 'birthYear' | 'heightCm' | 'goal'> {
  sex: Sex | null;
  goal: Goal | null;
  birthYearText: string;
  /** Centimetres or feet, by `heightUnit`. */
  heightText: string;
  inchesText: string;
}

export type ProfileFieldName = 'displayName' | 'sex' | 'birthYear' | 'height' | 'goal';
export type ProfileErrors = Partial<Record<ProfileFieldName, string>>;

type HeightDraft = Pick<ProfileDraft, 'heightUnit' | 'heightText' | 'inchesText'>;

export const EMPTY_PROFILE_DRAFT: ProfileDraft = {
  displayName: '',
  sex: null,
  birthYearText: '',
  heightUnit: 'cm',
  heightText: '',
  inchesText: '',
  weightUnit: 'kg',
  distanceUnit: 'km',
  goal: null,
  leaderboardOptIn: false,
};

function createHeightDraft(heightCm: number | undefined, heightUnit: HeightUnit): HeightDraft {
  if (heightCm === undefined) return { heightUnit, heightText: '', inchesText: '' };
  if (heightUnit === 'cm') return { heightUnit, heightText: String(heightCm), inchesText: '' };
  const { feet, inches } = splitFeet(heightCm);
  return { heightUnit, heightText: String(feet), inchesText: String(inches) };
}

export function createProfileDraft({ birthYear, heightCm, ...profile }: Profile): ProfileDraft {
  return {
    ...profile,
    birthYearText: String(birthYear),
    ...createHeightDraft(heightCm, profile.heightUnit),
  };
}

/** Converts a valid height to `heightUnit`, and clears any other. */
export function convertHeightDraft(draft: HeightDraft, heightUnit: HeightUnit): HeightDraft {
  return heightUnit === draft.heightUnit
    ? draft
    : createHeightDraft(parseHeightCm(draft).value, heightUnit);
}

function parseDisplayName(text: string): ParseResult<string> {
  const name = text.replace(/[\s\0]+/g, ' ').trim();
  // The server counts code points, not UTF-16 units.
  const { length } = [...name];
  return length >= MIN_NAME_LENGTH && length <= MAX_NAME_LENGTH
    ? { value: name }
    : { error: `Enter a name of ${MIN_NAME_LENGTH} to ${MAX_NAME_LENGTH} characters.` };
}

function parseBirthYear(text: string, currentYear: number): ParseResult<number> {
  const year = parseInteger(text);
  if (year === null || year < MIN_BIRTH_YEAR || year > currentYear)
    return { error: 'Enter the year you were born, like 1990.' };
  return currentYear - year < MIN_AGE_YEARS
    ? { error: `You need to be ${MIN_AGE_YEARS} or older to use Homestretch.` }
    : { value: year };
}

function parseHeightCm({ heightUnit, heightText, inchesText }: HeightDraft): ParseResult<number> {
  const isMetric = heightUnit === 'cm';
  const rangeError = isMetric
    ? `Enter a height from ${MIN_HEIGHT_CM} to ${MAX_HEIGHT_CM} cm.`
    : 'Enter a height from 3 ft 4 in to 8 ft 2 in.';
  const amount = parseDecimal(heightText);
  const inches = parseRemainder(inchesText);
  if (amount === null || inches === null) return { error: rangeError };
  // "5.10" would otherwise be read as 5.1 feet.
  if (!isMetric && !Number.isInteger(amount))
    return { error: 'Enter whole feet, then the inches.' };
  if (inches >= 12) return { error: 'Inches must be less than 12.' };
  const heightCm = Math.round((isMetric ? amount : convertFeetToCm(amount, inches)) * 10) / 10;
  return heightCm >= MIN_HEIGHT_CM && heightCm <= MAX_HEIGHT_CM
    ? { value: heightCm }
    : { error: rangeError };
}

/** `profile` is null while any field has an error. */
export function parseProfileDraft(
  draft: ProfileDraft,
  currentYear: number,
): { profile: Profile | null; errors: ProfileErrors } {
  const { sex, goal, heightUnit, weightUnit, distanceUnit, leaderboardOptIn } = draft;
  const displayName = parseDisplayName(draft.displayName);
  const birthYear = parseBirthYear(draft.birthYearText, currentYear);
  const height = parseHeightCm(draft);
  const errors = {
    displayName: displayName.error,
    sex: sex ? undefined : 'Choose one of the options.',
    birthYear: birthYear.error,
    height: height.error,
    goal: goal ? undefined : 'Choose a goal.',
  };
  if (!displayName.value || !birthYear.value || !height.value || !sex || !goal)
    return { profile: null, errors };
  const profile = {
    displayName: displayName.value,
    sex,
    birthYear: birthYear.value,
    heightCm: height.value,
    heightUnit,
    weightUnit,
    distanceUnit,
    goal,
    leaderboardOptIn,
  };
  return { profile, errors };
}
