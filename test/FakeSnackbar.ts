import { createStore } from 'zustand/vanilla';

import type { Snackbar, SnackbarMessage } from '@/services/snackbar';

export class FakeSnackbar implements Snackbar {
  readonly store = createStore<{ messages: SnackbarMessage[] }>(() => ({ messages: [] }));

  show(message: SnackbarMessage): void {
    this.store.setState(({ messages }) => ({ messages: [...messages, message] }));
  }

  getTexts(): string[] {
    return this.store.getState().messages.map((message) => message.text);
  }
}
