import type { Profile } from '@/api/types';
import type { GattLink } from '@/services/bluetoothCentral';
import type { Clock } from '@/services/clock';

import { encodeInteger } from '../codecs/fieldLayout';
import { ControlPoint, ResultCode } from '../ControlPoint';
import { writeIfPresent } from '../optionalCharacteristics';
import { CharacteristicUuid } from '../uuids';

/** Covers the system's bonding prompt, which the first command can trigger. */
const COMMAND_TIMEOUT_MS = 20_000;
const CONSENT_CODE_COUNT = 10_000;
const MANUAL_TIME_UPDATE = 0x01;
const Opcode = { registerUser: 0x01, consent: 0x02, response: 0x20 };
const GENDER_CODES = { male: 0, female: 1, unspecified: 2 };

/** A member's registration on a multi-user scale. */
export interface ScaleCredentials {
  userIndex: number;
  consentCode: number;
}

/** The user index, or why there is none. Null: the scale has no users, or did not consent. */
type UserSelection = number | 'noUserSlot' | null;

export interface ScaleUser {
  profile: Pick<Profile, 'sex' | 'birthYear' | 'heightCm'>;
  loadCredentials(): Promise<ScaleCredentials | null>;
  saveCredentials(credentials: ScaleCredentials): Promise<void>;
}

/** Resolves to whether the scale accepted the local time. */
export async function writeScaleTime(link: GattLink, timeMs: number): Promise<boolean> {
  const date = new Date(timeMs);
  const dateTime = [
    ...encodeInteger(date.getFullYear(), 2),
    date.getMonth() + 1,
    date.getDate(),
    date.getHours(),
    date.getMinutes(),
    date.getSeconds(),
  ];
  const isoWeekday = date.getDay() || 7;
  const currentTime = [...dateTime, isoWeekday, 0, MANUAL_TIME_UPDATE];
  return (
    (await writeIfPresent(link, CharacteristicUuid.currentTime, currentTime)) ||
    writeIfPresent(link, CharacteristicUuid.dateTime, dateTime)
  );
}

async function sendConsent(
  controlPoint: ControlPoint,
  { userIndex, consentCode }: ScaleCredentials,
): Promise<number | undefined> {
  const parameters = [userIndex, ...encodeInteger(consentCode, 2)];
  return (await controlPoint.sendCommand(Opcode.consent, parameters))?.resultCode;
}

async function registerUser(
  controlPoint: ControlPoint,
): Promise<ScaleCredentials | 'noUserSlot' | null> {
  const consentCode = Math.floor(Math.random() * CONSENT_CODE_COUNT);
  const response = await controlPoint.sendCommand(
    Opcode.registerUser,
    encodeInteger(consentCode, 2),
  );
  // The User Data service has no separate result code for a full user list.
  if (response?.resultCode === ResultCode.failed) return 'noUserSlot';
  const userIndex = response?.parameters[0];
  return response?.resultCode === ResultCode.success && userIndex !== undefined
    ? { userIndex, consentCode }
    : null;
}

async function obtainConsent(controlPoint: ControlPoint, user: ScaleUser): Promise<UserSelection> {
  const storedCredentials = await user.loadCredentials().catch(() => undefined);
  // After a failed read, registering again would take a second user slot.
  if (storedCredentials === undefined) return null;
  if (storedCredentials) {
    const resultCode = await sendConsent(controlPoint, storedCredentials);
    if (resultCode === ResultCode.success) return storedCredentials.userIndex;
    // A scale has few user slots, so only an explicit refusal justifies taking another.
    if (resultCode === undefined) return null;
  }

  const credentials = await registerUser(controlPoint);
  if (!credentials || credentials === 'noUserSlot') return credentials;
  await user.saveCredentials(credentials);
  const resultCode = await sendConsent(controlPoint, credentials);
  return resultCode === ResultCode.success ? credentials.userIndex : null;
}

async function writeProfile(link: GattLink, profile: ScaleUser['profile']): Promise<void> {
  // The profile holds only a birth year; 1 July keeps the age within half a year.
  const dateOfBirth = [...encodeInteger(profile.birthYear, 2), 7, 1];
  await writeIfPresent(link, CharacteristicUuid.gender, [GENDER_CODES[profile.sex]]);
  await writeIfPresent(link, CharacteristicUuid.dateOfBirth, dateOfBirth);
  await writeIfPresent(link, CharacteristicUuid.height, encodeInteger(profile.heightCm, 2));
}

/**
 * Gives consent on a multi-user scale, registering first if necessary, and writes the profile from
 * which the scale computes body composition.
 */
export async function selectScaleUser(
  link: GattLink,
  clock: Clock,
  user: ScaleUser,
): Promise<UserSelection> {
  if (!link.hasCharacteristic(CharacteristicUuid.userControlPoint)) return null;
  const controlPoint = new ControlPoint(link, clock, {
    uuid: CharacteristicUuid.userControlPoint,
    responseOpcode: Opcode.response,
    timeoutMs: COMMAND_TIMEOUT_MS,
  });
  const selection = await obtainConsent(controlPoint, user);
  if (typeof selection === 'number') await writeProfile(link, user.profile);
  return selection;
}
