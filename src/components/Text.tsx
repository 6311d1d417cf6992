import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import type { ColorName } from '@/theme/colors';
import { useTheme } from '@/theme/ThemeProvider';
import { MAX_CONSTRAINED_FONT_SCALE, type TextVariant } from '@/theme/typography';

const HEADING_VARIANTS: readonly TextVariant[] = ['display', 'title', 'heading'];
const SECONDARY_VARIANTS: readonly TextVariant[] = ['caption', 'label', 'axis'];
const CONSTRAINED_VARIANTS: readonly TextVariant[] = [
  'display',
  'title',
  'axis',
  'tab',
  'numberSmall',
  'numberMedium',
  'numberLarge',
  'numberHuge',
  'numberHero',
];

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
      maxFontSizeMultiplier={
        CONSTRAINED_VARIANTS.includes(variant) ? MAX_CONSTRAINED_FONT_SCALE : undefined
      }
      style={[typography[variant], { color, textAlign: align }, style]}
      {...props}
    />
  );
}
