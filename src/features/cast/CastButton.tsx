import Cast from 'lucide-react-native/icons/cast';
import ScreenShareOff from 'lucide-react-native/icons/screen-share-off';
import Tv from 'lucide-react-native/icons/tv-minimal';
import type { ReactElement } from 'react';

import type { IconComponent } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { useServices } from '@/services/ServicesContext';
import type { ColorName } from '@/theme/colors';

import type { CastStatus } from './CastController';
import { useCastConnection } from './useCastConnection';

const APPEARANCES: Record<CastStatus, { icon: IconComponent; tone: ColorName; text: string }> = {
  connecting: { icon: Cast, tone: 'accent', text: 'connecting to' },
  connected: { icon: Tv, tone: 'accent', text: 'connected to' },
  reconnecting: { icon: Cast, tone: 'warning', text: 'reconnecting to' },
  failed: { icon: ScreenShareOff, tone: 'warning', text: 'couldn’t connect to' },
  lost: { icon: ScreenShareOff, tone: 'warning', text: 'lost' },
};

export function CastButton({ onPress }: { onPress: () => void }): ReactElement {
  const { DiscoveryView } = useServices().cast;
  const connection = useCastConnection();
  const appearance = connection && APPEARANCES[connection.status];
  return (
    <>
      <DiscoveryView />
      <IconButton
        icon={appearance?.icon ?? Cast}
        tone={appearance?.tone}
        label={appearance ? `Cast, ${appearance.text} ${connection.device.name}` : 'Cast'}
        onPress={onPress}
      />
    </>
  );
}
