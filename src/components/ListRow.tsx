import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import type { ColorName } from '@/theme/colors';
import { createStyleHook } from '@/theme/createStyleHook';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type ListRowProps = {
  title: string;
  titleTone?: ColorName;
  /** A string is shown as a caption. */
  subtitle?: ReactNode;
  /** Usually an `Icon` or an `IconBadge`. */
  leading?: ReactNode;
  /** Secondary text before `trailing`. */
  value?: string;
  /** Defaults to a chevron when the row is pressable; null hides it. */
  trailing?: ReactNode;
  onPress?: () => void;
  disabled?: boolean;
  accessibilityLabel?: string;
};

/** A row without a background of its own, for use in a `RowGroup` or a `Sheet`. */
export function ListRow({
  title,
  titleTone,
  subtitle,
  leading,
  value,
  trailing,
  onPress,
  disabled,
  accessibilityLabel,
}: ListRowProps): ReactElement {
  const styles = useStyles();
  const content = (
    <>
      {leading}
      <View style={styles.text}>
        <Text variant={subtitle ? 'bodyStrong' : 'body'} tone={titleTone} numberOfLines={2}>
          {title}
        </Text>
        {typeof subtitle === 'string' ? <Text variant="caption">{subtitle}</Text> : subtitle}
      </View>
      {value !== undefined && (
        <Text tone="textSecondary" align="right" style={styles.value}>
          {value}
        </Text>
      )}
      {trailing === undefined && onPress ? (
        <Icon icon={ChevronRight} tone="textSecondary" />
      ) : (
        trailing
      )}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      aria-label={accessibilityLabel}
      disabled={disabled}
      onPress={onPress}
      style={styles.row}
    >
      {content}
    </Touchable>
  );
}

const useStyles = createStyleHook(({ sizes, spacing }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.row,
    paddingVertical: spacing.md,
  },
  text: { flex: 1, gap: spacing.xxs },
  value: { maxWidth: '55%' },
}));
