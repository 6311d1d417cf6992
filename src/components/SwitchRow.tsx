import type { ReactElement, ReactNode } from 'react';
import { Switch } from 'react-native';

import { useTheme } from '@/theme/ThemeProvider';

import { ListRow } from './ListRow';

type SwitchRowProps = {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
};

export function SwitchRow({
  title,
  subtitle,
  leading,
  value,
  onChange,
  disabled,
}: SwitchRowProps): ReactElement {
  const { colors } = useTheme();
  // react-native-web reads the colour of a switched-on thumb from a second prop.
  const thumbColors = { thumbColor: colors.onFill, activeThumbColor: colors.onFill };
  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      leading={leading}
      trailing={
        <Switch
          aria-label={title}
          value={value}
          onValueChange={onChange}
          disabled={disabled}
          {...thumbColors}
          trackColor={{ false: colors.textSecondary, true: colors.accentFill }}
        />
      }
    />
  );
}
