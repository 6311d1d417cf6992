const darkColors = {
  background: '#000000',
  card: '#141416',
  inset: '#232327',
  highlight: '#0C2A50',
  separator: '#2A2A2F',
  /** Selected segment of a control that lies on `inset`. */
  selection: '#000000',
  tabBar: '#232327EB',
  scrim: '#000000B3',
  shadow: '#00000099',

  text: '#FFFFFF',
  textSecondary: '#A2A2AB',
  accent: '#4DA3FF',
  accentFill: '#0A6CE0',
  /** Content that lies on `accentFill` or `dangerFill`. */
  onFill: '#FFFFFF',
  success: '#3DD97F',
  warning: '#FFB03A',
  danger: '#FF7A70',
  dangerFill: '#CF2F2A',

  power: '#4DA3FF',
  cadence: '#3DD9B4',
  heartRate: '#FF6B7F',
  energy: '#FFB03A',

  // One accent per device kind, named after the kind so that a kind is a valid `ColorName`.
  bike: '#4DA3FF',
  rower: '#3DD9B4',
  ski: '#FF6B7F',
  elliptical: '#B79BFF',
  dumbbell: '#FFB03A',
  scale: '#3DD9B4',
  hrm: '#FF6B7F',
  watch: '#B79BFF',
};

export type ColorName = keyof typeof darkColors;
export type ColorScheme = 'light' | 'dark';
export type Colors = Record<ColorName, string>;

const lightColors: Colors = {
  background: '#F4F6F8',
  card: '#FFFFFF',
  inset: '#E9EDF1',
  highlight: '#D9F0EA',
  separator: '#DFE4E9',
  selection: '#FFFFFF',
  tabBar: '#FFFFFFEB',
  scrim: '#10161F80',
  shadow: '#10161F29',

  text: '#10161F',
  textSecondary: '#56616E',
  accent: '#0B7063',
  accentFill: '#0B7063',
  onFill: '#FFFFFF',
  success: '#12753F',
  warning: '#985500',
  danger: '#BE2A24',
  dangerFill: '#BE2A24',

  power: '#0B7063',
  cadence: '#2563C9',
  heartRate: '#C22A46',
  energy: '#985500',

  bike: '#0B7063',
  rower: '#2563C9',
  ski: '#C22A46',
  elliptical: '#6D45C9',
  dumbbell: '#985500',
  scale: '#2563C9',
  hrm: '#C22A46',
  watch: '#6D45C9',
};

export const colorsByScheme: Record<ColorScheme, Colors> = { dark: darkColors, light: lightColors };

/** Returns a translucent fill of an opaque `#RRGGBB` colour, for use behind content. */
export function getTint(color: string): string {
  return `${color}24`;
}
