import type { StrengthSet } from '@/api/types';
import type { Measurement } from '@/bluetooth/measurement';
import { isInRange } from '@/units/numbers';

import { LOAD_RANGE_KG, MAX_EXERCISE_NAME_LENGTH, MAX_SET_COUNT, REPS_RANGE } from './limits';
import { WireCounter } from './WireCounter';

export interface LoggedSet extends StrengthSet {
  id: number;
}

/** Adds, replaces or (with `set` null) removes one set. Checkpoints append these changes. */
export interface SetChange {
  id: number;
  set: StrengthSet | null;
}

export interface StrengthState {
  exercise: string;
  /** Reps that connected dumbbells have counted and that belong to no set yet. */
  countedReps: number;
  /** The load that connected dumbbells last reported. */
  reportedLoadKg: number | null;
  lastRepAtMs: number;
  /** When the rest after the latest set began; null while no rest is running. */
  restStartedAtMs: number | null;
}

const DEFAULT_EXERCISE = 'Goblet squat';
const SET_TIMEOUT_MS = 15_000;

function validateSet({ exercise, reps, loadKg }: StrengthSet): void {
  const isValid =
    isInRange([...exercise.trim()].length, { min: 1, max: MAX_EXERCISE_NAME_LENGTH }) &&
    Number.isInteger(reps) &&
    isInRange(reps, REPS_RANGE) &&
    isInRange(loadKg, LOAD_RANGE_KG);
  if (!isValid) {
    throw new RangeError(
      `Strength set is out of range: exercise="${exercise}", reps=${reps}, loadKg=${loadKg}`,
    );
  }
}

/** The sets of a dumbbell workout, entered manually or counted by connected dumbbells. */
export class StrengthLog {
  readonly changes: SetChange[] = [];
  /** Replaced on every change, so that consumers can compare by identity. */
  sets: readonly LoggedSet[] = [];
  state: StrengthState;
  private readonly repCounter = new WireCounter({ base: 2, perSecond: 2 });
  private nextId = 0;

  constructor(state?: StrengthState, changes: readonly SetChange[] = []) {
    this.state = state ?? {
      exercise: DEFAULT_EXERCISE,
      countedReps: 0,
      reportedLoadKg: null,
      lastRepAtMs: 0,
      restStartedAtMs: null,
    };
    changes.forEach((change) => this.applyChange(change));
  }

  /** Reads the load and returns the number of new reps, without counting them. */
  readMeasurement({ repCount, loadKg }: Measurement, timeMs: number): number {
    const isNewLoad = loadKg !== undefined && loadKg !== this.state.reportedLoadKg;
    if (isNewLoad && isInRange(loadKg, LOAD_RANGE_KG)) {
      this.logCountedSet();
      this.state = { ...this.state, reportedLoadKg: loadKg };
    }
    return this.repCounter.readStep(repCount, timeMs);
  }

  countReps(repCount: number, timeMs: number): void {
    const countedReps = Math.min(this.state.countedReps + repCount, REPS_RANGE.max);
    this.state = { ...this.state, countedReps, lastRepAtMs: timeMs, restStartedAtMs: null };
  }

  clearRepBaseline(): void {
    this.repCounter.clearBaseline();
  }

  /** Logs the counted reps as a set once no further rep has followed for `SET_TIMEOUT_MS`. */
  advanceTo(timeMs: number): void {
    if (timeMs - this.state.lastRepAtMs >= SET_TIMEOUT_MS) this.logCountedSet();
  }

  logCountedSet(): void {
    const { exercise, countedReps, reportedLoadKg, lastRepAtMs } = this.state;
    if (countedReps === 0) return;
    this.logSet({ exercise, reps: countedReps, loadKg: reportedLoadKg ?? 0 }, lastRepAtMs);
  }

  /** `set` replaces any counted reps. Sets beyond `MAX_SET_COUNT` are dropped. */
  logSet(set: StrengthSet, timeMs: number): void {
    validateSet(set);
    if (this.sets.length < MAX_SET_COUNT) this.applyChange({ id: this.nextId, set });
    this.state = { ...this.state, countedReps: 0, restStartedAtMs: timeMs };
  }

  updateSet(id: number, set: StrengthSet): void {
    validateSet(set);
    this.applyChange({ id, set });
  }

  removeSet(id: number): void {
    if (id === this.sets.at(-1)?.id) this.state = { ...this.state, restStartedAtMs: null };
    this.applyChange({ id, set: null });
  }

  selectExercise(exercise: string): void {
    validateSet({ exercise, reps: REPS_RANGE.min, loadKg: 0 });
    this.logCountedSet();
    this.state = { ...this.state, exercise };
  }

  private applyChange(change: SetChange): void {
    const { id, set } = change;
    const otherSets = this.sets.filter((loggedSet) => loggedSet.id !== id);
    this.sets = set ? [...otherSets, { ...set, id }].sort((a, b) => a.id - b.id) : otherSets;
    this.nextId = Math.max(this.nextId, id + 1);
    this.changes.push(change);
  }
}
