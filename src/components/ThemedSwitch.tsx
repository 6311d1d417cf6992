import type { ReactElement } from 'react';
import { Switch } from 'react-native';

import { useTheme } from '@/theme/ThemeProvider';

type ThemedSwitchProps = {
  /** Name for screen readers. */
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
};

export function ThemedSwitch({
  label,
  value,
  onChange,
  disabled,
}: ThemedSwitchProps): ReactElement {
  const { colors } = useTheme();
  // react-native-web reads the colour of a switched-on thumb from a second prop.
  const thumbColors = { thumbColor: colors.onFill, activeThumbColor: colors.onFill };
  return (
    <Switch
      aria-label={label}
      value={value}
      onValueChange={onChange}
      disabled={disabled}
      {...thumbColors}
      trackColor={{ false: colors.textSecondary, true: colors.accentFill }}
    />
  );
}
