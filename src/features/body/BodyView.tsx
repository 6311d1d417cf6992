import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { Button } from '@/components/Button';
import { EQUIPMENT_ICONS } from '@/components/EquipmentGlyph';
import { ListRow } from '@/components/ListRow';
import { RowGroup } from '@/components/RowGroup';
import { Row } from '@/components/Stack';
import { StateView } from '@/components/StateView';
import { useProfile } from '@/features/account/AccountContext';
import { RestoreBanner, RestorePlaceholder } from '@/features/account/RestoreStatus';
import { useCurrentTime } from '@/services/useCurrentTime';

import { BODY_METRIC_NAMES, getBodyMetric } from './bodyMetrics';
import { MetricRow } from './MetricRow';
import { DEFAULT_RANGE_DAYS } from './trend';
import { TrendCard } from './TrendCard';
import { useTrendRecords } from './useTrendRecords';

const SKELETON_HEIGHTS = [350, 52, 220];

const openWeighIn = (): void => router.push('/weigh-in');
const openWeightEntry = (): void => router.push('/enter-weight');

function EmptyBody(): ReactElement {
  const entryButton = <Button label="Enter weight" variant="secondary" onPress={openWeightEntry} />;
  return (
    <RestorePlaceholder
      timeline="bodyRecords"
      skeletonHeights={SKELETON_HEIGHTS}
      offlineActions={
        <>
          <Button label="Weigh in" variant="secondary" onPress={openWeighIn} />
          {entryButton}
        </>
      }
      emptyState={
        <StateView
          icon={EQUIPMENT_ICONS.scale}
          title="No weigh-ins yet"
          message="Step on your scale or type in your weight, and watch the trend take shape."
          action={{ label: 'Weigh in', onPress: openWeighIn }}
        >
          {entryButton}
        </StateView>
      }
    />
  );
}

/** The Body section of the Progress tab. */
export function BodyView(): ReactElement {
  const { weightUnit } = useProfile();
  const nowMs = useCurrentTime();
  const [rangeDays, setRangeDays] = useState(DEFAULT_RANGE_DAYS);
  const records = useTrendRecords(rangeDays, nowMs);

  if (records.length === 0) return <EmptyBody />;
  const trendProps = { records, rangeDays, nowMs };
  return (
    <>
      <RestoreBanner timeline="bodyRecords" />
      <TrendCard
        {...trendProps}
        metric={getBodyMetric('weight', weightUnit)}
        onRangeChange={setRangeDays}
      />
      <Row align="stretch">
        <Button label="Weigh in" style={{ flex: 1 }} onPress={openWeighIn} />
        <Button
          label="Enter weight"
          variant="secondary"
          style={{ flex: 1 }}
          onPress={openWeightEntry}
        />
      </Row>
      <RowGroup>
        {BODY_METRIC_NAMES.filter((name) => name !== 'weight').map((name) => (
          <MetricRow key={name} {...trendProps} metric={getBodyMetric(name, weightUnit)} />
        ))}
      </RowGroup>
      <RowGroup>
        <ListRow title="All weigh-ins" onPress={() => router.push('/body/weight')} />
      </RowGroup>
    </>
  );
}
