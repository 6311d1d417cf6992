import { router } from 'expo-router';
import type { ReactElement } from 'react';

import type { BodyRecord } from '@/api/types';
import { Sparkline } from '@/components/charts/Sparkline';
import { ListRow } from '@/components/ListRow';
import { Metric } from '@/components/Metric';
import { Row } from '@/components/Stack';
import { joinQuantity } from '@/units/quantities';

import type { BodyMetric } from './bodyMetrics';
import { buildTrend } from './trend';

const SPARKLINE_WIDTH = 68;
const SPARKLINE_HEIGHT = 28;
const VALUE_WIDTH = 84;

interface MetricRowProps {
  metric: BodyMetric;
  records: BodyRecord[];
  rangeDays: number;
  nowMs: number;
}

/** A metric's latest value and its trend. It opens the metric's own chart. */
export function MetricRow({ metric, records, rangeDays, nowMs }: MetricRowProps): ReactElement {
  const latestValue = records.map(metric.getValue).find((value) => value !== null) ?? null;
  const quantity = metric.formatValue(latestValue);
  return (
    <ListRow
      title={metric.label}
      accessibilityLabel={`${metric.label}: ${latestValue === null ? 'no reading' : joinQuantity(quantity)}`}
      trailing={
        <Row>
          <Sparkline
            points={buildTrend(records, metric, rangeDays, nowMs).points}
            tone="textSecondary"
            width={SPARKLINE_WIDTH}
            height={SPARKLINE_HEIGHT}
          />
          <Metric value={quantity} size="small" align="right" style={{ minWidth: VALUE_WIDTH }} />
        </Row>
      }
      onPress={() => router.push(`/body/${metric.name}`)}
    />
  );
}
