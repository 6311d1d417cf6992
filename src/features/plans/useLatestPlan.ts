import { useStore } from 'zustand';

import { useAccount } from '@/features/account/AccountContext';
import { useClasses } from '@/features/classes/useCatalogue';

import { buildPlanView, type PlanView } from './planView';
import type { TrainingDate } from './trainingDate';

export function useTrainingDate(): TrainingDate {
  return useStore(useAccount().calendar.store, ({ today }) => today);
}

/** Returns the active or completed plan; null if the member has joined none or has left it. */
export function useLatestPlan(): PlanView | null {
  const progress = useStore(useAccount().enrollments.store, (state) => state.progress);
  const classes = useClasses().data ?? [];
  const today = useTrainingDate();
  if (!progress || progress.enrollment.state === 'abandoned') return null;
  return buildPlanView(progress, classes, today);
}
