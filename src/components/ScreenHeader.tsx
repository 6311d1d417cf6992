import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { createStyleHook } from '@/theme/createStyleHook';
import { spacing } from '@/theme/tokens';

import { IconButton } from './IconButton';
import { Column, Row } from './Stack';
import { Text } from './Text';
import { useGoBack } from './useGoBack';

const MAX_TITLE_LINE_COUNT = 3;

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

/** Repeats the large title, which screen readers still reach in the content. */
function CollapsedTitle({ title }: { title: string }): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.collapsedTitle}>
      <Text variant="bodyStrong" align="center" numberOfLines={1}>
        {title}
      </Text>
    </View>
  );
}

/** The top edge of scrolled content. It shows `title` on a screen that has no `NavigationBar`. */
export function CollapsedTitleBar({ title }: { title?: string }): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.collapsedBar, title !== undefined && styles.titledBar]}>
      {title && <CollapsedTitle title={title} />}
    </View>
  );
}

export function NavigationBar({
  title,
  backButton,
  onBack,
  action,
}: ScreenHeaderProps): ReactElement {
  const styles = useStyles();
  const goBack = useGoBack();
  return (
    <Row justify="space-between" style={styles.navigationBar}>
      {title && <CollapsedTitle title={title} />}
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
        <Text variant="title" numberOfLines={MAX_TITLE_LINE_COUNT}>
          {title}
        </Text>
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

const useStyles = createStyleHook(({ colors, sizes }) => ({
  navigationBar: { paddingVertical: spacing.sm },
  collapsedBar: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    borderBottomWidth: sizes.border,
    borderBottomColor: colors.separator,
    backgroundColor: colors.background,
  },
  titledBar: { height: sizes.touchTarget },
  collapsedTitle: {
    ...StyleSheet.absoluteFill,
    justifyContent: 'center',
    // Clears a button on either side.
    paddingHorizontal: 2 * sizes.touchTarget,
    pointerEvents: 'none',
  },
}));
