import { useState, type ReactElement } from 'react';

import { Button } from '@/components/Button';
import { Text } from '@/components/Text';
import { useAuth } from '@/features/account/AccountContext';
import { useServices } from '@/services/ServicesContext';
import { useCurrentTime } from '@/services/useCurrentTime';
import { spacing } from '@/theme/tokens';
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

  if (remainingSec > 0) {
    return (
      <Text
        tone="textSecondary"
        align="center"
        style={{ paddingVertical: spacing.lg }}
      >{`Send a new code in ${formatClock(remainingSec)}`}</Text>
    );
  }
  return (
    <Button variant="text" label="Send a new code" isLoading={isSending} onPress={resendCode} />
  );
}
