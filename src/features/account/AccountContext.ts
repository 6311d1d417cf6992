import { createContext, use } from 'react';
import { useStore } from 'zustand';

import type { Profile } from '@/api/types';

import type { AuthController } from './AuthController';
import type { Account } from './createAccount';

export const AuthContext = createContext<AuthController | null>(null);
export const AccountContext = createContext<Account | null>(null);

export function useAuth(): AuthController {
  const auth = use(AuthContext);
  if (!auth) throw new Error('useAuth was called outside AuthContext');
  return auth;
}

export function useAccount(): Account {
  const account = use(AccountContext);
  if (!account) throw new Error('useAccount was called with no signed-in user');
  return account;
}

export function useProfile(): Profile {
  const profile = useStore(useAccount().profile.store, (state) => state.profile);
  if (!profile) throw new Error('useProfile was called before onboarding was finished');
  return profile;
}
