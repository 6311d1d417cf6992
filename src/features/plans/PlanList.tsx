import CalendarX from 'lucide-react-native/icons/calendar-x';
import type { ReactElement } from 'react';

import type { Plan } from '@/api/types';
import { ListScreen } from '@/components/ListScreen';
import { StateView } from '@/components/StateView';
import { useProfile } from '@/features/account/AccountContext';
import { CatalogueFallback, OfflineBanner } from '@/features/classes/CatalogueStates';
import { useClasses, usePlans } from '@/features/classes/useCatalogue';

import { PlanCard } from './PlanCard';
import { useLatestPlan } from './useLatestPlan';

/** The member's own plan comes first, then the plans for their goal. */
export function PlanList({ header }: { header: ReactElement }): ReactElement {
  const { goal } = useProfile();
  const plansQuery = usePlans();
  const classesQuery = useClasses();
  const joinedPlanId = useLatestPlan()?.enrollment.planId;
  const missingQuery = [plansQuery, classesQuery].find(({ data }) => !data);

  function getRank(plan: Plan): number {
    if (plan.id === joinedPlanId) return 0;
    return plan.goal === goal ? 1 : 2;
  }

  const plans = missingQuery ? [] : [...(plansQuery.data ?? [])];
  return (
    <ListScreen
      title="Train"
      items={plans.sort((first, second) => getRank(first) - getRank(second))}
      getKey={({ id }) => id}
      renderItem={({ item }) => <PlanCard plan={item} />}
      hasItemGap
      onRefresh={() => Promise.all([plansQuery.refetch(), classesQuery.refetch()])}
      listHeader={
        <>
          {header}
          <OfflineBanner query={plansQuery} noun="plans" />
        </>
      }
      emptyState={
        missingQuery ? (
          <CatalogueFallback query={missingQuery} noun="plans" />
        ) : (
          <StateView icon={CalendarX} title="No plans yet" message="Try a class or Free mode." />
        )
      }
    />
  );
}
