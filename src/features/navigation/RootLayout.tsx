import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { type ReactElement, useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useStore } from 'zustand';

import { useAuth } from '@/features/account/AccountContext';
import { useAppearancePreference } from '@/features/settings/AppearancePreference';
import { ThemeProvider } from '@/theme/ThemeProvider';
import { fontAssets } from '@/theme/typography';

import { LoadFailureScreen } from './FailureScreens';
import { RootStack } from './RootStack';

/** Keeps the splash screen up until the fonts and the phone's stored state are loaded. */
export function RootLayout(): ReactElement | null {
  const { appearance } = useStore(useAppearancePreference().store);
  const auth = useAuth();
  const loadStatus = useStore(auth.store, (state) => state.loadStatus);
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const isReady = loadStatus !== 'loading' && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <GestureHandlerRootView>
      <ThemeProvider appearance={appearance}>
        {loadStatus === 'failed' ? (
          <LoadFailureScreen onRetry={() => void auth.load()} />
        ) : (
          <RootStack />
        )}
      </ThemeProvider>
    </GestureHandlerRootView>
  );
}
