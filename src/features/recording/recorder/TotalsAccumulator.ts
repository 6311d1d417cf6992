import type { Equipment, Sample, WorkoutSession } from '@/api/types';
import { roundTo } from '@/units/numbers';

import { CounterTotal, type CounterTotalState } from './CounterTotal';
import { estimateKcalFromWeight, estimateKcalFromWork } from './estimateEnergy';
import { MAX_DISTANCE_M, MAX_KCAL } from './limits';
import { hasMovement, type CounterSteps, type Rates } from './MachineReadings';

export interface WorkoutTotals {
  durationSec: number;
  distanceM: number;
  kcal: number | null;
  kcalSource: NonNullable<WorkoutSession['kcalSource']> | null;
  avgPowerW: number | null;
  avgHr: number | null;
  maxHr: number | null;
}

const INITIAL_SUMS = {
  sampleCount: 0,
  movingSec: 0,
  integratedDistanceM: 0,
  workJ: 0,
  powerCount: 0,
  hrSum: 0,
  hrCount: 0,
  maxHr: 0,
};

export interface TotalsState {
  sums: typeof INITIAL_SUMS;
  distance: CounterTotalState;
  energy: CounterTotalState;
}

const DISTANCE_CHECK_DELAY_SEC = 60;
const MIN_COUNTER_TO_INTEGRAL_RATIO = 1 / 5;

/** Keeps running totals in constant time and space, and selects the source of each. */
export class TotalsAccumulator {
  private readonly sums: TotalsState['sums'];
  private readonly distance: CounterTotal;
  private readonly energy: CounterTotal;

  constructor(
    private readonly equipment: Equipment,
    state?: TotalsState,
  ) {
    this.sums = { ...(state?.sums ?? INITIAL_SUMS) };
    this.distance = new CounterTotal(state && { ...state.distance });
    this.energy = new CounterTotal(state && { ...state.energy });
  }

  get sampleCount(): number {
    return this.sums.sampleCount;
  }

  addCounterSteps(steps: CounterSteps): void {
    this.distance.addStep(steps.distanceM, steps.isDistanceErratic);
    this.energy.addStep(steps.energyKcal, steps.isEnergyErratic);
  }

  addSample(sample: Rates & Pick<Sample, 'hr'>): void {
    const { sums } = this;
    const { speed = 0, power, hr } = sample;
    sums.sampleCount += 1;
    sums.integratedDistanceM += speed;
    if (power !== undefined) {
      sums.workJ += power;
      sums.powerCount += 1;
    }
    if (hr) {
      sums.hrSum += hr;
      sums.hrCount += 1;
      sums.maxHr = Math.max(sums.maxHr, hr);
    }
    if (hasMovement(sample)) {
      sums.movingSec += 1;
      this.distance.addMovingSecond(speed);
      this.energy.addMovingSecond(estimateKcalFromWork(power ?? 0));
    }
  }

  getTotals(weightKg: number | null): WorkoutTotals {
    const { sampleCount, workJ, powerCount, hrSum, hrCount, maxHr } = this.sums;
    const { kcal, kcalSource } = this.getEnergy(weightKg);
    return {
      durationSec: sampleCount,
      distanceM: roundTo(Math.min(this.getDistanceM(), MAX_DISTANCE_M), 1),
      kcal: kcal === null ? null : roundTo(Math.min(kcal, MAX_KCAL), 1),
      kcalSource,
      avgPowerW: this.hasPowerMeter() ? roundTo(workJ / powerCount, 1) : null,
      avgHr: hrCount > 0 ? Math.round(hrSum / hrCount) : null,
      maxHr: hrCount > 0 ? maxHr : null,
    };
  }

  getState(): TotalsState {
    return {
      sums: { ...this.sums },
      distance: { ...this.distance.state },
      energy: { ...this.energy.state },
    };
  }

  private getDistanceM(): number {
    const { sampleCount, integratedDistanceM } = this.sums;
    const countedM = this.distance.getTotal();
    if (countedM === null) return integratedDistanceM;
    const isCounterTooLow =
      sampleCount >= DISTANCE_CHECK_DELAY_SEC &&
      countedM < integratedDistanceM * MIN_COUNTER_TO_INTEGRAL_RATIO;
    return isCounterTooLow ? integratedDistanceM : countedM;
  }

  private getEnergy(weightKg: number | null): Pick<WorkoutTotals, 'kcal' | 'kcalSource'> {
    const { sampleCount, movingSec, workJ } = this.sums;
    const countedKcal = this.energy.getTotal();
    if (countedKcal !== null) return { kcal: countedKcal, kcalSource: 'machine' };
    if (this.hasPowerMeter()) return { kcal: estimateKcalFromWork(workJ), kcalSource: 'power' };
    if (weightKg === null) return { kcal: null, kcalSource: null };
    // The metabolic equivalent of strength training includes the rest between sets.
    const effortSec = this.equipment === 'dumbbell' ? sampleCount : movingSec;
    return { kcal: estimateKcalFromWeight(this.equipment, weightKg, effortSec), kcalSource: 'met' };
  }

  /** A power field that stays 0 while the user moves is not a measurement. */
  private hasPowerMeter(): boolean {
    const { workJ, powerCount, movingSec } = this.sums;
    return workJ > 0 || (powerCount > 0 && movingSec === 0);
  }
}
