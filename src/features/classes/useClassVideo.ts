import { useEvent } from 'expo';
import { useVideoPlayer, type VideoPlayer, type VideoPlayerStatus } from 'expo-video';
import { useEffect } from 'react';

import { useServices } from '@/services/ServicesContext';

interface ClassVideo {
  player: VideoPlayer;
  status: VideoPlayerStatus;
}

/** `videoUrl` is a path on the API's host. A video that failed loads again on reconnection. */
export function useClassVideo(videoUrl: string | null): ClassVideo {
  const { apiBaseUrl, network } = useServices();
  const source = videoUrl && `${apiBaseUrl}${videoUrl}`;
  const player = useVideoPlayer(source, (newPlayer) => {
    newPlayer.audioMixingMode = 'mixWithOthers';
  });
  const { status } = useEvent(player, 'statusChange', { status: player.status });

  useEffect(() => {
    if (status !== 'error') return undefined;
    // A further failure arrives as a status change.
    return network.subscribeToReconnection(() => {
      player.replaceAsync(source).catch(() => undefined);
    });
  }, [network, player, source, status]);

  return { player, status };
}
