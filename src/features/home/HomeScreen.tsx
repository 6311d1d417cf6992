import { router } from 'expo-router';
import Bluetooth from 'lucide-react-native/icons/bluetooth';
import type { ReactElement } from 'react';

import { Screen } from '@/components/Screen';
import { StateView } from '@/components/StateView';
import { useProfile } from '@/features/account/AccountContext';

export function HomeScreen(): ReactElement {
  const { displayName } = useProfile();
  return (
    <Screen title={`Hello, ${displayName}`}>
      <StateView
        icon={Bluetooth}
        title="Pair a device or start free training"
        action={{ label: 'Pair a device', onPress: () => router.navigate('/devices') }}
      />
    </Screen>
  );
}
