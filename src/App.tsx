import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactElement } from 'react';

import { AppProviders, type AppRuntime } from './AppRuntime';

void preventAutoHideAsync();

const routes = require.context('./app');

export function App({ runtime }: { runtime: AppRuntime }): ReactElement {
  return (
    <AppProviders runtime={runtime}>
      <ExpoRoot context={routes} />
    </AppProviders>
  );
}
