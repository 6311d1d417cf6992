import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import type { ReactElement } from 'react';

import type { WorkoutSession } from '@/api/types';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { IconBadge } from '@/components/IconBadge';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useAccount } from '@/features/account/AccountContext';
import { useServices } from '@/services/ServicesContext';

import { explainSharing } from './healthMessages';
import { useCategoryState, useHealthAction } from './useHealthSync';

/** Explains sync on Summary until the member decides. Accepting also adds `workout`. */
export function HealthInviteCard({ workout }: { workout: WorkoutSession }): ReactElement | null {
  const { name } = useServices().healthStore;
  const { health } = useAccount();
  const { isRunning, runAction } = useHealthAction();
  if (useCategoryState('workouts') !== 'undecided') return null;

  async function connectAndAdd(): Promise<void> {
    await health.connect('workouts');
    await health.workouts.enqueueWrite(workout);
  }

  return (
    <Card>
      <Row>
        <IconBadge icon={HeartPulse} tone="heartRate" />
        <Column flex={1}>
          <Text role="heading" variant="bodyStrong">
            Add your workouts to {name}?
          </Text>
        </Column>
      </Row>
      <Text variant="caption">{explainSharing('workouts', name)}</Text>
      <Row>
        <Column flex={1}>
          <Button
            label="Not now"
            variant="secondary"
            size="small"
            disabled={isRunning}
            onPress={() => runAction(() => health.workouts.turnOff())}
          />
        </Column>
        <Column flex={1}>
          <Button
            label="Connect"
            accessibilityLabel={`Connect ${name}`}
            size="small"
            isLoading={isRunning}
            onPress={() => runAction(connectAndAdd)}
          />
        </Column>
      </Row>
    </Card>
  );
}
