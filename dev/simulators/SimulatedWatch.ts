import { createStore } from 'zustand/vanilla';

import {
  PROTOCOL_VERSION,
  type WatchCommand,
  type WatchReply,
  type WatchRequest,
} from '@/features/watch/protocol';
import type { Cancel, Clock } from '@/services/clock';
import type { WatchGateway, WatchRequestHandler, WatchStatus } from '@/services/watchGateway';

const SYNC_INTERVAL_MS = 1000;

interface WatchState {
  status: WatchStatus;
  isInRange: boolean;
  isAppOpen: boolean;
  /** Null stands for a watch that is off the wrist. */
  heartRateBpm: number | null;
  /** The reply to the latest request; null when the phone gave none. */
  reply: WatchReply | null;
}

/** The gateway and the watch app behind it, which exchanges the real JSON messages. */
export class SimulatedWatch implements WatchGateway {
  readonly store = createStore<WatchState>(() => ({
    status: 'notPaired',
    isInRange: true,
    isAppOpen: false,
    heartRateBpm: 142,
    reply: null,
  }));
  private handler: WatchRequestHandler | null = null;
  private cancelSync: Cancel | undefined;
  private sequence = 0;

  constructor(private readonly clock: Clock) {}

  async getStatus(): Promise<WatchStatus> {
    return this.store.getState().status;
  }

  subscribeToStatusChange(listener: () => void): Cancel {
    return this.store.subscribe(({ status }, previous) => {
      if (status !== previous.status) listener();
    });
  }

  subscribeToRequests(handler: WatchRequestHandler): Cancel {
    this.handler = handler;
    return () => {
      if (this.handler === handler) this.handler = null;
    };
  }

  async launchApp(): Promise<void> {
    if (!this.store.getState().isInRange) throw new Error('The simulated watch is out of range');
    this.openApp();
  }

  setStatus(status: WatchStatus): void {
    if (status !== 'connected') this.closeApp();
    this.store.setState({ status });
  }

  openApp(): void {
    this.cancelSync?.();
    this.cancelSync = this.clock.setInterval(() => this.sendSync(), SYNC_INTERVAL_MS);
    this.store.setState({ isAppOpen: true });
    this.sendSync();
  }

  closeApp(): void {
    this.cancelSync?.();
    this.store.setState({ isAppOpen: false, reply: null });
  }

  sendCommand(command: WatchCommand): void {
    this.sequence += 1;
    const request: WatchRequest = {
      version: PROTOCOL_VERSION,
      senderId: 'simulated-watch',
      sequence: this.sequence,
      sentAtMs: this.clock.getTimeMs(),
      ...command,
    };
    this.store.setState({ reply: this.sendJson(JSON.stringify(request)) });
  }

  /** Returns null when the phone is out of range or not listening. */
  sendJson(json: string): WatchReply | null {
    return this.handler && this.store.getState().isInRange ? JSON.parse(this.handler(json)) : null;
  }

  /** The watch measures heart rate only during a workout. */
  private sendSync(): void {
    const { reply, heartRateBpm } = this.store.getState();
    const isMeasuring = reply !== null && 'workout' in reply && heartRateBpm !== null;
    this.sendCommand({ type: 'sync', heartRateBpm: isMeasuring ? heartRateBpm : undefined });
  }
}
