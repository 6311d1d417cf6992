import type { Device, Manual } from '@/api/types';

import { HttpError, type HttpRouter } from './HttpRouter';
import { UserData, type UserDirectory } from './UserDirectory';

export function addDeviceRoutes(
  router: HttpRouter,
  users: UserDirectory,
): UserData<Map<string, Device>> {
  const data = new UserData(users, () => new Map<string, Device>());
  router.addRoute('get', '/devices', ({ token }) => [...data.getForToken(token).values()]);
  router.addRoute('put', '/devices/{device_id}', ({ token, body }) => {
    data.getForToken(token).set(body.id, body);
    return body;
  });
  router.addRoute(
    'delete',
    '/devices/{device_id}',
    ({ token, path }) => void data.getForToken(token).delete(path.device_id),
  );
  return data;
}

/** Returns the list of published manuals, which starts empty. */
export function addManualRoutes(router: HttpRouter): Manual[] {
  const manuals: Manual[] = [];
  router.addRoute('get', '/manuals/{model}', ({ path }) => {
    const manual = manuals.find(({ model }) => model === path.model);
    if (!manual) throw new HttpError(404, 'not_found');
    return manual;
  });
  return manuals;
}
