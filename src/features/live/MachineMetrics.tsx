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

/** Two large tiles and four smaller metrics. `cadenceDetail` replaces the cadence trend. */
export function MachineMetrics({ cadenceDetail }: { cadenceDetail?: ReactNode }): ReactElement {
  const styles = useStyles();
  const isCompact = useIsCompact();
  const { usesPace } = EQUIPMENT_TERMS[useLiveWorkout(({ setup }) => setup.equipment)];
  const padding = isCompact ? styles.compact : styles.regular;
  const tileSize = isCompact ? 'large' : 'huge';
  const cellProps = { size: isCompact ? 'small' : 'large', style: styles.cell } as const;
  return (
    <>
      <Row align="stretch" style={styles.growing}>
        <Card style={[styles.tile, padding]}>
          <LiveMetric name={usesPace ? 'pace' : 'power'} size={tileSize} />
          {!isCompact && <Trend field={usesPace ? 'speed' : 'power'} tone="power" />}
        </Card>
        <Card style={[styles.tile, padding]}>
          <LiveMetric name="cadence" size={tileSize} />
          {cadenceDetail ?? (!isCompact && <Trend field="cadence" tone="cadence" />)}
        </Card>
      </Row>
      <Card style={[styles.growing, styles.grid, padding]}>
        <Row>
          <LiveMetric name="heartRate" {...cellProps} />
          <LiveMetric name="kcal" {...cellProps} />
        </Row>
        <Row>
          <LiveMetric name="distance" {...cellProps} />
          <LiveMetric name={usesPace ? 'power' : 'speed'} {...cellProps} />
        </Row>
      </Card>
    </>
  );
}

interface TrendProps {
  field: 'power' | 'speed' | 'cadence';
  tone: ColorName;
}

function Trend({ field, tone }: TrendProps): ReactElement {
  const samples = useLiveWorkout(({ recentSamples }) => recentSamples);
  const points = samples.flatMap(({ t, [field]: y }) => (y === undefined ? [] : { x: t, y }));
  return <Sparkline points={points} tone={tone} maxGapX={1} hasEndDot />;
}

const useStyles = createStyleHook(({ spacing }) => ({
  growing: { flexGrow: 1 },
  tile: { flex: 1, gap: 0, justifyContent: 'space-between' },
  grid: { gap: 0, justifyContent: 'space-around' },
  cell: { flex: 1 },
  regular: { paddingVertical: spacing.md },
  compact: { paddingVertical: spacing.sm, justifyContent: 'space-evenly' },
}));
