import { AccessibilityInfo, Platform } from 'react-native';
import { initialWindowMetrics } from 'react-native-safe-area-context';
import { Snackbar as NativeSnackbar } from 'react-native-snackbar';

import type { Snackbar } from '@/services/snackbar';
import { getTabBarClearance } from '@/theme/layout';

const MARGIN_BOTTOM = Math.round(getTabBarClearance(initialWindowMetrics?.insets.bottom ?? 0));
/** `LENGTH_LONG` is 2.75 s, too short to read a message and press its action. */
const ACTION_DURATION_MS = 8_000;

export const nativeSnackbar: Snackbar = {
  show({ text, action }) {
    NativeSnackbar.show({
      text,
      numberOfLines: 3,
      marginBottom: MARGIN_BOTTOM,
      duration: action ? ACTION_DURATION_MS : NativeSnackbar.LENGTH_LONG,
      action: action && { text: action.label, onPress: action.onPress },
    });
    // Android's snackbar is a live region. The library's iOS view posts no announcement.
    if (Platform.OS === 'ios') {
      AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true });
    }
  },
};
