import { useState, type ReactElement } from 'react';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useAccount, useProfile } from '@/features/account/AccountContext';
import { useLiveWorkout } from '@/features/recording/useLiveWorkout';
import { getLoadUnit } from '@/units/conversions';

import { LiveMetric } from '../LiveMetric';
import { COMMON_EXERCISES } from './exercises';
import { ExerciseSheet } from './ExerciseSheet';
import { SetEntry } from './SetEntry';
import { SetList } from './SetList';
import { formatSet, getDefaultSetValues } from './setValues';
import { useLatestSets } from './useLatestSets';

/** `targetReps` prefills the reps of a manually entered set. */
export function StrengthPanel({ targetReps }: { targetReps?: number | null }): ReactElement {
  const { recording } = useAccount();
  const unit = getLoadUnit(useProfile().weightUnit);
  const sets = useLiveWorkout((workout) => workout.sets);
  const exercise = useLiveWorkout((workout) => workout.exercise);
  const latestSets = useLatestSets();
  const [isPickingExercise, setIsPickingExercise] = useState(false);

  const exerciseSets = sets.filter((set) => set.exercise === exercise);
  const lastTimeSets = latestSets.get(exercise);
  const lastTime = lastTimeSets?.[exerciseSets.length] ?? lastTimeSets?.at(-1);
  const { reps, loadKg } = exerciseSets.at(-1) ?? lastTime ?? getDefaultSetValues(unit);
  const setLabel = `Set ${exerciseSets.length + 1}${targetReps ? ` · Target ${targetReps}` : ''}`;
  const recentExercises = [...sets.map((set) => set.exercise).reverse(), ...latestSets.keys()];

  return (
    <>
      <Row>
        <Column gap="xxs" flex={1}>
          <Text variant="heading" numberOfLines={2}>
            {exercise}
          </Text>
          <Text variant="caption">
            {lastTime ? `${setLabel} · Last time ${formatSet(lastTime, unit)}` : setLabel}
          </Text>
        </Column>
        <Button
          label="Change"
          accessibilityLabel="Change exercise"
          variant="secondary"
          size="small"
          onPress={() => setIsPickingExercise(true)}
        />
      </Row>
      <SetEntry
        // The user's adjustments apply to one set of one exercise.
        key={`${exercise}/${sets.length}`}
        exercise={exercise}
        suggestion={{ reps: targetReps ?? reps, loadKg }}
        unit={unit}
      />
      <SetList sets={sets} unit={unit} />
      <Card>
        <Row>
          <LiveMetric name="heartRate" style={{ flex: 1 }} />
          <LiveMetric name="kcal" style={{ flex: 1 }} />
        </Row>
      </Card>
      {isPickingExercise && (
        <ExerciseSheet
          exercises={[...new Set([exercise, ...recentExercises, ...COMMON_EXERCISES])]}
          selectedExercise={exercise}
          onSelect={(name) => recording.selectExercise(name)}
          onClose={() => setIsPickingExercise(false)}
        />
      )}
    </>
  );
}
