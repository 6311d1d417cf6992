import { BarlowSemiCondensed_600SemiBold } from '@expo-google-fonts/barlow-semi-condensed/600SemiBold';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import type { TextStyle } from 'react-native';

export const fontAssets = {
  Inter_400Regular,
  Inter_600SemiBold,
  Inter_700Bold,
  BarlowSemiCondensed_600SemiBold,
};

function createTextStyle(
  fontFamily: keyof typeof fontAssets,
  fontSize: number,
  lineHeight: number,
  letterSpacing = 0,
): TextStyle {
  return { fontFamily, fontSize, lineHeight, letterSpacing };
}

/** Keeps the font's own line height, which a nested unit and shrinking to fit both respect. */
function createNumberStyle(fontSize: number): TextStyle {
  return { fontFamily: 'BarlowSemiCondensed_600SemiBold', fontSize, fontVariant: ['tabular-nums'] };
}

export const typography = {
  display: createTextStyle('Inter_700Bold', 36, 42, -0.9),
  title: createTextStyle('Inter_700Bold', 32, 38, -0.8),
  heading: createTextStyle('Inter_700Bold', 22, 28, -0.4),
  subheading: createTextStyle('Inter_600SemiBold', 18, 24, -0.2),
  body: createTextStyle('Inter_400Regular', 16, 22),
  bodyStrong: createTextStyle('Inter_600SemiBold', 16, 22, -0.1),
  caption: createTextStyle('Inter_400Regular', 13, 18),
  captionStrong: createTextStyle('Inter_600SemiBold', 13, 18),
  control: createTextStyle('Inter_600SemiBold', 14, 20),
  label: { ...createTextStyle('Inter_600SemiBold', 12, 16, 0.6), textTransform: 'uppercase' },
  axis: createTextStyle('Inter_400Regular', 11, 14),
  tab: createTextStyle('Inter_600SemiBold', 11, 14),
  numberSmall: createNumberStyle(24),
  numberMedium: createNumberStyle(34),
  numberLarge: createNumberStyle(44),
  numberHuge: createNumberStyle(62),
  numberHero: createNumberStyle(76),
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

/** Upper limit of the system font scale for text that is already large or has a fixed container. */
export const MAX_CONSTRAINED_FONT_SCALE = 1.3;
