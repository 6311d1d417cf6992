import type { ReactElement } from 'react';

import { ProgressBar } from '@/components/ProgressBar';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';

import { countDays } from './planSchedule';
import type { PlanView } from './planView';

export function PlanProgressBar({ plan: { days } }: { plan: PlanView }): ReactElement {
  const doneCount = countDays(days, 'done');
  const missedCount = countDays(days, 'missed');
  return (
    <Column gap="sm">
      <Row justify="space-between">
        <Text variant="bodyStrong">{`${doneCount} of ${days.length} done`}</Text>
        {missedCount > 0 && <Text variant="caption">{`${missedCount} missed`}</Text>}
      </Row>
      <ProgressBar label="Plan progress" progress={doneCount / days.length} />
    </Column>
  );
}
