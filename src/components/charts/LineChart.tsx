import { scaleLinear } from 'd3-scale';
import { useState, type ReactElement } from 'react';
import { View, type GestureResponderEvent } from 'react-native';
import Svg, { Circle, Line } from 'react-native-svg';

import type { ColorName } from '@/theme/colors';
import { createStyleHook } from '@/theme/createStyleHook';
import { useTheme } from '@/theme/ThemeProvider';

import { Text } from '../Text';
import { AreaLine, DOT_RADIUS } from './AreaLine';
import { XAxis, YAxis } from './ChartAxes';
import { buildLineSegments, findNearestPoint, getExtent, type ChartPoint } from './series';
import { useLayoutWidth } from './useLayoutWidth';

const Y_TICK_COUNT = 3;
const PLOT_PADDING = 8;

type LineChartProps = {
  /** Name of the series; starts the summary for screen readers. */
  label: string;
  /** Sorted by x, with y in the displayed unit so that ticks fall on round values. */
  points: readonly ChartPoint[];
  /** Text of a point while scrubbing and in the summary, with its unit. */
  formatX: (x: number) => string;
  formatY: (y: number) => string;
  /** Shorter text for the axes; defaults to `formatX` and `formatY`. */
  formatXTick?: (x: number) => string;
  formatYTick?: (y: number) => string;
  /** Defaults to the extent of `points`. */
  xDomain?: readonly [number, number];
  /** Defaults to the start, middle and end of the domain. */
  xTicks?: readonly number[];
  /** The line breaks between points that are further apart. */
  maxGapX?: number;
  /** Smallest range of the y axis, so that noise does not look like a trend. */
  minYSpan?: number;
  startsAtZero?: boolean;
  /** Draws lower values higher, as for pace. */
  isInverted?: boolean;
  hasEndDot?: boolean;
  emptyMessage?: string;
  tone?: ColorName;
  height?: number;
};

function getYDomain(
  [min, max]: [number, number],
  minYSpan: number,
  startsAtZero: boolean,
): [number, number] {
  if (startsAtZero) return [0, Math.max(max, minYSpan)];
  const padding = Math.max(0, minYSpan - (max - min)) / 2;
  return [min - padding, max + padding];
}

export function LineChart(props: LineChartProps): ReactElement {
  const styles = useStyles();
  const { points, emptyMessage = 'Nothing to show yet', height = 160 } = props;
  const lastPoint = points.at(-1);
  if (lastPoint) return <Plot {...props} height={height} lastPoint={lastPoint} />;
  return (
    <View style={[styles.empty, { height: height + styles.xAxisSpace.height }]}>
      <Text variant="caption" align="center">
        {emptyMessage}
      </Text>
    </View>
  );
}

function Plot({
  label,
  points,
  lastPoint,
  formatX,
  formatY,
  formatXTick,
  formatYTick,
  xDomain,
  xTicks,
  maxGapX,
  minYSpan = 4,
  startsAtZero = false,
  isInverted = false,
  hasEndDot = false,
  tone = 'accent',
  height,
}: LineChartProps & { height: number; lastPoint: ChartPoint }): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const [width, handleLayout] = useLayoutWidth();
  const [scrubbedPoint, setScrubbedPoint] = useState<ChartPoint>();

  const [startX, endX] = xDomain ?? getExtent(points.map((point) => point.x));
  const [minY, maxY] = getExtent(points.map((point) => point.y));
  const yRange = isInverted
    ? [PLOT_PADDING, height - PLOT_PADDING]
    : [height - PLOT_PADDING, PLOT_PADDING];
  const scaleX = scaleLinear([startX, endX], [1, width - DOT_RADIUS]);
  const scaleY = scaleLinear(getYDomain([minY, maxY], minYSpan, startsAtZero), yRange).nice(
    Y_TICK_COUNT,
  );
  const segments = buildLineSegments(points, maxGapX);
  const yAxisTicks = scaleY
    .ticks(Y_TICK_COUNT)
    .map((y) => ({ position: scaleY(y), label: (formatYTick ?? formatY)(y) }));
  const xAxisTicks = [...new Set(xTicks ?? [startX, (startX + endX) / 2, endX])].map((x) => ({
    position: scaleX(x),
    label: (formatXTick ?? formatX)(x),
  }));
  const markedPoint = scrubbedPoint ?? (hasEndDot || points.length === 1 ? lastPoint : undefined);
  const summary = `${label} chart, ${formatX(startX)} to ${formatX(endX)}. Lowest ${formatY(minY)}, highest ${formatY(maxY)}, last ${formatY(lastPoint.y)}.`;

  function handleScrub(event: GestureResponderEvent): void {
    setScrubbedPoint(findNearestPoint(points, scaleX.invert(event.nativeEvent.locationX)));
  }

  return (
    <View accessible role="img" aria-label={summary} style={styles.chart}>
      <View
        testID="line-chart-plot"
        onLayout={handleLayout}
        onStartShouldSetResponder={() => true}
        onResponderGrant={handleScrub}
        onResponderMove={handleScrub}
        onResponderRelease={() => setScrubbedPoint(undefined)}
        onResponderTerminate={() => setScrubbedPoint(undefined)}
        style={styles.plot}
      >
        <View style={{ height }}>
          {width > 0 && (
            <Svg width="100%" height={height}>
              {yAxisTicks.map(({ position }) => (
                <Line
                  key={position}
                  x1={0}
                  x2={width}
                  y1={position}
                  y2={position}
                  stroke={colors.separator}
                  strokeDasharray="2 4"
                />
              ))}
              <AreaLine
                segments={segments}
                scaleX={scaleX}
                scaleY={scaleY}
                baselineY={height - PLOT_PADDING}
                color={colors[tone]}
              />
              {scrubbedPoint && (
                <Line
                  x1={scaleX(scrubbedPoint.x)}
                  x2={scaleX(scrubbedPoint.x)}
                  y1={0}
                  y2={height}
                  stroke={colors.textSecondary}
                />
              )}
              {markedPoint && (
                <Circle
                  cx={scaleX(markedPoint.x)}
                  cy={scaleY(markedPoint.y)}
                  r={DOT_RADIUS}
                  fill={colors[tone]}
                />
              )}
            </Svg>
          )}
          {scrubbedPoint && (
            <View
              style={[
                styles.readout,
                scaleX(scrubbedPoint.x) < width / 2 ? { right: 0 } : { left: 0 },
              ]}
            >
              <Text variant="captionStrong">{formatY(scrubbedPoint.y)}</Text>
              <Text variant="axis">{formatX(scrubbedPoint.x)}</Text>
            </View>
          )}
        </View>
        {width > 0 ? (
          <XAxis ticks={xAxisTicks} width={width} />
        ) : (
          <View style={styles.xAxisSpace} />
        )}
      </View>
      <YAxis ticks={yAxisTicks} />
    </View>
  );
}

const useStyles = createStyleHook(({ colors, radii, spacing }) => ({
  chart: { flexDirection: 'row' },
  // Touches must target the plot itself, because `locationX` is relative to the target.
  plot: { flex: 1, pointerEvents: 'box-only', userSelect: 'none' },
  xAxisSpace: { height: spacing.xl },
  readout: {
    position: 'absolute',
    top: 0,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.xs,
    backgroundColor: colors.inset,
  },
  empty: { justifyContent: 'center' },
}));
