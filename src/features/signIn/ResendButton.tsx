import { useState, type ReactElement } from 'react';

import { Button } from '@/components/Button';
import { useAuth } from '@/features/account/AccountContext';
import { useServices } from '@/services/ServicesContext';
import { useCurrentTime } from '@/services/useCurrentTime';
import { formatClock } from '@/units/quantities';

import { RESEND_INTERVAL_SEC } from './signInInput';

type ResendButtonProps = { email: string; onSent: () => void; onError: (error: unknown) => void };

/** Counts down from its mount, and from each code that it sends. */
export function ResendButton({ email, onSent, onError }: ResendButtonProps): ReactElement {
  const auth = useAuth();
  const { clock } = useServices();
  const nowMs = useCurrentTime(1000);
  const [sentAtMs, setSentAtMs] = useState(nowMs);
  const [isSending, setIsSending] = useState(false);
  const remainingSec = RESEND_INTERVAL_SEC - Math.max(0, Math.floor((nowMs - sentAtMs) / 1000));

  function handleSent(): void {
    setSentAtMs(clock.getTimeMs());
    onSent();
  }

  function resendCode(): void {
    setIsSending(true);
    void auth
      .requestCode(email)
      .then(handleSent, onError)
      .finally(() => setIsSending(false));
  }

  return (
    <Button
      variant="text"
      tone={remainingSec > 0 ? 'text' : 'accent'}
      label={
        remainingSec > 0 ? `Send a new code in ${formatClock(remainingSec)}` : 'Send a new code'
      }
      disabled={remainingSec > 0}
      isLoading={isSending}
      onPress={resendCode}
    />
  );
}
