import { createStore } from 'zustand/vanilla';

import type { BluetoothCentral, GattLink } from '@/services/bluetoothCentral';
import type { Cancel, Clock } from '@/services/clock';

import type {
  ConnectionLease,
  ConnectionState,
  ConnectionStatus,
  MeasurementListener,
} from './connectionLease';
import { decodeMeasurement, MEASUREMENT_CHARACTERISTIC_UUIDS } from './decodeMeasurement';
import { MachineController } from './MachineController';
import { monitorBatteryLevel, subscribeIfPresent } from './optionalCharacteristics';
import { CharacteristicUuid } from './uuids';

/** Long enough for the next screen to acquire a lease, so that the link survives navigation. */
export const DISCONNECT_DELAY_MS = 10_000;
const MIN_ATTEMPT_INTERVAL_MS = 2_000;

type LinkListener = (link: GattLink) => void;

/** A lease for the procedures that need GATT access: pairing and weighing. */
export interface LinkLease extends ConnectionLease {
  /** Calls `listener` with the open link, if any, and with each later one until `release`. */
  subscribeToLink(listener: LinkListener): void;
}

interface LeaseListeners {
  measurement: Set<MeasurementListener>;
  link: Set<LinkListener>;
}

/** The connection to one peripheral, which is kept open while at least one lease is held. */
export class DeviceConnection {
  readonly store = createStore<ConnectionStatus>(() => ({
    state: 'disconnected',
    resistanceRange: null,
    batteryPct: null,
  }));

  private readonly leases = new Set<LeaseListeners>();
  /** Spans one connection attempt and the link that it opens. */
  private attempt: AbortController | null = null;
  private link: GattLink | null = null;
  private machine: MachineController | null = null;
  private unsubscribeFromBluetooth: Cancel | null = null;
  private cancelRetry: Cancel | null = null;
  private cancelDisconnect: Cancel | null = null;

  constructor(
    private readonly central: BluetoothCentral,
    private readonly clock: Clock,
    private readonly bleId: string,
  ) {}

  acquireLease(): LinkLease {
    const listeners: LeaseListeners = { measurement: new Set(), link: new Set() };
    this.leases.add(listeners);
    this.cancelDisconnect?.();
    if (!this.unsubscribeFromBluetooth) {
      this.unsubscribeFromBluetooth = this.central.subscribeToState(() => this.restartAttempt());
      this.restartAttempt();
    }

    return {
      store: this.store,
      subscribeToMeasurements: (listener) => {
        listeners.measurement.add(listener);
        return () => void listeners.measurement.delete(listener);
      },
      subscribeToLink: (listener) => {
        listeners.link.add(listener);
        if (this.link) listener(this.link);
      },
      setResistance: async (level) => (await this.machine?.setResistance(level)) ?? false,
      release: () => {
        if (!this.leases.delete(listeners) || this.leases.size > 0) return;
        if (!this.link) this.close();
        else this.cancelDisconnect = this.clock.setTimeout(() => this.close(), DISCONNECT_DELAY_MS);
      },
    };
  }

  /** Disconnects at once and ends every lease. */
  close(): void {
    this.leases.clear();
    this.cancelDisconnect?.();
    this.unsubscribeFromBluetooth?.();
    this.unsubscribeFromBluetooth = null;
    this.abortAttempt('disconnected');
  }

  private abortAttempt(state: ConnectionState): void {
    this.cancelRetry?.();
    this.attempt?.abort();
    this.attempt = null;
    this.link = null;
    this.machine = null;
    this.store.setState({ state, resistanceRange: null });
  }

  private restartAttempt(): void {
    const bluetoothState = this.central.getState();
    const isAvailable = bluetoothState === 'on' || bluetoothState === 'unknown';
    this.abortAttempt(isAvailable ? 'connecting' : 'unavailable');
    // A store listener can release the last lease during `abortAttempt`.
    if (this.leases.size === 0) this.close();
    else if (bluetoothState === 'on' && !this.attempt) void this.connect();
  }

  private async connect(): Promise<void> {
    const attempt = new AbortController();
    const { signal } = attempt;
    const startedAtMs = this.clock.getMonotonicMs();
    this.attempt = attempt;

    // Timers can be suspended in the background, so only an attempt that ended at once waits.
    const retryAttempt = (): void => {
      if (signal.aborted) return;
      const delayMs = startedAtMs + MIN_ATTEMPT_INTERVAL_MS - this.clock.getMonotonicMs();
      if (delayMs <= 0) return this.restartAttempt();
      this.abortAttempt('connecting');
      if (this.leases.size === 0) return this.close();
      this.cancelRetry = this.clock.setTimeout(() => this.restartAttempt(), delayMs);
    };

    try {
      const link = await this.central.connect(this.bleId, { signal, onDisconnect: retryAttempt });
      if (!signal.aborted) this.setUpLink(link, signal);
    } catch {
      retryAttempt();
    }
  }

  private setUpLink(link: GattLink, signal: AbortSignal): void {
    const updateStatus = (status: Partial<ConnectionStatus>): void => {
      if (!signal.aborted) this.store.setState(status);
    };

    for (const uuid of MEASUREMENT_CHARACTERISTIC_UUIDS) {
      subscribeIfPresent(link, uuid, (bytes) => {
        const measurement = decodeMeasurement(uuid, bytes);
        this.leases.forEach((lease) =>
          lease.measurement.forEach((listener) => listener(measurement)),
        );
      });
    }
    void monitorBatteryLevel(link, (batteryPct) => updateStatus({ batteryPct }));
    if (link.hasCharacteristic(CharacteristicUuid.machineControlPoint)) {
      this.machine = new MachineController(link, this.clock, (resistanceRange) =>
        updateStatus({ resistanceRange }),
      );
      void this.machine.startMachine();
    }

    const linkListeners = [...this.leases].flatMap((lease) => [...lease.link]);
    this.link = link;
    updateStatus({ state: 'connected' });
    linkListeners.forEach((listener) => listener(link));
  }
}
