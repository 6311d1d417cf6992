import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import BluetoothOff from 'lucide-react-native/icons/bluetooth-off';
import { type ReactElement, useState } from 'react';
import { useStore } from 'zustand';

import type { BodyRecord } from '@/api/types';
import type { ScaleReading } from '@/bluetooth/scale/scaleReading';
import { Button } from '@/components/Button';
import { EQUIPMENT_ICONS } from '@/components/EquipmentGlyph';
import { Screen } from '@/components/Screen';
import { StateView } from '@/components/StateView';
import { useAccount, useProfile } from '@/features/account/AccountContext';
import { useBluetoothProblem } from '@/features/devices/useBluetoothProblem';
import { useServices } from '@/services/ServicesContext';

import { buildBodyRecord } from './bodyRecords';
import { ScaleReader } from './ScaleReader';
import { WeighInResult } from './WeighInResult';

function EnterWeightButton(): ReactElement {
  return (
    <Button
      label="Enter weight instead"
      variant="secondary"
      onPress={() => router.replace('/enter-weight')}
    />
  );
}

function WeighInSteps({ onReading }: { onReading: (reading: ScaleReading) => void }): ReactElement {
  const { devices } = useAccount();
  const scaleId = useStore(devices.store, () => devices.findPairedDevice('scale')?.id);
  const problem = useBluetoothProblem();

  if (!scaleId) {
    const openScan = (): void =>
      router.push({ pathname: '/add-device', params: { kind: 'scale' } });
    return (
      <StateView
        icon={EQUIPMENT_ICONS.scale}
        title="No scale paired"
        message="Pair your scale once, and it fills in your weight, body fat and muscle."
        action={{ label: 'Pair a scale', onPress: openScan }}
      >
        <EnterWeightButton />
      </StateView>
    );
  }
  if (problem) {
    return (
      <StateView icon={BluetoothOff} tone="warning" {...problem}>
        <EnterWeightButton />
      </StateView>
    );
  }
  return (
    <ScaleReader scaleId={scaleId} timeoutAction={<EnterWeightButton />} onReading={onReading} />
  );
}

export function WeighInScreen(): ReactElement {
  const { clock, generateId } = useServices();
  const { bodyRecords } = useAccount();
  const { heightCm } = useProfile();
  const [previousRecord] = useState(() => bodyRecords.store.getState().items[0]);
  const saving = useMutation({ mutationFn: (record: BodyRecord) => bodyRecords.add(record) });
  const record = saving.variables;

  function saveReading(reading: ScaleReading): void {
    const measuredAtMs = clock.getTimeMs();
    saving.mutate(
      buildBodyRecord({ ...reading, id: generateId(), source: 'scale', heightCm, measuredAtMs }),
    );
  }

  if (record) {
    return (
      <WeighInResult
        record={record}
        previousRecord={previousRecord}
        saveStatus={saving.status}
        onRetrySave={() => saving.mutate(record)}
      />
    );
  }
  return (
    <Screen title="Weigh in" backButton="close">
      <WeighInSteps onReading={saveReading} />
    </Screen>
  );
}
