import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { LeaderboardEntry } from '@/api/types';
import { Text } from '@/components/Text';
import { createStyleHook } from '@/theme/createStyleHook';
import { MAX_CONSTRAINED_FONT_SCALE } from '@/theme/typography';

type AvatarProps = { entry: LeaderboardEntry; size: 'small' | 'large' };

export function Avatar({ entry, size }: AvatarProps): ReactElement {
  const styles = useStyles();
  // Destructuring takes a whole code point, where an index would split an emoji.
  const [initial = ''] = entry.displayName;
  return (
    <View
      style={[
        styles.circle,
        styles[size],
        entry.isOwn && styles.own,
        entry.rank === 1 && styles.leader,
      ]}
    >
      <Text
        variant={size === 'large' ? 'subheading' : 'control'}
        tone={entry.isOwn ? 'onFill' : 'text'}
        maxFontSizeMultiplier={MAX_CONSTRAINED_FONT_SCALE}
      >
        {initial.toUpperCase()}
      </Text>
    </View>
  );
}

const useStyles = createStyleHook(({ colors, radii, sizes }) => ({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.inset,
  },
  small: { width: sizes.iconHero, height: sizes.iconHero },
  large: { width: sizes.button, height: sizes.button },
  own: { backgroundColor: colors.accentFill },
  leader: { borderWidth: sizes.focusBorder, borderColor: colors.energy },
}));
