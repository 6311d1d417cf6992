import { type Href, router } from 'expo-router';
import { useEffect } from 'react';

import { useServices } from '@/services/ServicesContext';

/** The tabs, and one class, plan or workout. A message cannot open anything else. */
const ALLOWED_PATH = /^\/(train|progress|boards|devices|(classes|plans|workouts)\/[\w-]+)?$/;

/** Opens the screen that a tapped notification names. */
export function useNotificationRouting(): void {
  const { push } = useServices();

  useEffect(
    () =>
      push.onMessage(({ path }) => {
        if (ALLOWED_PATH.test(path)) router.navigate(path as Href);
      }),
    [push],
  );
}
