import { router, usePathname } from 'expo-router';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useAccount } from '@/features/account/AccountContext';

/** Keeps Live on screen while a workout is active: after a start, a recovery or a deep link. */
export function useLiveNavigation(): void {
  const hasWorkout = useStore(useAccount().recording.store, ({ workout }) => workout !== null);
  const pathname = usePathname();

  useEffect(() => {
    if (!hasWorkout || pathname === '/live') return;
    if (pathname === '/connect') router.replace('/live');
    else router.push('/live', { dangerouslySingular: true });
  }, [hasWorkout, pathname]);
}
