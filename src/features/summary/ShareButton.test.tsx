import { screen } from '@testing-library/react-native';

import { createWorkout } from '../../../test/factories';
import { pressControl } from '../../../test/interactions';
import { renderApp } from '../../../test/renderApp';

async function renderSummary() {
  const workout = createWorkout();
  const { services } = await renderApp({
    url: `/workouts/${workout.id}`,
    prepare: ({ workouts }) => workouts.save(workout, []),
  });
  await screen.findByText('Personal bests');
  return services;
}

test('Share hands the totals to the share sheet', async () => {
  const { share } = await renderSummary();
  await pressControl('Share');
  expect(share.texts).toEqual([expect.stringContaining('Distance: 9.86 km')]);
});

test('a failure of the share sheet is shown', async () => {
  const { share, snackbar } = await renderSummary();
  share.shareText = () => Promise.reject(new Error('no activity found'));
  await pressControl('Share');
  expect(snackbar.getTexts()).toEqual(['Sharing didn’t work. Try again.']);
});
