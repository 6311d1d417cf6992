import { Snackbar } from 'react-native-snackbar';

import { sizes } from '@/theme/tokens';

import { nativeSnackbar } from './snackbar';

jest.mock('react-native-snackbar', () => ({ Snackbar: { show: jest.fn() } }));
jest.mock('react-native-safe-area-context', () => ({
  initialWindowMetrics: { insets: { bottom: 34 } },
}));

test('a message shows above the tab bar and the home indicator', () => {
  nativeSnackbar.show({ text: 'Step on again' });

  expect(jest.mocked(Snackbar.show).mock.calls[0][0].marginBottom).toBeGreaterThan(
    34 + sizes.tabBar,
  );
});
