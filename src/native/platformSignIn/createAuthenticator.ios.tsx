import {
  AppleAuthenticationButton,
  AppleAuthenticationButtonStyle,
  AppleAuthenticationButtonType,
  AppleAuthenticationScope,
  signInAsync,
} from 'expo-apple-authentication';
import type { ReactElement } from 'react';

import type { PlatformAuthenticator, ProviderButtonProps } from '@/services/platformSignIn';
import { useTheme } from '@/theme/ThemeProvider';

import { createNonce } from './createNonce';

function AppleButton({ onPress }: ProviderButtonProps): ReactElement {
  const { scheme, sizes } = useTheme();
  return (
    <AppleAuthenticationButton
      buttonType={AppleAuthenticationButtonType.CONTINUE}
      buttonStyle={AppleAuthenticationButtonStyle[scheme === 'dark' ? 'WHITE' : 'BLACK']}
      cornerRadius={sizes.button / 2}
      style={{ height: sizes.button }}
      onPress={onPress}
    />
  );
}

export function createAuthenticator(): PlatformAuthenticator | null {
  return {
    provider: 'apple',
    Button: AppleButton,
    async authenticate() {
      const { nonce, nonceHash } = await createNonce();
      try {
        const requestedScopes = [AppleAuthenticationScope.EMAIL];
        const { identityToken } = await signInAsync({ requestedScopes, nonce: nonceHash });
        if (!identityToken) throw new Error('The Apple credential has no identityToken');
        return { identityToken, nonce };
      } catch (error) {
        if ((error as { code?: string }).code === 'ERR_REQUEST_CANCELED') return null;
        throw error;
      }
    },
  };
}
