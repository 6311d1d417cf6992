import type { ClassItem, ClassSegment, EnrollmentUpload, Plan } from '@/api/types';

export function createSegment(overrides: Partial<ClassSegment> = {}): ClassSegment {
  return {
    startSec: 0,
    title: 'Warm-up',
    targetCadence: null,
    targetResistance: null,
    targetReps: null,
    exercise: null,
    ...overrides,
  };
}

/** A three-minute ride of three one-minute segments. */
export function createClass(overrides: Partial<ClassItem> = {}): ClassItem {
  return {
    id: 'short-ride',
    title: 'Short Ride',
    description: 'One sprint.',
    equipment: 'bike',
    durationSec: 180,
    level: 1,
    videoUrl: null,
    goals: ['endurance'],
    segments: [
      createSegment({ targetCadence: 80, targetResistance: 20 }),
      createSegment({ startSec: 60, title: 'Sprint', targetCadence: 110, targetResistance: 60 }),
      createSegment({ startSec: 120, title: 'Cool-down', targetCadence: 60, targetResistance: 10 }),
    ],
    ...overrides,
  };
}

/** Squats from 0:30, a rest from 1:00 and presses from 1:30. */
export function createDumbbellClass(): ClassItem {
  return createClass({
    id: 'short-lift',
    title: 'Short Lift',
    equipment: 'dumbbell',
    durationSec: 120,
    goals: ['buildStrength'],
    segments: [
      createSegment(),
      createSegment({ startSec: 30, title: 'Round 1', exercise: 'Front squat', targetReps: 8 }),
      createSegment({ startSec: 60, title: 'Rest' }),
      createSegment({ startSec: 90, title: 'Round 1', exercise: 'Push press', targetReps: 12 }),
    ],
  });
}

/** Two weeks with workouts on days 1, 2, 4 and 8. */
export function createPlan(overrides: Partial<Plan> = {}): Plan {
  const freeTarget = { equipment: 'bike', kind: 'time', value: 900 } as const;
  return {
    id: 'first-steps',
    title: 'First Steps',
    description: 'Two easy weeks.',
    goal: 'general',
    weeks: 2,
    days: [
      { week: 1, day: 1, classId: 'short-lift', freeTarget: null },
      { week: 1, day: 2, classId: 'short-ride', freeTarget: null },
      { week: 1, day: 4, classId: null, freeTarget },
      { week: 2, day: 1, classId: 'short-lift', freeTarget: null },
    ],
    ...overrides,
  };
}

/** An active enrollment in the plan of `createPlan`, from Monday 11 January 2027. */
export function createEnrollment(overrides: Partial<EnrollmentUpload> = {}): EnrollmentUpload {
  const { id: planId, title: planTitle, weeks, days } = createPlan();
  return {
    id: 'enrollment',
    planId,
    planTitle,
    weeks,
    days,
    startDate: '2027-01-11',
    state: 'active',
    ...overrides,
  };
}
