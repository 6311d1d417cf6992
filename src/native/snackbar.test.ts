import { AccessibilityInfo, Platform } from 'react-native';
import { Snackbar } from 'react-native-snackbar';

import { sizes } from '@/theme/tokens';

import { nativeSnackbar } from './snackbar';

jest.mock('react-native-snackbar', () => ({ Snackbar: { show: jest.fn() } }));
jest.mock('react-native-safe-area-context', () => ({
  initialWindowMetrics: { insets: { bottom: 34 } },
}));

beforeEach(() => jest.clearAllMocks());

test('a message shows above the tab bar and the home indicator', () => {
  nativeSnackbar.show({ text: 'Step on again' });

  expect(jest.mocked(Snackbar.show).mock.calls[0][0].marginBottom).toBeGreaterThan(
    34 + sizes.tabBar,
  );
});

test('a message with an action stays for at least 5 s', () => {
  nativeSnackbar.show({ text: 'Not saved', action: { label: 'Retry', onPress: jest.fn() } });

  expect(jest.mocked(Snackbar.show).mock.calls[0][0].duration).toBeGreaterThanOrEqual(5000);
});

test('a message is announced only on iOS, whose view is not a live region', () => {
  const announce = jest.mocked(AccessibilityInfo.announceForAccessibilityWithOptions);

  nativeSnackbar.show({ text: 'Step on again' });

  expect(announce.mock.calls.map(([text]) => text)).toEqual(
    Platform.select({ ios: ['Step on again'], android: [] }),
  );
});
