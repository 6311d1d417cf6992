import { createContext, use } from 'react';
import { createStore } from 'zustand/vanilla';

import type { JsonStorage } from '@/storage/JsonStorage';
import type { Appearance } from '@/theme/ThemeProvider';

const APPEARANCE_KEY = 'appearance';

/** The chosen appearance. It belongs to the phone, so that Sign-in follows it too. */
export class AppearancePreference {
  readonly store = createStore<{ appearance: Appearance }>(() => ({ appearance: 'system' }));

  constructor(private readonly storage: JsonStorage) {}

  /** Keeps the system's appearance when the choice cannot be read. */
  async load(): Promise<void> {
    const appearance = await this.storage.read<Appearance>(APPEARANCE_KEY).catch(() => null);
    if (appearance) this.store.setState({ appearance });
  }

  async save(appearance: Appearance): Promise<void> {
    this.store.setState({ appearance });
    await this.storage.write(APPEARANCE_KEY, appearance);
  }
}

export const AppearanceContext = createContext<AppearancePreference | null>(null);

export function useAppearancePreference(): AppearancePreference {
  const preference = use(AppearanceContext);
  if (!preference) throw new Error('useAppearancePreference was called outside AppearanceContext');
  return preference;
}
