import type { ReactElement, ReactNode } from 'react';

import type { DeviceKind } from '@/api/types';
import { EQUIPMENT_ICONS } from '@/components/EquipmentGlyph';
import { IconBadge } from '@/components/IconBadge';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';

interface DeviceSummaryProps {
  kind: DeviceKind;
  title: string;
  /** A string is shown as a caption. */
  status: ReactNode;
  trailing?: ReactNode;
}

/** The first row of a card about one device. */
export function DeviceSummary({ kind, title, status, trailing }: DeviceSummaryProps): ReactElement {
  return (
    <Row>
      <IconBadge icon={EQUIPMENT_ICONS[kind]} tone={kind} />
      <Column gap="xxs" flex={1} aria-live="polite">
        <Text variant="bodyStrong" numberOfLines={2}>
          {title}
        </Text>
        {typeof status === 'string' ? <Text variant="caption">{status}</Text> : status}
      </Column>
      {trailing}
    </Row>
  );
}
