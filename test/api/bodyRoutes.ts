import type { BodyRecord } from '@/api/types';

import { ChangeLog } from './ChangeLog';
import type { HttpRouter } from './HttpRouter';
import { UserData, type UserDirectory } from './UserDirectory';

export function addBodyRoutes(
  router: HttpRouter,
  users: UserDirectory,
): UserData<ChangeLog<BodyRecord>> {
  const data = new UserData(users, () => new ChangeLog<BodyRecord>());

  router.addRoute('post', '/body-records', ({ token, body }) => {
    data.getForToken(token).add(body);
    return body;
  });
  router.addRoute('get', '/body-records/changes', ({ token, query }) =>
    data.getForToken(token).listChanges(query?.afterRevision),
  );
  router.addRoute('delete', '/body-records/{record_id}', ({ token, path }) =>
    data.getForToken(token).remove(path.record_id),
  );
  return data;
}
