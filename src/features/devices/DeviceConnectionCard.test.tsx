import { act, fireEvent } from '@testing-library/react-native';
import { renderRouter, screen } from 'expo-router/testing-library';

import { DISCONNECT_DELAY_MS } from '@/bluetooth/DeviceConnection';
import { AccountContext } from '@/features/account/AccountContext';
import { ServicesContext } from '@/services/ServicesContext';

import { DeviceConnectionCard } from './DeviceConnectionCard';
import { useDeviceConnection } from './useDeviceConnection';
import { createTestServices } from '../../../test/createTestServices';
import { pairDevice } from '../../../test/devices';
import { openTestAccount } from '../../../test/openTestAccount';
import { advanceTime } from '../../../test/renderApp';

function BikeScreen() {
  return <DeviceConnectionCard connection={useDeviceConnection('bike')} />;
}

/** Pairs the simulated machines of `kinds`, each as a bike. */
async function renderCard(...kinds) {
  const services = createTestServices();
  const account = await openTestAccount(services);
  for (const kind of kinds) {
    const { id } = await pairDevice(account, services, kind);
    await account.devices.editDevice(id, { kind: 'bike' });
  }
  await jest.advanceTimersByTimeAsync(DISCONNECT_DELAY_MS);

  function Wrapper({ children }) {
    return (
      <ServicesContext value={services}>
        <AccountContext value={account}>{children}</AccountContext>
      </ServicesContext>
    );
  }
  renderRouter({ index: BikeScreen, 'add-device': () => null }, { wrapper: Wrapper });
  await advanceTime(0);
  return services.bluetooth;
}

test('offers to pair when no device of the kind is paired', async () => {
  await renderCard();
  fireEvent.press(screen.getByRole('button', { name: 'Pair bike' }));
  expect(screen).toHavePathnameWithParams('/add-device?kind=bike');
});

test('connects to the paired device', async () => {
  await renderCard('bike');
  expect(screen.getByText('Connected')).toBeOnTheScreen();
});

test('says how to wake a device that does not answer', async () => {
  const { equipment } = await renderCard('bike');
  act(() => equipment.bike.dropLink());
  expect(screen.getByText('Pedal for a few seconds to wake your bike.')).toBeOnTheScreen();
});

test('explains that Bluetooth is off', async () => {
  const bluetooth = await renderCard('bike');
  act(() => bluetooth.setState('off'));
  expect(screen.getByText('Bluetooth is off')).toBeOnTheScreen();
});

test('switches to another device of the kind and releases the first', async () => {
  const { equipment } = await renderCard('bike', 'elliptical');
  fireEvent.press(screen.getByRole('button', { name: 'HS Stride 1' }));
  await advanceTime(DISCONNECT_DELAY_MS);
  expect([equipment.bike.isConnected, equipment.elliptical.isConnected]).toEqual([false, true]);
});
