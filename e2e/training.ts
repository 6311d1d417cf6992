import { randomUUID } from 'node:crypto';

import { expect } from '@playwright/test';

import type { WorkoutSession } from '@/api/types';
import { addDays, getTrainingDate } from '@/features/plans/trainingDate';

import type { Member, Phone } from './Phone';
import { createSamples, createWorkout } from '../test/factories';

const DAY_MS = 86_400_000;

/** Returns 09:00 UTC, `dayCount` days before the current UTC date. */
export function getPastMorning(dayCount: number): Date {
  const time = new Date(Date.now() - dayCount * DAY_MS);
  time.setUTCHours(9, 0, 0, 0);
  return time;
}

export async function openTrainSection(phone: Phone, name: 'Classes' | 'Plans'): Promise<void> {
  await phone.openTab('Train');
  await phone.page.getByRole('radio', { name, exact: true }).click();
}

export async function openClass(phone: Phone, title: string): Promise<void> {
  await openTrainSection(phone, 'Classes');
  const card = phone.page.getByRole('button', { name: new RegExp(`^${title}`) });
  // The list is virtualised, so a card further down exists only after a scroll.
  await expect(async () => {
    await phone.page
      .getByRole('button', { name: / min · / })
      .last()
      .scrollIntoViewIfNeeded();
    await expect(card).toBeVisible({ timeout: 500 });
  }).toPass();
  await card.click();
}

export async function startClass(phone: Phone, title: string): Promise<void> {
  await openClass(phone, title);
  await phone.pressButton('Start');
  await expect(phone.page.getByRole('button', { name: 'Pause', exact: true })).toBeVisible();
}

/** Enrols `member` in Strong Start so that `time` is on `dayNumber`, with `doneDays` done. */
export async function seedEnrollment(
  { api }: Member,
  { time, dayNumber, doneDays }: { time: Date; dayNumber: number; doneDays: number[] },
): Promise<void> {
  const plan = (await api.get('/plans')).find(({ title }) => title === 'Strong Start');
  if (!plan) throw new Error('The catalogue has no plan titled "Strong Start"');
  const { id: planId, title: planTitle, weeks, days } = plan;
  const id = randomUUID();
  const startDate = addDays(getTrainingDate(time.getTime(), 0), 1 - dayNumber);
  await api.post('/enrollments', {
    body: { id, planId, planTitle, weeks, days, startDate, state: 'active' },
  });
  for (const planDayNumber of doneDays) {
    const ageMs = (dayNumber - planDayNumber) * DAY_MS + 3_600_000;
    const workout: WorkoutSession = createWorkout({
      source: 'plan',
      refId: planId,
      enrollmentId: id,
      planDayNumber,
      startedAt: new Date(time.getTime() - ageMs).toISOString(),
    });
    const samples = createSamples(1_200).map((sample) => ({
      ...sample,
      power: Math.round(170 + sample.t / 30 + 50 * Math.tanh(3 * Math.sin(sample.t / 50))),
    }));
    await api.post('/sessions', { body: { ...workout, samples } });
  }
}
