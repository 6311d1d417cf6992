import { useRouter } from 'expo-router';

import { useAccount } from '@/features/account/AccountContext';
import { requiresConnection, type WorkoutSetup } from '@/features/recording/workoutSetup';

/**
 * Returns the function that starts a workout from any screen. When the equipment is not connected,
 * it opens the Connect screen, which starts the workout on connection.
 */
export function useStartWorkout(): (setup: WorkoutSetup) => void {
  const { devices, recording } = useAccount();
  const router = useRouter();
  return function startWorkout(setup) {
    const device = devices.findPairedDevice(setup.equipment);
    const isConnected =
      device && devices.getConnectionStore(device).getState().state === 'connected';
    if (isConnected || !requiresConnection(setup.equipment)) {
      recording.start(setup);
    } else {
      recording.setPendingSetup(setup);
      router.navigate('/connect');
    }
  };
}
