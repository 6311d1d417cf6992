import type { ComponentProps, ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

import type { DeviceKind } from '@/api/types';

import { Icon, type IconComponent } from './Icon';

/** Creates an icon from a stroked path on a 24 × 24 grid. */
function createGlyph(path: string): IconComponent {
  return function Glyph({ size, color }): ReactElement {
    return (
      <Svg width={size} height={size} viewBox="0 0 24 24">
        <Path
          d={path}
          fill="none"
          stroke={color}
          strokeWidth={1.7}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    );
  };
}

/** For any `icon` prop, such as that of `IconBadge`, `Chip` or `StateView`. */
export const EQUIPMENT_ICONS: Record<DeviceKind, IconComponent> = {
  bike: createGlyph(
    'M3 21.5h18M3.5 7h5M6 7l2.8 7.5l-2.3 7M8.8 14.5h7.7l-2-9.5h4l1.5-2M12.5 14.5a4 4 0 1 0 8 0a4 4 0 1 0-8 0M17.3 18.5l.7 3',
  ),
  rower: createGlyph(
    'M1.5 16H15M3 16v3.5M4.5 12.5h4.5M6.75 12.5V16M14.5 12.5a4 4 0 1 0 8 0a4 4 0 1 0-8 0M18.5 12.5v.01M18.5 16.5v3M1.5 19.5h3M16 19.5h5M17 8.7L10.5 6.8M11 5l-1 3.6',
  ),
  ski: createGlyph(
    'M5 21.5h14M12 2.5v12M8.5 2.5h7M8.5 2.5L5 10.5M15.5 2.5l3.5 8M3.3 9.8l3.4 1.4M20.7 9.8l-3.4 1.4M8.5 18a3.5 3.5 0 1 0 7 0a3.5 3.5 0 1 0-7 0M12 18v.01',
  ),
  elliptical: createGlyph(
    'M2.5 21.5h19M2.5 16.5a3.25 3.25 0 1 0 6.5 0a3.25 3.25 0 1 0-6.5 0M5.75 16.5l9.75 1.5L18 9l-3.5-3.5v-3M11 14.5l2.8.500M19.5 21.5L18 9l2.5-3.5v-3',
  ),
  dumbbell: createGlyph(
    'M9 12h6M6.5 6h1.5a1 1 0 0 1 1 1v10a1 1 0 0 1-1 1H6.5a1 1 0 0 1-1-1V7a1 1 0 0 1 1-1zM16 6h1.5a1 1 0 0 1 1 1v10a1 1 0 0 1-1 1H16a1 1 0 0 1-1-1V7a1 1 0 0 1 1-1zM5.5 8.5H3a1 1 0 0 0-1 1v5a1 1 0 0 0 1 1h2.5M18.5 8.5H21a1 1 0 0 1 1 1v5a1 1 0 0 1-1 1h-2.5',
  ),
  scale: createGlyph(
    'M7.5 3h9A4.5 4.5 0 0 1 21 7.5v9a4.5 4.5 0 0 1-4.5 4.5h-9A4.5 4.5 0 0 1 3 16.5v-9A4.5 4.5 0 0 1 7.5 3zM7.2 8.3a7.5 7.5 0 0 1 9.6 0L14.5 12h-5zM12 12l.8-2.7',
  ),
  hrm: createGlyph(
    'M12 19.5c-4-2.8-7-5.6-7-9.4a3.8 3.8 0 0 1 7-2.1a3.8 3.8 0 0 1 7 2.1c0 3.8-3 6.6-7 9.4zM1.5 12.5h8l1.5-2l2 4l1.5-2h8',
  ),
  watch: createGlyph(
    'M9 6h6a3 3 0 0 1 3 3v6a3 3 0 0 1-3 3H9a3 3 0 0 1-3-3V9a3 3 0 0 1 3-3zM8.5 6l.7-3.5h5.6l.7 3.5M8.5 18l.7 3.5h5.6l.7-3.5M12 9.5V12l1.8 1.3M20.5 10v2',
  ),
};

type EquipmentGlyphProps = Pick<ComponentProps<typeof Icon>, 'tone' | 'size'> & {
  kind: DeviceKind;
};

/** A device kind's icon, by default in that kind's accent. */
export function EquipmentGlyph({
  kind,
  tone = kind,
  size = 'iconLarge',
}: EquipmentGlyphProps): ReactElement {
  return <Icon icon={EQUIPMENT_ICONS[kind]} tone={tone} size={size} />;
}
