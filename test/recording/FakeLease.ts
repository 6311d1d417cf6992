import { createStore } from 'zustand/vanilla';

import type {
  ConnectionLease,
  ConnectionState,
  ConnectionStatus,
  MeasurementListener,
} from '@/bluetooth/connectionLease';
import type { Measurement } from '@/bluetooth/measurement';

/** A connected device whose state and measurements the caller sets directly. */
export class FakeLease implements ConnectionLease {
  readonly store = createStore<ConnectionStatus>(() => ({
    state: 'connected',
    resistanceRange: { min: 1, max: 32, step: 1 },
    batteryPct: null,
  }));
  acceptsResistance = true;
  private readonly listeners = new Set<MeasurementListener>();

  get isHeld(): boolean {
    return this.listeners.size > 0;
  }

  subscribeToMeasurements(listener: MeasurementListener): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  async setResistance(): Promise<boolean> {
    return this.acceptsResistance;
  }

  release(): void {
    this.listeners.clear();
  }

  emit(measurement: Measurement): void {
    this.listeners.forEach((listener) => listener(measurement));
  }

  setState(state: ConnectionState): void {
    this.store.setState({ state });
  }
}
