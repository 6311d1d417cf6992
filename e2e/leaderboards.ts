import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';

import { millisecondsInWeek } from 'date-fns/constants';

import type { Profile, WorkoutSession } from '@/api/types';

import { createMember, type Member } from './Phone';
import { createSamples, createWorkout } from '../test/factories';

/** The longest that a test may take between its first upload and its last look at a board. */
const TEST_WINDOW_MS = 150_000;

/** The name is unique, because tests share the boards. */
export function createRankedMember(profile: Partial<Profile> = {}): Promise<Member> {
  const displayName = `Rider ${randomUUID().slice(0, 8)}`;
  return createMember({ profile: { displayName, leaderboardOptIn: true, ...profile } });
}

/** Returns the start of the boards' week. Shortly before a reset, it first waits for the reset. */
export async function waitForStableWeek(member: Member): Promise<number> {
  const board = await member.api.get('/leaderboards/{board_id}', {
    path: { board_id: 'distance' },
  });
  const endMs = Date.parse(board.endsAt);
  if (endMs - Date.now() > TEST_WINDOW_MS) return endMs - millisecondsInWeek;
  await sleep(endMs - Date.now() + 1_000);
  return endMs;
}

export async function uploadWorkout(
  member: Member,
  startMs: number,
  overrides: Partial<WorkoutSession>,
): Promise<WorkoutSession> {
  const workout = createWorkout({ startedAt: new Date(startMs).toISOString(), ...overrides });
  const samples = workout.classId ? createSamples(workout.durationSec) : [];
  return member.api.post('/sessions', { body: { ...workout, samples } });
}
