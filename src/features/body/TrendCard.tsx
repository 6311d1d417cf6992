import type { ReactElement } from 'react';

import type { BodyRecord } from '@/api/types';
import { Card } from '@/components/Card';
import { LineChart } from '@/components/charts/LineChart';
import { Metric } from '@/components/Metric';
import { type Option, SegmentedControl } from '@/components/SegmentedControl';
import { Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useIsCompact } from '@/features/live/useIsCompact';
import { formatRelativeDay, formatShortDate } from '@/units/dates';
import { joinQuantity } from '@/units/quantities';

import type { BodyMetric } from './bodyMetrics';
import { buildTrend, MAX_RANGE_DAYS } from './trend';

const RANGE_OPTIONS: Option<number>[] = [
  { value: 7, label: '7 days' },
  { value: 30, label: '30 days' },
  { value: 90, label: '90 days' },
  { value: MAX_RANGE_DAYS, label: '1 year' },
];
/** The line breaks where no reading was taken for longer than this. */
const MAX_GAP_MS = 35 * 86_400_000;

/** Leaves room for the weigh-in buttons in a short window. */
const COMPACT_CHART_HEIGHT = 96;

interface TrendCardProps {
  metric: BodyMetric;
  /** Newest first. */
  records: BodyRecord[];
  rangeDays: number;
  nowMs: number;
  onRangeChange: (rangeDays: number) => void;
}

export function TrendCard({
  metric,
  records,
  rangeDays,
  nowMs,
  onRangeChange,
}: TrendCardProps): ReactElement {
  const isCompact = useIsCompact();
  const { points, dayTicks, change } = buildTrend(records, metric, rangeDays, nowMs);
  const latestRecord = records.find((record) => metric.getValue(record) !== null);
  const dayText = latestRecord && formatRelativeDay(latestRecord.measuredAt, nowMs);

  return (
    <Card>
      <Row align="flex-end" justify="space-between" wrap>
        <Metric
          label={dayText ? `${metric.label} · ${dayText}` : metric.label}
          value={metric.formatValue(latestRecord ? metric.getValue(latestRecord) : null)}
          size="large"
        />
        {change !== null && <Text variant="caption">{metric.describeChange(change)}</Text>}
      </Row>
      <LineChart
        label={metric.label}
        points={points}
        xDomain={[dayTicks[0], dayTicks[2]]}
        xTicks={dayTicks}
        maxGapX={MAX_GAP_MS}
        minYSpan={metric.minSpan}
        formatX={(dayMs) => formatShortDate(dayMs, nowMs)}
        formatXTick={(dayMs) => formatShortDate(dayMs, rangeDays < MAX_RANGE_DAYS ? dayMs : nowMs)}
        formatY={(value) => joinQuantity(metric.formatValue(value))}
        formatYTick={metric.formatTick}
        emptyMessage="No readings in this period"
        height={isCompact ? COMPACT_CHART_HEIGHT : undefined}
        hasEndDot
      />
      <SegmentedControl
        label="Period"
        options={RANGE_OPTIONS}
        value={rangeDays}
        onChange={onRangeChange}
      />
    </Card>
  );
}
