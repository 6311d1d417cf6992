import type { Sample, StrengthSet, WorkoutSession } from '@/api/types';
import type { Measurement } from '@/bluetooth/measurement';
import { roundTo } from '@/units/numbers';

import { requiresConnection, type WorkoutHeader } from '../workoutSetup';
import { buildWorkoutSession } from './buildWorkoutSession';
import type { Checkpoint } from './checkpoint';
import { HeartRateReadings, type HeartRateSource } from './HeartRateReadings';
import { MAX_WORKOUT_SPAN_MS } from './limits';
import { hasMovement, MachineReadings, type Rates } from './MachineReadings';
import { PauseTracker, type PauseReason } from './PauseTracker';
import { StrengthLog } from './StrengthLog';
import { TotalsAccumulator, type WorkoutTotals } from './TotalsAccumulator';

/** The current value of each sample field, in the units of `Sample`. */
export interface Readings extends Rates {
  hr?: number;
  resistance?: number;
}

const MACHINE_IDLE_TIMEOUT_SEC = 5 * 60;
const DUMBBELL_IDLE_TIMEOUT_SEC = 15 * 60;

/**
 * Turns measurements and user actions into samples and totals. It has no timer and reads no clock:
 * each event carries its timestamp, and first takes every sample that is due by then.
 */
export class WorkoutRecorder {
  readonly samples: Sample[];
  readonly strength: StrengthLog;
  private readonly pauses: PauseTracker;
  private readonly totals: TotalsAccumulator;
  private readonly heartRates = new HeartRateReadings();
  private machine: MachineReadings;
  private isConnected = true;
  private isEnded: boolean | undefined;
  private lastMovementSec: number;
  private timeMs: number;

  /** With `checkpoint`, the workout is paused from the instant at which that was taken. */
  constructor(
    readonly header: WorkoutHeader,
    checkpoint?: Omit<Checkpoint, 'header'>,
  ) {
    const { state, logs, isEnded } = checkpoint ?? {};
    this.isEnded = isEnded;
    this.timeMs = state?.timeMs ?? header.startedAtMs;
    this.samples = [...(logs?.samples ?? [])];
    this.strength = new StrengthLog(state?.strength, logs?.setChanges);
    this.pauses = new PauseTracker(header.startedAtMs, state?.pauses, logs?.pauseSpans);
    this.totals = new TotalsAccumulator(header.setup.equipment, state?.totals);
    this.machine = new MachineReadings(this.timeMs);
    this.lastMovementSec = this.totals.sampleCount;
    if (checkpoint) this.pauses.pause('interrupted', this.timeMs);
  }

  get pauseReason(): PauseReason | null {
    return this.pauses.current?.reason ?? null;
  }

  get activeMs(): number {
    return this.pauses.getActiveMs(this.timeMs);
  }

  get hasExpired(): boolean {
    return this.timeMs >= this.header.startedAtMs + MAX_WORKOUT_SPAN_MS;
  }

  get isMachineSilent(): boolean {
    return this.machine.isSilent(this.timeMs);
  }

  /** Time never moves backwards, and stops `MAX_WORKOUT_SPAN_MS` after the start. */
  advanceTo(timeMs: number): void {
    const expiresAtMs = this.header.startedAtMs + MAX_WORKOUT_SPAN_MS;
    this.timeMs = Math.max(this.timeMs, Math.min(Math.floor(timeMs), expiresAtMs));
    while (!this.pauses.current) {
      const t = this.totals.sampleCount;
      const sampleTimeMs = this.pauses.getTimeMsAt((t + 1) * 1000);
      if (sampleTimeMs > this.timeMs) break;
      const readings = this.getReadings(sampleTimeMs);
      this.samples.push({ t, ...readings });
      this.totals.addSample(readings);
      if (this.isIdle()) this.pauses.pause('idle', sampleTimeMs);
    }
    this.strength.advanceTo(this.timeMs);
  }

  addMeasurement(measurement: Measurement, timeMs: number): void {
    this.advanceTo(timeMs);
    if (this.hasExpired) return;
    this.heartRates.update('machine', measurement.heartRateBpm, this.timeMs);
    const steps = this.machine.update(measurement, this.timeMs);
    const newRepCount = this.strength.readMeasurement(measurement, this.timeMs);
    if (newRepCount > 0 || hasMovement(this.machine.getRates(this.timeMs))) this.noteMovement();
    if (this.pauses.current) return;
    this.totals.addCounterSteps(steps);
    if (newRepCount > 0) this.strength.countReps(newRepCount, this.timeMs);
  }

  addHeartRate(source: HeartRateSource, heartRateBpm: number | undefined, timeMs: number): void {
    this.advanceTo(timeMs);
    this.heartRates.update(source, heartRateBpm, this.timeMs);
  }

  logSet(set: StrengthSet, timeMs: number): void {
    this.advanceTo(timeMs);
    this.strength.logSet(set, this.timeMs);
    this.noteMovement();
  }

  pause(timeMs: number): void {
    this.advanceTo(timeMs);
    this.pauses.pause('user', this.timeMs);
  }

  /** While a required machine is disconnected, the workout resumes at its reconnection. */
  resume(timeMs: number): void {
    this.advanceTo(timeMs);
    if (!this.pauses.current) return;
    // The next counter values of a silent machine would include work done during the pause.
    if (this.isMachineSilent) this.machine.clearCounterBaselines();
    this.lastMovementSec = this.totals.sampleCount;
    if (this.isConnected || !requiresConnection(this.header.setup.equipment)) this.endPause();
    else this.pauses.pause('disconnect', this.timeMs);
  }

  setConnected(isConnected: boolean, timeMs: number): void {
    this.advanceTo(timeMs);
    if (isConnected === this.isConnected) return;
    this.isConnected = isConnected;
    this.machine = new MachineReadings(this.timeMs);
    this.strength.clearRepBaseline();
    if (isConnected && this.pauseReason === 'disconnect') this.endPause();
    if (!isConnected && !this.pauses.current) this.pauses.pause('disconnect', this.timeMs);
  }

  getReadings(timeMs = this.timeMs): Readings {
    const { speed, cadence, power } = this.machine.getRates(timeMs);
    const hr = this.heartRates.getValue(timeMs);
    const resistance = this.machine.getResistance(timeMs);
    const readings: Readings = {};
    if (speed !== undefined) readings.speed = roundTo(speed, 2);
    if (cadence !== undefined) readings.cadence = roundTo(cadence, 1);
    if (power !== undefined) readings.power = Math.round(power);
    if (hr !== undefined) readings.hr = Math.round(hr);
    if (resistance !== undefined) readings.resistance = Math.round(resistance);
    return readings;
  }

  getTotals(weightKg: number | null): WorkoutTotals {
    return this.totals.getTotals(weightKg);
  }

  /** The logs are the recorder's own arrays, not copies, so the cost is constant. */
  getCheckpoint(): Checkpoint {
    const { header, timeMs, samples, pauses, totals, strength, isEnded } = this;
    return {
      header,
      isEnded,
      state: {
        timeMs,
        pauses: pauses.getState(),
        totals: totals.getState(),
        strength: strength.state,
      },
      logs: { samples, pauseSpans: pauses.spans, setChanges: strength.changes },
    };
  }

  /** A workout that ends during a pause has the start of that pause as its `endedAt`. */
  finish(timeMs: number, weightKg: number | null): WorkoutSession {
    this.pause(timeMs);
    this.isEnded = true;
    this.strength.logCountedSet();
    return buildWorkoutSession({
      header: this.header,
      endedAtMs: this.pauses.getLastActiveTimeMs(this.timeMs),
      totals: this.getTotals(weightKg),
      samples: this.samples,
      pauseSpans: this.pauses.spans,
      sets: this.strength.sets,
    });
  }

  private noteMovement(): void {
    if (this.pauses.isPausedAutomatically()) this.endPause();
    this.lastMovementSec = this.totals.sampleCount;
  }

  private endPause(): void {
    if (!this.hasExpired) this.pauses.resume(this.timeMs);
  }

  private isIdle(): boolean {
    const { equipment, workoutClass } = this.header.setup;
    const activeSec = this.totals.sampleCount;
    if (workoutClass && activeSec < workoutClass.durationSec) return false;
    const timeoutSec =
      equipment === 'dumbbell' ? DUMBBELL_IDLE_TIMEOUT_SEC : MACHINE_IDLE_TIMEOUT_SEC;
    return activeSec - this.lastMovementSec >= timeoutSec;
  }
}
