import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import type { ColorName } from '@/theme/colors';
import { useTheme } from '@/theme/ThemeProvider';

import { useLayoutWidth } from './useLayoutWidth';

const MAX_GAP = 3;
const MIN_HEIGHT_FRACTION = 0.12;
const UPCOMING_OPACITY = 0.2;

export type ProfileSegment = {
  durationSec: number;
  /** 0–1. */
  intensity: number;
};

type SegmentProfileProps = {
  segments: readonly ProfileSegment[];
  /** Dims the part after this time. */
  elapsedSec?: number;
  tone?: ColorName;
  height?: number;
};

/** A class's shape: one bar per segment, as wide as its duration and as high as its intensity. */
export function SegmentProfile({
  segments,
  elapsedSec = Infinity,
  tone = 'accent',
  height = 72,
}: SegmentProfileProps): ReactElement {
  const { colors, radii } = useTheme();
  const [width, handleLayout] = useLayoutWidth();
  const gap = Math.min(MAX_GAP, width / segments.length / 4);
  const pointsPerSec = (width + gap) / sumDurations(segments);

  const bars = segments.map(({ durationSec, intensity }, index) => {
    const startSec = sumDurations(segments.slice(0, index));
    const barWidth = Math.max(1, durationSec * pointsPerSec - gap);
    const barHeight = height * (MIN_HEIGHT_FRACTION + (1 - MIN_HEIGHT_FRACTION) * intensity);
    return {
      shape: {
        x: startSec * pointsPerSec,
        y: height - barHeight,
        height: barHeight,
        rx: Math.min(radii.xs, barWidth / 2),
        fill: colors[tone],
      },
      barWidth,
      elapsedWidth: Math.min(barWidth, (elapsedSec - startSec) * pointsPerSec),
      opacity: Math.min(1, 0.3 + 0.8 * intensity),
    };
  });

  return (
    <View aria-hidden onLayout={handleLayout} style={{ height }}>
      {width > 0 && (
        <Svg width="100%" height={height}>
          {bars.map(({ shape, barWidth }, index) => (
            <Rect key={index} {...shape} width={barWidth} opacity={UPCOMING_OPACITY} />
          ))}
          {bars.map(
            ({ shape, elapsedWidth, opacity }, index) =>
              elapsedWidth > 0 && (
                <Rect key={index} {...shape} width={elapsedWidth} opacity={opacity} />
              ),
          )}
        </Svg>
      )}
    </View>
  );
}

function sumDurations(segments: readonly ProfileSegment[]): number {
  return segments.reduce((totalSec, segment) => totalSec + segment.durationSec, 0);
}
