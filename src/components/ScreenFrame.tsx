import { BottomTabBarHeightContext } from 'expo-router/js-tabs';
import { useContext, useState, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, RefreshControl, View, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyleHook } from '@/theme/createStyleHook';
import { useTheme } from '@/theme/ThemeProvider';
import { sizes, spacing } from '@/theme/tokens';

import { NavigationBar, type ScreenHeaderProps } from './ScreenHeader';

export type ScreenFrameProps = ScreenHeaderProps & {
  /** Pinned above the tab bar, the home indicator and the keyboard. */
  footer?: ReactNode;
  /** Enables pull to refresh. The caller shows failures; the promise must not reject. */
  onRefresh?: () => Promise<unknown>;
};

/** Distance from the bottom of the window to the tab bar, or to a screen's last control. */
export function useBottomMargin(): number {
  return Math.max(useSafeAreaInsets().bottom, spacing.lg);
}

function useBottomClearance(): number {
  const isInTabs = useContext(BottomTabBarHeightContext) !== undefined;
  return useBottomMargin() + (isInTabs ? sizes.tabBar + spacing.md : 0);
}

/** Props for the scroll view inside a `ScreenFrame`. */
export function useScreenScrollProps({
  backButton,
  footer,
  onRefresh,
}: ScreenFrameProps): ScrollViewProps {
  const styles = useStyles();
  const { colors } = useTheme();
  const bottomClearance = useBottomClearance();
  const [isRefreshing, setIsRefreshing] = useState(false);

  function handleRefresh(): void {
    setIsRefreshing(true);
    void onRefresh?.().finally(() => setIsRefreshing(false));
  }

  return {
    keyboardShouldPersistTaps: 'handled',
    contentContainerStyle: [
      styles.column,
      {
        flexGrow: 1,
        paddingTop: backButton ? spacing.xs : spacing.lg,
        paddingBottom: footer ? spacing.xs : bottomClearance,
      },
    ],
    refreshControl: onRefresh && (
      <RefreshControl
        refreshing={isRefreshing}
        onRefresh={handleRefresh}
        tintColor={colors.textSecondary}
        colors={[colors.accent]}
        progressBackgroundColor={colors.card}
      />
    ),
  };
}

/** Safe areas, keyboard avoidance, navigation bar and footer of `Screen` and `ListScreen`. */
export function ScreenFrame({
  footer,
  children,
  ...headerProps
}: ScreenFrameProps & { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const bottomClearance = useBottomClearance();
  return (
    // Edge-to-edge Android does not resize the window for the keyboard, so both platforms pad.
    // The offset lets the keyboard cover the footer's clearance.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={spacing.md - bottomClearance}
      style={[
        styles.frame,
        { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right },
      ]}
    >
      {headerProps.backButton && (
        <View style={[styles.column, styles.navigationBar]}>
          <NavigationBar {...headerProps} />
        </View>
      )}
      {children}
      {footer ? (
        <View style={[styles.column, styles.footer, { paddingBottom: bottomClearance }]}>
          {footer}
        </View>
      ) : null}
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  frame: { flex: 1, backgroundColor: colors.background },
  column: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    paddingHorizontal: spacing.lg,
  },
  navigationBar: { paddingVertical: spacing.sm },
  footer: { gap: spacing.sm, paddingTop: spacing.sm },
}));
