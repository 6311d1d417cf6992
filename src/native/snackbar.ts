import { initialWindowMetrics } from 'react-native-safe-area-context';
import { Snackbar as NativeSnackbar } from 'react-native-snackbar';

import type { Snackbar } from '@/services/snackbar';
import { sizes, spacing } from '@/theme/tokens';

/** Clears the floating tab bar, and a screen's pinned button, which is lower. */
const MARGIN_BOTTOM = Math.round(
  (initialWindowMetrics?.insets.bottom ?? 0) + sizes.tabBar + spacing.xxl,
);

export const nativeSnackbar: Snackbar = {
  show({ text, action }) {
    NativeSnackbar.show({
      text,
      numberOfLines: 3,
      marginBottom: MARGIN_BOTTOM,
      duration: NativeSnackbar.LENGTH_LONG,
      action: action && { text: action.label, onPress: action.onPress },
    });
  },
};
