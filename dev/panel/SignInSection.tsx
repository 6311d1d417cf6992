import { reloadAppAsync } from 'expo';
import { type ReactElement, useEffect, useState } from 'react';

import { CredentialStorage } from '@/features/account/CredentialStorage';

import type { DevServices } from '../createDevServices';
import { fetchSignInCode, requestTestLogin, type SignInCode, TEST_LOGINS } from '../testLogins';
import { PanelButton, PanelSection, PanelText } from './controls';

export function SignInSection({ services }: { services: DevServices }): ReactElement {
  const [signInCode, setSignInCode] = useState<SignInCode | null>(null);

  useEffect(() => {
    fetchSignInCode(services.apiBaseUrl).then(setSignInCode, () => setSignInCode(null));
  }, [services]);

  async function signIn(email: string): Promise<void> {
    await new CredentialStorage(services).write(await requestTestLogin(services.apiBaseUrl, email));
    await reloadAppAsync();
  }

  return (
    <PanelSection title="Sign-in">
      <PanelButton label="Member with history" onPress={() => signIn(TEST_LOGINS.demo)} />
      <PanelButton label="New member" onPress={() => signIn(TEST_LOGINS.new)} />
      <PanelText>
        {signInCode ? `Code for ${signInCode.email}: ${signInCode.code}` : 'No code sent yet'}
      </PanelText>
    </PanelSection>
  );
}
