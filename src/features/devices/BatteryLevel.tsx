import BatteryFull from 'lucide-react-native/icons/battery-full';
import BatteryLow from 'lucide-react-native/icons/battery-low';
import BatteryMedium from 'lucide-react-native/icons/battery-medium';
import type { ReactElement } from 'react';

import { Icon } from '@/components/Icon';
import { Row } from '@/components/Stack';
import { Text } from '@/components/Text';

const LOW_BATTERY_PCT = 20;
const FULL_BATTERY_PCT = 80;

export function BatteryLevel({ batteryPct }: { batteryPct: number | null }): ReactElement | null {
  if (batteryPct === null) return null;
  const isLow = batteryPct <= LOW_BATTERY_PCT;
  const chargedIcon = batteryPct >= FULL_BATTERY_PCT ? BatteryFull : BatteryMedium;
  const tone = isLow ? 'warning' : 'textSecondary';
  return (
    <Row gap="xs" accessible role="img" aria-label={`Battery ${batteryPct}%`}>
      <Icon icon={isLow ? BatteryLow : chargedIcon} tone={tone} />
      <Text variant="caption" tone={tone}>{`${batteryPct}%`}</Text>
    </Row>
  );
}
