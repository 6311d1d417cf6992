import { colorsByScheme, type ColorName } from './colors';

function getLuminance(color: string) {
  const [red, green, blue] = [1, 3, 5].map((offset) => {
    const channel = parseInt(color.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  }) as [number, number, number];
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(first: string, second: string) {
  const luminances = [getLuminance(first), getLuminance(second)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const surfaces: ColorName[] = ['background', 'card', 'inset', 'highlight'];
const foregrounds: ColorName[] = [
  'text',
  'textSecondary',
  'accent',
  'success',
  'warning',
  'danger',
  'power',
  'cadence',
  'heartRate',
  'energy',
  'bike',
  'rower',
  'ski',
  'elliptical',
  'dumbbell',
  'scale',
  'hrm',
  'watch',
];

describe.each(['dark', 'light'] as const)('%s colours', (scheme) => {
  const colors = colorsByScheme[scheme];

  test.each(surfaces)('every foreground has a contrast of 4.5 on %s', (surface) => {
    const failures = foregrounds.filter(
      (name) => getContrastRatio(colors[name], colors[surface]) < 4.5,
    );
    expect(failures).toEqual([]);
  });

  test.each(['accentFill', 'dangerFill'] as const)('onFill has a contrast of 4.5 on %s', (fill) => {
    expect(getContrastRatio(colors.onFill, colors[fill])).toBeGreaterThanOrEqual(4.5);
  });
});
