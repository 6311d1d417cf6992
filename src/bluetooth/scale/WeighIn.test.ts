import { systemClock } from '@/services/clock';

import { SimulatedCentral } from '../../../dev/simulators/SimulatedCentral';
import { encodeInteger } from '../codecs/fieldLayout';
import { DeviceConnection } from '../DeviceConnection';
import { CharacteristicUuid } from '../uuids';
import { WeighIn } from './WeighIn';

const JANUARY_2000 = [...encodeInteger(2000, 2), 1, 1, 0, 0, 0];

let scale;
let connection;
let credentials;
let reports;

beforeEach(() => {
  jest.setSystemTime(new Date(2026, 2, 1, 7, 30, 15));
  const central = new SimulatedCentral(systemClock);
  scale = central.equipment.scale;
  connection = new DeviceConnection(central, systemClock, scale.advertisement.bleId);
  credentials = null;
});

const advanceTime = (durationMs) => jest.advanceTimersByTimeAsync(durationMs);

async function startWeighIn(loadCredentials = async () => credentials) {
  reports = [];
  const user = {
    profile: { sex: 'female', birthYear: 1990, heightCm: 172.4 },
    loadCredentials,
    saveCredentials: async (value) => void (credentials = value),
  };
  const weighIn = new WeighIn(connection.acquireLease(), systemClock, user, (progress) =>
    reports.push(progress),
  );
  await advanceTime(0);
  return weighIn;
}

function removeCharacteristics(...names) {
  names.forEach((name) => scale.characteristics.delete(CharacteristicUuid[name]));
}

function indicateWeight(weightKg, dateTime = []) {
  const flags = dateTime.length > 0 ? 0x02 : 0x00;
  const bytes = [flags, ...encodeInteger(weightKg * 200, 2), ...dateTime];
  scale.notify(CharacteristicUuid.weightMeasurement, bytes);
}

function indicateBodyFat(bodyFatPct) {
  const bytes = [0, 0, ...encodeInteger(bodyFatPct * 10, 2)];
  scale.notify(CharacteristicUuid.bodyCompositionMeasurement, bytes);
}

describe('a multi-user scale', () => {
  test('reports the settling weight, then the result of both composition packets', async () => {
    await startWeighIn();
    scale.stepOn({ weightKg: 80, bodyFatPct: 22 });
    await advanceTime(5_000);
    expect(reports).toEqual([
      { status: 'connecting' },
      { status: 'waiting' },
      { status: 'measuring', weightKg: 74.4 },
      { status: 'measuring', weightKg: 80.8 },
      { status: 'measuring', weightKg: 80 },
      {
        status: 'complete',
        reading: { weightKg: 80, bodyFatPct: 22, muscleKg: 33.68, waterPct: 56.2 },
      },
    ]);
  });

  test('receives the profile and the local time', async () => {
    await startWeighIn();
    expect(Object.fromEntries(scale.writtenValues)).toEqual({
      [CharacteristicUuid.gender]: [1],
      [CharacteristicUuid.dateOfBirth]: [0xc6, 0x07, 7, 1],
      [CharacteristicUuid.height]: [172, 0],
      [CharacteristicUuid.currentTime]: [0xea, 0x07, 3, 1, 7, 30, 15, 7, 0, 1],
    });
  });

  test('registers the member once', async () => {
    await startWeighIn();
    await advanceTime(120_000);
    await startWeighIn();
    scale.stepOn();
    await advanceTime(5_000);
    expect(reports.at(-1).status).toBe('complete');
    expect(scale.consentCodes).toEqual([credentials.consentCode]);
  });

  test('registers again when the scale no longer knows the member', async () => {
    credentials = { userIndex: 4, consentCode: 1234 };
    await startWeighIn();
    expect(credentials.userIndex).toBe(1);
  });

  test('times out after 60 s although it replayed a stored reading', async () => {
    await startWeighIn();
    await advanceTime(59_999);
    expect(reports.at(-1)).toEqual({ status: 'waiting' });
    await advanceTime(1);
    expect(reports.at(-1)).toEqual({ status: 'timeout' });
  });

  test('ignores the reading of another user', async () => {
    await startWeighIn();
    scale.notify(CharacteristicUuid.weightMeasurement, [0x04, ...encodeInteger(16_000, 2), 2]);
    await advanceTime(10_000);
    expect(reports.at(-1)).toEqual({ status: 'waiting' });
  });

  test('gives only the weight without foot contact', async () => {
    await startWeighIn();
    scale.stepOn({ weightKg: 80, hasFootContact: false });
    await advanceTime(5_000);
    expect(reports.at(-1).reading).toEqual({
      weightKg: 80,
      bodyFatPct: null,
      muscleKg: null,
      waterPct: null,
    });
  });

  test('drops an implausible body fat value', async () => {
    await startWeighIn();
    indicateWeight(80);
    indicateBodyFat(201.9);
    await advanceTime(2_000);
    expect(reports.at(-1).reading).toMatchObject({ weightKg: 80, bodyFatPct: null });
  });

  test('waits for composition that arrives after the weight is stable', async () => {
    await startWeighIn();
    indicateWeight(80);
    await advanceTime(4_000);
    indicateBodyFat(22);
    await advanceTime(1_000);
    expect(reports.at(-1).reading.bodyFatPct).toBe(22);
  });
});

describe('a weight-only scale', () => {
  beforeEach(async () => {
    removeCharacteristics('userControlPoint', 'bodyCompositionMeasurement', 'currentTime');
  });

  test('a lone weight counts after 2 s, also when the scale then disconnects', async () => {
    await startWeighIn();
    indicateWeight(72);
    scale.dropLink();
    await advanceTime(1_999);
    expect(reports.at(-1).status).toBe('measuring');
    await advanceTime(1);
    expect(reports.at(-1).reading.weightKg).toBe(72);
  });

  test.each([
    [72.1, 'complete'],
    [72.15, 'measuring'],
  ])('72 kg followed by %d kg is %s after 2 s', async (weightKg, expectedStatus) => {
    await startWeighIn();
    indicateWeight(72);
    await advanceTime(1_000);
    indicateWeight(weightKg);
    await advanceTime(1_000);
    expect(reports.at(-1).status).toBe(expectedStatus);
  });

  test.each([
    [9.9, 'outOfRange'],
    [10, 'complete'],
    [250, 'complete'],
    [250.1, 'outOfRange'],
  ])('%d kg is %s', async (weightKg, expectedStatus) => {
    await startWeighIn();
    indicateWeight(weightKg);
    await advanceTime(2_000);
    expect(reports.at(-1).status).toBe(expectedStatus);
  });

  test('a valid weight can follow one that is out of range', async () => {
    await startWeighIn();
    indicateWeight(4);
    await advanceTime(5_000);
    indicateWeight(72);
    await advanceTime(2_000);
    expect(reports.at(-1).reading.weightKg).toBe(72);
  });

  test('stepping off returns to waiting', async () => {
    await startWeighIn();
    indicateWeight(72);
    indicateWeight(0);
    await advanceTime(5_000);
    expect(reports.at(-1)).toEqual({ status: 'waiting' });
  });

  test('with an unset clock, only what arrives on connecting counts as stored', async () => {
    await startWeighIn();
    indicateWeight(60, JANUARY_2000);
    await advanceTime(10_000);
    indicateWeight(72, JANUARY_2000);
    await advanceTime(2_000);
    expect(reports.at(-1).reading.weightKg).toBe(72);
  });

  test('cancelling stops the reports and releases the scale', async () => {
    const weighIn = await startWeighIn();
    indicateWeight(72);
    weighIn.cancel();
    await advanceTime(120_000);
    expect(reports.at(-1).status).toBe('measuring');
    expect(scale.isConnected).toBe(false);
  });
});

test('a failed read of the credentials takes no user slot', async () => {
  await startWeighIn(() => Promise.reject(new Error('database is locked')));
  expect(scale.consentCodes).toEqual([]);
});

describe('a scale without a free user slot', () => {
  beforeEach(() => scale.occupyAllUserSlots());

  test('is reported at once', async () => {
    await startWeighIn();
    expect(reports.at(-1)).toEqual({ status: 'noUserSlot' });
  });

  test('is not reported as a timeout later', async () => {
    await startWeighIn();
    await advanceTime(60_000);
    expect(reports.at(-1)).toEqual({ status: 'noUserSlot' });
  });

  test('can still weigh a guest', async () => {
    await startWeighIn();
    indicateWeight(80);
    await advanceTime(5_000);
    expect(reports.at(-1)).toMatchObject({ status: 'complete', reading: { weightKg: 80 } });
  });
});
