import { BottomTabBarHeightContext } from 'expo-router/js-tabs';
import { useContext, useState, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, RefreshControl, View, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyleHook } from '@/theme/createStyleHook';
import { getBottomMargin, getTabBarClearance } from '@/theme/layout';
import { useTheme } from '@/theme/ThemeProvider';
import { sizes, spacing } from '@/theme/tokens';

import { ScreenFade } from './ScreenFade';
import { CollapsedTitleBar, NavigationBar, type ScreenHeaderProps } from './ScreenHeader';

/** Scroll offset at which the large title has left the viewport. */
const TITLE_COLLAPSE_OFFSET = 44;
const SCROLL_EVENT_INTERVAL_MS = 32;

export type ScreenFrameProps = ScreenHeaderProps & {
  /** Pinned above the tab bar, the home indicator and the keyboard. */
  footer?: ReactNode;
  /** Enables pull to refresh. The caller shows failures; the promise must not reject. */
  onRefresh?: () => Promise<unknown>;
};

function useIsInTabs(): boolean {
  return useContext(BottomTabBarHeightContext) !== undefined;
}

function useBottomClearance(): number {
  const { bottom } = useSafeAreaInsets();
  return useIsInTabs() ? getTabBarClearance(bottom) : getBottomMargin(bottom);
}

type ScreenScroll = { scrollProps: ScrollViewProps; isTitleCollapsed: boolean };

/** Connects a `ScreenFrame` to the scroll view inside it. */
export function useScreenScroll({ backButton, footer, onRefresh }: ScreenFrameProps): ScreenScroll {
  const styles = useStyles();
  const { colors } = useTheme();
  const bottomClearance = useBottomClearance();
  const [isRefreshing, setIsRefreshing] = useState(false);
  const [isTitleCollapsed, setIsTitleCollapsed] = useState(false);

  function handleRefresh(): void {
    setIsRefreshing(true);
    void onRefresh?.().finally(() => setIsRefreshing(false));
  }

  const scrollProps: ScrollViewProps = {
    onScroll: ({ nativeEvent }) =>
      setIsTitleCollapsed(nativeEvent.contentOffset.y > TITLE_COLLAPSE_OFFSET),
    scrollEventThrottle: SCROLL_EVENT_INTERVAL_MS,
    keyboardShouldPersistTaps: 'handled',
    contentContainerStyle: [
      styles.column,
      {
        flexGrow: 1,
        paddingTop: backButton ? spacing.xs : spacing.lg,
        paddingBottom: footer ? spacing.md : bottomClearance,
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
  return { scrollProps, isTitleCollapsed };
}

/** Safe areas, keyboard avoidance, navigation bar and footer of `Screen` and `ListScreen`. */
export function ScreenFrame({
  footer,
  isTitleCollapsed,
  children,
  ...headerProps
}: ScreenFrameProps & { isTitleCollapsed: boolean; children: ReactNode }): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const bottomClearance = useBottomClearance();
  const isInTabs = useIsInTabs();
  const collapsedTitle = isTitleCollapsed ? headerProps.title : undefined;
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
        <View style={styles.column}>
          <NavigationBar {...headerProps} title={collapsedTitle} />
        </View>
      )}
      <View style={styles.viewport}>
        {children}
        {collapsedTitle && (
          <CollapsedTitleBar title={headerProps.backButton ? undefined : collapsedTitle} />
        )}
        {(footer || isInTabs) && <ScreenFade height={footer ? spacing.md : bottomClearance} />}
      </View>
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
  viewport: { flex: 1 },
  footer: { gap: spacing.sm },
}));
