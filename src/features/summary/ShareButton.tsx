import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';

import type { WorkoutSession } from '@/api/types';
import { IconButton } from '@/components/IconButton';
import { useProfile } from '@/features/account/AccountContext';
import { useServices } from '@/services/ServicesContext';

import { buildShareText } from './workoutTotals';

export function ShareButton({ workout }: { workout: WorkoutSession }): ReactElement {
  const { share, snackbar } = useServices();
  const profile = useProfile();

  function shareWorkout(): void {
    share
      .shareText(buildShareText(workout, profile))
      .catch(() => snackbar.show({ text: 'Sharing didn’t work. Try again.' }));
  }

  return <IconButton icon={Share} label="Share" onPress={shareWorkout} />;
}
