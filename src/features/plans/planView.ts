import type { ClassItem, EnrollmentUpload, Equipment, Plan, PlanDay } from '@/api/types';
import { createClassSetup } from '@/features/classes/classSetup';
import { createFreeSetup } from '@/features/freeMode/freeWorkout';
import type { WorkoutSetup } from '@/features/recording/workoutSetup';
import { EQUIPMENT_KINDS } from '@/units/equipment';

import {
  buildEnrollment,
  buildSchedule,
  type PlanProgress,
  type ScheduledDay,
} from './planSchedule';
import type { TrainingDate } from './trainingDate';

/** The duration of the free workout that replaces a class which is no longer published. */
const SUBSTITUTE_DURATION_SEC = 20 * 60;

export interface PlanViewDay extends ScheduledDay {
  /** Starts the day's workout, linked to the enrollment. */
  setup: WorkoutSetup;
}

/** An enrollment as of `today`, with each day's class resolved. */
export interface PlanView extends PlanProgress {
  today: TrainingDate;
  days: PlanViewDay[];
  /** In display order. */
  equipment: Equipment[];
}

function findDaySetup(
  { classId, freeTarget }: PlanDay,
  classes: ClassItem[],
): WorkoutSetup | undefined {
  if (freeTarget) {
    const { equipment, ...target } = freeTarget;
    return createFreeSetup(equipment, target);
  }
  const classItem = classes.find(({ id }) => id === classId);
  return classItem && createClassSetup(classItem);
}

function createSubstituteSetup({ days }: EnrollmentUpload, classes: ClassItem[]): WorkoutSetup {
  const [firstSetup] = days.flatMap((day) => findDaySetup(day, classes) ?? []);
  const target = { kind: 'time', value: SUBSTITUTE_DURATION_SEC } as const;
  return createFreeSetup(firstSetup?.equipment ?? 'dumbbell', target);
}

export function buildPlanView(
  progress: PlanProgress,
  classes: ClassItem[],
  today: TrainingDate,
): PlanView {
  const { enrollment } = progress;
  const days = buildSchedule(progress, today).map((day): PlanViewDay => ({
    ...day,
    setup: {
      ...(findDaySetup(day.planDay, classes) ?? createSubstituteSetup(enrollment, classes)),
      source: 'plan',
      refId: enrollment.planId,
      enrollmentId: enrollment.id,
      planDayNumber: day.dayNumber,
    },
  }));
  const equipment = EQUIPMENT_KINDS.filter((kind) =>
    days.some(({ setup }) => setup.equipment === kind),
  );
  return { ...progress, today, days, equipment };
}

/** Returns `plan` as it would be if the member joined today. Every day is upcoming. */
export function buildPlanPreview(plan: Plan, classes: ClassItem[], today: TrainingDate): PlanView {
  const enrollment = buildEnrollment('preview', plan, today);
  return buildPlanView({ enrollment, linkedWorkouts: [] }, classes, today);
}
