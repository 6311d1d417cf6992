import { createContext, useContext, useEffect, type ReactElement, type ReactNode } from 'react';
import { AccessibilityInfo, View, type StyleProp, type ViewStyle } from 'react-native';

import { createStyleHook } from '@/theme/createStyleHook';
import { MAX_CONSTRAINED_FONT_SCALE } from '@/theme/typography';

import { Text } from './Text';

/** True inside a container with the card colour, where a field needs the inset colour. */
export const CardSurfaceContext = createContext(false);

export type FieldProps = {
  label: string;
  /** Replaces `hint` and marks the field as invalid. */
  error?: string | null;
  hint?: string;
  style?: StyleProp<ViewStyle>;
};

type FieldFrameProps = FieldProps & { isFocused: boolean; children: ReactNode };

/** Background, label and message of a form field. The label lets touches through to the input. */
export function FieldFrame({
  label,
  error,
  hint,
  isFocused,
  style,
  children,
}: FieldFrameProps): ReactElement {
  const styles = useStyles();
  const isOnCard = useContext(CardSurfaceContext);
  return (
    <View style={[styles.field, style]}>
      <View
        style={[
          styles.frame,
          isOnCard && styles.onCard,
          isFocused && styles.focused,
          Boolean(error) && styles.invalid,
        ]}
      >
        <View aria-hidden style={styles.label}>
          <Text
            variant="caption"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_CONSTRAINED_FONT_SCALE}
          >
            {label}
          </Text>
        </View>
        {children}
      </View>
      {error ? <FieldError message={error} /> : null}
      {!error && hint ? (
        <Text variant="caption" style={styles.message}>
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

export function FieldError({ message }: { message: string }): ReactElement {
  // VoiceOver has no live regions.
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  return (
    <Text
      role="alert"

      variant="caption"
      tone="danger"
      style={useStyles().message}
    >
      {message}
    </Text>
  );
}

/** Padding and font of the value inside a `FieldFrame`. */
export const useFieldValueStyles = createStyleHook(({ colors, spacing, typography }) => ({
  padding: {
    paddingTop: spacing.xxl + spacing.xs,
    paddingBottom: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
  font: {
    fontFamily: typography.body.fontFamily,
    fontSize: typography.subheading.fontSize,
    color: colors.text,
  },
}));

const useStyles = createStyleHook(({ colors, radii, sizes, spacing }) => ({
  field: { gap: spacing.xs },
  frame: {
    borderRadius: radii.md,
    borderWidth: sizes.focusBorder,
    borderColor: 'transparent',
    backgroundColor: colors.card,
  },
  onCard: { backgroundColor: colors.inset },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
  label: {
    position: 'absolute',
    top: spacing.sm,
    left: spacing.lg,
    right: spacing.lg,
    pointerEvents: 'none',
  },
  message: { paddingHorizontal: spacing.lg },
}));
