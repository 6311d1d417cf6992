import { fireEvent, screen } from '@testing-library/react-native';

import { createTestServices } from '../../../test/createTestServices';
import { pairDevice } from '../../../test/devices';
import { advanceTime, renderApp } from '../../../test/renderApp';

const BIKE_MANUAL = {
  model: 'HS Bike 1',
  title: 'HS Bike 1 indoor bike',
  bodyMarkdown: 'Set up\n\nLevel the feet.',
  updatedAt: '2027-01-01T00:00:00Z',
};

async function renderDevices({ manuals = [BIKE_MANUAL], isOnline = true } = {}) {
  const services = createTestServices();
  services.server.manuals.push(...manuals);
  services.network.setOnline(isOnline);
  await renderApp({
    url: '/devices',
    services,
    prepare: (account) => pairDevice(account, services, 'bike'),
  });
  return services;
}

async function pressButton(name) {
  fireEvent.press(screen.getByRole('button', { name }));
  await advanceTime(100);
}

test('shows the headings and paragraphs of the manual', async () => {
  await renderDevices();
  await pressButton('Manual for HS Bike 1');
  expect(screen.getByRole('heading', { name: 'Set up' })).toBeOnTheScreen();
  expect(screen.getByText('Level the feet.')).toBeOnTheScreen();
});

test('says when the model has no manual', async () => {
  await renderDevices({ manuals: [] });
  await pressButton('Manual for HS Bike 1');
  expect(screen.getByText('No manual for this model')).toBeOnTheScreen();
});

test('a manual that was never opened is available offline after a relaunch', async () => {
  const services = await renderDevices();
  await advanceTime(120_000);
  screen.unmount();
  services.network.setOnline(false);
  await renderApp({ url: '/devices', services, signIn: false });

  await pressButton('Manual for HS Bike 1');
  expect(screen.getByText('Level the feet.')).toBeOnTheScreen();
  expect(screen.getByText(/You’re offline/)).toBeOnTheScreen();
});

test('a failed download can be retried', async () => {
  const services = await renderDevices({ isOnline: false });
  await pressButton('Manual for HS Bike 1');
  expect(screen.getByText('We couldn’t load the manual')).toBeOnTheScreen();
  services.network.setOnline(true);
  await pressButton('Try again');
  expect(screen.getByText('Level the feet.')).toBeOnTheScreen();
});
