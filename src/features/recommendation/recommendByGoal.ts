import type { ClassItem, DeviceKind, Equipment, Goal, WorkoutSession } from '@/api/types';
import {
  addDays,
  countDaysBetween,
  getTrainingDate,
  type TrainingDate,
} from '@/features/plans/trainingDate';
import { EQUIPMENT_KINDS, EQUIPMENT_TERMS } from '@/units/equipment';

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

/** The number of recent workouts from which levels 2 and 3 are recommended. */
const LEVEL_THRESHOLDS = [5, 15];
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

/** Uses the time zone in which the workout was recorded. */
export function getWorkoutDate({ startedAt, utcOffsetMin }: WorkoutSession): TrainingDate {
  return getTrainingDate(Date.parse(startedAt), utcOffsetMin);
}

/** Returns the items that match, or all items when none does. */
function preferMatching<Item>(items: readonly Item[], isMatch: (item: Item) => boolean): Item[] {
  return items.some(isMatch) ? items.filter(isMatch) : [...items];
}

function listYesterdayEquipment({ recentWorkouts, today }: RecommendationInputs): Equipment[] {
  return recentWorkouts
    .filter((workout) => getWorkoutDate(workout) === addDays(today, -1))
    .map(({ equipment }) => equipment);
}

/** Prefers equipment that the member has paired or used, and then what was not used yesterday. */
function listCandidateEquipment(inputs: RecommendationInputs): Equipment[] {
  const knownKinds = [
    ...inputs.deviceKinds,
    ...inputs.recentWorkouts.map(({ equipment }) => equipment),
  ];
  const yesterdayEquipment = listYesterdayEquipment(inputs);
  return preferMatching(
    preferMatching(EQUIPMENT_KINDS, (equipment) => knownKinds.includes(equipment)),
    (equipment) => !yesterdayEquipment.includes(equipment),
  );
}

function listCandidateClasses(inputs: RecommendationInputs): ClassItem[] {
  const candidateEquipment = listCandidateEquipment(inputs);
  return inputs.classes.filter(({ equipment }) => candidateEquipment.includes(equipment));
}

function chooseClass(inputs: RecommendationInputs): ClassItem | undefined {
  const { goal, recentWorkouts, today } = inputs;
  const goalClasses = preferMatching(listCandidateClasses(inputs), ({ goals }) =>
    goals.includes(goal),
  );
  const memberLevel = 1 + LEVEL_THRESHOLDS.filter((count) => recentWorkouts.length >= count).length;
  const maxLevel = Math.max(memberLevel, Math.min(...goalClasses.map(({ level }) => level)));
  const candidates = preferMatching(
    goalClasses.filter(({ level }) => level <= maxLevel),
    ({ id, equipment }) =>
      recentWorkouts.find((workout) => workout.equipment === equipment)?.classId !== id,
  ).sort((first, second) => (first.id < second.id ? -1 : 1));
  return candidates[countDaysBetween(ROTATION_START_DATE, today) % candidates.length];
}

function chooseFreeEquipment(inputs: RecommendationInputs): Equipment {
  const priorities = FREE_MODE_PRIORITIES[inputs.goal];
  return listCandidateEquipment(inputs).reduce((best, equipment) =>
    priorities.indexOf(equipment) < priorities.indexOf(best) ? equipment : best,
  );
}

/** Returns the same recommendation for the same inputs. */
export function recommendByGoal(inputs: RecommendationInputs): GoalRecommendation {
  const { goal, today } = inputs;
  const classItem = chooseClass(inputs);
  const equipment = classItem?.equipment ?? chooseFreeEquipment(inputs);
  const yesterdayEquipment = listYesterdayEquipment(inputs);
  const [avoidedEquipment] = yesterdayEquipment.includes(equipment) ? [] : yesterdayEquipment;
  const isOffGoal = classItem !== undefined && !classItem.goals.includes(goal);
  const reasons = [
    !isOffGoal && GOAL_REASONS[goal],
    avoidedEquipment &&
      `A change from yesterday’s ${EQUIPMENT_TERMS[avoidedEquipment].workoutNoun}`,
  ].filter(Boolean);
  const reason = `${reasons.join('. ') || 'Picked for the equipment you have'}.`;
  return { date: today, goal, equipment, classId: classItem?.id ?? null, reason };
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
