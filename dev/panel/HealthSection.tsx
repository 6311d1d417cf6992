import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import {
  getActiveDurationMs,
  HEALTH_DATA_TYPES,
  type HealthDataType,
  type HealthWorkout,
} from '@/services/healthStore';
import { formatClock } from '@/units/quantities';

import type { DevServices } from '../createDevServices';
import { PanelButton, PanelSection, PanelText } from './controls';

const ALL_TYPES = Object.values(HEALTH_DATA_TYPES).flat();
const DIALOG_ANSWERS: Record<string, HealthDataType[]> = {
  'Dialog allows all': [],
  'Dialog refuses heart rate': ['heartRate'],
  'Dialog refuses all': ALL_TYPES,
};
const AVAILABILITIES = {
  'Store installed': 'available',
  'Store outdated': 'installRequired',
  'Store unsupported': 'unsupported',
} as const;
const LISTED_RECORD_COUNT = 5;

export function HealthSection({ services }: { services: DevServices }): ReactElement {
  const { conditions, records, name } = services.healthStore;
  const { availability, failureCount, grantedTypes, isBusy, refusedTypes } = useStore(
    conditions.store,
  );
  const { workouts, weighIns } = useStore(records);

  return (
    <PanelSection title={name}>
      {Object.entries(DIALOG_ANSWERS).map(([label, types]) => (
        <PanelButton
          key={label}
          label={label}
          isSelected={types.length === refusedTypes.length}
          onPress={() => conditions.update({ refusedTypes: types })}
        />
      ))}
      {Object.entries(AVAILABILITIES).map(([label, value]) => (
        <PanelButton
          key={label}
          label={label}
          isSelected={value === availability}
          onPress={() => conditions.update({ availability: value })}
        />
      ))}
      <PanelButton
        label={grantedTypes.length > 0 ? 'Revoke access' : 'Grant access in settings'}
        onPress={() =>
          conditions.update({ grantedTypes: grantedTypes.length > 0 ? [] : ALL_TYPES })
        }
      />
      <PanelButton
        label={isBusy ? 'Unlock store' : 'Lock store'}
        isSelected={isBusy}
        onPress={() => conditions.update({ isBusy: !isBusy })}
      />
      <PanelButton label="Fail next write" onPress={() => conditions.update({ failureCount: 1 })} />
      <PanelButton
        label="Fail next 4 writes"
        onPress={() => conditions.update({ failureCount: 4 })}
      />
      <PanelText>
        Workouts: {workouts.length} · Weigh-ins: {weighIns.length} · Failures ahead: {failureCount}
      </PanelText>
      {workouts.slice(-LISTED_RECORD_COUNT).map((workout) => (
        <PanelText key={workout.id}>{describeWorkout(workout)}</PanelText>
      ))}
      {weighIns.slice(-LISTED_RECORD_COUNT).map(({ id, weightKg, bodyFatPct }) => (
        <PanelText key={id}>
          Weigh-in: {weightKg.toFixed(1)} kg, {bodyFatPct ?? '–'} % fat
        </PanelText>
      ))}
    </PanelSection>
  );
}

function describeWorkout(workout: HealthWorkout): string {
  return [
    `${workout.title} (${workout.equipment}): ${formatClock(getActiveDurationMs(workout) / 1000)}`,
    `${workout.pauses.length} pauses`,
    `${workout.distanceM?.toFixed() ?? '–'} m`,
    `${workout.activeEnergyKcal?.toFixed() ?? '–'} kcal`,
    `${workout.heartRateBpm.length} heart rate`,
    `${workout.powerW.length} power`,
    `${workout.cadenceRpm.length} cadence samples`,
  ].join(', ');
}
