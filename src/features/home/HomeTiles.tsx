import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { Row } from '@/components/Stack';
import { useAccount } from '@/features/account/AccountContext';

import { LastWorkoutTile } from './LastWorkoutTile';
import { WeightTile } from './WeightTile';

export function HomeTiles(): ReactElement {
  const lastWorkout = useStore(useAccount().workouts.store, ({ items }) => items[0]);
  return (
    <Row align="stretch">
      {lastWorkout && <LastWorkoutTile workout={lastWorkout} />}
      <WeightTile />
    </Row>
  );
}
