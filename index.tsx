import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';

import { App } from '@/App';
import { startRuntime } from '@/AppRuntime';
import { createNativeServices } from '@/native/createNativeServices';

const runtime = startRuntime(createNativeServices());

function Root(): ReactElement {
  return <App runtime={runtime} />;
}

registerRootComponent(Root);
