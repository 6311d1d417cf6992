import { act, fireEvent, screen } from '@testing-library/react-native';

import { DISCONNECT_DELAY_MS } from '@/bluetooth/DeviceConnection';
import { SCAN_DURATION_MS } from '@/bluetooth/DeviceScanner';

import { PAIRING_TIMEOUT_MS } from './identifyDevice';
import { createTestServices } from '../../../test/createTestServices';
import { pairDevice } from '../../../test/devices';
import { openTestAccount } from '../../../test/openTestAccount';
import { advanceTime, renderApp } from '../../../test/renderApp';

async function pressButton(name) {
  fireEvent.press(screen.getByRole('button', { name }));
  await advanceTime(0);
}

async function renderDevices(kind) {
  const { services } = await renderApp({
    url: '/devices',
    prepare: kind && ((account, phone) => pairDevice(account, phone, kind)),
  });
  return services;
}

async function renderScan(configure = () => {}) {
  const services = await renderDevices();
  act(() => void configure(services.bluetooth));
  await pressButton('Add');
  await advanceTime(1_000);
  return services;
}

describe('scanning', () => {
  test('groups devices by type', async () => {
    await renderScan();
    const headings = screen.getAllByRole('heading').map((heading) => heading.props.children);
    expect(headings.slice(1)).toEqual([
      'Bikes',
      'Rowers',
      'Ski trainers',
      'Ellipticals',
      'Dumbbells',
      'Heart rate monitors',
      'Scales',
      'Not supported',
    ]);
  });

  test('a paired device shows as connected, with its battery level', async () => {
    await renderScan();
    await pressButton('Pair HS Pulse 1');
    await advanceTime(2 * DISCONNECT_DELAY_MS);
    expect(screen.getByText('Connected')).toBeOnTheScreen();
    expect(screen.getByLabelText('Battery 64%')).toBeOnTheScreen();
  });

  test('a treadmill cannot be paired', async () => {
    await renderScan();
    expect(screen.getByText('Treadmill T200')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Treadmill/ })).toBeNull();
  });

  test('showing all devices finds a machine that advertises no service', async () => {
    await renderScan(({ equipment }) =>
      Object.assign(equipment.bike.advertisement, { serviceUuids: [], serviceData: {} }),
    );
    expect(screen.queryByText('HS Bike 1')).toBeNull();
    await pressButton(/Show all nearby devices/);
    await advanceTime(1_000);
    await pressButton('Pair HS Bike 1');
    expect(screen.getByText('· Bike')).toBeOnTheScreen();
  });

  test('an unrelated device is refused', async () => {
    await renderScan();
    await pressButton(/Show all nearby devices/);
    await advanceTime(1_000);
    await pressButton('Pair Kitchen speaker');
    expect(screen.getByText('This device doesn’t work with Homestretch.')).toBeOnTheScreen();
  });

  test('a device that does not answer can be tried again', async () => {
    const { bluetooth } = await renderScan();
    bluetooth.equipment.bike.dropLink();
    await pressButton('Pair HS Bike 1');
    await advanceTime(PAIRING_TIMEOUT_MS);
    bluetooth.equipment.bike.restoreLink();
    await pressButton(/Couldn’t connect/);
    expect(screen.getByText('Connected')).toBeOnTheScreen();
  });

  test('says when nothing was found', async () => {
    await renderScan(({ peripherals }) => peripherals.forEach((device) => device.dropLink()));
    await advanceTime(SCAN_DURATION_MS);
    expect(screen.getByText('No devices found')).toBeOnTheScreen();
  });

  test('explains the permission before asking, then scans', async () => {
    await renderScan((bluetooth) => bluetooth.setState('permissionNotRequested'));
    await pressButton('Continue');
    await advanceTime(1_000);
    expect(screen.getByText('HS Bike 1')).toBeOnTheScreen();
  });

  test('links to the location settings when they prevent the scan', async () => {
    const { bluetooth } = await renderScan((radio) => (radio.scanFailure = 'locationOff'));
    await pressButton('Open Settings');
    expect(bluetooth.openedSettingsPages).toEqual(['location']);
  });
});

describe('the list', () => {
  test.each([
    ['off', 'Bluetooth is off', 'bluetooth'],
    ['permissionDenied', 'Bluetooth isn’t allowed', 'app'],
  ])('explains the state %s and links to the settings', async (state, title, expectedPage) => {
    const { bluetooth } = await renderDevices();
    act(() => bluetooth.setState(state));
    expect(screen.getByText(title)).toBeOnTheScreen();
    await pressButton('Open Settings');
    expect(bluetooth.openedSettingsPages).toEqual([expectedPage]);
  });

  test('connects on request, and lets go after the member leaves the tab', async () => {
    const { bluetooth } = await renderDevices('bike');
    expect(screen.getByText('Not connected · Last used today')).toBeOnTheScreen();
    await pressButton('Connect HS Bike 1');
    expect(bluetooth.equipment.bike.isConnected).toBe(true);

    fireEvent.press(screen.getByRole('tab', { name: 'Home' }));
    await advanceTime(DISCONNECT_DELAY_MS);
    expect(bluetooth.equipment.bike.isConnected).toBe(false);
  });

  test('offers to pair a device that was restored from another phone', async () => {
    const oldPhone = createTestServices();
    await pairDevice(await openTestAccount(oldPhone), oldPhone, 'bike');
    await jest.advanceTimersByTimeAsync(0);
    await renderApp({ url: '/devices', services: createTestServices({ server: oldPhone.server }) });

    await pressButton('Pair HS Bike 1 again');
    await advanceTime(1_000);
    await pressButton('Pair HS Bike 1');
    expect(screen.getAllByText('HS Bike 1')).toHaveLength(1);
    expect(screen.getByText('Connected')).toBeOnTheScreen();
  });
});

describe('options', () => {
  async function openOption(name) {
    const services = await renderDevices('rower');
    await pressButton('Options for HS Row 1');
    await pressButton(name);
    return services;
  }

  async function submitName(text) {
    fireEvent.changeText(screen.getByLabelText('Name'), text);
    await pressButton('Save');
  }

  test('renames a device', async () => {
    await openOption('Rename');
    await submitName('  Garage rower ');
    expect(screen.getByRole('button', { name: 'Options for Garage rower' })).toBeOnTheScreen();
  });

  test('refuses a blank name', async () => {
    await openOption('Rename');
    await submitName('   ');
    expect(screen.getByText('Enter a name.')).toBeOnTheScreen();
  });

  test('keeps the typed name when saving fails', async () => {
    const { storage } = await openOption('Rename');
    storage.isFailingWrites = true;
    await submitName('Garage rower');
    expect(screen.getByText(/That didn’t save/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Garage rower')).toBeOnTheScreen();
  });

  test('corrects the type', async () => {
    await openOption('Change type');
    fireEvent.press(screen.getByRole('radio', { name: 'Ski trainer' }));
    await advanceTime(0);
    await pressButton('Connect HS Row 1');
    expect(screen.getByText('· Ski trainer')).toBeOnTheScreen();
  });

  test('forgets a device after confirmation', async () => {
    await openOption('Forget device');
    await pressButton('Forget');
    expect(screen.getByText('No devices yet')).toBeOnTheScreen();
  });
});
