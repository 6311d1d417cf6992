import type { Cancel } from './clock';

export interface PushMessage {
  /** The screen that the message is about, such as "/boards". */
  path: string;
}

export interface PushGateway {
  /** Resolves with the platform's device token. Rejects in a build without push credentials. */
  register(): Promise<string>;
  /** Calls `handler` when the member opens a notification, also the one that launched the app. */
  onMessage(handler: (message: PushMessage) => void): Cancel;
}
