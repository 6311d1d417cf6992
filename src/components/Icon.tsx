import type { ComponentType, ReactElement } from 'react';

import type { ColorName } from '@/theme/colors';
import { useTheme } from '@/theme/ThemeProvider';

/** A Lucide icon or an entry of `EQUIPMENT_ICONS`. */
export type IconComponent = ComponentType<{ size?: number; color?: string; fill?: string }>;

type IconProps = {
  icon: IconComponent;
  tone?: ColorName;
  size?: 'iconSmall' | 'icon' | 'iconLarge' | 'iconHero';
  isFilled?: boolean;
};

export function Icon({
  icon: Glyph,
  tone = 'text',
  size = 'icon',
  isFilled = false,
}: IconProps): ReactElement {
  const { colors, sizes } = useTheme();
  return <Glyph size={sizes[size]} color={colors[tone]} fill={isFilled ? colors[tone] : 'none'} />;
}
