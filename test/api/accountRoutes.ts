import { randomUUID } from 'node:crypto';

import type { DataExport } from '@/api/types';

import type { HttpRouter } from './HttpRouter';
import { UserData, type UserDirectory } from './UserDirectory';

interface AccountData {
  pushToken: string | null;
  /** Stays pending until a test changes it. */
  dataExport: DataExport | null;
  isDeleted: boolean;
}

export function addAccountRoutes(router: HttpRouter, users: UserDirectory): UserData<AccountData> {
  const data = new UserData<AccountData>(users, () => ({
    pushToken: null,
    dataExport: null,
    isDeleted: false,
  }));

  router.addRoute('get', '/auth/providers', () => ({ apple: true, google: true }));
  router.addRoute('post', '/auth/platform', ({ body }) => users.signIn(body.identityToken));
  router.addRoute('put', '/me/push-token', ({ token, body }) => {
    data.getForToken(token).pushToken = body.token;
  });
  router.addRoute('get', '/me/export', ({ token }) => data.getForToken(token).dataExport);
  router.addRoute('post', '/me/export', ({ token }) => {
    const dataExport: DataExport = {
      id: randomUUID(),
      state: 'pending',
      progress: 0,
      expiresAt: null,
    };
    data.getForToken(token).dataExport = dataExport;
    return dataExport;
  });
  router.addRoute('delete', '/me', ({ token }) => {
    data.getForToken(token).isDeleted = true;
    users.revokeTokens();
  });
  return data;
}
