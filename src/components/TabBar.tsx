import { BlurView } from 'expo-blur';
import type { BottomTabBarProps } from 'expo-router/js-tabs';
import Bluetooth from 'lucide-react-native/icons/bluetooth';
import ChartLine from 'lucide-react-native/icons/chart-line';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import House from 'lucide-react-native/icons/house';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { getTint } from '@/theme/colors';
import { createStyleHook } from '@/theme/createStyleHook';
import { getBottomMargin } from '@/theme/layout';
import { useTheme } from '@/theme/ThemeProvider';

import { Icon } from './Icon';
import { SelectionIndicator } from './SelectionIndicator';
import { Text } from './Text';
import { Touchable } from './Touchable';

const TABS = [
  { routeName: 'index', label: 'Home', icon: House },
  { routeName: 'train', label: 'Train', icon: Dumbbell },
  { routeName: 'progress', label: 'Progress', icon: ChartLine },
  { routeName: 'boards', label: 'Boards', icon: Trophy },
  { routeName: 'devices', label: 'Devices', icon: Bluetooth },
];

/** The floating capsule: `<Tabs tabBar={(props) => <TabBar {...props} />}>`. */
export function TabBar({ state, navigation }: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  const { scheme } = useTheme();
  const bottomMargin = getBottomMargin(useSafeAreaInsets().bottom);
  const selectedIndex = TABS.findIndex((tab) => tab.routeName === state.routes[state.index]?.name);
  return (
    <View style={[styles.container, { bottom: bottomMargin }]}>
      <View style={styles.capsule}>
        <BlurView tint={scheme} intensity={40} style={styles.blur} />
        <View style={styles.surface}>
          <View role="tablist" style={styles.tabs}>
            <SelectionIndicator
              index={selectedIndex}
              count={TABS.length}
              style={styles.indicator}
            />
            {TABS.map(({ routeName, label, icon }, index) => {
              const tone = index === selectedIndex ? 'accent' : 'textSecondary';
              return (
                <Touchable
                  key={routeName}
                  role="tab"
                  aria-label={label}
                  aria-selected={index === selectedIndex}
                  hasHaptics
                  onPress={() => navigation.navigate(routeName)}
                  style={styles.tab}
                >
                  <Icon icon={icon} tone={tone} />
                  <Text variant="tab" tone={tone} numberOfLines={1} adjustsFontSizeToFit>
                    {label}
                  </Text>
                </Touchable>
              );
            })}
          </View>
        </View>
      </View>
    </View>
  );
}

const useStyles = createStyleHook(({ colors, radii, sizes, spacing }) => ({
  container: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  capsule: {
    width: '100%',
    maxWidth: sizes.maxSheetWidth,
    height: sizes.tabBar,
    borderRadius: radii.pill,
    boxShadow: `0 6px 20px ${colors.shadow}`,
  },
  blur: { ...StyleSheet.absoluteFill, borderRadius: sizes.tabBar / 2, overflow: 'hidden' },
  surface: {
    flex: 1,
    padding: spacing.xs,
    borderRadius: radii.pill,
    borderWidth: sizes.border,
    borderColor: colors.separator,
    backgroundColor: colors.tabBar,
  },
  tabs: { flex: 1, flexDirection: 'row' },
  indicator: { borderRadius: radii.pill, backgroundColor: getTint(colors.accent) },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.xxs },
}));
