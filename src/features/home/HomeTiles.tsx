import { router } from 'expo-router';
import CirclePlay from 'lucide-react-native/icons/circle-play';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { Row } from '@/components/Stack';
import { useAccount } from '@/features/account/AccountContext';

import { LastWorkoutTile } from './LastWorkoutTile';
import { PromptTile } from './PromptTile';
import { WeightTile } from './WeightTile';

export function HomeTiles(): ReactElement {
  const lastWorkout = useStore(useAccount().workouts.store, ({ items }) => items[0]);
  return (
    <Row align="stretch">
      {lastWorkout ? (
        <LastWorkoutTile workout={lastWorkout} />
      ) : (
        <PromptTile
          icon={CirclePlay}
          tone="energy"
          title="Take a class"
          caption="Guided, at any level"
          onPress={() => router.navigate('/train?section=classes')}
        />
      )}
      <WeightTile />
    </Row>
  );
}
