import { expect } from '@playwright/test';

import type { Equipment, WorkoutSession } from '@/api/types';
import { DEVICE_KIND_NAMES } from '@/units/equipment';

import { pairDevice } from './devices';
import { createMember, type Member, type Phone } from './Phone';

/** Launches an hour in the past, so that fast-forwarded workouts do not lie in the future. */
export async function launchForWorkout(phone: Phone, pairedEquipment?: Equipment): Promise<Member> {
  const member = await createMember();
  await phone.launch({ member, time: new Date(Date.now() - 3_600_000) });
  if (pairedEquipment) await pairDevice(phone.page, pairedEquipment);
  return member;
}

export async function listWorkouts({ api }: Member): Promise<WorkoutSession[]> {
  return (await api.get('/sessions')).items;
}

export async function openFreeMode(phone: Phone, equipment: Equipment): Promise<void> {
  await phone.openTab('Train');
  await phone.page.getByRole('radio', { name: 'Free mode', exact: true }).click();
  await phone.page.getByRole('radio', { name: DEVICE_KIND_NAMES[equipment], exact: true }).click();
}

export async function startFreeWorkout(phone: Phone, equipment: Equipment): Promise<void> {
  await openFreeMode(phone, equipment);
  await phone.pressButton('Start workout');
  await expect(phone.page.getByRole('button', { name: 'Pause', exact: true })).toBeVisible();
}

/** Ends a workout of at least 60 s, and waits for its Summary. */
export async function endAndSave(phone: Phone): Promise<void> {
  await phone.pressButton('End');
  await phone.pressButton('End and save');
  await expect(phone.page).toHaveURL(/\/workouts\//);
}
