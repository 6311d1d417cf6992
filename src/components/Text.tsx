import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import type { ColorName } from '@/theme/colors';
import { useTheme } from '@/theme/ThemeProvider';
import { MAX_CONSTRAINED_FONT_SCALE, type TextVariant } from '@/theme/typography';

const HEADING_VARIANTS: readonly TextVariant[] = ['display', 'title', 'heading'];
const SECONDARY_VARIANTS: readonly TextVariant[] = ['caption', 'label', 'axis'];
/** A variant that is not listed follows the system font scale without a limit. */
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  display: MAX_CONSTRAINED_FONT_SCALE,
  title: MAX_CONSTRAINED_FONT_SCALE,
  axis: MAX_CONSTRAINED_FONT_SCALE,
  tab: MAX_CONSTRAINED_FONT_SCALE,
  numberSmall: MAX_CONSTRAINED_FONT_SCALE,
  numberMedium: MAX_CONSTRAINED_FONT_SCALE,
  numberLarge: 1,
  numberHuge: 1,
  numberHero: 1,
};

type TextProps = NativeTextProps & {
  variant?: TextVariant;
  /** Defaults to `textSecondary` for captions, labels and axes, and to `text` otherwise. */
  tone?: ColorName;
  align?: 'left' | 'center' | 'right';
};

export function Text({ variant = 'body', tone, align, style, ...props }: TextProps): ReactElement {
  const { colors, typography } = useTheme();
  const color = colors[tone ?? (SECONDARY_VARIANTS.includes(variant) ? 'textSecondary' : 'text')];
  return (
    <NativeText
      role={HEADING_VARIANTS.includes(variant) ? 'heading' : undefined}
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      // Both strategies avoid a single word on the last line.
      lineBreakStrategyIOS="push-out"
      textBreakStrategy={align === 'center' ? 'balanced' : 'highQuality'}
      style={[typography[variant], { color, textAlign: align }, style]}
      {...props}
    />
  );
}
