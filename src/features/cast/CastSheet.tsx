import Cast from 'lucide-react-native/icons/cast';
import ScreenShareOff from 'lucide-react-native/icons/screen-share-off';
import Tv from 'lucide-react-native/icons/tv-minimal';
import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { Sheet, type SheetProps } from '@/components/Sheet';
import { useAccount } from '@/features/account/AccountContext';
import { useLiveWorkout } from '@/features/recording/useLiveWorkout';
import { useServices } from '@/services/ServicesContext';

import type { CastConnection } from './CastController';
import { CastDeviceList } from './CastDeviceList';
import { useCastConnection } from './useCastConnection';
import { useCastDiscovery } from './useCastDiscovery';

type SheetHeader = Pick<SheetProps, 'icon' | 'iconTone' | 'title' | 'message'>;

const VIDEO_ONLY_TEXT = 'The TV plays the class video. Your numbers stay on your phone.';

const NOT_FOUND_HEADER: SheetHeader = {
  icon: Tv,
  iconTone: 'textSecondary',
  title: 'No TV found',
  message:
    'Check that your TV is on the same Wi-Fi, and that Homestretch has local network access in your phone’s settings.',
};

function getHeader(connection: CastConnection | null, hasCustomReceiver: boolean): SheetHeader {
  const name = connection?.device.name;
  const problem = { icon: ScreenShareOff, iconTone: 'warning' } as const;
  switch (connection?.status) {
    case undefined:
    case 'connecting':
      return {
        icon: Cast,
        title: 'Cast to a TV',
        message: hasCustomReceiver ? 'Follow your workout on the big screen.' : VIDEO_ONLY_TEXT,
      };
    case 'connected':
      return {
        icon: Tv,
        iconTone: 'success',
        title: `Casting to ${name}`,
        message: hasCustomReceiver
          ? 'Your workout is on the TV. Keep your phone nearby: it does the recording.'
          : VIDEO_ONLY_TEXT,
      };
    case 'reconnecting':
      return { ...problem, title: `Reconnecting to ${name}`, message: 'Your workout carries on.' };
    case 'failed':
      return {
        ...problem,
        title: `We couldn’t connect to ${name}`,
        message: 'Check that the TV is on, then try again.',
      };
    case 'lost':
      return {
        ...problem,
        title: `We lost ${name}`,
        message: 'Your workout carries on. Pick a TV to cast to.',
      };
  }
}

export function CastSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { hasCustomReceiver } = useServices().cast;
  const hasVideo = useLiveWorkout(({ setup }) => Boolean(setup.workoutClass?.videoUrl));
  if (hasCustomReceiver || hasVideo) return <ConnectionSheet onClose={onClose} />;
  return (
    <Sheet
      visible
      icon={Tv}
      iconTone="textSecondary"
      title="This workout can’t be cast"
      message="This version of Homestretch casts class videos only, and this workout has no video."
      onClose={onClose}
    >
      <Button label="Back to workout" variant="secondary" onPress={onClose} />
    </Sheet>
  );
}

function ConnectionSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { hasCustomReceiver } = useServices().cast;
  const { cast } = useAccount();
  const connection = useCastConnection();
  const { devices, hasTimedOut, restartSearch } = useCastDiscovery();
  const status = connection?.status;

  function closeSheet(): void {
    if (status === 'failed' || status === 'lost') cast.disconnect();
    onClose();
  }

  function stopCasting(): void {
    cast.disconnect();
    onClose();
  }

  const header = getHeader(connection, hasCustomReceiver);
  if (status === 'connected' || status === 'reconnecting') {
    return (
      <Sheet visible {...header} onClose={closeSheet}>
        <Button label="Back to workout" onPress={closeSheet} />
        <Button label="Stop casting" variant="secondary" onPress={stopCasting} />
      </Sheet>
    );
  }
  if (hasTimedOut && devices.length === 0 && status !== 'connecting') {
    return (
      <Sheet visible {...NOT_FOUND_HEADER} onClose={closeSheet}>
        <Button label="Search again" onPress={restartSearch} />
        <Button label="Back to workout" variant="secondary" onPress={closeSheet} />
      </Sheet>
    );
  }
  const connectingDevice = connection?.status === 'connecting' ? connection.device : null;
  return (
    <Sheet visible {...header} onClose={closeSheet}>
      <CastDeviceList
        devices={devices}
        connectingDevice={connectingDevice}
        onSelect={(device) => cast.connect(device)}
      />
      {connectingDevice ? (
        <Button label="Cancel" variant="secondary" onPress={() => cast.disconnect()} />
      ) : (
        <Button label="Back to workout" variant="secondary" onPress={closeSheet} />
      )}
    </Sheet>
  );
}
