import type { VideoPlayer } from 'expo-video';
import { useEffect, useState } from 'react';

import { useAccount } from '@/features/account/AccountContext';
import { useCastConnection } from '@/features/cast/useCastConnection';
import { useServices } from '@/services/ServicesContext';

import { useClassVideo } from '../useClassVideo';
import { VideoSynchronizer } from './VideoSynchronizer';

/**
 * Returns the player, in step with the workout; null if there is no video, it failed, it ended or
 * a TV plays it.
 */
export function useLiveVideo(videoUrl: string | null): VideoPlayer | null {
  const { recording } = useAccount();
  const { appState } = useServices();
  const { player, status } = useClassVideo(videoUrl);
  const [hasEnded, setHasEnded] = useState(false);
  const castStatus = useCastConnection()?.status;
  const isOnTv = castStatus === 'connected' || castStatus === 'reconnecting';

  useEffect(() => {
    if (!videoUrl || hasEnded) return undefined;
    const synchronizer = new VideoSynchronizer(player);
    // A snapshot arrives every second, also during a pause.
    return recording.store.subscribe(({ workout }) => {
      if (!workout) return;
      const isRunning = workout.pauseReason === null && appState.isForeground() && !isOnTv;
      if (!synchronizer.synchronize(workout.totals.durationSec, isRunning)) setHasEnded(true);
    });
  }, [appState, hasEnded, isOnTv, player, recording, videoUrl]);

  return videoUrl && status !== 'error' && !hasEnded && !isOnTv ? player : null;
}
