import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';

import { spacing } from '@/theme/tokens';

import { IconButton } from './IconButton';
import { Column, Row } from './Stack';
import { Text } from './Text';
import { useGoBack } from './useGoBack';

export type ScreenHeaderProps = {
  title?: string;
  /** Small upper-case line above the title. */
  eyebrow?: string;
  subtitle?: string;
  /** Pins a "Back" or "Close" button above the content. */
  backButton?: 'back' | 'close';
  /** Replaces the default of going back, or to Home when there is no previous screen. */
  onBack?: () => void;
  /** Shown beside the back button, or beside the title when there is none. */
  action?: ReactNode;
};

export function NavigationBar({ backButton, onBack, action }: ScreenHeaderProps): ReactElement {
  const goBack = useGoBack();
  return (
    <Row justify="space-between">
      <IconButton
        icon={backButton === 'close' ? X : ChevronLeft}
        label={backButton === 'close' ? 'Close' : 'Back'}
        onPress={onBack ?? goBack}
      />
      {action}
    </Row>
  );
}

export function ScreenTitle({
  title,
  eyebrow,
  subtitle,
  backButton,
  action,
}: ScreenHeaderProps): ReactElement | null {
  if (!title) return null;
  return (
    <Row>
      <Column gap="xxs" flex={1}>
        {eyebrow && <Text variant="label">{eyebrow}</Text>}
        <Text variant="title">{title}</Text>
        {subtitle && (
          <Text tone="textSecondary" style={{ paddingVertical: spacing.xs }}>
            {subtitle}
          </Text>
        )}
      </Column>
      {!backButton && action}
    </Row>
  );
}
