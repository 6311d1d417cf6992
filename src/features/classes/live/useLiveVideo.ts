import type { VideoPlayer } from 'expo-video';
import { useEffect, useState } from 'react';

import { useAccount } from '@/features/account/AccountContext';
import { useServices } from '@/services/ServicesContext';

import { useClassVideo } from '../useClassVideo';
import { VideoSynchronizer } from './VideoSynchronizer';

/** Returns the player, in step with the workout; null if there is no video, it failed or it ended. */
export function useLiveVideo(videoUrl: string | null): VideoPlayer | null {
  const { recording } = useAccount();
  const { appState } = useServices();
  const { player, status } = useClassVideo(videoUrl);
  const [hasEnded, setHasEnded] = useState(false);

  useEffect(() => {
    if (!videoUrl || hasEnded) return undefined;
    const synchronizer = new VideoSynchronizer(player);
    // A snapshot arrives every second, also during a pause.
    return recording.store.subscribe(({ workout }) => {
      if (!workout) return;
      const isRunning = workout.pauseReason === null && appState.isForeground();
      if (!synchronizer.synchronize(workout.totals.durationSec, isRunning)) setHasEnded(true);
    });
  }, [appState, hasEnded, player, recording, videoUrl]);

  return videoUrl && status !== 'error' && !hasEnded ? player : null;
}
