import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { EQUIPMENT_ICONS } from '@/components/EquipmentGlyph';
import { IconBadge } from '@/components/IconBadge';
import { ListRow } from '@/components/ListRow';
import { RowGroup } from '@/components/RowGroup';
import { Screen } from '@/components/Screen';
import { SectionHeading } from '@/components/SectionHeading';
import { Skeleton } from '@/components/Skeleton';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import type { WatchStatus } from '@/services/watchGateway';

import { useWatchStatus } from './useWatchStatus';
import { WATCH_GUIDES } from './watchGuides';
import { WatchStatusDot } from './WatchStatusDot';

export function WatchScreen(): ReactElement {
  const router = useRouter();
  const status = useWatchStatus();
  const scanLabel = status && WATCH_GUIDES[status].scanLabel;

  return (
    <Screen
      title="Watch"
      backButton="back"
      footer={
        scanLabel && (
          <Button
            label={scanLabel}
            variant={status === 'unsupported' ? 'primary' : 'secondary'}
            onPress={() => router.push({ pathname: '/add-device', params: { kind: 'hrm' } })}
          />
        )
      }
    >
      {status ? <Guide status={status} /> : <Skeleton heights={[160, 240]} />}
    </Screen>
  );
}

function Guide({ status }: { status: WatchStatus }): ReactElement {
  const { title, message, stepsTitle, steps } = WATCH_GUIDES[status];
  return (
    <>
      <Card tint="watch">
        <Row>
          <IconBadge icon={EQUIPMENT_ICONS.watch} tone="watch" size="large" />
          <Column gap="xxs" flex={1} aria-live="polite">
            <Text variant="subheading">{title}</Text>
            <WatchStatusDot status={status} />
          </Column>
        </Row>
        <Text tone="textSecondary">{message}</Text>
      </Card>
      <SectionHeading title={stepsTitle} />
      <RowGroup>
        {steps.map((step, index) => (
          <ListRow
            key={step.title}
            leading={
              <Text variant="heading" tone="watch" style={{ fontVariant: ['tabular-nums'] }}>
                {index + 1}
              </Text>
            }
            title={step.title}
            subtitle={step.detail}
          />
        ))}
      </RowGroup>
    </>
  );
}
