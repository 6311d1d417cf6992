import { AppState } from 'react-native';

import type { Cancel } from './clock';

export interface AppStateMonitor {
  isForeground(): boolean;
  /** Calls `listener` each time the app returns to the foreground. */
  subscribeToForeground(listener: () => void): Cancel;
}

export const systemAppState: AppStateMonitor = {
  isForeground: () => AppState.currentState === 'active',
  subscribeToForeground(listener) {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') listener();
    });
    return () => subscription.remove();
  },
};
