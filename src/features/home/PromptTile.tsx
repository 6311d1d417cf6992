import type { ComponentProps, ReactElement } from 'react';

import { Card } from '@/components/Card';
import { IconBadge } from '@/components/IconBadge';
import { Column } from '@/components/Stack';
import { Text } from '@/components/Text';

type PromptTileProps = Pick<ComponentProps<typeof IconBadge>, 'icon' | 'tone'> & {
  title: string;
  caption: string;
  onPress: () => void;
};

/** Replaces a `HomeTile` that has no data yet. */
export function PromptTile({ icon, tone, title, caption, onPress }: PromptTileProps): ReactElement {
  return (
    <Card onPress={onPress} style={{ flex: 1, justifyContent: 'space-between' }}>
      <IconBadge icon={icon} tone={tone} />
      <Column gap="xxs">
        <Text variant="bodyStrong">{title}</Text>
        <Text variant="caption">{caption}</Text>
      </Column>
    </Card>
  );
}
