import type { ComponentType } from 'react';

import type { IdentityProvider, PlatformSignIn } from '@/api/types';

export interface ProviderButtonProps {
  onPress: () => void;
}

/** Sign in with Apple or with Google. */
export interface PlatformAuthenticator {
  provider: IdentityProvider;
  /** The provider's own button. */
  Button: ComponentType<ProviderButtonProps>;
  /** Resolves with null when the member cancels. */
  authenticate(): Promise<Omit<PlatformSignIn, 'provider'> | null>;
}
