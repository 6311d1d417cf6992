import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import type { WatchStatus } from '@/services/watchGateway';

import type { DevServices } from '../createDevServices';
import { PanelButton, PanelSection } from './controls';
import { WatchFace } from './WatchFace';

const STATUSES: Record<string, WatchStatus> = {
  'No watch': 'notPaired',
  'Watch without app': 'appNotInstalled',
  'Watch with app': 'connected',
  'Android phone': 'unsupported',
};
const HEART_RATES_BPM = [110, 142, 171, null];

export function WatchSection({ services: { watch } }: { services: DevServices }): ReactElement {
  const { status, isInRange, isAppOpen, heartRateBpm, reply } = useStore(watch.store);

  return (
    <PanelSection title="Watch">
      {Object.entries(STATUSES).map(([label, value]) => (
        <PanelButton
          key={label}
          label={label}
          isSelected={value === status}
          onPress={() => watch.setStatus(value)}
        />
      ))}
      {status === 'connected' && (
        <>
          <PanelButton
            label={isAppOpen ? 'Close watch app' : 'Open watch app'}
            onPress={() => (isAppOpen ? watch.closeApp() : watch.openApp())}
          />
          <PanelButton
            label="Out of range"
            isSelected={!isInRange}
            onPress={() => watch.store.setState({ isInRange: !isInRange })}
          />
          {HEART_RATES_BPM.map((value) => (
            <PanelButton
              key={value}
              label={value ? `${value} bpm` : 'Off the wrist'}
              isSelected={value === heartRateBpm}
              onPress={() => watch.store.setState({ heartRateBpm: value })}
            />
          ))}
        </>
      )}
      {isAppOpen && <WatchFace reply={reply} onCommand={(command) => watch.sendCommand(command)} />}
    </PanelSection>
  );
}
