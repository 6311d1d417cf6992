import { initialWindowMetrics } from 'react-native-safe-area-context';
import { Snackbar as NativeSnackbar } from 'react-native-snackbar';

import type { Snackbar } from '@/services/snackbar';
import { getTabBarClearance } from '@/theme/layout';

const MARGIN_BOTTOM = Math.round(getTabBarClearance(initialWindowMetrics?.insets.bottom ?? 0));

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
