import { createStore } from 'zustand/vanilla';

import type { Advertisement, BluetoothCentral, ScanFailure } from '@/services/bluetoothCentral';
import type { Cancel, Clock } from '@/services/clock';

import { ServiceUuid } from './uuids';

export const SCAN_DURATION_MS = 30_000;
/** Android silently ignores a sixth scan that starts within 30 seconds. */
const SCAN_START_LIMIT = 5;
const SCAN_START_WINDOW_MS = 31_000;

interface ScanStatus {
  state: 'idle' | 'scanning' | 'finished' | ScanFailure;
  /** In order of discovery, so that rows do not move under a finger. */
  advertisements: Advertisement[];
}

/** A peripheral spreads its name and services over the advertisement and the scan response. */
function mergeAdvertisements(previous: Advertisement, next: Advertisement): Advertisement {
  return {
    bleId: previous.bleId,
    name: next.name ?? previous.name,
    rssiDbm: previous.rssiDbm ?? next.rssiDbm,
    serviceUuids: [...new Set([...previous.serviceUuids, ...next.serviceUuids])],
    serviceData: { ...next.serviceData, ...previous.serviceData },
  };
}

export class DeviceScanner {
  readonly store = createStore<ScanStatus>(() => ({ state: 'idle', advertisements: [] }));

  private startTimesMs: number[] = [];
  private cleanups: Cancel[] = [];

  constructor(
    private readonly central: BluetoothCentral,
    private readonly clock: Clock,
  ) {}

  /** Replaces the running scan. An unfiltered one finds machines that advertise no service. */
  startScan({ isUnfiltered }: { isUnfiltered: boolean }): void {
    this.stopRadio();
    this.store.setState({ state: 'scanning', advertisements: [] });

    const oldestStartMs = this.startTimesMs.at(-SCAN_START_LIMIT) ?? -Infinity;
    const delayMs = oldestStartMs + SCAN_START_WINDOW_MS - this.clock.getMonotonicMs();
    if (delayMs <= 0) this.startRadio(isUnfiltered);
    else this.cleanups.push(this.clock.setTimeout(() => this.startRadio(isUnfiltered), delayMs));
  }

  /** Keeps the results. */
  stopScan(): void {
    if (this.store.getState().state === 'scanning') this.finishScan('finished');
  }

  /** Stops the scan and discards its results. */
  resetScan(): void {
    this.stopRadio();
    this.store.setState(this.store.getInitialState());
  }

  private startRadio(isUnfiltered: boolean): void {
    this.startTimesMs = [...this.startTimesMs, this.clock.getMonotonicMs()].slice(
      -SCAN_START_LIMIT,
    );
    this.cleanups.push(
      this.clock.setTimeout(() => this.stopScan(), SCAN_DURATION_MS),
      this.central.startScan({
        serviceUuids: isUnfiltered ? null : Object.values(ServiceUuid),
        onAdvertisement: (advertisement) => this.addAdvertisement(advertisement),
        onFailure: (failure) => this.finishScan(failure),
      }),
    );
  }

  private stopRadio(): void {
    this.cleanups.splice(0).forEach((cleanUp) => cleanUp());
  }

  private finishScan(state: ScanStatus['state']): void {
    this.stopRadio();
    this.store.setState({ state });
  }

  private addAdvertisement(advertisement: Advertisement): void {
    const { advertisements } = this.store.getState();
    const previous = advertisements.find(({ bleId }) => bleId === advertisement.bleId);
    if (!previous) {
      this.store.setState({ advertisements: [...advertisements, advertisement] });
      return;
    }
    // Android repeats each advertisement several times a second.
    const merged = mergeAdvertisements(previous, advertisement);
    if (JSON.stringify(merged) === JSON.stringify(previous)) return;
    this.store.setState({
      advertisements: advertisements.map((item) => (item === previous ? merged : item)),
    });
  }
}
