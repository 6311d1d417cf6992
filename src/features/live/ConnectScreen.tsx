import { Redirect, useIsFocused } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { DeviceDial } from '@/components/DeviceDial';
import { EQUIPMENT_ICONS } from '@/components/EquipmentGlyph';
import { Screen } from '@/components/Screen';
import { Column } from '@/components/Stack';
import { useAccount } from '@/features/account/AccountContext';
import { DeviceConnectionCard } from '@/features/devices/DeviceConnectionCard';
import { useDeviceConnection } from '@/features/devices/useDeviceConnection';
import { DEVICE_KIND_NAMES } from '@/units/equipment';

export function ConnectScreen(): ReactElement {
  const { recording } = useAccount();
  const setup = useStore(recording.store, (state) => state.pendingSetup);
  const connection = useDeviceConnection(setup?.equipment ?? null);
  const isReady = useIsFocused() && connection.state === 'connected';

  useEffect(() => {
    if (setup && isReady) recording.start(setup);
  }, [isReady, recording, setup]);

  if (!setup) return <Redirect href="/" />;
  const equipmentName = DEVICE_KIND_NAMES[setup.equipment].toLowerCase();
  return (
    <Screen
      backButton="back"
      eyebrow={setup.title}
      title={`Connect your ${equipmentName}`}
      subtitle="Your workout starts once it’s connected."
      footer={<DeviceConnectionCard connection={connection} />}
    >
      <Column align="center" justify="center" style={{ flexGrow: 1 }}>
        <DeviceDial icon={EQUIPMENT_ICONS[setup.equipment]} tone={setup.equipment} />
      </Column>
    </Screen>
  );
}
