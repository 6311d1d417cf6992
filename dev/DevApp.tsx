import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { App } from '@/App';

import { createDevServices, type DevServices } from './createDevServices';
import { SimulatorPanel } from './panel/SimulatorPanel';
import { SnackbarOverlay } from './standIns/SnackbarOverlay';

declare global {
  /** The handle through which end-to-end tests and the browser console drive the stand-ins. */
  var devServices: DevServices;
}

export function DevApp(): ReactElement | null {
  const [services, setServices] = useState<DevServices | null>(null);

  useEffect(() => {
    void createDevServices().then((createdServices) => {
      globalThis.devServices = createdServices;
      setServices(createdServices);
    });
  }, []);

  if (!services) return null;
  return (
    <View style={StyleSheet.absoluteFill}>
      <App services={services} />
      <SnackbarOverlay snackbar={services.snackbar} />
      <SimulatorPanel services={services} />
    </View>
  );
}
