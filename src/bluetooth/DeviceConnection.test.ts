import { systemClock } from '@/services/clock';

import { DeviceConnection, DISCONNECT_DELAY_MS } from './DeviceConnection';
import { CharacteristicUuid } from './uuids';
import { SimulatedCentral } from '../../dev/simulators/SimulatedCentral';

const advanceTime = (durationMs = 0) => jest.advanceTimersByTimeAsync(durationMs);

async function connectTo(kind, configure = () => {}) {
  const central = new SimulatedCentral(systemClock);
  const device = central.equipment[kind];
  configure(device, central);
  const connection = new DeviceConnection(central, systemClock, device.advertisement.bleId);
  const lease = connection.acquireLease();
  const measurements = [];
  lease.subscribeToMeasurements((measurement) => measurements.push(measurement));
  await advanceTime();
  const getStatus = () => connection.store.getState();
  return { central, device, connection, lease, measurements, getStatus };
}

describe('leases', () => {
  test.each([
    ['bike', 'cadenceRpm'],
    ['rower', 'strokeRateSpm'],
    ['ski', 'paceSecPer500m'],
    ['elliptical', 'stepRateSpm'],
    ['hrm', 'heartRateBpm'],
    ['dumbbell', 'loadKg'],
  ])('a %s delivers %s', async (kind, key) => {
    const { measurements } = await connectTo(kind);
    await advanceTime(1_000);
    expect(Object.assign({}, ...measurements)[key]).toBeGreaterThan(0);
  });

  test('the battery level is read on connecting and follows notifications', async () => {
    const { device, getStatus } = await connectTo('hrm');
    expect(getStatus().batteryPct).toBe(64);
    device.notify(CharacteristicUuid.batteryLevel, [63]);
    expect(getStatus().batteryPct).toBe(63);
  });

  test('the link closes after the delay that follows the last release', async () => {
    const { device, lease } = await connectTo('bike');
    lease.release();
    await advanceTime(DISCONNECT_DELAY_MS - 1);
    expect(device.isConnected).toBe(true);
    await advanceTime(1);
    expect(device.isConnected).toBe(false);
  });

  test('a lease acquired within the delay keeps the same link', async () => {
    const { central, connection, lease, getStatus } = await connectTo('bike');
    const connect = jest.spyOn(central, 'connect');
    lease.release();
    connection.acquireLease();
    await advanceTime(2 * DISCONNECT_DELAY_MS);
    expect(getStatus().state).toBe('connected');
    expect(connect).not.toHaveBeenCalled();
  });

  test('releasing one lease twice does not release another', async () => {
    const { connection, lease, getStatus } = await connectTo('bike');
    connection.acquireLease();
    lease.release();
    lease.release();
    await advanceTime(2 * DISCONNECT_DELAY_MS);
    expect(getStatus().state).toBe('connected');
  });

  test('a released lease receives no measurement', async () => {
    const { lease, measurements } = await connectTo('bike');
    lease.release();
    await advanceTime(3_000);
    expect(measurements).toEqual([]);
  });

  test('releasing while the device is away cancels the attempt', async () => {
    const { device, lease } = await connectTo('bike', (bike) => bike.dropLink());
    lease.release();
    device.restoreLink();
    expect(device.isConnected).toBe(false);
  });
});

describe('reconnection', () => {
  test('needs neither a timer nor a scan, however long the device was away', async () => {
    const { central, device, getStatus } = await connectTo('bike');
    await advanceTime(5_000);
    device.dropLink();
    expect(getStatus()).toMatchObject({ state: 'connecting', resistanceRange: null });
    await advanceTime(3_600_000);
    expect(jest.getTimerCount()).toBe(0);

    device.restoreLink();
    await advanceTime();
    expect(getStatus().state).toBe('connected');
    expect(central.scanStartCount).toBe(0);
  });

  test('resumes measurements after Bluetooth is switched back on', async () => {
    const { central, measurements, getStatus } = await connectTo('bike');
    central.setState('off');
    expect(getStatus().state).toBe('unavailable');
    central.setState('on');
    await advanceTime(1_000);
    expect(measurements).toHaveLength(1);
  });

  test('spaces out attempts that fail at once', async () => {
    const { central } = await connectTo('bike', (_bike, radio) => {
      jest.spyOn(radio, 'connect').mockRejectedValue(new Error('GATT error 133'));
    });
    await advanceTime(10_000);
    expect(central.connect).toHaveBeenCalledTimes(6);
  });
});

describe('machine control', () => {
  test('requests control and starts the machine', async () => {
    const { device, getStatus } = await connectTo('bike');
    expect(device.commands).toEqual([[0x00], [0x07]]);
    expect(getStatus().resistanceRange).toEqual({ min: 1, max: 32, step: 1 });
  });

  test.each([
    [17.4, 17],
    [99, 32],
    [-5, 1],
  ])('sets level %d as %d', async (level, expectedLevel) => {
    const { device, lease } = await connectTo('bike');
    expect(await lease.setResistance(level)).toBe(true);
    expect(device.resistanceLevel).toBe(expectedLevel);
  });

  test('falls back to a one-byte level and remembers it', async () => {
    const { device, lease } = await connectTo('rower');
    await lease.setResistance(8);
    await lease.setResistance(9);
    expect(device.commands.slice(2)).toEqual([
      [0x04, 80, 0],
      [0x04, 80],
      [0x04, 90],
    ]);
  });

  test('never wraps a level that exceeds one byte', async () => {
    const { device, lease } = await connectTo('bike', (bike) => (bike.levelByteCount = 1));
    expect(await lease.setResistance(30)).toBe(false);
    expect(device.resistanceLevel).toBe(12);
  });

  test.each([true, false])('regains lost control (announced: %s)', async (isAnnounced) => {
    const { device, lease } = await connectTo('bike');
    device.revokeControl({ isAnnounced });
    await lease.setResistance(20);
    expect(device.resistanceLevel).toBe(20);
  });

  test('keeps one command outstanding until it times out', async () => {
    const { device, lease } = await connectTo('bike');
    device.isSilent = true;
    const results = Promise.all([lease.setResistance(5), lease.setResistance(6)]);
    await advanceTime(2_999);
    expect(device.commands.slice(2)).toEqual([[0x04, 50, 0]]);
    await advanceTime(10_000);
    expect(await results).toEqual([false, false]);
  });

  test('offers no resistance without a Control Point', async () => {
    const { lease, getStatus } = await connectTo('ski');
    expect(getStatus()).toMatchObject({ state: 'connected', resistanceRange: null });
    expect(await lease.setResistance(5)).toBe(false);
  });

  test.each([
    ['machineFeature', Array(8).fill(0), null],
    ['resistanceRange', [1, 20, 1], { min: 1, max: 20, step: 1 }],
    ['resistanceRange', [0, 0, 100, 0, 0, 0], { min: 0, max: 10, step: 1 }],
    ['resistanceRange', [0, 0, 0, 0, 0, 0], null],
    ['resistanceRange', [], null],
  ])('derives the range when %s reads %j', async (name, bytes, expectedRange) => {
    const { getStatus } = await connectTo('bike', (bike) =>
      bike.characteristics.set(CharacteristicUuid[name], { read: () => bytes }),
    );
    expect(getStatus().resistanceRange).toEqual(expectedRange);
  });

  test('withdraws the range when the machine does not support the command', async () => {
    const { device, lease, getStatus } = await connectTo('bike');
    const uuid = CharacteristicUuid.machineControlPoint;
    device.characteristics.set(uuid, {
      write: ([opcode]) => device.notify(uuid, [0x80, opcode, 2]),
    });
    await lease.setResistance(5);
    expect(getStatus().resistanceRange).toBeNull();
  });
});
