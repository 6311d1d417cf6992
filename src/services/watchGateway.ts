import type { Equipment } from '@/api/types';

import type { Cancel } from './clock';

/**
 * - `unsupported`: the platform has no companion app.
 * - `connected`: the companion app is installed on a paired watch, whether or not it is open.
 */
export type WatchStatus = 'unsupported' | 'notPaired' | 'appNotInstalled' | 'connected';

/** Takes the JSON text of a request and returns the JSON text of its reply. */
export type WatchRequestHandler = (requestJson: string) => string;

/** The link to the companion watch app, which opens every exchange. */
export interface WatchGateway {
  getStatus(): Promise<WatchStatus>;
  /** Calls `listener` when the result of `getStatus` may have changed. */
  subscribeToStatusChange(listener: () => void): Cancel;
  subscribeToRequests(handler: WatchRequestHandler): Cancel;
  /** Opens the watch app for a workout on `equipment`. Rejects when the watch cannot be reached. */
  launchApp(equipment: Equipment): Promise<void>;
}
