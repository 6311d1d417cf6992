import type { ReactElement } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { FieldError } from '@/components/FieldFrame';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { createStyleHook } from '@/theme/createStyleHook';
import { useTheme } from '@/theme/ThemeProvider';

import { CODE_LENGTH, extractCode } from './signInInput';

type CodeFieldProps = { code: string; error: string | null; onChange: (code: string) => void };

/** One box per digit, under a single transparent input that takes typing, paste and autofill. */
export function CodeField({ code, error, onChange }: CodeFieldProps): ReactElement {
  const styles = useStyles();
  const { scheme } = useTheme();
  return (
    <Column gap="sm">
      <View>
        <Row aria-hidden gap="sm">
          {Array.from({ length: CODE_LENGTH }, (_, index) => (
            <View
              key={index}
              style={[
                styles.box,
                error !== null && styles.invalid,
                index === code.length && styles.active,
              ]}
            >
              <Text variant="numberMedium">{code[index]}</Text>
            </View>
          ))}
        </Row>
        {/* No maxLength: it would cut off a pasted code that contains spaces. */}
        <TextInput
          aria-label="Six-digit code"
          value={code}
          onChangeText={(text) => onChange(extractCode(text, code))}
          autoFocus
          caretHidden
          inputMode="numeric"
          autoComplete="one-time-code"
          keyboardAppearance={scheme}
          selectionColor="transparent"
          style={styles.input}
        />
      </View>
      {error && <FieldError message={error} />}
    </Column>
  );
}

const useStyles = createStyleHook(({ colors, radii, sizes }) => ({
  box: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: sizes.largeButton,
    borderRadius: radii.sm,
    borderWidth: sizes.focusBorder,
    borderColor: colors.separator,
    backgroundColor: colors.card,
  },
  active: { borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
  // iOS sends no touches, and so offers no paste, to a view whose opacity is 0.01 or less.
  input: {
    ...StyleSheet.absoluteFill,
    opacity: 0.02,
    color: 'transparent',
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
