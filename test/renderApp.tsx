import { act } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import type { ReactElement, ReactNode } from 'react';

import type { Profile } from '@/api/types';
import type { Account } from '@/features/account/createAccount';
import { ServicesContext } from '@/services/ServicesContext';

import { createTestServices, type TestServices } from './createTestServices';
import { createProfile } from './factories';
import { openTestAccount } from './openTestAccount';

interface RenderOptions {
  url?: string;
  services?: TestServices;
  /** False leaves the phone as it is: signed out when new, or signed in for a relaunch. */
  signIn?: boolean;
  /** Null signs in a member who has not finished Onboarding. */
  profile?: Profile | null;
  /** Runs in an earlier launch of the app, to put data on the phone. */
  prepare?: (account: Account, services: TestServices) => unknown;
}

interface RenderedApp {
  services: TestServices;
  /** Empty when `signIn` is false. */
  userId: string;
}

/** Advances the fake timers, and renders what results. */
export async function advanceTime(durationMs: number): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Launches the whole app, with its real routes, on fakes and the in-memory API. */
export async function renderApp({
  url = '/',
  services = createTestServices(),
  signIn = true,
  profile = createProfile(),
  prepare,
}: RenderOptions = {}): Promise<RenderedApp> {
  const account = signIn ? await openTestAccount(services, { profile }) : null;
  if (account) {
    await prepare?.(account, services);
    await jest.advanceTimersByTimeAsync(0);
    account.dispose();
  }

  function Wrapper({ children }: { children: ReactNode }): ReactElement {
    return <ServicesContext value={services}>{children}</ServicesContext>;
  }
  renderRouter('./src/app', { initialUrl: url, wrapper: Wrapper });
  await advanceTime(0);
  return { services, userId: account?.userId ?? '' };
}
