import type { Equipment } from '@/api/types';
import type { Account } from '@/features/account/createAccount';
import { DEVICE_KIND_NAMES } from '@/units/equipment';

import type { TestServices } from '../createTestServices';
import { pairDevice } from '../devices';
import { pressControl } from '../interactions';
import { renderApp } from '../renderApp';

type RenderOptions = NonNullable<Parameters<typeof renderApp>[0]>;

/** Opens Free mode with `equipment` selected, and paired unless `isPaired` is false. */
export async function openFreeMode(
  equipment: Equipment,
  { isPaired = true, prepare, ...options }: RenderOptions & { isPaired?: boolean } = {},
): ReturnType<typeof renderApp> {
  const app = await renderApp({
    url: '/train?section=free',
    ...options,
    async prepare(account: Account, services: TestServices) {
      if (isPaired) await pairDevice(account, services, equipment);
      await prepare?.(account, services);
    },
  });
  await pressControl(DEVICE_KIND_NAMES[equipment], 'radio');
  return app;
}

export async function startFreeWorkout(
  ...parameters: Parameters<typeof openFreeMode>
): ReturnType<typeof renderApp> {
  const app = await openFreeMode(...parameters);
  await pressControl('Start workout');
  return app;
}
