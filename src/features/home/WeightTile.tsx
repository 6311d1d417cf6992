import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Sparkline } from '@/components/charts/Sparkline';
import { useProfile } from '@/features/account/AccountContext';
import { getBodyMetric } from '@/features/body/bodyMetrics';
import { buildTrend, DEFAULT_RANGE_DAYS } from '@/features/body/trend';
import { useTrendRecords } from '@/features/body/useTrendRecords';
import { useCurrentTime } from '@/services/useCurrentTime';
import { formatRelativeDay } from '@/units/dates';
import { formatWeight } from '@/units/quantities';

import { HomeTile } from './HomeTile';

export function WeightTile(): ReactElement | null {
  const { weightUnit } = useProfile();
  const nowMs = useCurrentTime();
  const records = useTrendRecords(DEFAULT_RANGE_DAYS, nowMs);
  const [latestRecord] = records;
  if (!latestRecord) return null;

  const metric = getBodyMetric('weight', weightUnit);
  const { points, change } = buildTrend(records, metric, DEFAULT_RANGE_DAYS, nowMs);
  return (
    <HomeTile
      label="Weight"
      value={formatWeight(latestRecord.weightKg, weightUnit)}
      caption={
        change === null
          ? formatRelativeDay(latestRecord.measuredAt, nowMs)
          : `${metric.describeChange(change)} in ${DEFAULT_RANGE_DAYS} days`
      }
      onPress={() => router.navigate('/progress?section=body')}
    >
      {change !== null && <Sparkline points={points} tone="cadence" hasEndDot />}
    </HomeTile>
  );
}
