import { useState, type ReactElement, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import { createStyleHook } from '@/theme/createStyleHook';
import { useTheme } from '@/theme/ThemeProvider';

import { FieldFrame, useFieldValueStyles, type FieldProps } from './FieldFrame';
import { Text } from './Text';

type TextFieldProps = FieldProps &
  Omit<TextInputProps, 'style'> & {
    /** Unit shown after the value. */
    suffix?: string;
    ref?: Ref<TextInput>;
  };

export function TextField({
  label,
  error,
  hint,
  suffix,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const valueStyles = useFieldValueStyles();
  const { colors, scheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <FieldFrame label={label} error={error} hint={hint} isFocused={isFocused} style={style}>
      <View style={styles.row}>
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? hint ?? suffix}
          keyboardAppearance={scheme}
          placeholderTextColor={colors.textSecondary}
          cursorColor={colors.accent}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[valueStyles.padding, valueStyles.font, styles.input]}
          {...inputProps}
        />
        {suffix && (
          <Text aria-hidden tone="textSecondary" style={styles.suffix}>
            {suffix}
          </Text>
        )}
      </View>
    </FieldFrame>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'flex-end' },
  // The frame shows the focus.
  input: { flex: 1, minWidth: 0, outlineStyle: 'solid', outlineWidth: 0 },
  suffix: { paddingRight: spacing.lg, paddingBottom: spacing.sm },
}));
