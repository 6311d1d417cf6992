import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement, ReactNode } from 'react';

import { Icon } from './Icon';
import { ListRow } from './ListRow';
import { Touchable } from './Touchable';

type ChoiceRowProps = {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  isSelected: boolean;
  onPress: () => void;
};

/** One option of a single-choice list. */
export function ChoiceRow({ isSelected, onPress, ...rowProps }: ChoiceRowProps): ReactElement {
  return (
    <Touchable
      role="radio"
      aria-label={rowProps.title}
      accessibilityHint={rowProps.subtitle}
      aria-checked={isSelected}
      hasHaptics
      onPress={onPress}
    >
      <ListRow
        {...rowProps}
        trailing={
          <Icon
            icon={isSelected ? CircleCheck : Circle}
            tone={isSelected ? 'accent' : 'textSecondary'}
            size="iconLarge"
          />
        }
      />
    </Touchable>
  );
}
