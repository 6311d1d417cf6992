import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { createStore } from 'zustand/vanilla';

import { AccountContext, useAuth } from '@/features/account/AccountContext';

import { useStackOptions } from './useStackOptions';

const SIGNED_OUT_PROFILE_STORE = createStore(() => ({ profile: null }));

/** Shows Sign-in, Onboarding or the member's screens, whichever the account allows. */
export function RootStack(): ReactElement {
  const account = useStore(useAuth().store, (state) => state.account);
  const hasProfile = useStore(
    account?.profile.store ?? SIGNED_OUT_PROFILE_STORE,
    (state) => state.profile !== null,
  );

  return (
    <AccountContext value={account}>
      <Stack screenOptions={useStackOptions()}>
        <Stack.Protected guard={hasProfile}>
          <Stack.Screen name="(member)" />
        </Stack.Protected>
        <Stack.Protected guard={account !== null && !hasProfile}>
          <Stack.Screen name="onboarding" />
        </Stack.Protected>
        <Stack.Protected guard={account === null}>
          <Stack.Screen name="sign-in" />
        </Stack.Protected>
      </Stack>
    </AccountContext>
  );
}
