import { randomUUID } from 'node:crypto';

import type { AuthResult, Profile, User } from '@/api/types';

import { HttpError, type HttpRouter } from './HttpRouter';

/** The code that the in-memory API accepts for every address. */
export const SIGN_IN_CODE = '482913';

/** Accounts and tokens, with the sign-in and /me routes. */
export class UserDirectory {
  private readonly usersByEmail = new Map<string, User>();
  private readonly usersByToken = new Map<string, User>();

  constructor(router: HttpRouter) {
    router.addRoute('post', '/auth/email/request', () => undefined);
    router.addRoute('post', '/auth/email/verify', ({ body }) => {
      if (body.code.replace(/\s/g, '') !== SIGN_IN_CODE) throw new HttpError(400, 'invalid_code');
      return this.signIn(body.email);
    });
    router.addRoute('post', '/auth/sign-out', ({ token }) => void this.usersByToken.delete(token));
    router.addRoute('get', '/me', ({ token }) => this.authenticate(token));
    router.addRoute('put', '/me', ({ token, body }) =>
      Object.assign(this.authenticate(token), { profile: body }),
    );
  }

  /** Creates the account, with `profile`, when the address is new. */
  signIn(address: string, profile: Profile | null = null): AuthResult {
    const email = address.trim().toLowerCase();
    const user = this.usersByEmail.get(email) ?? {
      id: randomUUID(),
      email,
      createdAt: new Date().toISOString(),
      profile,
    };
    const token = randomUUID();
    this.usersByEmail.set(email, user);
    this.usersByToken.set(token, user);
    return { token, user };
  }

  authenticate(token: string): User {
    const user = this.usersByToken.get(token);
    if (!user) throw new HttpError(401, 'unauthorized');
    return user;
  }

  revokeTokens(): void {
    this.usersByToken.clear();
  }
}

/** Holds one `Data` per member, created on first use. */
export class UserData<Data> {
  private readonly dataByUserId = new Map<string, Data>();

  constructor(
    private readonly users: UserDirectory,
    private readonly createData: () => Data,
  ) {}

  getForUser(userId: string): Data {
    const data = this.dataByUserId.get(userId) ?? this.createData();
    this.dataByUserId.set(userId, data);
    return data;
  }

  getForToken(token: string): Data {
    return this.getForUser(this.users.authenticate(token).id);
  }
}
