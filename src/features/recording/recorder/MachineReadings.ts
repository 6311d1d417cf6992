import type { Measurement } from '@/bluetooth/measurement';
import { isInRange } from '@/units/numbers';

import { DistanceWindow } from './DistanceWindow';
import { FreezeDetector } from './FreezeDetector';
import { SAMPLE_RANGES } from './limits';
import { FILL_DURATION_MS, Reading } from './Reading';
import { StrokeRateScale } from './StrokeRateScale';
import { WireCounter } from './WireCounter';

export interface Rates {
  speed?: number;
  cadence?: number;
  power?: number;
}

export interface CounterSteps {
  distanceM: number;
  energyKcal: number;
  isDistanceErratic: boolean;
  isEnergyErratic: boolean;
}

export function hasMovement({ speed = 0, cadence = 0, power = 0 }: Rates): boolean {
  return speed > 0 || cadence > 0 || power > 0;
}

function readSpeed(measurement: Measurement): number | undefined {
  const { speedKph, paceSecPer500m, strokeRateSpm, powerW } = measurement;
  if (speedKph !== undefined) return speedKph / 3.6;
  if (paceSecPer500m !== undefined) return 500 / paceSecPer500m;
  // A rower at rest has no pace, which must not be filled like a dropout.
  return strokeRateSpm === 0 && !powerW ? 0 : undefined;
}

/** Merges the measurements of one machine connection field by field. */
export class MachineReadings {
  private readonly speed = new Reading(SAMPLE_RANGES.speed);
  private readonly cadence = new Reading(SAMPLE_RANGES.cadence);
  private readonly power = new Reading(SAMPLE_RANGES.power);
  private readonly resistance = new Reading(SAMPLE_RANGES.resistance);
  private readonly distance = new WireCounter({ base: 20, perSecond: 25 });
  private readonly energy = new WireCounter({ base: 2, perSecond: 1 });
  private readonly distanceWindow = new DistanceWindow();
  private readonly strokeRateScale = new StrokeRateScale();
  private readonly freezeDetector = new FreezeDetector();
  private hasReportedSpeed = false;

  constructor(private updatedAtMs: number) {}

  update(measurement: Measurement, timeMs: number): CounterSteps {
    const { cadenceRpm, strokeCount, strokeRateSpm, stepRateSpm } = measurement;
    this.updatedAtMs = timeMs;
    this.strokeRateScale.update(strokeCount, strokeRateSpm, timeMs);
    const strokeRate = strokeRateSpm && strokeRateSpm * this.strokeRateScale.getFactor();
    this.cadence.update(cadenceRpm ?? strokeRate ?? stepRateSpm, timeMs);
    this.power.update(measurement.powerW, timeMs);
    this.resistance.update(measurement.resistanceLevel, timeMs);
    this.speed.update(readSpeed(measurement), timeMs);
    const rates = this.getReportedRates(timeMs);
    this.hasReportedSpeed ||= Boolean(rates.speed);

    const distanceM = this.distance.readStep(measurement.distanceM, timeMs);
    const energyKcal = this.energy.readStep(measurement.energyKcal, timeMs);
    if (!hasMovement(rates)) {
      this.distance.noteStandstill(timeMs);
      this.energy.noteStandstill(timeMs);
    }
    if (measurement.distanceM !== undefined) this.distanceWindow.addStep(distanceM, timeMs);
    this.freezeDetector.update({ ...rates, strokeCount, distanceStepM: distanceM }, timeMs);
    return {
      distanceM,
      energyKcal,
      isDistanceErratic: this.distance.isErratic,
      isEnergyErratic: this.energy.isErratic,
    };
  }

  getRates(timeMs: number): Rates {
    const { cadence, power } = this.getReportedRates(timeMs);
    const speed = this.getSpeed(timeMs);
    if (!this.freezeDetector.isFrozen(timeMs)) return { speed, cadence, power };
    return { speed: speed && 0, cadence: cadence && 0, power: power && 0 };
  }

  getResistance(timeMs: number): number | undefined {
    return this.resistance.getValue(timeMs);
  }

  isSilent(timeMs: number): boolean {
    return timeMs - this.updatedAtMs > FILL_DURATION_MS;
  }

  clearCounterBaselines(): void {
    this.distance.clearBaseline();
    this.energy.clearBaseline();
  }

  private getReportedRates(timeMs: number): Rates {
    return {
      speed: this.speed.getValue(timeMs),
      cadence: this.cadence.getValue(timeMs),
      power: this.power.getValue(timeMs),
    };
  }

  /** Some machines have no speed field, and some report a constant 0 in it. */
  private getSpeed(timeMs: number): number | undefined {
    const reported = this.speed.getValue(timeMs);
    if (reported !== undefined && this.hasReportedSpeed) return reported;
    const derived = this.distanceWindow.getSpeed(timeMs);
    return derived !== undefined && isInRange(derived, SAMPLE_RANGES.speed) ? derived : reported;
  }
}
