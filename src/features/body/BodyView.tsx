import { router } from 'expo-router';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { type ReactElement, useState } from 'react';
import { useStore } from 'zustand';

import { getErrorMessage } from '@/api/errorMessages';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { EQUIPMENT_ICONS } from '@/components/EquipmentGlyph';
import { ListRow } from '@/components/ListRow';
import { RowGroup } from '@/components/RowGroup';
import { Skeleton } from '@/components/Skeleton';
import { Row } from '@/components/Stack';
import { StateView } from '@/components/StateView';
import { useAccount, useProfile } from '@/features/account/AccountContext';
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
  const { isRestored, error } = useStore(useAccount().bodyRecords.restoreStore);
  if (!isRestored && !error)
    return <Skeleton heights={SKELETON_HEIGHTS} label="Restoring your weigh-ins" />;
  return (
    <StateView
      icon={isRestored ? EQUIPMENT_ICONS.scale : CloudOff}
      tone={isRestored ? 'accent' : 'warning'}
      title={isRestored ? 'No weigh-ins yet' : 'Your weigh-ins didn’t load'}
      message={
        isRestored
          ? 'Step on your scale or type in your weight, and watch the trend take shape.'
          : getErrorMessage(error)
      }
      action={{ label: 'Weigh in', onPress: openWeighIn }}
    >
      <Button label="Enter weight" variant="secondary" onPress={openWeightEntry} />
    </StateView>
  );
}

/** The Body section of the Progress tab. */
export function BodyView(): ReactElement {
  const { bodyRecords } = useAccount();
  const { weightUnit } = useProfile();
  const nowMs = useCurrentTime();
  const [rangeDays, setRangeDays] = useState(DEFAULT_RANGE_DAYS);
  const records = useTrendRecords(rangeDays, nowMs);
  const hasRefreshFailed = useStore(bodyRecords.restoreStore, (state) => state.error !== null);

  if (records.length === 0) return <EmptyBody />;
  const trendProps = { records, rangeDays, nowMs };
  return (
    <>
      {hasRefreshFailed && (
        <Banner variant="offline" message="You’re offline. Showing the weigh-ins on this phone." />
      )}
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
