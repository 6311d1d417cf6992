import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';

export function PanelSection(props: { title: string; children: ReactNode }): ReactElement {
  return (
    <View role="group" aria-label={props.title} style={styles.section}>
      <Text style={styles.title}>{props.title}</Text>
      <View style={styles.controls}>{props.children}</View>
    </View>
  );
}

interface PanelButtonProps {
  label: string;
  isSelected?: boolean;
  onPress: () => unknown;
}

export function PanelButton({ label, isSelected, onPress }: PanelButtonProps): ReactElement {
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      style={({ pressed }) => [styles.button, (pressed || isSelected) && styles.selectedButton]}
    >
      <Text style={styles.label}>{label}</Text>
    </Pressable>
  );
}

/** A full-width line of read-only text. */
export function PanelText({ children }: { children: ReactNode }): ReactElement {
  return (
    <Text selectable style={styles.text}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  section: { gap: 8 },
  title: { color: '#C4B5FD', fontSize: 12, fontWeight: '700', textTransform: 'uppercase' },
  controls: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  button: {
    paddingHorizontal: 10,
    paddingVertical: 8,
    borderRadius: 8,
    backgroundColor: '#3B3554',
  },
  selectedButton: { backgroundColor: '#6D28D9' },
  label: { color: '#FFFFFF', fontSize: 13 },
  text: { width: '100%', color: '#E4E0F5', fontSize: 13 },
});
