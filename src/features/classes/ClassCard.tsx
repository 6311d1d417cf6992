import { router } from 'expo-router';
import type { ReactElement } from 'react';

import type { ClassItem } from '@/api/types';
import { Card } from '@/components/Card';
import { SegmentProfile } from '@/components/charts/SegmentProfile';
import { EQUIPMENT_ICONS } from '@/components/EquipmentGlyph';
import { Icon } from '@/components/Icon';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';

import { describeClass } from './classLabels';
import { buildSegmentProfile } from './segments';

export function ClassCard({ classItem }: { classItem: ClassItem }): ReactElement {
  const { id, title, equipment } = classItem;
  return (
    <Card tint={equipment} onPress={() => router.push(`/classes/${id}`)}>
      <Row align="flex-start">
        <Column gap="xxs" flex={1}>
          <Text variant="subheading">{title}</Text>
          <Text variant="caption">{describeClass(classItem)}</Text>
        </Column>
        <Column>
          <Icon icon={EQUIPMENT_ICONS[equipment]} tone={equipment} size="iconHero" />
        </Column>
      </Row>
      <SegmentProfile segments={buildSegmentProfile(classItem)} tone={equipment} height={64} />
    </Card>
  );
}
