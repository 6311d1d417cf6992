import type { ReactElement, ReactNode } from 'react';

import { ListRow } from './ListRow';
import { ThemedSwitch } from './ThemedSwitch';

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
  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      leading={leading}
      trailing={
        <ThemedSwitch label={title} value={value} onChange={onChange} disabled={disabled} />
      }
    />
  );
}
