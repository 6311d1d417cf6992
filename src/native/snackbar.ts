import { Snackbar as NativeSnackbar } from 'react-native-snackbar';

import type { Snackbar } from '@/services/snackbar';

export const nativeSnackbar: Snackbar = {
  show({ text, action }) {
    NativeSnackbar.show({
      text,
      numberOfLines: 3,
      duration: NativeSnackbar.LENGTH_LONG,
      action: action && { text: action.label, onPress: action.onPress },
    });
  },
};
