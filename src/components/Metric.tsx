import { Fragment, type ReactElement } from 'react';
import { Text as NativeText, View, type StyleProp, type ViewStyle } from 'react-native';

import type { ColorName } from '@/theme/colors';
import { createStyleHook } from '@/theme/createStyleHook';
import { useTheme } from '@/theme/ThemeProvider';
import { joinQuantity, type Quantity } from '@/units/quantities';

import { Text } from './Text';

const NUMBER_VARIANTS = {
  small: 'numberSmall',
  medium: 'numberMedium',
  large: 'numberLarge',
  huge: 'numberHuge',
  hero: 'numberHero',
} as const;

type MetricProps = {
  /** The result of a formatter in `@/units/quantities`, or text without a unit. */
  value: Quantity | string;
  label?: string;
  /** Font size 24, 34, 44, 62 or 76. */
  size?: keyof typeof NUMBER_VARIANTS;
  tone?: ColorName;
  align?: 'left' | 'center' | 'right';
  style?: StyleProp<ViewStyle>;
};

/** Its accessible name is "<label>: <value>", for example "Power: 248 W". */
export function Metric({
  value,
  label,
  size = 'medium',
  tone,
  align,
  style,
}: MetricProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const quantity: Quantity = typeof value === 'string' ? [{ value }] : value;
  const valueText = joinQuantity(quantity);
  const unitColor = tone === 'onFill' ? colors.onFill : colors.textSecondary;
  return (
    <View accessible aria-label={label ? `${label}: ${valueText}` : valueText} style={style}>
      {label && (
        <Text variant="label" align={align} numberOfLines={1} adjustsFontSizeToFit>
          {label}
        </Text>
      )}
      <Text
        variant={NUMBER_VARIANTS[size]}
        tone={tone}
        align={align}
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {quantity.map((part, index) => (
          <Fragment key={index}>
            {part.value}
            {part.unit && (
              <NativeText style={[styles.unit, { color: unitColor }]}>
                {` ${part.unit}${index < quantity.length - 1 ? ' ' : ''}`}
              </NativeText>
            )}
          </Fragment>
        ))}
      </Text>
    </View>
  );
}

const useStyles = createStyleHook(({ typography }) => ({
  // No lineHeight: on Android a nested one replaces that of the whole line.
  unit: {
    fontFamily: typography.captionStrong.fontFamily,
    fontSize: typography.captionStrong.fontSize,
  },
}));
