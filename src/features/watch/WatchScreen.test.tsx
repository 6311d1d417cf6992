import { act } from '@testing-library/react-native';
import { screen } from 'expo-router/testing-library';

import { createTestServices } from '../../../test/createTestServices';
import { pressControl } from '../../../test/interactions';
import { advanceTime, renderApp } from '../../../test/renderApp';

async function renderWithWatch(status, url) {
  const services = createTestServices();
  services.watch.setStatus(status);
  await renderApp({ services, url });
  return services.watch;
}

it('opens from Settings, whose row shows the status', async () => {
  await renderWithWatch('notPaired', '/settings');
  await pressControl('Not paired');
  expect(screen.getByText('No Apple Watch yet')).toBeOnTheScreen();
});

it('follows the installation of the watch app', async () => {
  const watch = await renderWithWatch('appNotInstalled', '/settings/watch');
  expect(screen.getByText('Add Homestretch to your watch')).toBeOnTheScreen();
  act(() => watch.setStatus('connected'));
  await advanceTime(0);
  expect(screen.getByText('Your Apple Watch is ready')).toBeOnTheScreen();
});

it('leads to the heart rate scan on a platform without a companion app', async () => {
  await renderWithWatch('unsupported', '/settings/watch');
  await pressControl('Find my watch');
  expect(screen).toHavePathnameWithParams('/add-device?kind=hrm');
});

it('lists a paired watch in Devices', async () => {
  await renderWithWatch('connected', '/devices');
  await pressControl('Apple Watch: Connected');
  expect(screen).toHavePathname('/settings/watch');
});

it('lists no watch in Devices when none is paired', async () => {
  await renderWithWatch('notPaired', '/devices');
  expect(screen.getByText('No devices yet')).toBeOnTheScreen();
  expect(screen.queryByText('Apple Watch')).toBeNull();
});

it('opens Live when the watch starts a workout', async () => {
  const watch = await renderWithWatch('connected', '/');
  act(() => watch.sendCommand({ type: 'start', equipment: 'dumbbell' }));
  await advanceTime(0);
  expect(screen).toHavePathname('/live');
});

it('leaves Live when the watch discards the workout', async () => {
  const watch = await renderWithWatch('connected', '/');
  act(() => watch.sendCommand({ type: 'start', equipment: 'dumbbell' }));
  await advanceTime(5000);
  const workoutId = watch.store.getState().reply.workout.id;
  act(() => watch.sendCommand({ type: 'discard', workoutId }));
  await advanceTime(1000);
  expect(screen).toHavePathname('/');
});
