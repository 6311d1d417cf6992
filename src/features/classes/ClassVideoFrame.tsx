import { VideoView, type VideoPlayer } from 'expo-video';
import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { createStyleHook } from '@/theme/createStyleHook';

interface ClassVideoFrameProps {
  player: VideoPlayer;
  hasControls: boolean;
  /** Must give the frame its size. */
  style: StyleProp<ViewStyle>;
}

export function ClassVideoFrame({
  player,
  hasControls,
  style,
}: ClassVideoFrameProps): ReactElement {
  const styles = useStyles();
  return (
    <View aria-label="Class video" style={[styles.frame, style]}>
      <VideoView
        player={player}
        nativeControls={hasControls}
        playsInline
        // Android does not clip the default SurfaceView to rounded corners.
        surfaceType="textureView"
        style={styles.video}
      />
    </View>
  );
}

const useStyles = createStyleHook(({ colors, radii }) => ({
  frame: { borderRadius: radii.md, backgroundColor: colors.card, overflow: 'hidden' },
  video: { ...StyleSheet.absoluteFill, width: '100%', height: '100%' },
}));
