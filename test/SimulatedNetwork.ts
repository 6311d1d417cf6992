import { type AxiosAdapter, AxiosError } from 'axios';
import { createStore } from 'zustand/vanilla';

import type { Cancel } from '@/services/clock';
import type { NetworkMonitor } from '@/services/network';

/** A connection that can be switched off, in front of an HTTP adapter. */
export class SimulatedNetwork implements NetworkMonitor {
  readonly store = createStore(() => ({ isOnline: true }));

  constructor(private readonly upstreamAdapter: AxiosAdapter) {}

  readonly httpAdapter: AxiosAdapter = (config) =>
    this.store.getState().isOnline
      ? this.upstreamAdapter(config)
      : Promise.reject(new AxiosError('Network Error', AxiosError.ERR_NETWORK, config));

  setOnline(isOnline: boolean): void {
    this.store.setState({ isOnline });
  }

  subscribeToReconnection(listener: () => void): Cancel {
    return this.store.subscribe(({ isOnline }) => isOnline && listener());
  }
}
