import { type ErrorBoundaryProps, type Href, router } from 'expo-router';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import Signpost from 'lucide-react-native/icons/signpost';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { Screen } from '@/components/Screen';
import { StateView } from '@/components/StateView';
import { useAuth } from '@/features/account/AccountContext';
import type { AuthController } from '@/features/account/AuthController';
import { useAppearancePreference } from '@/features/settings/AppearancePreference';
import { ThemeProvider } from '@/theme/ThemeProvider';

/** The router ignores a navigation to a route that the account may not open. */
function getStartHref(auth: AuthController): Href {
  const { account } = auth.store.getState();
  if (!account) return '/sign-in';
  return account.profile.store.getState().profile ? '/' : '/onboarding';
}

export function LoadFailureScreen({ onRetry }: { onRetry: () => void }): ReactElement {
  return (
    <Screen>
      <StateView
        icon={HardDrive}
        tone="warning"
        title="Homestretch couldn’t open"
        message="Nothing has been deleted. If your phone’s storage is full, free up some space first."
        action={{ label: 'Try again', onPress: onRetry }}
      />
    </Screen>
  );
}

/** Replaces the root layout after a render error, so it brings its own theme. */
export function RenderErrorScreen({ retry }: ErrorBoundaryProps): ReactElement {
  const { appearance } = useStore(useAppearancePreference().store);
  const auth = useAuth();

  // Retrying alone would open the screen that failed again.
  function restartNavigation(): void {
    router.replace(getStartHref(auth));
    void retry();
  }

  return (
    <ThemeProvider appearance={appearance}>
      <Screen>
        <StateView
          icon={TriangleAlert}
          tone="warning"
          title="Something went wrong"
          message="Your workouts are safe, and one in progress keeps recording."
          action={{ label: 'Continue', onPress: restartNavigation }}
        />
      </Screen>
    </ThemeProvider>
  );
}

export function NotFoundScreen(): ReactElement {
  const auth = useAuth();
  return (
    <Screen>
      <StateView
        icon={Signpost}
        title="That link leads nowhere"
        message="It may be out of date, or need a newer version of Homestretch."
        action={{ label: 'Continue', onPress: () => router.dismissTo(getStartHref(auth)) }}
      />
    </Screen>
  );
}
