import { useLocalSearchParams } from 'expo-router';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';
import { useStore } from 'zustand';

import type { BodyRecord } from '@/api/types';
import { IconButton } from '@/components/IconButton';
import { ListRow } from '@/components/ListRow';
import { ListScreen } from '@/components/ListScreen';
import { Metric } from '@/components/Metric';
import { RowGroupItem } from '@/components/RowGroup';
import { SectionHeading } from '@/components/SectionHeading';
import { Row } from '@/components/Stack';
import { useAccount, useProfile } from '@/features/account/AccountContext';
import { useCurrentTime } from '@/services/useCurrentTime';
import { useUploadOperation } from '@/sync/useUploadOperation';
import { formatRelativeDay, formatTimeOfDay } from '@/units/dates';

import { BODY_METRIC_NAMES, type BodyMetric, getBodyMetric } from './bodyMetrics';
import { DeleteWeighInSheet } from './DeleteWeighInSheet';
import { DEFAULT_RANGE_DAYS } from './trend';
import { TrendCard } from './TrendCard';
import { useTrendRecords } from './useTrendRecords';

interface RecordRowProps {
  record: BodyRecord;
  metric: BodyMetric;
  nowMs: number;
  onDelete: () => void;
}

function RecordRow({ record, metric, nowMs, onDelete }: RecordRowProps): ReactElement {
  const operation = useUploadOperation(useAccount().uploadQueue, record.id);
  const dayText = formatRelativeDay(record.measuredAt, nowMs);
  const uploadText = operation?.rejectionCode ? 'Not backed up' : 'Waiting to back up';
  const sourceText =
    record.source === 'scale' ? `Scale, ${formatTimeOfDay(record.measuredAt)}` : 'Entered by hand';
  return (
    <ListRow
      title={dayText}
      subtitle={operation ? uploadText : sourceText}
      trailing={
        <Row>
          <Metric value={metric.formatValue(metric.getValue(record))} size="small" />
          <IconButton icon={Trash} label={`Delete weigh-in, ${dayText}`} onPress={onDelete} />
        </Row>
      }
    />
  );
}

/** One metric's chart, above the list of weigh-ins. */
export function MetricScreen(): ReactElement {
  const params = useLocalSearchParams<{ metric: string }>();
  const name = BODY_METRIC_NAMES.find((candidate) => candidate === params.metric) ?? 'weight';
  const metric = getBodyMetric(name, useProfile().weightUnit);
  const account = useAccount();
  const nowMs = useCurrentTime();
  const { items } = useStore(account.bodyRecords.store);
  const [rangeDays, setRangeDays] = useState(DEFAULT_RANGE_DAYS);
  const [recordToDelete, setRecordToDelete] = useState<BodyRecord | null>(null);
  const records = useTrendRecords(rangeDays, nowMs);

  return (
    <>
      <ListScreen
        title={metric.label}
        backButton="back"
        items={items}
        getKey={(record) => record.id}
        listHeader={
          <>
            <TrendCard
              metric={metric}
              records={records}
              rangeDays={rangeDays}
              nowMs={nowMs}
              onRangeChange={setRangeDays}
            />
            {items.length > 0 && <SectionHeading title="Weigh-ins" />}
          </>
        }
        renderItem={({ item, index }) => (
          <RowGroupItem isFirst={index === 0} isLast={index === items.length - 1}>
            <RecordRow
              record={item}
              metric={metric}
              nowMs={nowMs}
              onDelete={() => setRecordToDelete(item)}
            />
          </RowGroupItem>
        )}
        onEndReached={() => void account.bodyRecords.loadMore()}
        onRefresh={() => account.refresh()}
      />
      {recordToDelete && (
        <DeleteWeighInSheet record={recordToDelete} onClose={() => setRecordToDelete(null)} />
      )}
    </>
  );
}
