import type { StoreApi } from 'zustand/vanilla';

import type { Measurement } from './measurement';

/**
 * - `connecting`: waiting for the device, initially or after a lost link.
 * - `unavailable`: Bluetooth is off or not permitted; connecting continues when that changes.
 * - `disconnected`: no lease is held, or the device was forgotten.
 */
export type ConnectionState = 'disconnected' | 'connecting' | 'connected' | 'unavailable';

/** In the unit of `Measurement.resistanceLevel`. */
export interface ResistanceRange {
  min: number;
  max: number;
  step: number;
}

export interface ConnectionStatus {
  state: ConnectionState;
  /** Null unless the machine is connected and accepts resistance commands. */
  resistanceRange: ResistanceRange | null;
  /** The last reported level; null if the device has reported none. */
  batteryPct: number | null;
}

export type MeasurementListener = (measurement: Measurement) => void;

/** A claim on one device's connection, which reconnects for as long as any lease is held. */
export interface ConnectionLease {
  readonly store: StoreApi<ConnectionStatus>;
  /** The subscription outlives reconnections and ends on `release`. Returns its cancel function. */
  subscribeToMeasurements(listener: MeasurementListener): () => void;
  /**
   * Sets the level nearest to `level` within `resistanceRange`. Resolves to whether the machine
   * accepted it, and never rejects.
   */
  setResistance(level: number): Promise<boolean>;
  /** Idempotent. */
  release(): void;
}
