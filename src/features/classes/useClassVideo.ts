import { useEvent } from 'expo';
import { useVideoPlayer, type VideoPlayer, type VideoPlayerStatus } from 'expo-video';

import { useServices } from '@/services/ServicesContext';

interface ClassVideo {
  player: VideoPlayer;
  status: VideoPlayerStatus;
}

/** `videoUrl` is a path on the API's host. */
export function useClassVideo(videoUrl: string): ClassVideo {
  const { apiBaseUrl } = useServices();
  const player = useVideoPlayer(`${apiBaseUrl}${videoUrl}`, (newPlayer) => {
    newPlayer.audioMixingMode = 'mixWithOthers';
  });
  const { status } = useEvent(player, 'statusChange', { status: player.status });
  return { player, status };
}
