import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import {
  GoogleOneTapSignIn,
  GoogleSignInButton,
  isCancelledResponse,
  isSuccessResponse,
} from 'react-native-nitro-google-signin';

import type { PlatformAuthenticator, ProviderButtonProps } from '@/services/platformSignIn';
import { useTheme } from '@/theme/ThemeProvider';

import { createNonce } from './createNonce';

function GoogleButton({ onPress }: ProviderButtonProps): ReactElement {
  return (
    <GoogleSignInButton
      accessibilityRole="button"
      accessibilityLabel="Sign in with Google"
      colorScheme={useTheme().scheme}
      disabled={false}
      size="wide"
      signInBehavior="none"
      style={{ alignSelf: 'center' }}
      onPress={onPress}
    />
  );
}

/** Returns null in a build that has no Google client id. */
export function createAuthenticator(): PlatformAuthenticator | null {
  const webClientId: unknown = Constants.expoConfig?.extra?.googleWebClientId;
  if (typeof webClientId !== 'string' || !webClientId) return null;
  return {
    provider: 'google',
    Button: GoogleButton,
    async authenticate() {
      const { nonce, nonceHash } = await createNonce();
      GoogleOneTapSignIn.configure({ webClientId, nonce: nonceHash });
      await GoogleOneTapSignIn.checkPlayServices();
      const response = await GoogleOneTapSignIn.presentExplicitSignIn();
      if (isCancelledResponse(response)) return null;
      if (!isSuccessResponse(response)) throw new Error('Google sign-in returned no credential');
      return { identityToken: response.data.idToken, nonce };
    },
  };
}
