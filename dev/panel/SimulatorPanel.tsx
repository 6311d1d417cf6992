import { type ReactElement, useState } from 'react';
import { Pressable, ScrollView, StyleSheet, Text } from 'react-native';

import type { DevServices } from '../createDevServices';
import { BluetoothSection } from './BluetoothSection';
import { CastSection } from './CastSection';
import { HealthSection } from './HealthSection';
import { NotificationSection } from './NotificationSection';
import { PhoneSection } from './PhoneSection';
import { SignInSection } from './SignInSection';
import { WatchSection } from './WatchSection';

/** The controls of the stand-ins: a drawer over the app, behind a tab on the right edge. */
export function SimulatorPanel({ services }: { services: DevServices }): ReactElement {
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      {isOpen && (
        <ScrollView style={styles.drawer} contentContainerStyle={styles.sections}>
          <SignInSection services={services} />
          <PhoneSection services={services} />
          <BluetoothSection services={services} />
          <CastSection services={services} />
          <WatchSection services={services} />
          <HealthSection services={services} />
          <NotificationSection services={services} />
        </ScrollView>
      )}
      <Pressable
        role="button"
        aria-label="Simulator"
        aria-expanded={isOpen}
        testID="simulator-toggle"
        style={styles.toggle}
        onPress={() => setIsOpen(!isOpen)}
      >
        <Text style={styles.toggleLabel}>{isOpen ? '×' : 'S\nI\nM'}</Text>
      </Pressable>
    </>
  );
}

const styles = StyleSheet.create({
  drawer: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    width: 300,
    backgroundColor: '#1E1B2E',
  },
  sections: { gap: 20, paddingVertical: 48, paddingLeft: 16, paddingRight: 24 },
  toggle: {
    position: 'absolute',
    top: '42%',
    right: 0,
    width: 16,
    height: 64,
    justifyContent: 'center',
    borderTopLeftRadius: 8,
    borderBottomLeftRadius: 8,
    backgroundColor: '#6D28D9',
  },
  toggleLabel: { color: '#FFFFFF', fontSize: 11, fontWeight: '700', textAlign: 'center' },
});
