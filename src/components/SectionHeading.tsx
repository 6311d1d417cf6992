import type { ReactElement } from 'react';

import { spacing } from '@/theme/tokens';

import { Row } from './Stack';
import { Text } from './Text';

export function SectionHeading({
  title,
  detail,
}: {
  title: string;
  detail?: string;
}): ReactElement {
  return (
    <Row justify="space-between" style={{ paddingTop: spacing.sm }}>
      <Text role="heading" variant="label">
        {title}
      </Text>
      {detail && <Text variant="caption">{detail}</Text>}
    </Row>
  );
}
