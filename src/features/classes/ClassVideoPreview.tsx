import { useIsFocused } from 'expo-router';
import { VideoView } from 'expo-video';
import VideoOff from 'lucide-react-native/icons/video-off';
import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';

import { Banner } from '@/components/Banner';
import { createStyleHook } from '@/theme/createStyleHook';

import { useClassVideo } from './useClassVideo';

export function ClassVideoPreview({ videoUrl }: { videoUrl: string }): ReactElement {
  const styles = useStyles();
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
  return (
    <View aria-label="Class video" style={styles.frame}>
      <VideoView player={player} playsInline style={styles.video} />
    </View>
  );
}

const useStyles = createStyleHook(({ colors, radii }) => ({
  frame: {
    aspectRatio: 16 / 9,
    borderRadius: radii.md,
    backgroundColor: colors.inset,
    overflow: 'hidden',
  },
  video: { width: '100%', height: '100%' },
}));
