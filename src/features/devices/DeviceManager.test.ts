import { CharacteristicUuid } from '@/bluetooth/uuids';

import { PAIRING_TIMEOUT_MS } from './identifyDevice';
import { createTestServices } from '../../../test/createTestServices';
import { pairDevice } from '../../../test/devices';
import { createProfile } from '../../../test/factories';
import { openTestAccount } from '../../../test/openTestAccount';

const advanceTime = (durationMs = 0) => jest.advanceTimersByTimeAsync(durationMs);

async function openPhone(options) {
  const services = createTestServices(options);
  const account = await openTestAccount(services);
  await advanceTime();
  return {
    services,
    account,
    devices: account.devices,
    equipment: services.bluetooth.equipment,
    async pair(kind) {
      const device = await pairDevice(account, services, kind);
      await advanceTime();
      return device;
    },
    listLocal: () => account.devices.store.getState().devices,
    listUploaded: () => [...services.server.devices.getForUser(account.userId).values()],
  };
}

describe('pairing', () => {
  test.each([
    ['bike', 'HS Bike 1', 'ftms'],
    ['rower', 'HS Row 1', 'ftms'],
    ['ski', 'HS Ski 1', 'ftms'],
    ['elliptical', 'HS Stride 1', 'ftms'],
    ['dumbbell', 'HS Dumbbell 1', 'vendor'],
    ['scale', 'HS Scale 1', 'vendor'],
    ['hrm', 'HS Pulse 1', 'hrs'],
  ])('uploads a %s with the model %s', async (kind, model, protocol) => {
    const phone = await openPhone();
    await phone.pair(kind);
    expect(phone.listUploaded()).toMatchObject([{ kind, model, name: model, protocol }]);
  });

  test('names a device that has neither a name nor a model after its kind', async () => {
    const phone = await openPhone();
    phone.equipment.bike.advertisement.name = null;
    phone.equipment.bike.characteristics.delete(CharacteristicUuid.modelNumber);
    expect(await phone.pair('bike')).toMatchObject({ name: 'Bike', model: null });
  });

  test('fits an advertised name to what the server accepts', async () => {
    const phone = await openPhone();
    phone.equipment.bike.advertisement.name = ` Big\0\n${'x'.repeat(100)}`;
    expect((await phone.pair('bike')).name).toBe(`Big ${'x'.repeat(56)}`);
  });

  test('pairing twice keeps one record', async () => {
    const phone = await openPhone();
    await phone.pair('bike');
    await phone.pair('bike');
    expect(phone.listLocal()).toHaveLength(1);
  });

  test('times out when the device is away, and stops trying', async () => {
    const { devices, equipment } = await openPhone();
    equipment.bike.dropLink();
    const pairing = devices.pairDevice(equipment.bike.advertisement);
    await advanceTime(PAIRING_TIMEOUT_MS);
    expect(await pairing).toBe('timeout');
    equipment.bike.restoreLink();
    expect(equipment.bike.isConnected).toBe(false);
  });

  test('survives a relaunch without a network', async () => {
    const phone = await openPhone();
    phone.services.server.getFault = () => 'unreachable';
    const { id } = await phone.pair('bike');
    phone.account.dispose();
    expect((await openPhone(phone.services)).devices.findPairedDevice('bike').id).toBe(id);
  });
});

describe('with two bikes', () => {
  async function pairTwoBikes() {
    const phone = await openPhone();
    const first = await phone.pair('bike');
    const second = await phone.pair('elliptical');
    await phone.devices.editDevice(second.id, { kind: 'bike' });
    phone.account.dispose();
    return { phone: await openPhone(phone.services), first, second };
  }

  test('the one that was connected last is used', async () => {
    const { phone, second } = await pairTwoBikes();
    await advanceTime(60_000);
    phone.devices.acquireConnection(second.id);
    await advanceTime();
    expect(phone.devices.findPairedDevice('bike').id).toBe(second.id);
  });

  test('a selection wins', async () => {
    const { phone, second } = await pairTwoBikes();
    phone.devices.selectDevice({ ...second, kind: 'bike' });
    expect(phone.devices.findPairedDevice('bike').id).toBe(second.id);
  });
});

describe('a second phone', () => {
  async function openSecondPhone() {
    const firstPhone = await openPhone();
    const device = await firstPhone.pair('rower');
    await firstPhone.devices.editDevice(device.id, { name: 'Garage skier', kind: 'ski' });
    await advanceTime();
    const secondPhone = await openPhone({ server: firstPhone.services.server });
    return { firstPhone, secondPhone, device };
  }

  test('restores the name, and needs pairing again', async () => {
    const { secondPhone } = await openSecondPhone();
    expect(secondPhone.listLocal()).toMatchObject([{ name: 'Garage skier', bleId: null }]);
    expect(secondPhone.devices.findPairedDevice('ski')).toBeUndefined();
  });

  test('adopts the restored record, with its corrected kind, on pairing', async () => {
    const { secondPhone, device } = await openSecondPhone();
    await secondPhone.pair('rower');
    expect(secondPhone.listLocal()).toMatchObject([
      { id: device.id, name: 'Garage skier', kind: 'ski', bleId: 'hs-row-1' },
    ]);
  });

  test('renames the device without unpairing the first phone', async () => {
    const { firstPhone, secondPhone, device } = await openSecondPhone();
    await secondPhone.devices.editDevice(device.id, { name: 'Loft skier' });
    await advanceTime();
    await firstPhone.account.refresh();
    expect(firstPhone.listLocal()).toMatchObject([{ name: 'Loft skier', bleId: 'hs-row-1' }]);
  });

  test('forgets the device on both', async () => {
    const { firstPhone, secondPhone } = await openSecondPhone();
    await secondPhone.devices.forgetDevice(secondPhone.listLocal()[0]);
    await advanceTime();
    await firstPhone.account.refresh();
    expect(firstPhone.listLocal()).toEqual([]);
  });
});

test('a refresh undoes no change that is waiting to be uploaded', async () => {
  const phone = await openPhone();
  const bike = await phone.pair('bike');
  phone.services.server.getFault = (request) => (request.startsWith('GET') ? undefined : 'timeout');
  await phone.devices.forgetDevice(bike);
  await phone.pair('rower');
  await phone.account.refresh();
  expect(phone.listLocal()).toMatchObject([{ kind: 'rower' }]);
});

test('forgetting a device disconnects it at once', async () => {
  const phone = await openPhone();
  await phone.devices.forgetDevice(await phone.pair('bike'));
  expect(phone.equipment.bike.isConnected).toBe(false);
});

test('a scale keeps its one registration across a relaunch', async () => {
  const phone = await openPhone();
  const { id } = await phone.pair('scale');
  const onProgress = jest.fn();
  phone.devices.startWeighIn(id, createProfile(), () => {});
  await advanceTime(60_000);
  phone.account.dispose();

  (await openTestAccount(phone.services)).devices.startWeighIn(id, createProfile(), onProgress);
  phone.equipment.scale.stepOn({ weightKg: 80 });
  await advanceTime(5_000);
  expect(onProgress.mock.lastCall[0]).toMatchObject({ reading: { weightKg: 80 } });
  expect(phone.equipment.scale.consentCodes).toHaveLength(1);
});
