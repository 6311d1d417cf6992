import { screen } from 'expo-router/testing-library';

import { pairDevice } from '../../../test/devices';
import { createProfile, createWorkout } from '../../../test/factories';
import { pressControl } from '../../../test/interactions';
import { openFreeMode } from '../../../test/recording/liveScreen';
import { advanceTime, renderApp } from '../../../test/renderApp';

test('the paired equipment is preselected', async () => {
  await renderApp({
    url: '/train?section=free',
    prepare: (account, services) => pairDevice(account, services, 'rower'),
  });

  expect(screen.getByRole('radio', { name: 'Rower' })).toBeChecked();
});

test('a newly paired machine is preselected over the equipment of the last workout', async () => {
  await renderApp({
    url: '/train?section=free',
    async prepare(account, services) {
      const times = { startedAt: '2027-01-12T07:00:00Z', endedAt: '2027-01-12T07:30:00Z' };
      await account.workouts.save(createWorkout({ equipment: 'dumbbell', ...times }), []);
      await pairDevice(account, services, 'rower');
    },
  });

  expect(screen.getByRole('radio', { name: 'Rower' })).toBeChecked();
});

test('a distance target is in the unit of the profile', async () => {
  await openFreeMode('bike', { profile: createProfile({ distanceUnit: 'mi' }) });
  await pressControl('Distance', 'radio');
  await pressControl('Increase target');

  await pressControl('Start workout');

  expect(screen.getByText('Target 11 mi')).toBeOnTheScreen();
});

test('a distance target does not carry over to dumbbells', async () => {
  await openFreeMode('bike');
  await pressControl('Distance', 'radio');

  await pressControl('Dumbbells', 'radio');

  expect(screen.getByRole('radio', { name: 'None' })).toBeChecked();
});

test('starting with no paired machine offers to pair one', async () => {
  await openFreeMode('bike', { isPaired: false });

  await pressControl('Start workout');

  expect(screen.getByText('Connect your bike')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Pair bike' })).toBeOnTheScreen();
});

test('a workout that waits for its machine starts on connection', async () => {
  const { services } = await openFreeMode('bike', {
    prepare: (_account, { bluetooth }) => bluetooth.equipment.bike.dropLink(),
  });
  await pressControl('Start workout');
  expect(screen.getPathname()).toBe('/connect');

  services.bluetooth.equipment.bike.restoreLink();
  await advanceTime(1000);

  expect(screen.getPathname()).toBe('/live');
});
