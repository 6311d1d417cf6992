import type { ReactElement } from 'react';
import { Pressable, Text } from 'react-native';

import type { PlatformAuthenticator, ProviderButtonProps } from '@/services/platformSignIn';
import { useTheme } from '@/theme/ThemeProvider';

function ProviderButton({ onPress }: ProviderButtonProps): ReactElement {
  const { colors, sizes, typography } = useTheme();
  return (
    <Pressable
      role="button"
      onPress={onPress}
      style={{
        height: sizes.button,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: sizes.button / 2,
        backgroundColor: colors.text,
      }}
    >
      <Text style={[typography.bodyStrong, { color: colors.background }]}>Continue with Apple</Text>
    </Pressable>
  );
}

/** Its identity token is an email address, which the development and in-memory APIs accept. */
export class FakeAuthenticator implements PlatformAuthenticator {
  readonly provider = 'apple';
  readonly Button = ProviderButton;
  email = 'apple@homestretch.test';
  isCancelling = false;

  readonly authenticate: PlatformAuthenticator['authenticate'] = async () =>
    this.isCancelling ? null : { identityToken: this.email, nonce: 'nonce' };
}
