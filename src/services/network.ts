import type { Cancel } from './clock';

export interface NetworkMonitor {
  /** Calls `listener` each time the phone regains a network connection. */
  subscribeToReconnection(listener: () => void): Cancel;
}
