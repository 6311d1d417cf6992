import { type MutationStatus, useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import type { BodyRecord } from '@/api/types';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { Metric } from '@/components/Metric';
import { RowGroup } from '@/components/RowGroup';
import { Screen } from '@/components/Screen';
import { Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useGoBack } from '@/components/useGoBack';
import { useAccount, useProfile } from '@/features/account/AccountContext';
import { useServices } from '@/services/ServicesContext';
import { formatShortDate } from '@/units/dates';
import { formatWeight } from '@/units/quantities';

import { BODY_METRIC_NAMES, type BodyMetric, getBodyMetric } from './bodyMetrics';

/** A larger change since the last weigh-in suggests that someone else stepped on. */
const MAX_EXPECTED_CHANGE_KG = 3;

interface WeighInResultProps {
  record: BodyRecord;
  previousRecord: BodyRecord | undefined;
  saveStatus: MutationStatus;
  onRetrySave: () => void;
}

export function WeighInResult({
  record,
  previousRecord,
  saveStatus,
  onRetrySave,
}: WeighInResultProps): ReactElement {
  const { snackbar } = useServices();
  const { bodyRecords } = useAccount();
  const { weightUnit } = useProfile();
  const goBack = useGoBack();
  const deletion = useMutation({
    mutationFn: () => bodyRecords.remove(record),
    onSuccess: () => {
      snackbar.show({ text: 'That weigh-in was removed.' });
      goBack();
    },
    onError: () => snackbar.show({ text: 'The weigh-in wasn’t removed. Try again.' }),
  });

  function describeChange(metric: BodyMetric): string | undefined {
    const value = metric.getValue(record);
    const previousValue = previousRecord && metric.getValue(previousRecord);
    return value && previousValue ? metric.describeChange(value - previousValue) : undefined;
  }

  const otherMetrics = BODY_METRIC_NAMES.map((name) => getBodyMetric(name, weightUnit)).filter(
    (metric) => metric.name !== 'weight' && metric.getValue(record) !== null,
  );
  const isJump =
    previousRecord && Math.abs(record.weightKg - previousRecord.weightKg) > MAX_EXPECTED_CHANGE_KG;

  return (
    <Screen
      title={saveStatus === 'error' ? 'Weigh-in not saved' : 'Weigh-in saved'}
      backButton="close"
      footer={
        saveStatus === 'error' ? (
          <Button label="Save again" onPress={onRetrySave} />
        ) : (
          <Row align="stretch">
            <Button
              label="Not me"
              variant="secondary"
              disabled={saveStatus !== 'success'}
              isLoading={deletion.isPending}
              onPress={() => deletion.mutate()}
              style={{ flex: 1 }}
            />
            <Button label="Done" onPress={goBack} style={{ flex: 1 }} />
          </Row>
        )
      }
    >
      {saveStatus === 'error' && (
        <Banner variant="error" message="Free up some space on this phone, then save again." />
      )}
      <Card variant="highlight">
        <Metric
          label="Your weight"
          value={formatWeight(record.weightKg, weightUnit)}
          size="hero"
          align="center"
        />
        <Text align="center">
          {previousRecord
            ? `${describeChange(getBodyMetric('weight', weightUnit))} since ${formatShortDate(previousRecord.measuredAt, Date.parse(record.measuredAt))}`
            : 'Your first weigh-in'}
        </Text>
      </Card>
      {isJump && (
        <Banner
          variant="warning"
          message="That’s a big change. If someone else stepped on, tap “Not me”."
        />
      )}
      <RowGroup>
        {otherMetrics.map((metric) => (
          <ListRow
            key={metric.name}
            title={metric.label}
            subtitle={describeChange(metric)}
            trailing={<Metric value={metric.formatValue(metric.getValue(record))} size="small" />}
          />
        ))}
      </RowGroup>
      {record.bodyFatPct === null && (
        <Banner
          variant="info"
          message="Weight only this time. If your scale measures body fat, step on with bare feet."
        />
      )}
    </Screen>
  );
}
