import { useEffect, useState } from 'react';

import { useServices } from './ServicesContext';

/** Returns the wall-clock time in ms, updated every `intervalMs` and on return to the foreground. */
export function useCurrentTime(intervalMs = 60_000): number {
  const { appState, clock } = useServices();
  const [timeMs, setTimeMs] = useState(() => clock.getTimeMs());

  useEffect(() => {
    const updateTime = (): void => setTimeMs(clock.getTimeMs());
    const cancelInterval = clock.setInterval(updateTime, intervalMs);
    const unsubscribe = appState.subscribeToForeground(updateTime);
    return () => {
      cancelInterval();
      unsubscribe();
    };
  }, [appState, clock, intervalMs]);

  return timeMs;
}
