import { reloadAppAsync } from 'expo';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import type { DevServices } from '../createDevServices';
import { PanelButton, PanelSection } from './controls';

const MINUTE_MS = 60_000;

export function PhoneSection({ services }: { services: DevServices }): ReactElement {
  const { clock, network, storage } = services;
  const isOnline = useStore(network.store, (state) => state.isOnline);

  async function erasePhone(): Promise<void> {
    await storage.multiRemove([...(await storage.getAllKeys())]);
    await reloadAppAsync();
  }

  return (
    <PanelSection title="Phone">
      <PanelButton
        label={isOnline ? 'Switch network off' : 'Switch network on'}
        isSelected={!isOnline}
        onPress={() => network.setOnline(!isOnline)}
      />
      <PanelButton label="Skip 1 minute" onPress={() => clock.fastForward(MINUTE_MS)} />
      <PanelButton label="Skip 10 minutes" onPress={() => clock.fastForward(10 * MINUTE_MS)} />
      <PanelButton label="Jump 1 day" onPress={() => clock.jump(24 * 60 * MINUTE_MS)} />
      <PanelButton label="Kill and relaunch" onPress={() => reloadAppAsync()} />
      <PanelButton label="Erase phone" onPress={erasePhone} />
    </PanelSection>
  );
}
