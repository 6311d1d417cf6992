import { type ReactElement, useEffect, useState } from 'react';

import { getErrorMessage } from '@/api/errorMessages';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { useAuth } from '@/features/account/AccountContext';
import type { PlatformAuthenticator } from '@/services/platformSignIn';
import { useServices } from '@/services/ServicesContext';

/** True once the server has said that it accepts this phone's provider. */
function useIsProviderConfigured(): boolean {
  const { publicApi } = useAuth();
  const { authenticator, network } = useServices();
  const [isConfigured, setIsConfigured] = useState(false);

  useEffect(() => {
    function fetchProviders(): void {
      if (!authenticator) return;
      publicApi.get('/auth/providers').then(
        (providers) => setIsConfigured(providers[authenticator.provider]),
        () => setIsConfigured(false),
      );
    }
    fetchProviders();
    return network.subscribeToReconnection(fetchProviders);
  }, [authenticator, network, publicApi]);

  return isConfigured;
}

export function PlatformSignInButton(): ReactElement | null {
  const auth = useAuth();
  const { authenticator } = useServices();
  const isConfigured = useIsProviderConfigured();
  const [isSigningIn, setIsSigningIn] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  async function signIn({ provider, authenticate }: PlatformAuthenticator): Promise<void> {
    const identity = await authenticate();
    if (identity) await auth.verifyIdentity({ provider, ...identity });
  }

  function handlePress(): void {
    if (!authenticator) return;
    setErrorMessage(null);
    setIsSigningIn(true);
    void signIn(authenticator)
      .catch((error: unknown) => setErrorMessage(getErrorMessage(error)))
      .finally(() => setIsSigningIn(false));
  }

  if (!authenticator || !isConfigured) return null;
  return (
    <>
      {isSigningIn ? (
        <Button variant="secondary" label="Signing in" isLoading onPress={handlePress} />
      ) : (
        <authenticator.Button onPress={handlePress} />
      )}
      {errorMessage && <Banner variant="error" message={errorMessage} />}
    </>
  );
}
