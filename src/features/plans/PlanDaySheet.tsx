import { router } from 'expo-router';
import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { SegmentProfile } from '@/components/charts/SegmentProfile';
import { EQUIPMENT_ICONS } from '@/components/EquipmentGlyph';
import { Sheet } from '@/components/Sheet';
import { useProfile } from '@/features/account/AccountContext';
import { buildSegmentProfile } from '@/features/classes/segments';
import { useStartWorkout } from '@/features/live/useStartWorkout';

import { formatPlanDate, formatWorkoutLength, STATUS_NAMES } from './planLabels';
import type { PlanViewDay } from './planView';
import { useTrainingDate } from './useLatestPlan';

interface PlanDaySheetProps {
  day: PlanViewDay;
  onClose: () => void;
}

export function PlanDaySheet({ day, onClose }: PlanDaySheetProps): ReactElement {
  const { distanceUnit } = useProfile();
  const startWorkout = useStartWorkout();
  const { dayNumber, date, setup, status, workoutId } = day;
  const { equipment, workoutClass } = setup;
  const details = [
    `Day ${dayNumber}`,
    formatPlanDate(date, useTrainingDate()),
    formatWorkoutLength(setup, distanceUnit),
    STATUS_NAMES[status],
  ];

  function closeAndRun(action: () => void): void {
    onClose();
    action();
  }

  return (
    <Sheet
      visible
      title={setup.title}
      message={details.join(' · ')}
      icon={workoutClass ? undefined : EQUIPMENT_ICONS[equipment]}
      iconTone={equipment}
      onClose={onClose}
    >
      {workoutClass && (
        <SegmentProfile segments={buildSegmentProfile(workoutClass)} tone={equipment} />
      )}
      {status === 'open' && (
        <Button
          label="Start"
          icon={Play}
          isIconFilled
          onPress={() => closeAndRun(() => startWorkout(setup))}
        />
      )}
      {workoutId && (
        <Button
          label="View workout"
          onPress={() => closeAndRun(() => router.push(`/workouts/${workoutId}`))}
        />
      )}
      {workoutClass ? (
        <Button
          label="View class"
          variant="secondary"
          onPress={() => closeAndRun(() => router.push(`/classes/${workoutClass.id}`))}
        />
      ) : (
        <Button label="Close" variant="secondary" onPress={onClose} />
      )}
    </Sheet>
  );
}
