import { sizes, spacing } from './tokens';

/** Distance from the bottom of the window to the tab bar, or to a screen's last control. */
export function getBottomMargin(bottomInset: number): number {
  return Math.max(bottomInset, spacing.lg);
}

/** Distance from the bottom of the window that clears the tab bar, and so a footer button too. */
export function getTabBarClearance(bottomInset: number): number {
  return getBottomMargin(bottomInset) + sizes.tabBar + spacing.md;
}
