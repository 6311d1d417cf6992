import { scaleLinear } from 'd3-scale';
import type { ReactElement } from 'react';
import { View, type DimensionValue } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import type { ColorName } from '@/theme/colors';
import { useTheme } from '@/theme/ThemeProvider';

import { AreaLine, DOT_RADIUS } from './AreaLine';
import { buildLineSegments, getExtent, type ChartPoint } from './series';
import { useLayoutWidth } from './useLayoutWidth';

const MAX_POINT_COUNT = 80;

type SparklineProps = {
  /** Sorted by x. */
  points: readonly ChartPoint[];
  tone?: ColorName;
  width?: DimensionValue;
  height?: number;
  maxGapX?: number;
  hasEndDot?: boolean;
};

/** A trend without axes. Screen readers skip it, so show its value beside it. */
export function Sparkline({
  points,
  tone = 'accent',
  width,
  height = 40,
  maxGapX,
  hasEndDot = false,
}: SparklineProps): ReactElement {
  const color = useTheme().colors[tone];
  const [layoutWidth, handleLayout] = useLayoutWidth();
  const lastPoint = points.at(-1);
  const scaleX = scaleLinear(getExtent(points.map((point) => point.x)), [
    1,
    layoutWidth - DOT_RADIUS,
  ]);
  const scaleY = scaleLinear(getExtent(points.map((point) => point.y)), [height * 0.8, DOT_RADIUS]);
  return (
    <View aria-hidden onLayout={handleLayout} style={{ width, height }}>
      {lastPoint && layoutWidth > 0 && (
        <Svg width="100%" height={height}>
          <AreaLine
            segments={buildLineSegments(points, maxGapX, MAX_POINT_COUNT)}
            scaleX={scaleX}
            scaleY={scaleY}
            baselineY={height}
            color={color}
          />
          {(hasEndDot || points.length === 1) && (
            <Circle cx={scaleX(lastPoint.x)} cy={scaleY(lastPoint.y)} r={DOT_RADIUS} fill={color} />
          )}
        </Svg>
      )}
    </View>
  );
}
