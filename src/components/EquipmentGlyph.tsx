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
    'M3 21.5h18M4 6.5h5M6.5 6.5l3 8.5-3 6.5M9.5 15l5.7-6.5M16.5 15L14.5 4.5h4l1.5-2M16.5 15l2 6.5M12.7 15a3.8 3.8 0 1 0 7.6 0a3.8 3.8 0 1 0-7.6 0',
  ),
  rower: createGlyph(
    'M1.5 15.5H15M3 15.5v4M1.5 19.5h3M5 12.5h4M7 12.5v3M11.5 15.5l1.8-3.5M15 13a3.75 3.75 0 1 0 7.5 0a3.75 3.75 0 1 0-7.5 0M18.75 13v.01M18.75 16.75v2.75M16.5 19.5H21M16.5 10L10.5 7.5M11.2 5.8L9.8 9.2',
  ),
  ski: createGlyph(
    'M5 21.5h14M12 3v11.5M5.5 3h13M6.5 3L5 10M17.5 3L19 10M5 10l-.7 3M19 10l.7 3M8.8 17.7a3.2 3.2 0 1 0 6.4 0a3.2 3.2 0 1 0-6.4 0M12 17.7v.01',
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
