import { act } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { Profiler, type ReactElement, type ReactNode, useEffect } from 'react';

import type { Profile } from '@/api/types';
import { AppProviders, startRuntime } from '@/AppRuntime';
import type { Account } from '@/features/account/createAccount';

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
  /** Called on each React commit. */
  onCommit?: () => void;
}

interface RenderedApp {
  services: TestServices;
  /** Empty when `signIn` is false. */
  userId: string;
  /** The running app's account, or null when it launched signed out. */
  account: Account | null;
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
  onCommit = () => undefined,
}: RenderOptions = {}): Promise<RenderedApp> {
  const account = signIn ? await openTestAccount(services, { profile }) : null;
  if (account) {
    await prepare?.(account, services);
    await jest.advanceTimersByTimeAsync(0);
    account.dispose();
  }

  const runtime = startRuntime(services);
  function Wrapper({ children }: { children: ReactNode }): ReactElement {
    // Unmounting stands for the end of the process.
    useEffect(() => () => runtime.auth.store.getState().account?.dispose(), []);
    return (
      <Profiler id="app" onRender={onCommit}>
        <AppProviders runtime={runtime}>{children}</AppProviders>
      </Profiler>
    );
  }
  renderRouter('./src/app', { initialUrl: url, wrapper: Wrapper });
  await advanceTime(0);
  return {
    services,
    userId: account?.userId ?? '',
    account: runtime.auth.store.getState().account,
  };
}
