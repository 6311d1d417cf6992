import { Picker } from '@react-native-picker/picker';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactElement } from 'react';
import { Keyboard, Platform, StyleSheet, View } from 'react-native';

import { createStyleHook } from '@/theme/createStyleHook';

import { FieldFrame, useFieldValueStyles, type FieldProps } from './FieldFrame';
import { Icon } from './Icon';
import type { Option } from './SegmentedControl';
import { Text } from './Text';
import { Touchable } from './Touchable';

const PLACEHOLDER = 'Choose';

type PickerFieldProps<Value> = FieldProps & {
  options: readonly Option<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
};

/** iOS expands the field into a wheel; Android opens its dialog from an overlaid picker. */
export function PickerField<Value extends string | number>({
  options,
  value,
  onChange,
  ...fieldProps
}: PickerFieldProps<Value>): ReactElement {
  const styles = useStyles();
  const valueStyles = useFieldValueStyles();
  const [isExpanded, setIsExpanded] = useState(false);
  const isWheel = Platform.OS === 'ios';
  const selectedOption = options.find((option) => option.value === value);
  const valueText = selectedOption?.label ?? PLACEHOLDER;

  function handleValueChange(pickerValue: string): void {
    const option = options.find((candidate) => String(candidate.value) === pickerValue);
    if (option) onChange(option.value);
  }

  function toggleWheel(): void {
    Keyboard.dismiss();
    setIsExpanded(!isExpanded);
  }

  const summary = (
    <View aria-hidden={!isWheel} style={[valueStyles.padding, styles.summary]}>
      <Text style={[valueStyles.font, styles.value, !selectedOption && styles.placeholder]}>
        {valueText}
      </Text>
      <Icon icon={ChevronDown} tone="textSecondary" />
    </View>
  );

  return (
    <FieldFrame {...fieldProps} isFocused={isExpanded}>
      {isWheel ? (
        <Touchable
          aria-label={`${fieldProps.label}: ${valueText}`}
          aria-expanded={isExpanded}
          onPress={toggleWheel}
        >
          {summary}
        </Touchable>
      ) : (
        summary
      )}
      {(isExpanded || !isWheel) && (
        <Picker
          accessibilityLabel={fieldProps.label}
          selectedValue={String(selectedOption?.value ?? '')}
          onValueChange={handleValueChange}
          itemStyle={valueStyles.font}
          style={!isWheel && styles.overlay}
        >
          {!selectedOption && <Picker.Item label={PLACEHOLDER} value="" />}
          {options.map((option) => (
            <Picker.Item key={option.value} label={option.label} value={String(option.value)} />
          ))}
        </Picker>
      )}
    </FieldFrame>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  summary: { flexDirection: 'row', alignItems: 'center' },
  value: { flex: 1 },
  placeholder: { color: colors.textSecondary },
  // TalkBack skips a view whose opacity is exactly 0.
  overlay: { ...StyleSheet.absoluteFill, width: '100%', height: '100%', opacity: 0.004 },
}));
