import { expect, test } from './fixtures';
import { createMember } from './Phone';
import { listWorkouts } from './recording';
import { createSamples, createWorkout } from '../test/factories';

test('a restored workout shows its chart and can be deleted', async ({ page, phone }) => {
  const member = await createMember();
  await member.api.post('/sessions', {
    body: { ...createWorkout(), samples: createSamples(1_200) },
  });
  await phone.launch({ member, url: '/progress' });

  await phone.pressButton(/Free ride/);
  await expect(page.getByRole('img', { name: /^Power chart.*highest 209 W/ })).toBeVisible();
  await phone.pressButton('Delete workout');
  await phone.pressButton('Delete');

  await expect(page.getByText('No workouts yet')).toBeVisible();
  await expect.poll(() => listWorkouts(member)).toEqual([]);
});
