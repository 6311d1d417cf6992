import { Linking, PermissionsAndroid, Platform } from 'react-native';

import { CharacteristicUuid, ServiceUuid } from '@/bluetooth/uuids';
import { createRootStorage } from '@/storage/JsonStorage';

import { BlePlxCentral } from './BlePlxCentral';
import { FakeBleManager } from '../../../test/FakeBleManager';
import { MemoryStorage } from '../../../test/MemoryStorage';

jest.mock('react-native-ble-plx', () => ({
  ...jest.requireActual('react-native-ble-plx/src/TypeDefinition'),
  ...jest.requireActual('react-native-ble-plx/src/BleError'),
  BleManager: jest.requireActual('../../../test/FakeBleManager').FakeBleManager,
}));

const isAndroid = Platform.OS === 'android';
const flushPromises = () => jest.advanceTimersByTimeAsync(0);

let storage;
let isGranted;
let enterForeground;

beforeEach(() => {
  jest.restoreAllMocks();
  FakeBleManager.instance = null;
  storage = createRootStorage(new MemoryStorage());
  isGranted = false;
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(34);
  jest.spyOn(PermissionsAndroid, 'check').mockImplementation(async () => isGranted);
  answerPrompt(true);
});

function answerPrompt(answer) {
  FakeBleManager.initialState = answer || isAndroid ? 'PoweredOn' : 'Unauthorized';
  jest.spyOn(PermissionsAndroid, 'requestMultiple').mockImplementation(async () => {
    isGranted = answer;
  });
}

async function launchCentral({ requestsPermission = true } = {}) {
  const central = new BlePlxCentral(storage, {
    subscribeToForeground: (listener) => (enterForeground = listener),
  });
  central.subscribeToState(() => {});
  if (requestsPermission) await central.requestPermission();
  await flushPromises();
  return central;
}

async function startConnecting(configure = () => {}) {
  const central = await launchCentral();
  const manager = FakeBleManager.instance;
  configure(manager);
  const controller = new AbortController();
  const onDisconnect = jest.fn();
  const connecting = central.connect('AA:01', { signal: controller.signal, onDisconnect });
  return { manager, controller, onDisconnect, connecting };
}

describe('state', () => {
  test('a failed storage read still gives a state', async () => {
    jest.spyOn(storage, 'read').mockRejectedValue(new Error('database is locked'));
    expect((await launchCentral()).getState()).toBe('on');
  });

  test('nothing prompts before the permission is requested', async () => {
    const central = await launchCentral({ requestsPermission: false });
    expect(central.getState()).toBe('permissionNotRequested');
    expect(FakeBleManager.instance).toBeNull();
    expect(PermissionsAndroid.requestMultiple).not.toHaveBeenCalled();
  });

  test.each([
    [true, 'on'],
    [false, 'permissionDenied'],
  ])('the answer %s gives %s, also on the next launch', async (answer, expectedState) => {
    answerPrompt(answer);
    expect((await launchCentral()).getState()).toBe(expectedState);
    expect((await launchCentral({ requestsPermission: false })).getState()).toBe(expectedState);
  });

  test('a full disk does not prevent the request', async () => {
    storage = createRootStorage(Object.assign(new MemoryStorage(), { isFailingWrites: true }));
    expect((await launchCentral()).getState()).toBe('on');
  });

  test('follows the radio', async () => {
    const central = await launchCentral();
    FakeBleManager.instance.emitState('PoweredOff');
    expect(central.getState()).toBe('off');
  });

  test('links to the settings of the app', async () => {
    const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
    await (await launchCentral()).openSettings('app');
    expect(openSettings).toHaveBeenCalled();
  });
});

describe('scan', () => {
  test('reports the advertised name and decoded service data', async () => {
    const onAdvertisement = jest.fn();
    (await launchCentral()).startScan({ serviceUuids: null, onAdvertisement });
    FakeBleManager.instance.scanListener(null, {
      id: 'AA:01',
      name: 'Cached name',
      localName: 'Bike',
      rssi: -60,
      serviceUUIDs: null,
      serviceData: { [ServiceUuid.fitnessMachine]: 'ASAA' },
    });
    expect(onAdvertisement).toHaveBeenCalledWith({
      bleId: 'AA:01',
      name: 'Bike',
      rssiDbm: -60,
      serviceUuids: [],
      serviceData: { [ServiceUuid.fitnessMachine]: Uint8Array.of(1, 0x20, 0) },
    });
  });

  test.each([
    [601, 'locationOff'],
    [600, 'failed'],
  ])('reports error %d as %s', async (errorCode, expectedFailure) => {
    const onFailure = jest.fn();
    (await launchCentral()).startScan({ serviceUuids: null, onFailure });
    FakeBleManager.instance.scanListener({ errorCode }, null);
    expect(onFailure).toHaveBeenCalledWith(expectedFailure);
  });
});

describe('link', () => {
  test('converts written, read and notified values from and to base64', async () => {
    const { manager, connecting } = await startConnecting();
    const link = await connecting;
    const listener = jest.fn();
    link.subscribe(CharacteristicUuid.batteryLevel, listener);
    await link.write(CharacteristicUuid.batteryLevel, Uint8Array.of(1, 2));
    manager.emitNotification('/w==');

    expect(manager.characteristicValue).toBe('AQI=');
    expect(await link.read(CharacteristicUuid.batteryLevel)).toEqual(Uint8Array.of(1, 2));
    expect(listener).toHaveBeenCalledWith(Uint8Array.of(0xff));
  });

  test('reports a lost link once and removes its subscriptions', async () => {
    const { manager, connecting, onDisconnect } = await startConnecting();
    (await connecting).subscribe(CharacteristicUuid.batteryLevel, () => {});
    manager.emitDisconnection();
    expect(onDisconnect).toHaveBeenCalledTimes(1);
    expect(manager.subscriptionCount).toBe(0);
  });

  test('an abort disconnects without reporting a lost link', async () => {
    const { manager, connecting, controller, onDisconnect } = await startConnecting();
    await connecting;
    controller.abort();
    expect(manager.isConnected).toBe(false);
    expect(onDisconnect).not.toHaveBeenCalled();
  });

  test('a failure after an abort does not cancel the next attempt to the same device', async () => {
    const central = await launchCentral();
    const manager = FakeBleManager.instance;
    const controller = new AbortController();
    manager.failureCount = 1;
    const connecting = central.connect('AA:01', { signal: controller.signal, onDisconnect() {} });
    controller.abort();
    const cancelDeviceConnection = jest.spyOn(manager, 'cancelDeviceConnection');
    await expect(connecting).rejects.toThrow('Timed out');
    expect(cancelDeviceConnection).not.toHaveBeenCalled();
  });

  test('an abort during the attempt leaves no link open', async () => {
    const { manager, connecting, controller } = await startConnecting();
    controller.abort();
    await expect(connecting).rejects.toThrow('aborted');
    expect(manager.isConnected).toBe(false);
  });
});

if (isAndroid) {
  describe('Android', () => {
    test.each([
      [31, ['BLUETOOTH_SCAN', 'BLUETOOTH_CONNECT']],
      [30, ['ACCESS_FINE_LOCATION']],
    ])('API level %d requests %j', async (apiLevel, names) => {
      jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
      await launchCentral();
      expect(PermissionsAndroid.requestMultiple).toHaveBeenCalledWith(
        names.map((name) => `android.permission.${name}`),
      );
    });

    test('notices a permission that was granted in the system settings', async () => {
      answerPrompt(false);
      const central = await launchCentral();
      isGranted = true;
      enterForeground();
      await flushPromises();
      expect(central.getState()).toBe('on');
    });

    test('lets the system wait for a device after a direct attempt fails', async () => {
      const { manager, connecting } = await startConnecting((fake) => (fake.failureCount = 1));
      await connecting;
      expect(manager.connectionOptions).toMatchObject([
        { requestMTU: 185 },
        { requestMTU: 185, autoConnect: true },
      ]);
    });
  });
}
