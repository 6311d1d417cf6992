import { Redirect, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { ApiError } from '@/api/ApiError';
import { Button } from '@/components/Button';
import { Screen } from '@/components/Screen';
import { useAuth } from '@/features/account/AccountContext';
import { useServices } from '@/services/ServicesContext';

import { CodeField } from './CodeField';
import { ResendButton } from './ResendButton';
import { CODE_LENGTH, getSignInErrorMessage } from './signInInput';

export function CodeScreen(): ReactElement {
  const { email } = useLocalSearchParams<{ email?: string }>();
  return email ? <CodeForm email={email} /> : <Redirect href="/sign-in" />;
}

function CodeForm({ email }: { email: string }): ReactElement {
  const auth = useAuth();
  const { snackbar } = useServices();
  const [code, setCode] = useState('');
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const [isVerifying, setIsVerifying] = useState(false);

  function handleVerifyError(error: unknown): void {
    // After a connection failure the code may still be right, so it stays for another attempt.
    if (error instanceof ApiError && error.isPermanent) setCode('');
    setErrorMessage(getSignInErrorMessage(error));
    setIsVerifying(false);
  }

  // On success the root layout replaces this screen.
  function verifyCode(enteredCode: string): void {
    if (enteredCode.length < CODE_LENGTH) return setErrorMessage('Enter all six digits.');
    setErrorMessage(null);
    setIsVerifying(true);
    auth.verifyCode(email, enteredCode).catch(handleVerifyError);
  }

  function handleChange(enteredCode: string): void {
    if (isVerifying || enteredCode === code) return;
    setCode(enteredCode);
    setErrorMessage(null);
    if (enteredCode.length === CODE_LENGTH) verifyCode(enteredCode);
  }

  function handleResent(): void {
    setCode('');
    setErrorMessage(null);
    snackbar.show({ text: 'We sent you a new code.' });
  }

  return (
    <Screen
      backButton="back"
      title="Check your email"
      subtitle={`Enter the code we sent to ${email}.`}
      footer={<Button label="Sign in" isLoading={isVerifying} onPress={() => verifyCode(code)} />}
    >
      <CodeField code={code} error={errorMessage} onChange={handleChange} />
      <ResendButton
        email={email}
        onSent={handleResent}
        onError={(error) => setErrorMessage(getSignInErrorMessage(error))}
      />
    </Screen>
  );
}
