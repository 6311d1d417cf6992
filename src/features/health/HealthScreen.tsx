import { useRouter } from 'expo-router';
import Download from 'lucide-react-native/icons/download';
import HeartOff from 'lucide-react-native/icons/heart-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactElement, useEffect } from 'react';
import { useStore } from 'zustand';

import { Button } from '@/components/Button';
import { Screen } from '@/components/Screen';
import { Skeleton } from '@/components/Skeleton';
import { StateView } from '@/components/StateView';
import { useAccount } from '@/features/account/AccountContext';
import { useServices } from '@/services/ServicesContext';

import { FailedTaskList } from './FailedTaskList';
import { HealthSwitches } from './HealthSwitches';
import { SharedDataList } from './SharedDataList';
import { SyncActivity } from './SyncActivity';
import { useHealthAction } from './useHealthSync';

export function HealthScreen(): ReactElement {
  const { name } = useServices().healthStore;
  const { health } = useAccount();

  useEffect(() => {
    void health.refresh();
  }, [health]);

  return (
    <Screen title={name} backButton="back">
      <HealthContent />
    </Screen>
  );
}

function HealthContent(): ReactElement {
  const router = useRouter();
  const { healthStore } = useServices();
  const { health } = useAccount();
  const { access, hasAccessError } = useStore(health.store);
  const { runAction } = useHealthAction();

  if (!access && hasAccessError) {
    return (
      <StateView
        icon={TriangleAlert}
        tone="warning"
        title={`${healthStore.name} isn’t responding`}
        message="Your workouts are safe in Homestretch."
        action={{ label: 'Try again', onPress: () => void health.refresh() }}
      />
    );
  }
  if (!access) return <Skeleton heights={[140, 120, 320]} />;
  if (access.availability === 'installRequired') {
    return (
      <StateView
        icon={Download}
        title={`Get ${healthStore.name}`}
        message="Install or update it, then come back to add your workouts."
        action={{
          label: 'Open Google Play',
          onPress: () => runAction(() => healthStore.openSettings()),
        }}
      />
    );
  }
  if (access.availability === 'unsupported') {
    return (
      <StateView
        icon={HeartOff}
        title="Not available on this device"
        message={`${healthStore.name} needs a newer system, or is restricted here. Homestretch still saves every workout.`}
      />
    );
  }
  return (
    <>
      <HealthSwitches access={access} />
      <FailedTaskList />
      <SyncActivity />
      <SharedDataList access={access} />
      <Button label="How we use your data" variant="text" onPress={() => router.push('/privacy')} />
    </>
  );
}
