import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { App } from '@/App';
import { type AppRuntime, startRuntime } from '@/AppRuntime';

import { createDevServices, type DevServices } from './createDevServices';
import { SimulatorPanel } from './panel/SimulatorPanel';
import { SnackbarOverlay } from './standIns/SnackbarOverlay';

declare global {
  /** The handle through which end-to-end tests and the browser console drive the stand-ins. */
  var devServices: DevServices;
}

export function DevApp(): ReactElement | null {
  const [runtime, setRuntime] = useState<AppRuntime | null>(null);

  useEffect(() => {
    void createDevServices().then((createdServices) => {
      globalThis.devServices = createdServices;
      setRuntime(startRuntime(createdServices));
    });
  }, []);

  if (!runtime) return null;
  const services = globalThis.devServices;
  return (
    <View style={StyleSheet.absoluteFill}>
      <App runtime={runtime} />
      <SnackbarOverlay snackbar={services.snackbar} />
      <SimulatorPanel services={services} />
    </View>
  );
}
