import type { Sample, WorkoutSession } from '@/api/types';

import { createWorkout } from '../../test/factories';
import { expect, test } from '../fixtures';
import { createMember, type Member } from '../Phone';
import { captureScreen } from './captureScreen';
import { holdRequests } from './holdRequests';

/** A Friday evening. */
const NOW = new Date('2026-10-09T19:00:00Z');
const DAY_MS = 86_400_000;

function createSet(exercise: string, reps: number, loadKg: number) {
  return { exercise, reps, loadKg };
}

const WORKOUTS: [ageDays: number, workout: Partial<WorkoutSession>][] = [
  [0.4, { title: 'Power Intervals', best20MinPowerW: 177 }],
  [
    1.1,
    {
      title: 'Free row',
      equipment: 'rower',
      durationSec: 1440,
      distanceM: 5620,
      kcalSource: 'power',
    },
  ],
  [
    3.2,
    {
      title: 'Full Body Five',
      equipment: 'dumbbell',
      durationSec: 1800,
      distanceM: 0,
      avgPowerW: null,
      kcalSource: 'met',
      reps: 52,
      sets: 5,
      strengthSets: [
        createSet('Goblet squat', 12, 14),
        createSet('Goblet squat', 10, 16),
        createSet('Goblet squat', 10, 16),
        createSet('Shoulder press', 10, 8),
        createSet('Shoulder press', 10, 8),
      ],
    },
  ],
  [4.3, { title: 'Double Pole Climb', equipment: 'ski', durationSec: 900, distanceM: 3150 }],
  [7, { title: 'Easy Strides', equipment: 'elliptical', durationSec: 3900, distanceM: 8900 }],
  [12, { durationSec: 2700, distanceM: 21_400, best20MinPowerW: 169 }],
  [
    14,
    {
      title: 'Free lift',
      equipment: 'dumbbell',
      distanceM: 0,
      reps: 10,
      sets: 1,
      strengthSets: [createSet('Goblet squat', 10, 14)],
    },
  ],
];

function createIntervalSamples({
  durationSec = 1200,
  equipment,
}: Partial<WorkoutSession>): Sample[] {
  let effort = 0;
  return Array.from({ length: durationSec }, (_, t) => {
    const isSprint = t > 240 && t < durationSec - 120 && t % 180 > 110;
    effort += ((isSprint ? 1 : 0.15) - effort) / 8 + Math.sin(t / 4) / 150;
    const hr = Math.round(128 + 43 * effort);
    if (equipment === 'dumbbell') return { t, hr };
    return { t, hr, power: 100 + 190 * effort, cadence: 75 + 25 * effort, speed: 3.5 + effort };
  });
}

async function createMemberWithHistory(): Promise<Member> {
  const member = await createMember();
  for (const [ageDays, overrides] of WORKOUTS) {
    const startedAt = new Date(NOW.getTime() - ageDays * DAY_MS).toISOString();
    await member.api.post('/sessions', {
      body: {
        ...createWorkout({ startedAt, ...overrides }),
        samples: createIntervalSamples(overrides),
      },
    });
  }
  return member;
}

test('History, empty', async ({ page, phone }) => {
  await phone.launch({ url: '/progress' });
  await expect(page.getByText('No workouts yet')).toBeVisible();
  await captureScreen(page, 'history-empty');
});

test('History and Summary', async ({ page, phone }) => {
  await phone.launch({ url: '/progress', member: await createMemberWithHistory(), time: NOW });
  await expect(page.getByRole('button', { name: /Power Intervals/ })).toBeVisible();
  await captureScreen(page, 'history', { small: true, largeText: true });
  await page.getByRole('button', { name: /Free lift/ }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'history-scrolled');

  await phone.pressButton(/Power Intervals/);
  await phone.pressButton('Not now');
  await page.getByRole('img', { name: /chart/ }).hover();
  await page.mouse.down();
  await captureScreen(page, 'summary-scrubbing');
  await page.mouse.up();
  await phone.pressButton('Share');
  await captureScreen(page, 'summary-share');
  await phone.pressButton('Dismiss');
  await phone.pressButton('Close');

  for (const [name, title] of Object.entries({
    bike: /Power Intervals/,
    rower: /Free row/,
    elliptical: /Easy Strides/,
    dumbbell: /Full Body Five/,
  })) {
    await phone.pressButton(title);
    await expect(page.getByRole('img', { name: /chart/ })).toBeVisible();
    await captureScreen(page, `summary-${name}`, { small: true, largeText: true });
    await phone.pressButton('Close');
  }

  await phone.pressButton(/Full Body Five/);
  await page.getByRole('button', { name: 'Delete workout' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'summary-end');
  await phone.pressButton('Delete workout');
  await captureScreen(page, 'summary-delete');
  await phone.pressButton('Keep workout');
  await phone.pressButton('Close');

  const failRequests = await holdRequests(page, '/sessions/**');
  await phone.pressButton(/Double Pole Climb/);
  await expect(page.getByLabel('Loading charts')).toBeVisible();
  await captureScreen(page, 'summary-ski-loading');
  failRequests();
  await expect(page.getByText(/charts will load/)).toBeVisible();
  await captureScreen(page, 'summary-ski-offline');
});
