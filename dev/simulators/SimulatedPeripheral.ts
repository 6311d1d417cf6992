import { CharacteristicUuid } from '@/bluetooth/uuids';
import type { Advertisement, GattLink } from '@/services/bluetoothCentral';
import type { Cancel, Clock } from '@/services/clock';

interface SimulatedCharacteristic {
  read?: () => number[];
  write?: (bytes: Uint8Array) => void;
}

interface PeripheralOptions {
  model: string;
  serviceUuids: string[];
  serviceData?: Record<string, Uint8Array>;
  batteryPct?: number;
  rssiDbm?: number;
}

interface OpenLink {
  listeners: [uuid: string, listener: (bytes: Uint8Array) => void][];
  cancelTicks: Cancel;
  onDisconnect(): void;
}

const TICK_INTERVAL_MS = 1_000;

/** A GATT server. It accepts one link at a time, and ticks once a second while connected. */
export class SimulatedPeripheral {
  readonly advertisement: Advertisement;
  readonly characteristics = new Map<string, SimulatedCharacteristic>();
  /** While true, the link stays open and no notification is sent. */
  isSilent = false;
  isInRange = true;

  private openLink: OpenLink | null = null;
  private readonly rangeListeners = new Set<() => void>();

  constructor(
    protected readonly clock: Clock,
    { model, serviceUuids, serviceData = {}, batteryPct, rssiDbm = -58 }: PeripheralOptions,
  ) {
    const bleId = model.toLowerCase().replaceAll(' ', '-');
    this.advertisement = { bleId, name: model, rssiDbm, serviceUuids, serviceData };
    // Firmware commonly pads the model number with NULs.
    const modelBytes = [...new TextEncoder().encode(`${model}\0\0`)];
    this.characteristics.set(CharacteristicUuid.modelNumber, { read: () => modelBytes });
    if (batteryPct !== undefined) {
      this.characteristics.set(CharacteristicUuid.batteryLevel, { read: () => [batteryPct] });
    }
  }

  get isConnected(): boolean {
    return this.openLink !== null;
  }

  /** Moves the peripheral out of range until `restoreLink`. */
  dropLink(): void {
    this.isInRange = false;
    const onDisconnect = this.openLink?.onDisconnect;
    this.closeLink();
    onDisconnect?.();
  }

  restoreLink(): void {
    this.isInRange = true;
    [...this.rangeListeners].forEach((listener) => listener());
  }

  subscribeToRangeEntry(listener: () => void): Cancel {
    this.rangeListeners.add(listener);
    return () => void this.rangeListeners.delete(listener);
  }

  notify(uuid: string, bytes: number[]): void {
    if (this.isSilent) return;
    this.openLink?.listeners
      .filter(([subscribedUuid]) => subscribedUuid === uuid)
      .forEach(([, listener]) => listener(Uint8Array.from(bytes)));
  }

  acceptLink({ signal, onDisconnect }: { signal: AbortSignal; onDisconnect(): void }): GattLink {
    this.closeLink();
    const cancelTicks = this.clock.setInterval(() => this.handleTick(), TICK_INTERVAL_MS);
    const link: OpenLink = { listeners: [], cancelTicks, onDisconnect };
    this.openLink = link;
    signal.addEventListener('abort', () => {
      if (this.openLink === link) this.closeLink();
    });
    this.handleConnect();

    const getCharacteristic = (uuid: string): SimulatedCharacteristic | undefined =>
      this.openLink === link ? this.characteristics.get(uuid) : undefined;
    return {
      hasCharacteristic: (uuid) => this.characteristics.has(uuid),
      async read(uuid) {
        const read = getCharacteristic(uuid)?.read;
        if (!read) throw new Error(`Characteristic ${uuid} is not readable, or the link is closed`);
        return Uint8Array.from(read());
      },
      async write(uuid, bytes) {
        const write = getCharacteristic(uuid)?.write;
        if (!write)
          throw new Error(`Characteristic ${uuid} is not writable, or the link is closed`);
        write(bytes);
      },
      subscribe: (uuid, listener) => void link.listeners.push([uuid, listener]),
    };
  }

  closeLink(): void {
    this.openLink?.cancelTicks();
    this.openLink = null;
  }

  protected handleConnect(): void {}

  protected handleTick(): void {}
}
