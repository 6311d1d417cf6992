import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useNavigation } from 'expo-router';
import { useState } from 'react';

import { useAccount } from '@/features/account/AccountContext';
import type { Advertisement } from '@/services/bluetoothCentral';

import type { PairingFailure } from './identifyDevice';

export interface PairingAttempt {
  bleId: string;
  status: 'pairing' | 'storageFailure' | PairingFailure;
}

interface Pairing {
  attempt: PairingAttempt | null;
  pairDevice: (advertisement: Advertisement) => Promise<void>;
}

/** Pairs a device and then closes the screen, unless the member has left it already. */
export function usePairing(): Pairing {
  const { devices } = useAccount();
  const navigation = useNavigation();
  const [attempt, setAttempt] = useState<PairingAttempt | null>(null);

  async function pairDevice(advertisement: Advertisement): Promise<void> {
    const { bleId } = advertisement;
    setAttempt({ bleId, status: 'pairing' });
    // A running scan slows down connecting, and makes it fail on some Android phones.
    devices.scanner.stopScan();
    const result = await devices.pairDevice(advertisement).catch(() => 'storageFailure' as const);
    if (typeof result === 'string') return setAttempt({ bleId, status: result });
    void notificationAsync(NotificationFeedbackType.Success);
    if (navigation.isFocused()) navigation.goBack();
  }

  return { attempt, pairDevice };
}
