import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import SearchX from 'lucide-react-native/icons/search-x';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect, useState, type ReactElement } from 'react';
import { useStore } from 'zustand';

import type { BluetoothDeviceKind } from '@/bluetooth/classifyDevice';
import { Button } from '@/components/Button';
import { RowGroup } from '@/components/RowGroup';
import { SectionHeading } from '@/components/SectionHeading';
import { Column } from '@/components/Stack';
import { StateView } from '@/components/StateView';
import { useAccount } from '@/features/account/AccountContext';
import { useServices } from '@/services/ServicesContext';

import { groupAdvertisements } from './scanGroups';
import { ScanResultRow } from './ScanResultRow';
import { SearchingCard } from './SearchingCard';
import { useIsScreenVisible } from './useIsScreenVisible';
import { usePairing } from './usePairing';
import { WAKE_UP_HINTS } from './wakeUpHints';

/** Scans while it is visible. Bluetooth must be on. Devices of `kind` are listed first. */
export function ScanResults({ kind }: { kind?: BluetoothDeviceKind }): ReactElement {
  const { bluetooth } = useServices();
  const { scanner, store } = useAccount().devices;
  const { devices } = useStore(store);
  const { state, advertisements } = useStore(scanner.store);
  const { attempt, pairDevice } = usePairing();
  const [isUnfiltered, setIsUnfiltered] = useState(false);
  const isVisible = useIsScreenVisible();

  useEffect(() => {
    if (!isVisible) return;
    scanner.startScan({ isUnfiltered });
    return () => scanner.resetScan();
  }, [isUnfiltered, isVisible, scanner]);

  const groups = groupAdvertisements(advertisements, kind);
  const hint = kind ? WAKE_UP_HINTS[kind] : 'Pedal, pull or step on your equipment to wake it.';
  const isPairing = attempt?.status === 'pairing';
  const searchAgain = { label: 'Search again', onPress: () => scanner.startScan({ isUnfiltered }) };
  const showAllButton = !isUnfiltered && (
    <Button
      variant="text"
      label="Not listed? Show all nearby devices"
      size="small"
      disabled={isPairing}
      onPress={() => setIsUnfiltered(true)}
    />
  );

  if (state === 'locationOff') {
    return (
      <StateView
        icon={MapPinOff}
        tone="warning"
        title="Location is off"
        message="This phone only finds Bluetooth devices while Location is on. We never use your location."
        action={{ label: 'Open Settings', onPress: () => void bluetooth.openSettings('location') }}
      >
        <Button variant="secondary" {...searchAgain} />
      </StateView>
    );
  }
  if (state === 'failed') {
    return (
      <StateView
        icon={TriangleAlert}
        tone="warning"
        title="We couldn’t search"
        message="Turn Bluetooth off and on, then try again."
        action={searchAgain}
      />
    );
  }
  if (state === 'finished' && groups.length === 0) {
    return (
      <StateView
        icon={SearchX}
        title="No devices found"
        message={`${hint} Check that no other app or phone is connected to it.`}
        action={searchAgain}
      >
        {showAllButton}
      </StateView>
    );
  }

  return (
    <>
      <SearchingCard
        isSearching={state !== 'finished'}
        hint={hint}
        canSearchAgain={state === 'finished' && !isPairing}
        onSearchAgain={searchAgain.onPress}
      />
      {groups.map((group) => (
        <Column key={group.kind} gap="sm" role="group" aria-label={group.title}>
          <SectionHeading title={group.title} />
          <RowGroup>
            {group.advertisements.map((advertisement) => (
              <ScanResultRow
                key={advertisement.bleId}
                advertisement={advertisement}
                kind={group.kind}
                pairedName={devices.find(({ bleId }) => bleId === advertisement.bleId)?.name}
                attempt={attempt}
                onPair={() => void pairDevice(advertisement)}
              />
            ))}
          </RowGroup>
        </Column>
      ))}
      {showAllButton}
    </>
  );
}
