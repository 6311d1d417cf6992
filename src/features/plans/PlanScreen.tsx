import { router, useLocalSearchParams } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactElement } from 'react';

import type { Plan } from '@/api/types';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Screen } from '@/components/Screen';
import { StateView } from '@/components/StateView';
import { Text } from '@/components/Text';
import { CatalogueFallback } from '@/features/classes/CatalogueStates';
import { useClasses, usePlans } from '@/features/classes/useCatalogue';
import { useStartWorkout } from '@/features/live/useStartWorkout';

import { JoinButton, LeaveButton } from './EnrollmentButtons';
import { PlanCalendar } from './PlanCalendar';
import { PlanCompletionCard } from './PlanCompletionCard';
import { PlanDayList } from './PlanDayList';
import { PlanDaySheet } from './PlanDaySheet';
import { describePlan } from './planLabels';
import { PlanProgressBar } from './PlanProgressBar';
import { findDueDay, getCurrentWeek } from './planSchedule';
import { buildPlanPreview, type PlanView, type PlanViewDay } from './planView';
import { useLatestPlan, useTrainingDate } from './useLatestPlan';

export function PlanScreen(): ReactElement {
  const { planId } = useLocalSearchParams<{ planId: string }>();
  const plansQuery = usePlans();
  const classesQuery = useClasses();
  const today = useTrainingDate();
  const latestPlan = useLatestPlan();
  const catalogueEntry = plansQuery.data?.find(({ id }) => id === planId);

  if (!classesQuery.isPending && latestPlan?.enrollment.planId === planId) {
    const { state } = latestPlan.enrollment;
    const mode = state === 'active' ? 'active' : 'completed';
    return <PlanDetails key={mode} plan={latestPlan} mode={mode} catalogueEntry={catalogueEntry} />;
  }
  if (catalogueEntry && classesQuery.data) {
    const preview = buildPlanPreview(catalogueEntry, classesQuery.data, today);
    return <PlanDetails plan={preview} mode="preview" catalogueEntry={catalogueEntry} />;
  }
  const missingQuery = [plansQuery, classesQuery].find(({ data }) => !data);
  return (
    <Screen backButton="back">
      {missingQuery ? (
        <CatalogueFallback query={missingQuery} noun="plans" />
      ) : (
        <StateView
          icon={SearchX}
          title="This plan is no longer available"
          action={{
            label: 'Browse plans',
            onPress: () => router.dismissTo('/train?section=plans'),
          }}
        />
      )}
    </Screen>
  );
}

interface PlanDetailsProps {
  plan: PlanView;
  mode: 'preview' | 'active' | 'completed';
  /** Undefined when a joined plan is no longer published. */
  catalogueEntry: Plan | undefined;
}

function PlanDetails({ plan, mode, catalogueEntry }: PlanDetailsProps): ReactElement {
  const startWorkout = useStartWorkout();
  const [selectedDayNumber, setSelectedDayNumber] = useState<number | null>(null);
  const { enrollment, days, equipment, today } = plan;
  const weeks = Array.from({ length: enrollment.weeks }, (_, index) => index + 1);
  const selectedDay = days.find(({ dayNumber }) => dayNumber === selectedDayNumber);

  function selectDay({ dayNumber }: PlanViewDay): void {
    setSelectedDayNumber(dayNumber);
  }

  function renderFooter(): ReactElement | undefined {
    if (mode !== 'active') return catalogueEntry && <JoinButton plan={catalogueEntry} />;
    const dueDay = findDueDay(days, today);
    if (dueDay?.status !== 'open') return undefined;
    return (
      <Button
        label={dueDay.date === today ? 'Start today’s workout' : `Start day ${dueDay.dayNumber}`}
        onPress={() => startWorkout(dueDay.setup)}
      />
    );
  }

  return (
    <Screen
      backButton="back"
      title={enrollment.planTitle}
      subtitle={describePlan(enrollment, equipment)}
      action={mode === 'active' && <LeaveButton planTitle={enrollment.planTitle} />}
      footer={renderFooter()}
    >
      {mode === 'preview' && <Text>{catalogueEntry?.description}</Text>}
      {mode === 'active' && <PlanProgressBar plan={plan} />}
      {mode === 'completed' && <PlanCompletionCard plan={plan} />}
      <Card>
        <PlanCalendar plan={plan} weeks={weeks} onSelectDay={selectDay} />
      </Card>
      {(mode === 'active' ? groupCurrentDays(plan) : groupDaysByWeek(plan, weeks)).map((group) => (
        <PlanDayList key={group.title} {...group} onSelectDay={selectDay} />
      ))}
      {selectedDay && <PlanDaySheet day={selectedDay} onClose={() => setSelectedDayNumber(null)} />}
    </Screen>
  );
}

interface DayGroup {
  title: string;
  days: PlanViewDay[];
}

function groupDaysByWeek({ days }: PlanView, weeks: number[]): DayGroup[] {
  return weeks.map((week) => ({
    title: `Week ${week}`,
    days: days.filter(({ planDay }) => planDay.week === week),
  }));
}

/** "This week" includes the days of the previous week that are still open. */
function groupCurrentDays({ days, enrollment, today }: PlanView): DayGroup[] {
  const week = getCurrentWeek(enrollment, today);
  return [
    {
      title: 'This week',
      days: days.filter(({ planDay, status }) => planDay.week === week || status === 'open'),
    },
    { title: 'Next week', days: days.filter(({ planDay }) => planDay.week === week + 1) },
  ];
}
