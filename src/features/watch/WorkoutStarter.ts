import type { Equipment } from '@/api/types';
import type { ConnectionLease } from '@/bluetooth/connectionLease';
import type { DeviceManager } from '@/features/devices/DeviceManager';
import { WAKE_UP_HINTS } from '@/features/devices/wakeUpHints';
import { createFreeSetup } from '@/features/freeMode/freeWorkout';
import type { RecordingManager } from '@/features/recording/RecordingManager';
import { requiresConnection } from '@/features/recording/workoutSetup';
import type { Cancel, Clock } from '@/services/clock';
import { DEVICE_KIND_NAMES } from '@/units/equipment';

import type { WatchNotice } from './protocol';

const CONNECTION_TIMEOUT_MS = 30_000;
const BLUETOOTH_HINT = 'On your iPhone, turn on Bluetooth and allow Homestretch to use it.';

interface WorkoutStarterDependencies {
  clock: Clock;
  devices: DeviceManager;
  recording: RecordingManager;
  onFailure: (notice: WatchNotice) => void;
}

interface ConnectionAttempt {
  equipment: Equipment;
  lease: ConnectionLease;
  subscriptions: Cancel[];
}

/** Starts a free workout as soon as its equipment is connected. It needs no mounted screen. */
export class WorkoutStarter {
  private attempt: ConnectionAttempt | null = null;

  constructor(private readonly dependencies: WorkoutStarterDependencies) {}

  startWorkout(equipment: Equipment): void {
    const { clock, devices, recording, onFailure } = this.dependencies;
    this.cancelAttempt();
    if (!requiresConnection(equipment)) return recording.start(createFreeSetup(equipment));

    const name = getEquipmentName(equipment);
    const device = devices.findPairedDevice(equipment);
    if (!device) {
      const message = 'Pair it under Devices in Homestretch on your iPhone.';
      return onFailure({ kind: 'warning', title: `No ${name} paired`, message });
    }

    const lease = devices.acquireConnection(device.id);
    const startIfConnected = (): void => {
      if (lease.store.getState().state !== 'connected') return;
      recording.start(createFreeSetup(equipment));
      this.cancelAttempt();
    };
    const reportTimeout = (): void => {
      const message = getHint(equipment, lease);
      this.cancelAttempt();
      onFailure({ kind: 'warning', title: `We couldn’t find your ${name}`, message });
    };
    const subscriptions = [
      lease.store.subscribe(startIfConnected),
      clock.setTimeout(reportTimeout, CONNECTION_TIMEOUT_MS),
    ];
    this.attempt = { equipment, lease, subscriptions };
    startIfConnected();
  }

  /** Returns null unless a start is waiting for its equipment. */
  describeAttempt(): WatchNotice | null {
    if (!this.attempt) return null;
    const { equipment, lease } = this.attempt;
    const title = `Connecting to your ${getEquipmentName(equipment)}`;
    return { kind: 'progress', title, message: getHint(equipment, lease) };
  }

  cancelAttempt(): void {
    const { attempt } = this;
    this.attempt = null;
    attempt?.subscriptions.forEach((unsubscribe) => unsubscribe());
    attempt?.lease.release();
  }
}

function getEquipmentName(equipment: Equipment): string {
  return DEVICE_KIND_NAMES[equipment].toLowerCase();
}

function getHint(equipment: Equipment, lease: ConnectionLease): string {
  return lease.store.getState().state === 'unavailable' ? BLUETOOTH_HINT : WAKE_UP_HINTS[equipment];
}
