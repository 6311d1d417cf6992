import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { formatClock } from '@/units/quantities';

import { FAKE_CAST_DEVICES } from '../../test/FakeCastGateway';
import type { DevServices } from '../createDevServices';
import { PanelButton, PanelSection, PanelText } from './controls';

export function CastSection({ services: { cast } }: { services: DevServices }): ReactElement {
  const { connectedDevice, devices, hasCustomReceiver, sessionOutcome, video } = useStore(
    cast.store,
  );
  const isRefusing = sessionOutcome === 'startFailed';

  return (
    <PanelSection title="Cast">
      <PanelButton
        label="No TV on the network"
        isSelected={devices.length === 0}
        onPress={() => cast.store.setState({ devices: devices.length ? [] : FAKE_CAST_DEVICES })}
      />
      <PanelButton
        label="TV refuses to connect"
        isSelected={isRefusing}
        onPress={() =>
          cast.store.setState({ sessionOutcome: isRefusing ? 'connected' : 'startFailed' })
        }
      />
      <PanelButton
        label="No receiver app id"
        isSelected={!hasCustomReceiver}
        onPress={() => cast.store.setState({ hasCustomReceiver: !hasCustomReceiver })}
      />
      <PanelButton
        label="Lose the TV"
        onPress={() => cast.emitEvent({ type: 'ended', hasError: true })}
      />
      <PanelText>
        {connectedDevice ? `Casting to ${connectedDevice.name}` : 'Not casting'}
        {video &&
          `: video ${video.isPlaying ? 'playing from' : 'paused at'} ${formatClock(video.positionSec)}`}
      </PanelText>
    </PanelSection>
  );
}
