import { colorsByScheme, type Colors, type ColorScheme } from './colors';
import { durationsMs, opacities, radii, sizes, spacing } from './tokens';
import { typography } from './typography';

const sharedTokens = { spacing, radii, sizes, opacities, durationsMs, typography };

export type Theme = typeof sharedTokens & { scheme: ColorScheme; colors: Colors };

export const themes: Record<ColorScheme, Theme> = {
  dark: { ...sharedTokens, scheme: 'dark', colors: colorsByScheme.dark },
  light: { ...sharedTokens, scheme: 'light', colors: colorsByScheme.light },
};
