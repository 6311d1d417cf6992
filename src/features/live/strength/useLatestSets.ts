import { useEffect, useState } from 'react';

import type { StrengthSet } from '@/api/types';
import { useAccount } from '@/features/account/AccountContext';
import { useServices } from '@/services/ServicesContext';

import { collectLatestSets } from './exercises';

const LOOKBACK_MS = 180 * 24 * 60 * 60 * 1000;

/** Returns each exercise's sets from the last time it was trained, most recent exercise first. */
export function useLatestSets(): Map<string, StrengthSet[]> {
  const { workouts } = useAccount();
  const { clock } = useServices();
  const [latestSets, setLatestSets] = useState(() => new Map<string, StrengthSet[]>());

  useEffect(() => {
    void workouts
      .listSince(clock.getTimeMs() - LOOKBACK_MS)
      .then((recentWorkouts) => setLatestSets(collectLatestSets(recentWorkouts)));
  }, [clock, workouts]);

  return latestSets;
}
