import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { useStore } from 'zustand';

import type { SnackbarMessage } from '@/services/snackbar';

import type { FakeSnackbar } from '../../test/FakeSnackbar';

const VISIBLE_DURATION_MS = 3_500;

/** Draws the latest message where the native snackbar would. */
export function SnackbarOverlay({ snackbar }: { snackbar: FakeSnackbar }): ReactElement | null {
  const message = useStore(snackbar.store, (state) => state.messages.at(-1));
  const [dismissedMessage, setDismissedMessage] = useState<SnackbarMessage>();

  useEffect(() => {
    const timerId = setTimeout(() => setDismissedMessage(message), VISIBLE_DURATION_MS);
    return () => clearTimeout(timerId);
  }, [message]);

  if (!message || message === dismissedMessage) return null;
  return (
    <View role="status" testID="snackbar" style={styles.bar}>
      <Text style={styles.text}>{message.text}</Text>
      {message.action && (
        <Text role="button" style={styles.action} onPress={message.action.onPress}>
          {message.action.label}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    left: 16,
    right: 16,
    bottom: 112,
    flexDirection: 'row',
    gap: 16,
    padding: 16,
    borderRadius: 8,
    backgroundColor: '#323236',
    pointerEvents: 'box-none',
  },
  text: { flex: 1, color: '#FFFFFF', fontSize: 14, pointerEvents: 'none' },
  action: { color: '#4DA3FF', fontSize: 14, fontWeight: '600' },
});
