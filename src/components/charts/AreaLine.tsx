import { area, curveMonotoneX, line } from 'd3-shape';
import { useId, type ReactElement } from 'react';
import { Defs, LinearGradient, Path, Stop } from 'react-native-svg';

import type { ChartPoint } from './series';

export const DOT_RADIUS = 4.5;

type AreaLineProps = {
  segments: ChartPoint[][];
  scaleX: (x: number) => number;
  scaleY: (y: number) => number;
  /** Pixel position of the lower edge of the fill. */
  baselineY: number;
  color: string;
};

/** SVG content shared by `LineChart` and `Sparkline`: a line over a fading fill. */
export function AreaLine({
  segments,
  scaleX,
  scaleY,
  baselineY,
  color,
}: AreaLineProps): ReactElement {
  const gradientId = useId();
  const getX = (point: ChartPoint): number => scaleX(point.x);
  const getY = (point: ChartPoint): number => scaleY(point.y);
  const createLinePath = line(getX, getY).curve(curveMonotoneX);
  const createAreaPath = area(getX, baselineY, getY).curve(curveMonotoneX);
  return (
    <>
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={color} stopOpacity={0.34} />
          <Stop offset="1" stopColor={color} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      <Path
        d={segments.map((segment) => createAreaPath(segment)).join('')}
        fill={`url(#${gradientId})`}
      />
      <Path
        d={segments.map((segment) => createLinePath(segment)).join('')}
        fill="none"
        stroke={color}
        strokeWidth={2}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </>
  );
}
