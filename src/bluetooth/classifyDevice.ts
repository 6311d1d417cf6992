import type { DeviceKind } from '@/api/types';
import type { Advertisement, GattLink } from '@/services/bluetoothCentral';

import { isBitSet } from './codecs/fieldLayout';
import { CharacteristicUuid, ServiceUuid } from './uuids';

export type BluetoothDeviceKind = Exclude<DeviceKind, 'watch'>;

/**
 * - `unknownMachine`: a fitness machine whose type shows only after connecting.
 * - `unknown`: a peripheral that advertises no supported service.
 * - `unsupported`: a treadmill, step climber or stair climber.
 */
export type AdvertisedKind = BluetoothDeviceKind | 'unknownMachine' | 'unknown' | 'unsupported';

const KINDS_BY_MACHINE_TYPE_BIT: [number, BluetoothDeviceKind][] = [
  [1, 'elliptical'],
  [4, 'rower'],
  [5, 'bike'],
];
const UNSUPPORTED_MACHINE_TYPE_BITS = [0, 2, 3];

// Heart rate comes last in both lists, because machines relay it too.
const KINDS_BY_SERVICE: [string, BluetoothDeviceKind][] = [
  [ServiceUuid.dumbbell, 'dumbbell'],
  [ServiceUuid.weightScale, 'scale'],
  [ServiceUuid.bodyComposition, 'scale'],
  [ServiceUuid.heartRate, 'hrm'],
];
const KINDS_BY_CHARACTERISTIC: [string, BluetoothDeviceKind][] = [
  [CharacteristicUuid.rowerData, 'rower'],
  [CharacteristicUuid.crossTrainerData, 'elliptical'],
  [CharacteristicUuid.indoorBikeData, 'bike'],
  [CharacteristicUuid.dumbbellData, 'dumbbell'],
  [CharacteristicUuid.weightMeasurement, 'scale'],
  [CharacteristicUuid.bodyCompositionMeasurement, 'scale'],
  [CharacteristicUuid.heartRateMeasurement, 'hrm'],
];

/** Matches "Ski" and "SkiErg" at the start of a word, and not "Skillrow". */
const SKI_NAME_PATTERN = /(^|[^a-z])ski(?!ll)/i;

/** FTMS has no ski type: ski trainers present themselves as rowers or cross trainers. */
function detectSkiTrainer(kind: BluetoothDeviceKind, name: string | null): BluetoothDeviceKind {
  const canBeSkiTrainer = kind === 'rower' || kind === 'elliptical';
  return canBeSkiTrainer && SKI_NAME_PATTERN.test(name ?? '') ? 'ski' : kind;
}

function classifyMachine(serviceData: Uint8Array | undefined, name: string | null): AdvertisedKind {
  // Some machines swap the two type bytes, and some send only one.
  const typeBits = (serviceData?.[1] ?? 0) | (serviceData?.[2] ?? 0);
  const [match, ...otherMatches] = KINDS_BY_MACHINE_TYPE_BIT.filter(([bit]) =>
    isBitSet(typeBits, bit),
  );
  if (match) return otherMatches.length > 0 ? 'unknownMachine' : detectSkiTrainer(match[1], name);
  return UNSUPPORTED_MACHINE_TYPE_BITS.some((bit) => isBitSet(typeBits, bit))
    ? 'unsupported'
    : 'unknownMachine';
}

export function classifyAdvertisement(advertisement: Advertisement): AdvertisedKind {
  const { name, serviceData, serviceUuids } = advertisement;
  const machineData = serviceData[ServiceUuid.fitnessMachine];
  if (machineData || serviceUuids.includes(ServiceUuid.fitnessMachine)) {
    return classifyMachine(machineData, name);
  }
  return KINDS_BY_SERVICE.find(([uuid]) => serviceUuids.includes(uuid))?.[1] ?? 'unknown';
}

/** Returns null when the peripheral has no characteristic that the app can decode. */
export function classifyLink(
  link: GattLink,
  advertisement: Advertisement,
): BluetoothDeviceKind | null {
  const kinds = KINDS_BY_CHARACTERISTIC.filter(([uuid]) => link.hasCharacteristic(uuid)).map(
    ([, kind]) => detectSkiTrainer(kind, advertisement.name),
  );
  // A console can expose the data characteristics of several machine types.
  const advertisedKind = classifyAdvertisement(advertisement);
  return kinds.find((kind) => kind === advertisedKind && kind !== 'hrm') ?? kinds[0] ?? null;
}
