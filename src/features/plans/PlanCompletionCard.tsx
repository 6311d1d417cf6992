import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactElement } from 'react';

import { Card } from '@/components/Card';
import { IconBadge } from '@/components/IconBadge';
import { Metric } from '@/components/Metric';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useProfile } from '@/features/account/AccountContext';
import { spacing } from '@/theme/tokens';
import { formatDistance, formatDuration, formatNumber } from '@/units/quantities';

import { countDays } from './planSchedule';
import type { PlanView } from './planView';

interface PlanCompletionCardProps {
  plan: PlanView;
  onPress?: () => void;
}

export function PlanCompletionCard({ plan, onPress }: PlanCompletionCardProps): ReactElement {
  const { distanceUnit } = useProfile();
  const { enrollment, days, linkedWorkouts } = plan;
  const doneCount = countDays(days, 'done');

  function sumField(field: 'durationSec' | 'distanceM' | 'reps'): number {
    return linkedWorkouts.reduce((total, workout) => total + (workout[field] ?? 0), 0);
  }

  const totals = {
    Time: formatDuration(sumField('durationSec')),
    Distance: sumField('distanceM') > 0 && formatDistance(sumField('distanceM'), distanceUnit),
    Reps: sumField('reps') > 0 && formatNumber(sumField('reps')),
  };
  return (
    <Card tint={doneCount > 0 ? 'energy' : undefined} onPress={onPress}>
      <Row>
        <IconBadge icon={Trophy} tone={doneCount > 0 ? 'energy' : 'textSecondary'} />
        <Column gap="xxs" flex={1}>
          <Text variant="subheading">{doneCount > 0 ? 'Plan complete' : 'Plan ended'}</Text>
          <Text variant="caption">
            {`You did ${doneCount} of ${days.length} workouts in ${enrollment.planTitle}.`}
          </Text>
        </Column>
      </Row>
      {doneCount > 0 && (
        <Row wrap style={{ columnGap: spacing.xxxl }}>
          {Object.entries(totals).map(
            ([label, value]) => value && <Metric key={label} label={label} value={value} />,
          )}
        </Row>
      )}
    </Card>
  );
}
