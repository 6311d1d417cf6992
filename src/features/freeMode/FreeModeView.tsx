import Play from 'lucide-react-native/icons/play';
import { useRef, useState, type ReactElement } from 'react';
import { View, type ScrollView } from 'react-native';

import type { Equipment } from '@/api/types';
import { Button } from '@/components/Button';
import { Screen } from '@/components/Screen';
import { SectionHeading } from '@/components/SectionHeading';
import { SegmentedControl, type Option } from '@/components/SegmentedControl';
import { Stepper } from '@/components/Stepper';
import { Text } from '@/components/Text';
import { useProfile } from '@/features/account/AccountContext';
import { DeviceConnectionCard } from '@/features/devices/DeviceConnectionCard';
import { useDeviceConnection } from '@/features/devices/useDeviceConnection';
import { formatTarget } from '@/features/live/formatTarget';
import { useStartWorkout } from '@/features/live/useStartWorkout';
import { requiresConnection, type WorkoutTarget } from '@/features/recording/workoutSetup';

import { EquipmentPicker } from './EquipmentPicker';
import { createFreeSetup, getTargetScale } from './freeWorkout';
import { useLatestEquipment } from './useLatestEquipment';

type TargetKind = WorkoutTarget['kind'] | 'none';

const STRENGTH_TARGETS: Option<TargetKind>[] = [
  { value: 'none', label: 'None' },
  { value: 'time', label: 'Time' },
];
const MACHINE_TARGETS: Option<TargetKind>[] = [
  ...STRENGTH_TARGETS,
  { value: 'distance', label: 'Distance' },
  { value: 'kcal', label: 'Calories' },
];

/** Train's "Free mode" section. */
export function FreeModeView({ header }: { header: ReactElement }): ReactElement {
  const { distanceUnit } = useProfile();
  const startWorkout = useStartWorkout();
  const latestEquipment = useLatestEquipment();
  const scrollRef = useRef<ScrollView>(null);
  const [chosenEquipment, setChosenEquipment] = useState<Equipment | null>(null);
  const [chosenKind, setChosenKind] = useState<TargetKind>('none');
  const [chosenStepCount, setChosenStepCount] = useState<number | null>(null);

  const equipment = chosenEquipment ?? latestEquipment;
  const isMachine = requiresConnection(equipment);
  const connection = useDeviceConnection(equipment);

  const targetOptions = isMachine ? MACHINE_TARGETS : STRENGTH_TARGETS;
  const kind = targetOptions.some(({ value }) => value === chosenKind) ? chosenKind : 'none';
  const scale = getTargetScale(kind === 'none' ? 'time' : kind, equipment, distanceUnit);
  const stepCount = chosenStepCount ?? scale.defaultStepCount;
  const target = kind === 'none' ? undefined : { kind, value: stepCount * scale.step };

  return (
    <Screen
      title="Train"
      scrollRef={scrollRef}
      footer={
        <Button
          label="Start workout"
          icon={Play}
          isIconFilled
          size="large"
          onPress={() => startWorkout(createFreeSetup(equipment, target))}
        />
      }
    >
      {header}
      <EquipmentPicker value={equipment} onChange={setChosenEquipment} />
      {(isMachine || connection.device) && <DeviceConnectionCard connection={connection} />}
      {!isMachine && connection.state !== 'connected' && (
        <Text variant="caption">No connection needed: you can enter your reps by hand.</Text>
      )}
      <SectionHeading title="Target" />
      <SegmentedControl
        label="Target"
        options={targetOptions}
        value={kind}
        onChange={(newKind) => {
          setChosenKind(newKind);
          setChosenStepCount(null);
        }}
      />
      {target && (
        // On a small screen, the stepper mounts below the viewport.
        <View onLayout={() => scrollRef.current?.scrollToEnd({ animated: false })}>
          <Stepper
            label="Target"
            value={formatTarget(target, distanceUnit)}
            canDecrease={stepCount > 1}
            canIncrease={stepCount < scale.maxStepCount}
            onDecrease={() => setChosenStepCount(stepCount - 1)}
            onIncrease={() => setChosenStepCount(stepCount + 1)}
          />
        </View>
      )}
    </Screen>
  );
}
