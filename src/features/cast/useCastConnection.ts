import { useStore } from 'zustand';

import { useAccount } from '@/features/account/AccountContext';

import type { CastConnection } from './CastController';

export function useCastConnection(): CastConnection | null {
  return useStore(useAccount().cast.store, ({ connection }) => connection);
}
