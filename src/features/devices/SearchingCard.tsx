import Bluetooth from 'lucide-react-native/icons/bluetooth';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { createStyleHook } from '@/theme/createStyleHook';
import { durationsMs } from '@/theme/tokens';

const RIPPLE_GROWTH = 0.7;

function Ripple(): ReactElement {
  const styles = useStyles();
  const progress = useSharedValue(0);
  const rippleStyle = useAnimatedStyle(() => ({
    opacity: (1 - progress.get()) / 2,
    transform: [{ scale: 1 + progress.get() * RIPPLE_GROWTH }],
  }));

  useEffect(() => {
    progress.set(withRepeat(withTiming(1, { duration: 2 * durationsMs.pulse }), -1));
  }, [progress]);

  return <Animated.View style={[StyleSheet.absoluteFill, styles.disc, rippleStyle]} />;
}

interface SearchingCardProps {
  isSearching: boolean;
  hint: string;
  canSearchAgain: boolean;
  onSearchAgain: () => void;
}

/** Its height is the same in both states, so that the rows below never move under a finger. */
export function SearchingCard({
  isSearching,
  hint,
  canSearchAgain,
  onSearchAgain,
}: SearchingCardProps): ReactElement {
  const styles = useStyles();
  return (
    <Card variant="highlight">
      <Row gap="lg">
        <View>
          {isSearching && <Ripple />}
          <View style={styles.disc}>
            <Icon icon={Bluetooth} tone="onFill" size="iconLarge" />
          </View>
        </View>
        <Column gap="xxs" flex={1} aria-live="polite">
          <Text variant="bodyStrong">{isSearching ? 'Searching nearby…' : 'Choose a device'}</Text>
          <Text variant="caption">{hint}</Text>
        </Column>
        <IconButton
          icon={RotateCw}
          label="Search again"
          variant="plain"
          disabled={!canSearchAgain}
          onPress={onSearchAgain}
        />
      </Row>
    </Card>
  );
}

const useStyles = createStyleHook(({ colors, radii, sizes }) => ({
  disc: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.accentFill,
  },
}));
