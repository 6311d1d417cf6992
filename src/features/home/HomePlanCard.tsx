import { router } from 'expo-router';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import type { ReactElement } from 'react';

import { Card } from '@/components/Card';
import { IconBadge } from '@/components/IconBadge';
import { ListRow } from '@/components/ListRow';
import { RowGroup } from '@/components/RowGroup';
import { Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { PlanCalendar } from '@/features/plans/PlanCalendar';
import { PlanCompletionCard } from '@/features/plans/PlanCompletionCard';
import { DAYS_PER_WEEK, getCurrentWeek } from '@/features/plans/planSchedule';
import type { PlanView } from '@/features/plans/planView';
import { countDaysBetween } from '@/features/plans/trainingDate';
import { useLatestPlan } from '@/features/plans/useLatestPlan';

/** A completed plan stays on Home until one week after its last week. */
function isRecent({ enrollment: { startDate, weeks }, today }: PlanView): boolean {
  return countDaysBetween(startDate, today) < (weeks + 1) * DAYS_PER_WEEK;
}

/** The active plan's week, a recent completion, or a link to the plans. */
export function HomePlanCard(): ReactElement {
  const plan = useLatestPlan();

  if (!plan || !isRecent(plan)) {
    return (
      <RowGroup>
        <ListRow
          leading={<IconBadge icon={CalendarCheck} />}
          title="Follow a plan"
          subtitle="Know what to do each day"
          onPress={() => router.navigate('/train?section=plans')}
        />
      </RowGroup>
    );
  }
  const { enrollment, today } = plan;
  const openPlan = (): void => router.push(`/plans/${enrollment.planId}`);
  if (enrollment.state === 'completed')
    return <PlanCompletionCard plan={plan} onPress={openPlan} />;

  const week = getCurrentWeek(enrollment, today);
  return (
    <Card onPress={openPlan}>
      <Row>
        <Text variant="bodyStrong" numberOfLines={2} style={{ flex: 1 }}>
          {enrollment.planTitle}
        </Text>
        <Text variant="caption">
          {today < enrollment.startDate ? 'Starts tomorrow' : `Week ${week} of ${enrollment.weeks}`}
        </Text>
      </Row>
      <PlanCalendar plan={plan} weeks={[week]} />
    </Card>
  );
}
