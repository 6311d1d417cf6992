import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { type ReactElement, useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useStore } from 'zustand';

import { AuthContext } from '@/features/account/AccountContext';
import { AuthController } from '@/features/account/AuthController';
import { AppearanceContext, AppearancePreference } from '@/features/settings/AppearancePreference';
import { useServices } from '@/services/ServicesContext';
import { createRootStorage } from '@/storage/JsonStorage';
import { fontAssets } from '@/theme/typography';
import { ThemeProvider } from '@/theme/ThemeProvider';

import { RootStack } from './RootStack';

/** Keeps the splash screen up until the fonts and the phone's stored state are loaded. */
export function RootLayout(): ReactElement | null {
  const services = useServices();
  const [auth] = useState(() => new AuthController(services));
  const [preference] = useState(
    () => new AppearancePreference(createRootStorage(services.storage)),
  );
  const appearance = useStore(preference.store, (state) => state.appearance);
  const isAuthLoading = useStore(auth.store, (state) => state.isLoading);
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const isReady = !isAuthLoading && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    void preference.load();
    void auth.load();
    return () => auth.dispose();
  }, [auth, preference]);

  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <GestureHandlerRootView>
      <AppearanceContext value={preference}>
        <ThemeProvider appearance={appearance}>
          <AuthContext value={auth}>
            <RootStack />
          </AuthContext>
        </ThemeProvider>
      </AppearanceContext>
    </GestureHandlerRootView>
  );
}
