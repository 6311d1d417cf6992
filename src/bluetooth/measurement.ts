/**
 * One decoded notification. A key is absent when the packet omits the field, truncates it or marks
 * it as unavailable: absent never means zero. Counters hold their wire values, so they can start
 * above zero, reset or stall.
 */
export interface Measurement {
  speedKph?: number;
  cadenceRpm?: number;
  strokeRateSpm?: number;
  stepRateSpm?: number;
  paceSecPer500m?: number;
  powerW?: number;
  resistanceLevel?: number;
  heartRateBpm?: number;

  /** Counter. */
  distanceM?: number;
  /** Counter. */
  energyKcal?: number;
  /** Counter. */
  strokeCount?: number;
  /** Counter. */
  elapsedSec?: number;

  /** Counter of repetitions since the dumbbell was switched on. It does not reset between sets. */
  repCount?: number;
  loadKg?: number;

  weightKg?: number;
  bodyFatPct?: number;
  musclePct?: number;
  muscleKg?: number;
  waterKg?: number;
  /** The scale's own timestamp, interpreted in the phone's time zone. */
  measuredAtMs?: number;
  /** The scale's user that the reading belongs to. */
  userIndex?: number;
}
