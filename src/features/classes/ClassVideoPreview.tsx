import { useIsFocused } from 'expo-router';
import VideoOff from 'lucide-react-native/icons/video-off';
import { useEffect, type ReactElement } from 'react';

import { Banner } from '@/components/Banner';

import { ClassVideoFrame } from './ClassVideoFrame';
import { useClassVideo } from './useClassVideo';

export function ClassVideoPreview({ videoUrl }: { videoUrl: string }): ReactElement {
  const { player, status } = useClassVideo(videoUrl);
  const isFocused = useIsFocused();

  useEffect(() => {
    if (!isFocused) player.pause();
  }, [isFocused, player]);

  if (status === 'error') {
    return (
      <Banner
        variant="offline"
        icon={VideoOff}
        message="The video isn’t available right now. The class works without it."
      />
    );
  }
  return <ClassVideoFrame player={player} hasControls style={{ aspectRatio: 16 / 9 }} />;
}
