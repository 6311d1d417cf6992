import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

import { useTheme } from '@/theme/ThemeProvider';

import { Row } from './Stack';
import { Text } from './Text';

/** The mark, a roof over three rising interval bars, beside the app's name. */
export function Logo(): ReactElement {
  const { colors, sizes } = useTheme();
  return (
    <Row gap="sm">
      <Svg width={sizes.iconHero} height={sizes.iconHero} viewBox="0 0 48 48">
        <Path
          d="M6 20L24 6l18 14M14 41v-4.5M24 41v-9M34 41V27.5"
          fill="none"
          stroke={colors.accent}
          strokeWidth={5.5}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
      <Text variant="heading" role="none">
        Homestretch
      </Text>
    </Row>
  );
}
