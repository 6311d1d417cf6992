import type { Measurement } from '@/bluetooth/measurement';

import { DistanceWindow } from './DistanceWindow';
import { isInRange, SAMPLE_RANGES } from './limits';
import { FILL_DURATION_MS, Reading } from './Reading';
import { StrokeMonitor } from './StrokeMonitor';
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

const DISTANCE_TIMEOUT_MS = 3000;

export function hasMovement({ speed = 0, cadence = 0, power = 0 }: Rates): boolean {
  return speed > 0 || cadence > 0 || power > 0;
}

function readSpeed({ speedKph, paceSecPer500m }: Measurement): number | undefined {
  if (speedKph !== undefined) return speedKph / 3.6;
  return paceSecPer500m === undefined ? undefined : 500 / paceSecPer500m;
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
  private readonly strokes = new StrokeMonitor();
  private hasReportedSpeed = false;
  private distanceRoseAtMs = -Infinity;

  constructor(private updatedAtMs: number) {}

  update(measurement: Measurement, timeMs: number): CounterSteps {
    const { cadenceRpm, strokeRateSpm, stepRateSpm } = measurement;
    this.updatedAtMs = timeMs;
    this.strokes.update(measurement.strokeCount, strokeRateSpm, timeMs);
    const strokeRate = strokeRateSpm && strokeRateSpm * this.strokes.getRateScale();
    this.cadence.update(cadenceRpm ?? strokeRate ?? stepRateSpm, timeMs);
    this.power.update(measurement.powerW, timeMs);
    this.resistance.update(measurement.resistanceLevel, timeMs);
    this.speed.update(readSpeed(measurement), timeMs);
    this.hasReportedSpeed ||= Boolean(this.speed.getValue(timeMs));

    const distanceM = this.distance.readStep(measurement.distanceM, timeMs);
    if (measurement.distanceM !== undefined) this.distanceWindow.addStep(distanceM, timeMs);
    if (distanceM > 0) this.distanceRoseAtMs = timeMs;
    return {
      distanceM,
      energyKcal: this.energy.readStep(measurement.energyKcal, timeMs),
      isDistanceErratic: this.distance.isErratic,
      isEnergyErratic: this.energy.isErratic,
    };
  }

  getRates(timeMs: number): Rates {
    const speed = this.getSpeed(timeMs);
    const cadence = this.cadence.getValue(timeMs);
    const power = this.power.getValue(timeMs);
    if (!this.areRatesFrozen(timeMs)) return { speed, cadence, power };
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

  /** Some machines have no speed field, and some report a constant 0 in it. */
  private getSpeed(timeMs: number): number | undefined {
    const reported = this.speed.getValue(timeMs);
    if ((reported !== undefined && this.hasReportedSpeed) || this.distance.isErratic) {
      return reported;
    }
    const derived = this.distanceWindow.getSpeed(timeMs);
    return derived !== undefined && isInRange(derived, SAMPLE_RANGES.speed) ? derived : reported;
  }

  /** Some rowers repeat their last rates after the user stops. Their counters do stop. */
  private areRatesFrozen(timeMs: number): boolean {
    return this.strokes.isStalled(timeMs) && timeMs - this.distanceRoseAtMs >= DISTANCE_TIMEOUT_MS;
  }
}
