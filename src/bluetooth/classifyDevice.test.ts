import { classifyAdvertisement, classifyLink } from './classifyDevice';
import { CharacteristicUuid, ServiceUuid } from './uuids';

function createMachineAdvertisement(name, serviceData) {
  return {
    name,
    serviceUuids: [ServiceUuid.heartRate, ServiceUuid.fitnessMachine],
    serviceData: serviceData ? { [ServiceUuid.fitnessMachine]: Uint8Array.from(serviceData) } : {},
  };
}

function createLink(...names) {
  return { hasCharacteristic: (uuid) => names.some((name) => CharacteristicUuid[name] === uuid) };
}

test.each([
  ['Spin 5', [1, 0x20, 0], 'bike'],
  ['Swapped type bytes', [1, 0, 0x20], 'bike'],
  ['One type byte', [1, 0x02], 'elliptical'],
  ['PM5 SkiErg', [1, 0x10, 0], 'ski'],
  ['SKILLROW', [1, 0x10, 0], 'rower'],
  ['Kowalski rower', [1, 0x10, 0], 'rower'],
  ['Treadmill', [1, 0x01, 0], 'unsupported'],
  ['Several types', [1, 0x30, 0], 'unknownMachine'],
  ['No service data', null, 'unknownMachine'],
])('classifies the advertisement "%s" %j as %s', (name, serviceData, expectedKind) => {
  expect(classifyAdvertisement(createMachineAdvertisement(name, serviceData))).toBe(expectedKind);
});

test('classifies a machine without service data by its data characteristic', () => {
  const link = createLink('heartRateMeasurement', 'crossTrainerData');
  expect(classifyLink(link, createMachineAdvertisement('X7', null))).toBe('elliptical');
});

test('prefers the advertised type among several data characteristics', () => {
  const link = createLink('rowerData', 'indoorBikeData');
  expect(classifyLink(link, createMachineAdvertisement('Console', [1, 0x20, 0]))).toBe('bike');
});

test('gives null for a link without a supported characteristic', () => {
  const link = createLink('batteryLevel');
  expect(classifyLink(link, createMachineAdvertisement('Treadmill', null))).toBeNull();
});
