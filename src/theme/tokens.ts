export const spacing = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;

export const radii = { xs: 6, sm: 14, md: 20, lg: 28, pill: 999 } as const;

export const sizes = {
  touchTarget: 44,
  button: 52,
  /** Controls that are used during exercise. */
  largeButton: 60,
  row: 56,
  tabBar: 64,
  badge: 72,
  iconSmall: 16,
  icon: 20,
  iconLarge: 26,
  iconHero: 34,
  border: 1,
  focusBorder: 2,
  maxContentWidth: 800,
  maxSheetWidth: 520,
} as const;

export const opacities = { pressed: 0.7, disabled: 0.4 } as const;

export const durationsMs = { fast: 100, standard: 240, pulse: 800 } as const;
