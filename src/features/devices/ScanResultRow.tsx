import Ban from 'lucide-react-native/icons/ban';
import Bluetooth from 'lucide-react-native/icons/bluetooth';
import Check from 'lucide-react-native/icons/check';
import CirclePlus from 'lucide-react-native/icons/circle-plus';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import type { AdvertisedKind } from '@/bluetooth/classifyDevice';
import { EQUIPMENT_ICONS } from '@/components/EquipmentGlyph';
import { Icon } from '@/components/Icon';
import { IconBadge } from '@/components/IconBadge';
import { ListRow } from '@/components/ListRow';
import { Text } from '@/components/Text';
import type { Advertisement } from '@/services/bluetoothCentral';
import { useTheme } from '@/theme/ThemeProvider';

import { cleanDeviceText, MAX_DEVICE_NAME_LENGTH } from './deviceText';
import type { PairingAttempt } from './usePairing';

const STRONG_SIGNAL_DBM = -65;
const FAIR_SIGNAL_DBM = -80;

const FAILURE_MESSAGES = {
  timeout: 'Couldn’t connect. Wake it, close other fitness apps and tap to try again.',
  unsupported: 'This device doesn’t work with Homestretch.',
  storageFailure: 'That didn’t save. Free up some space and tap to try again.',
};

function describeSignal(rssiDbm: number | null): string {
  if (rssiDbm === null) return 'In range';
  if (rssiDbm >= STRONG_SIGNAL_DBM) return 'Strong signal';
  return rssiDbm >= FAIR_SIGNAL_DBM ? 'Good signal' : 'Weak signal';
}

function KindBadge({ kind }: { kind: AdvertisedKind }): ReactElement {
  if (kind === 'unsupported') return <IconBadge icon={Ban} tone="textSecondary" />;
  if (kind === 'unknown' || kind === 'unknownMachine') return <IconBadge icon={Bluetooth} />;
  return <IconBadge icon={EQUIPMENT_ICONS[kind]} tone={kind} />;
}

interface ScanResultRowProps {
  advertisement: Advertisement;
  kind: AdvertisedKind;
  /** The member's name for the device, if it is paired already. */
  pairedName: string | undefined;
  /** The latest attempt, which can be for another row. */
  attempt: PairingAttempt | null;
  onPair: () => void;
}

export function ScanResultRow({
  advertisement,
  kind,
  pairedName,
  attempt,
  onPair,
}: ScanResultRowProps): ReactElement {
  const { colors } = useTheme();
  const title =
    pairedName ?? cleanDeviceText(advertisement.name, MAX_DEVICE_NAME_LENGTH) ?? 'Unnamed device';
  const row = { title, leading: <KindBadge kind={kind} /> };
  const status = attempt?.bleId === advertisement.bleId ? attempt.status : null;

  if (kind === 'unsupported') {
    return <ListRow {...row} subtitle="Treadmills and climbers aren’t supported." />;
  }
  if (pairedName) {
    return <ListRow {...row} subtitle="Paired" trailing={<Icon icon={Check} tone="success" />} />;
  }
  if (status === 'pairing') {
    const spinner = <ActivityIndicator aria-hidden color={colors.accent} />;
    return <ListRow {...row} subtitle="Pairing…" trailing={spinner} />;
  }
  const failure = status && (
    <Text role="alert" variant="caption" tone="danger">
      {FAILURE_MESSAGES[status]}
    </Text>
  );
  return (
    <ListRow
      {...row}
      subtitle={failure ?? describeSignal(advertisement.rssiDbm)}
      trailing={<Icon icon={CirclePlus} tone="accent" size="iconLarge" />}
      accessibilityLabel={status ? `Pair ${title}. ${FAILURE_MESSAGES[status]}` : `Pair ${title}`}
      disabled={attempt?.status === 'pairing'}
      onPress={onPair}
    />
  );
}
