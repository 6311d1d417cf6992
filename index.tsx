import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';

import { App } from '@/App';
import { createNativeServices } from '@/native/createNativeServices';

const services = createNativeServices();

function Root(): ReactElement {
  return <App services={services} />;
}

registerRootComponent(Root);
