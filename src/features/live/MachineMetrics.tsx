import type { ReactElement, ReactNode } from 'react';

import { Card } from '@/components/Card';
import { Sparkline } from '@/components/charts/Sparkline';
import { Row } from '@/components/Stack';
import { useLiveWorkout } from '@/features/recording/useLiveWorkout';
import type { ColorName } from '@/theme/colors';
import { createStyleHook } from '@/theme/createStyleHook';
import { EQUIPMENT_TERMS } from '@/units/equipment';

import { LiveMetric } from './LiveMetric';
import { useIsCompact } from './useIsCompact';

const COMPACT_TREND_HEIGHT = 32;

interface MachineMetricsProps {
  /** `medium` and `dense` leave room for a class; `dense` puts the smaller metrics in one row. */
  density?: 'regular' | 'medium' | 'dense';
  /** Replaces the cadence trend. */
  cadenceDetail?: ReactNode;
}

/** Two large tiles and four smaller metrics. */
export function MachineMetrics({
  density = 'regular',
  cadenceDetail,
}: MachineMetricsProps): ReactElement {
  const styles = useStyles();
  const isCompact = useIsCompact() || density === 'dense';
  const { usesPace } = EQUIPMENT_TERMS[useLiveWorkout(({ setup }) => setup.equipment)];
  const padding = isCompact ? styles.compact : styles.regular;
  const tileSize = isCompact ? 'large' : 'huge';
  const regularCellSize = density === 'regular' ? 'large' : 'medium';
  const cellSize = isCompact ? 'small' : regularCellSize;
  const cellNames = ['heartRate', 'kcal', 'distance', usesPace ? 'power' : 'speed'] as const;
  return (
    <>
      <Row align="stretch" style={styles.growing}>
        <Card style={[styles.tile, padding]}>
          <LiveMetric name={usesPace ? 'pace' : 'power'} size={tileSize} />
          {(!isCompact || cadenceDetail) && (
            <Trend
              field={usesPace ? 'speed' : 'power'}
              tone="power"
              height={isCompact ? COMPACT_TREND_HEIGHT : undefined}
            />
          )}
        </Card>
        <Card style={[styles.tile, padding]}>
          <LiveMetric name="cadence" size={tileSize} />
          {cadenceDetail ?? (!isCompact && <Trend field="cadence" tone="cadence" />)}
        </Card>
      </Row>
      <Card style={[styles.growing, styles.grid, padding, density === 'dense' && styles.denseGrid]}>
        {(density === 'dense' ? [cellNames] : [cellNames.slice(0, 2), cellNames.slice(2)]).map(
          (names) => (
            <Row key={names[0]} gap={density === 'dense' ? 'xs' : 'md'} justify="space-between">
              {names.map((name) => (
                <LiveMetric
                  key={name}
                  name={name}
                  size={cellSize}
                  hasShortLabel={density === 'dense'}
                  style={density === 'dense' ? styles.denseCell : styles.cell}
                />
              ))}
            </Row>
          ),
        )}
      </Card>
    </>
  );
}

interface TrendProps {
  field: 'power' | 'speed' | 'cadence';
  tone: ColorName;
  height?: number;
}

function Trend({ field, tone, height }: TrendProps): ReactElement {
  const samples = useLiveWorkout(({ recentSamples }) => recentSamples);
  const points = samples.flatMap(({ t, [field]: y }) => (y === undefined ? [] : { x: t, y }));
  return <Sparkline points={points} tone={tone} height={height} maxGapX={1} hasEndDot />;
}

const useStyles = createStyleHook(({ spacing }) => ({
  growing: { flexGrow: 1 },
  tile: { flex: 1, gap: 0, justifyContent: 'space-between' },
  grid: { gap: 0, justifyContent: 'space-around' },
  cell: { flex: 1 },
  denseGrid: { paddingHorizontal: spacing.md },
  denseCell: { flexShrink: 1 },
  regular: { paddingVertical: spacing.md },
  compact: { paddingVertical: spacing.sm, justifyContent: 'space-evenly' },
}));
