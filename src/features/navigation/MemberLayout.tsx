import { QueryClientProvider } from '@tanstack/react-query';
import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { useAccount } from '@/features/account/AccountContext';
import { useLiveNavigation } from '@/features/live/useLiveNavigation';
import { useNotificationRouting } from '@/features/notifications/useNotificationRouting';

import { useStackOptions } from './useStackOptions';

export function MemberLayout(): ReactElement {
  const { queryClient } = useAccount();
  useNotificationRouting();
  useLiveNavigation();

  return (
    <QueryClientProvider client={queryClient}>
      <Stack screenOptions={useStackOptions()}>
        <Stack.Screen name="(tabs)" />
      </Stack>
    </QueryClientProvider>
  );
}
