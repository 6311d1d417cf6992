import { useRouter } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { useStore } from 'zustand';

import { hasErrorCode } from '@/api/ApiError';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { SegmentProfile } from '@/components/charts/SegmentProfile';
import { Logo } from '@/components/Logo';
import { Screen } from '@/components/Screen';
import { Column } from '@/components/Stack';
import { Text } from '@/components/Text';
import { TextField } from '@/components/TextField';
import { useAuth } from '@/features/account/AccountContext';
import { PlatformSignInButton } from '@/features/platformSignIn/PlatformSignInButton';
import { spacing } from '@/theme/tokens';

import {
  getRetryAfterSec,
  getSignInErrorMessage,
  parseEmail,
  RESEND_INTERVAL_SEC,
} from './signInInput';

/** Window height that the text and the form need; the artwork gets what is left. */
const RESERVED_HEIGHT = 560;
const MAX_ARTWORK_HEIGHT = 170;
const ARTWORK_SEGMENTS = (
  [
    [3, 0.15],
    [2, 0.32],
    [1, 0.82],
    [1, 0.25],
    [1, 0.88],
    [1, 0.25],
    [1, 0.94],
    [2, 0.38],
    [2, 0.66],
    [1, 0.25],
    [1, 1],
    [1, 0.25],
    [3, 0.1],
  ] as const
).map(([durationSec, intensity]) => ({ durationSec, intensity }));

export function SignInScreen(): ReactElement {
  const auth = useAuth();
  const router = useRouter();
  const { height, fontScale } = useWindowDimensions();
  const artworkHeight = Math.min(height / fontScale - RESERVED_HEIGHT, MAX_ARTWORK_HEIGHT);
  const isExpired = useStore(auth.store, (state) => state.isExpired);
  const [emailText, setEmailText] = useState('');
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const [isSending, setIsSending] = useState(false);

  function openCodeScreen(email: string): void {
    router.push({ pathname: '/sign-in/code', params: { email } });
  }

  function handleRequestError(email: string, error: unknown): void {
    // Within the resend interval, the code that was just sent is still valid.
    if ((getRetryAfterSec(error) ?? Infinity) <= RESEND_INTERVAL_SEC) openCodeScreen(email);
    else if (hasErrorCode(error, 'invalid_request'))
      setErrorMessage('We can’t send email to that address. Check the spelling.');
    else setErrorMessage(getSignInErrorMessage(error));
  }

  function requestCode(): void {
    const { value: email, error: inputError } = parseEmail(emailText);
    setErrorMessage(inputError ?? null);
    if (email === undefined || isSending) return;
    setIsSending(true);
    void auth
      .requestCode(email)
      .then(
        () => openCodeScreen(email),
        (error: unknown) => handleRequestError(email, error),
      )
      .finally(() => setIsSending(false));
  }

  return (
    <Screen
      footer={
        <Column>
          <TextField
            label="Email"
            placeholder="you@example.com"
            value={emailText}
            error={errorMessage}
            onChangeText={setEmailText}
            onSubmitEditing={requestCode}
            inputMode="email"
            autoComplete="email"
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint="send"
          />
          <Button label="Send me a code" isLoading={isSending} onPress={requestCode} />
          <PlatformSignInButton />
          <Button
            label="How we use your data"
            variant="text"
            size="small"
            tone="textSecondary"
            onPress={() => router.push('/privacy')}
          />
        </Column>
      }
    >
      <Logo />
      <Column gap="xxl" justify="flex-end" style={{ flexGrow: 1 }}>
        {artworkHeight > 0 && <SegmentProfile segments={ARTWORK_SEGMENTS} height={artworkHeight} />}
        <Column gap="sm" style={{ paddingBottom: spacing.sm }}>
          <Text variant="display">Every ride, row and rep counts.</Text>
          <Text tone="textSecondary">Connect your equipment and train at home.</Text>
        </Column>
      </Column>
      {isExpired && (
        <Banner
          variant="info"
          message="Please sign in again. Your workouts are safe on this phone."
        />
      )}
    </Screen>
  );
}
