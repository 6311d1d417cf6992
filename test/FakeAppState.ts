import { createStore } from 'zustand/vanilla';

import type { AppStateMonitor } from '@/services/appState';
import type { Cancel } from '@/services/clock';

export class FakeAppState implements AppStateMonitor {
  private readonly store = createStore(() => ({ isForeground: true }));

  isForeground(): boolean {
    return this.store.getState().isForeground;
  }

  subscribeToForeground(listener: () => void): Cancel {
    return this.store.subscribe(({ isForeground }) => isForeground && listener());
  }

  setForeground(isForeground: boolean): void {
    this.store.setState({ isForeground });
  }
}
