import Pencil from 'lucide-react-native/icons/pencil';
import Shapes from 'lucide-react-native/icons/shapes';
import Unlink from 'lucide-react-native/icons/unlink';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { ChoiceRow } from '@/components/ChoiceRow';
import { EQUIPMENT_ICONS } from '@/components/EquipmentGlyph';
import { Icon } from '@/components/Icon';
import { IconBadge } from '@/components/IconBadge';
import { ListRow } from '@/components/ListRow';
import { Sheet, type SheetProps } from '@/components/Sheet';
import { useAccount } from '@/features/account/AccountContext';
import { DEVICE_KIND_NAMES } from '@/units/equipment';

import type { SavedDevice } from './DeviceRepository';
import { RenameDeviceForm } from './RenameDeviceForm';

const MACHINE_KINDS = ['bike', 'rower', 'ski', 'elliptical'] as const;

type Step = 'menu' | 'rename' | 'kind' | 'forget';

interface DeviceOptionsSheetProps {
  device: SavedDevice;
  onClose: () => void;
}

export function DeviceOptionsSheet({ device, onClose }: DeviceOptionsSheetProps): ReactElement {
  const { devices } = useAccount();
  const [step, setStep] = useState<Step>('menu');
  const [hasFailed, setHasFailed] = useState(false);
  const { id, kind, model, name } = device;

  function closeWhenSaved(change: Promise<void>): void {
    change.then(onClose, () => setHasFailed(true));
  }

  const headers: Record<Step, Omit<SheetProps, 'visible' | 'onClose'>> = {
    menu: {
      title: name,
      message: [DEVICE_KIND_NAMES[kind], model !== name && model].filter(Boolean).join(' · '),
      icon: EQUIPMENT_ICONS[kind],
      iconTone: kind,
    },
    rename: { title: 'Rename device' },
    kind: { title: 'What is this machine?', message: 'This sets which workouts use it.' },
    forget: {
      title: `Forget ${name}?`,
      message: 'Your history stays, and you can pair this device again at any time.',
      icon: Unlink,
      iconTone: 'danger',
    },
  };

  return (
    <Sheet visible onClose={onClose} {...headers[step]}>
      {hasFailed && (
        <Banner variant="error" message="That didn’t save. Free up some space and try again." />
      )}
      {step === 'menu' && (
        <View>
          <ListRow
            title="Rename"
            leading={<Icon icon={Pencil} />}
            onPress={() => setStep('rename')}
          />
          {device.protocol === 'ftms' && (
            <ListRow
              title="Change type"
              leading={<Icon icon={Shapes} />}
              onPress={() => setStep('kind')}
            />
          )}
          <ListRow
            title="Forget device"
            titleTone="danger"
            leading={<Icon icon={Unlink} tone="danger" />}
            onPress={() => setStep('forget')}
          />
        </View>
      )}
      {step === 'rename' && (
        <RenameDeviceForm
          currentName={name}
          onSubmit={(newName) => closeWhenSaved(devices.editDevice(id, { name: newName }))}
        />
      )}
      {step === 'kind' && (
        <View role="radiogroup">
          {MACHINE_KINDS.map((machineKind) => (
            <ChoiceRow
              key={machineKind}
              title={DEVICE_KIND_NAMES[machineKind]}
              leading={<IconBadge icon={EQUIPMENT_ICONS[machineKind]} tone={machineKind} />}
              isSelected={machineKind === kind}
              onPress={() => closeWhenSaved(devices.editDevice(id, { kind: machineKind }))}
            />
          ))}
        </View>
      )}
      {step === 'forget' && (
        <Button
          label="Forget"
          variant="destructive"
          onPress={() => closeWhenSaved(devices.forgetDevice(device))}
        />
      )}
      <Button label={step === 'menu' ? 'Done' : 'Cancel'} variant="secondary" onPress={onClose} />
    </Sheet>
  );
}
