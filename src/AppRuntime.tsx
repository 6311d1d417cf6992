import type { ReactElement, ReactNode } from 'react';

import { AuthContext } from '@/features/account/AccountContext';
import { AuthController } from '@/features/account/AuthController';
import { AppearanceContext, AppearancePreference } from '@/features/settings/AppearancePreference';
import type { Services } from '@/services/services';
import { ServicesContext } from '@/services/ServicesContext';
import { createRootStorage } from '@/storage/JsonStorage';

/**
 * The state that lives as long as the process. It is kept outside React because Android can
 * destroy the activity, and with it the React tree, while a workout is still being recorded.
 */
export interface AppRuntime {
  services: Services;
  auth: AuthController;
  appearance: AppearancePreference;
}

export function startRuntime(services: Services): AppRuntime {
  const auth = new AuthController(services);
  const appearance = new AppearancePreference(createRootStorage(services.storage));
  void appearance.load();
  void auth.load();
  // iOS can launch the app in the background before the first unlock, when storage is unreadable.
  services.appState.subscribeToForeground(() => void auth.load());
  return { services, auth, appearance };
}

export function AppProviders(props: { runtime: AppRuntime; children: ReactNode }): ReactElement {
  const { services, auth, appearance } = props.runtime;
  return (
    <ServicesContext value={services}>
      <AppearanceContext value={appearance}>
        <AuthContext value={auth}>{props.children}</AuthContext>
      </AppearanceContext>
    </ServicesContext>
  );
}
