export const DEV_SETTINGS_KEY = 'dev/settings';

/** The stand-ins' state that outlives a reload. End-to-end tests set it before the page opens. */
export interface DevSettings {
  apiBaseUrl?: string;
  clockOffsetMs?: number;
  isOffline?: boolean;
}
