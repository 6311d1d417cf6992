import type { ClassItem, DeviceKind, Equipment, Goal, WorkoutSession } from '@/api/types';
import { addDays, countDaysBetween, type TrainingDate } from '@/features/plans/trainingDate';
import { EQUIPMENT_KINDS, EQUIPMENT_TERMS } from '@/units/equipment';

import {
  EASY_LEVEL,
  getMaxLevel,
  isRecoveryDue,
  listPastWorkouts,
  MEDIUM_LEVEL,
  type PastWorkout,
} from './trainingHistory';

export interface RecommendationInputs {
  today: TrainingDate;
  goal: Goal;
  classes: ClassItem[];
  deviceKinds: DeviceKind[];
  /** Newest first. */
  recentWorkouts: WorkoutSession[];
}

export interface GoalRecommendation {
  date: TrainingDate;
  goal: Goal;
  equipment: Equipment;
  /** Null recommends free mode. */
  classId: string | null;
  reason: string;
}

/** A class that was done within this period is chosen only when there is no other. */
const REPEAT_INTERVAL_DAYS = 7;
const ROTATION_START_DATE = '2000-01-01';

const FREE_MODE_PRIORITIES: Record<Goal, Equipment[]> = {
  loseFat: ['rower', 'ski', 'elliptical', 'bike', 'dumbbell'],
  buildStrength: ['dumbbell', 'rower', 'ski', 'bike', 'elliptical'],
  endurance: ['bike', 'rower', 'elliptical', 'ski', 'dumbbell'],
  general: ['bike', 'dumbbell', 'rower', 'elliptical', 'ski'],
};

const GOAL_REASONS: Record<Goal, string> = {
  loseFat: 'Picked to help you lose fat',
  buildStrength: 'Picked to build your strength',
  endurance: 'Picked to build your endurance',
  general: 'Picked for all-round fitness',
};

type Predicate<Item> = (item: Item) => boolean;

/** Applies each preference in order, and skips one that would leave no item. */
function applyPreferences<Item>(items: readonly Item[], preferences: Predicate<Item>[]): Item[] {
  return preferences.reduce(
    (remaining, isPreferred) =>
      remaining.some(isPreferred) ? remaining.filter(isPreferred) : remaining,
    [...items],
  );
}

function getHistory({ recentWorkouts, classes, today }: RecommendationInputs): PastWorkout[] {
  return listPastWorkouts(recentWorkouts, classes, today);
}

function listYesterdayEquipment(inputs: RecommendationInputs): Equipment[] {
  return getHistory(inputs)
    .filter(({ ageDays }) => ageDays === 1)
    .map(({ equipment }) => equipment);
}

function listCandidateEquipment(inputs: RecommendationInputs): Equipment[] {
  const usedEquipment = inputs.recentWorkouts.map(({ equipment }) => equipment);
  const yesterdayEquipment = listYesterdayEquipment(inputs);
  return applyPreferences(EQUIPMENT_KINDS, [
    (equipment) => inputs.deviceKinds.includes(equipment) || usedEquipment.includes(equipment),
    (equipment) => !yesterdayEquipment.includes(equipment),
  ]);
}

function listCandidateClasses(inputs: RecommendationInputs): ClassItem[] {
  const candidateEquipment = listCandidateEquipment(inputs);
  return inputs.classes.filter(({ equipment }) => candidateEquipment.includes(equipment));
}

function chooseClass(inputs: RecommendationInputs): ClassItem | undefined {
  const { goal, today } = inputs;
  const history = getHistory(inputs);
  const candidates = applyPreferences(listCandidateClasses(inputs), [
    ({ equipment }) => goal !== 'buildStrength' || equipment === 'dumbbell',
    ({ equipment, level }) => level <= getMaxLevel(history, equipment),
    // Decides only when every class is above the maximum level.
    ({ equipment, level }) => level <= getMaxLevel(history, equipment) + 1,
    ({ equipment, id }) => history.find((past) => past.equipment === equipment)?.classId !== id,
    ({ goals }) => goals.includes(goal),
    ({ id }) =>
      !history.some((past) => past.classId === id && past.ageDays <= REPEAT_INTERVAL_DAYS),
    ({ equipment, level }) => level >= Math.min(getMaxLevel(history, equipment), MEDIUM_LEVEL),
  ]).sort((first, second) => (first.id < second.id ? -1 : 1));
  return candidates[countDaysBetween(ROTATION_START_DATE, today) % candidates.length];
}

function chooseFreeEquipment(inputs: RecommendationInputs): Equipment {
  const priorities = FREE_MODE_PRIORITIES[inputs.goal];
  return listCandidateEquipment(inputs).reduce((best, equipment) =>
    priorities.indexOf(equipment) < priorities.indexOf(best) ? equipment : best,
  );
}

function describeReason(
  inputs: RecommendationInputs,
  equipment: Equipment,
  classItem: ClassItem | undefined,
): string {
  if (classItem?.level === EASY_LEVEL && isRecoveryDue(getHistory(inputs))) {
    return 'An easier day, to help you recover.';
  }
  const yesterdayEquipment = listYesterdayEquipment(inputs);
  const [avoidedEquipment] = yesterdayEquipment.includes(equipment) ? [] : yesterdayEquipment;
  const reasons = [
    (classItem?.goals.includes(inputs.goal) ?? true) && GOAL_REASONS[inputs.goal],
    avoidedEquipment &&
      `A change from yesterday’s ${EQUIPMENT_TERMS[avoidedEquipment].workoutNoun}`,
  ].filter(Boolean);
  return `${reasons.join('. ') || 'Picked for the equipment you have'}.`;
}

/** Returns the same recommendation for the same inputs. */
export function recommendByGoal(inputs: RecommendationInputs): GoalRecommendation {
  const classItem = chooseClass(inputs);
  const equipment = classItem?.equipment ?? chooseFreeEquipment(inputs);
  const reason = describeReason(inputs, equipment, classItem);
  const classId = classItem?.id ?? null;
  return { date: inputs.today, goal: inputs.goal, equipment, classId, reason };
}

/** A stored recommendation is kept for its whole date, unless it no longer fits the member. */
export function isRecommendationValid(
  { date, goal, equipment, classId }: GoalRecommendation,
  inputs: RecommendationInputs,
): boolean {
  // Travelling west can move the date back by one day, which must not bring yesterday back.
  const isCurrent = date === inputs.today || date === addDays(inputs.today, 1);
  if (!isCurrent || goal !== inputs.goal) return false;
  const inputsOnDate = { ...inputs, today: date };
  const classes = listCandidateClasses(inputsOnDate);
  return classId === null
    ? classes.length === 0 && listCandidateEquipment(inputsOnDate).includes(equipment)
    : classes.some(({ id }) => id === classId);
}
