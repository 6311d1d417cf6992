import { useState, type ReactElement } from 'react';

import type { BluetoothDeviceKind } from '@/bluetooth/classifyDevice';
import type { BluetoothState } from '@/services/bluetoothCentral';
import { DEVICE_KIND_NAMES } from '@/units/equipment';

import type { DevServices } from '../createDevServices';
import { PanelButton, PanelSection } from './controls';
import { SimulatedMachine } from '../simulators/SimulatedMachine';
import type { SimulatedPeripheral } from '../simulators/SimulatedPeripheral';
import type { SimulatedLoad } from '../simulators/SimulatedScale';

const RADIO_STATES: [string, BluetoothState][] = [
  ['On', 'on'],
  ['Off', 'off'],
  ['Denied', 'permissionDenied'],
  ['Not yet asked', 'permissionNotRequested'],
];

const SCALE_LOADS: [string, Partial<SimulatedLoad>][] = [
  ['80 kg, 22% fat', { weightKg: 80, bodyFatPct: 22 }],
  ['72 kg, 19% fat', { weightKg: 72, bodyFatPct: 19 }],
  ['80 kg in socks', { weightKg: 80, hasFootContact: false }],
  ['A 6 kg bag', { weightKg: 6, hasFootContact: false }],
];

interface ToggleProps {
  /** The label while the toggle is off, then while it is on. */
  labels: [string, string];
  getValue: () => boolean;
  onChange: (isOn: boolean) => void;
}

function PanelToggle({ labels, getValue, onChange }: ToggleProps): ReactElement {
  const [isOn, setIsOn] = useState(getValue);
  function toggleValue(): void {
    setIsOn(!isOn);
    onChange(!isOn);
  }
  return <PanelButton label={labels[isOn ? 1 : 0]} isSelected={isOn} onPress={toggleValue} />;
}

function FaultControls({ device }: { device: SimulatedPeripheral }): ReactElement {
  return (
    <>
      <PanelToggle
        labels={['Drop link', 'Restore link']}
        getValue={() => !device.isInRange}
        onChange={(isDropped) => (isDropped ? device.dropLink() : device.restoreLink())}
      />
      <PanelToggle
        labels={['Go silent', 'Send data again']}
        getValue={() => device.isSilent}
        onChange={(isSilent) => Object.assign(device, { isSilent })}
      />
      {device instanceof SimulatedMachine && (
        <PanelToggle
          labels={['Stop moving', 'Start moving']}
          getValue={() => !device.isMoving}
          onChange={(isStopped) => Object.assign(device, { isMoving: !isStopped })}
        />
      )}
    </>
  );
}

export function BluetoothSection({ services }: { services: DevServices }): ReactElement {
  const { bluetooth } = services;
  const { equipment } = bluetooth;
  const kinds = Object.keys(equipment) as BluetoothDeviceKind[];
  const [radioState, setRadioState] = useState(() => bluetooth.getState());
  const [selectedKind, setSelectedKind] = useState(
    () => kinds.find((kind) => equipment[kind].isConnected) ?? 'bike',
  );

  function changeRadioState(state: BluetoothState): void {
    setRadioState(state);
    bluetooth.setState(state);
  }

  return (
    <>
      <PanelSection title="Bluetooth">
        {RADIO_STATES.map(([label, state]) => (
          <PanelButton
            key={state}
            label={label}
            isSelected={state === radioState}
            onPress={() => changeRadioState(state)}
          />
        ))}
      </PanelSection>
      <PanelSection title="Equipment">
        {kinds.map((kind) => (
          <PanelButton
            key={kind}
            label={DEVICE_KIND_NAMES[kind]}
            isSelected={kind === selectedKind}
            onPress={() => setSelectedKind(kind)}
          />
        ))}
      </PanelSection>
      <PanelSection key={selectedKind} title={DEVICE_KIND_NAMES[selectedKind]}>
        <FaultControls device={equipment[selectedKind]} />
        {selectedKind === 'dumbbell' && (
          <PanelButton label="Lift 10 reps" onPress={() => equipment.dumbbell.liftReps(10)} />
        )}
        {selectedKind === 'scale' &&
          SCALE_LOADS.map(([label, load]) => (
            <PanelButton
              key={label}
              label={`Step on: ${label}`}
              onPress={() => equipment.scale.stepOn(load)}
            />
          ))}
      </PanelSection>
    </>
  );
}
