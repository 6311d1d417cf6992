import Tv from 'lucide-react-native/icons/tv-minimal';
import { Fragment, type ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { IconBadge } from '@/components/IconBadge';
import { ListRow } from '@/components/ListRow';
import { Separator } from '@/components/RowGroup';
import { Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import type { CastDevice } from '@/services/castGateway';
import { useTheme } from '@/theme/ThemeProvider';

interface CastDeviceListProps {
  devices: CastDevice[];
  /** Shown alone while it is set. */
  connectingDevice: CastDevice | null;
  onSelect: (device: CastDevice) => void;
}

export function CastDeviceList(props: CastDeviceListProps): ReactElement {
  const { devices, connectingDevice, onSelect } = props;
  const { colors, sizes } = useTheme();
  const badge = <IconBadge icon={Tv} />;
  const spinner = <ActivityIndicator aria-hidden color={colors.accent} />;

  if (connectingDevice) {
    return (
      <ListRow
        title={connectingDevice.name}
        subtitle="Connecting…"
        leading={badge}
        trailing={spinner}
      />
    );
  }
  if (devices.length === 0) {
    return (
      <Row justify="center" aria-live="polite" style={{ minHeight: sizes.row }}>
        {spinner}
        <Text>Looking for TVs…</Text>
      </Row>
    );
  }
  return (
    <View>
      {devices.map((device, index) => (
        <Fragment key={device.id}>
          {index > 0 && <Separator />}
          <ListRow
            title={device.name}
            accessibilityLabel={`Cast to ${device.name}`}
            leading={badge}
            onPress={() => onSelect(device)}
          />
        </Fragment>
      ))}
    </View>
  );
}
