import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Sparkline } from '@/components/charts/Sparkline';
import { EQUIPMENT_ICONS } from '@/components/EquipmentGlyph';
import { useProfile } from '@/features/account/AccountContext';
import { getBodyMetric } from '@/features/body/bodyMetrics';
import { buildTrend, DEFAULT_RANGE_DAYS } from '@/features/body/trend';
import { useTrendRecords } from '@/features/body/useTrendRecords';
import { useCurrentTime } from '@/services/useCurrentTime';
import { formatRelativeDay } from '@/units/dates';
import { formatWeight } from '@/units/quantities';

import { HomeTile } from './HomeTile';
import { PromptTile } from './PromptTile';

const openBody = (): void => router.navigate('/progress?section=body');

export function WeightTile(): ReactElement {
  const { weightUnit } = useProfile();
  const nowMs = useCurrentTime();
  const records = useTrendRecords(DEFAULT_RANGE_DAYS, nowMs);
  const [latestRecord] = records;
  if (!latestRecord) {
    return (
      <PromptTile
        icon={EQUIPMENT_ICONS.scale}
        tone="scale"
        title="Track weight"
        caption="By scale or by hand"
        onPress={openBody}
      />
    );
  }

  const metric = getBodyMetric('weight', weightUnit);
  const { points, change } = buildTrend(records, metric, DEFAULT_RANGE_DAYS, nowMs);
  return (
    <HomeTile
      label="Weight"
      value={formatWeight(latestRecord.weightKg, weightUnit)}
      caption={
        change === null
          ? formatRelativeDay(latestRecord.measuredAt, nowMs)
          : `${metric.describeChange(change)} · ${DEFAULT_RANGE_DAYS} days`
      }
      onPress={openBody}
    >
      {change !== null && <Sparkline points={points} tone="cadence" hasEndDot />}
    </HomeTile>
  );
}
