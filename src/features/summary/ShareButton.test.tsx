import { screen } from '@testing-library/react-native';

import { createTestServices } from '../../../test/createTestServices';
import { createSamples, createWorkout } from '../../../test/factories';
import { pressControl } from '../../../test/interactions';
import { renderApp } from '../../../test/renderApp';

const WORKOUT = createWorkout({ startedAt: '2027-01-13T07:12:00.000Z' });

async function openShareSheet(options) {
  const { services } = await renderApp({
    url: `/workouts/${WORKOUT.id}`,
    prepare: ({ workouts }) => workouts.save(WORKOUT, createSamples(60)),
    ...options,
  });
  await pressControl('Share');
  return services;
}

test('Share hands the totals to the share sheet', async () => {
  const { share } = await openShareSheet();

  await pressControl(/Send your totals/);

  expect(share.texts).toEqual([expect.stringContaining('Distance: 9.86 km')]);
});

test('a failure of the share sheet is shown', async () => {
  const { share } = await openShareSheet();
  share.shareText = () => Promise.reject(new Error('no activity found'));

  await pressControl(/Send your totals/);

  expect(screen.getByRole('alert')).toHaveTextContent('Something went wrong. Please try again.');
});

test('the FIT file is named after the workout’s start', async () => {
  const { share } = await openShareSheet();

  await pressControl(/File for Strava or Garmin/);

  expect(share.files).toMatchObject([{ name: 'homestretch-2027-01-13-0712.fit' }]);
});

test('offline, a workout whose samples are on the server says why it has no file', async () => {
  const services = createTestServices();
  services.network.setOnline(false);
  await openShareSheet({ services, prepare: ({ workouts }) => workouts.put([WORKOUT]) });

  await pressControl(/File for Strava or Garmin/);

  expect(screen.getByText(/You’re offline. Check your connection/)).toBeOnTheScreen();
});
