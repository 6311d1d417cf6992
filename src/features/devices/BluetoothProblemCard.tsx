import BluetoothOff from 'lucide-react-native/icons/bluetooth-off';
import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { IconBadge } from '@/components/IconBadge';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';

import type { BluetoothProblem } from './useBluetoothProblem';

export function BluetoothProblemCard({ title, message, action }: BluetoothProblem): ReactElement {
  return (
    <Card tint="warning">
      <Row>
        <IconBadge icon={BluetoothOff} tone="warning" />
        <Column gap="xxs" flex={1} role="alert">
          <Text variant="bodyStrong">{title}</Text>
          <Text variant="caption">{message}</Text>
        </Column>
      </Row>
      {action && <Button variant="secondary" size="small" {...action} />}
    </Card>
  );
}
