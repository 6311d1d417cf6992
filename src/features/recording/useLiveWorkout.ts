import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useAccount } from '@/features/account/AccountContext';

import type { LiveWorkout } from './liveWorkout';

/**
 * Selects from the running workout, and re-renders only when the result changes by shallow
 * comparison. For components that are mounted only while a workout is active.
 */
export function useLiveWorkout<Value>(select: (workout: LiveWorkout) => Value): Value {
  const selectShallow = useShallow(select);
  return useStore(useAccount().recording.store, ({ workout }) => {
    if (!workout) throw new Error('useLiveWorkout was called with no active workout');
    return selectShallow(workout);
  });
}
