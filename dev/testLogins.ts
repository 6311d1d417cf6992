import axios from 'axios';

import type { AuthResult, Profile } from '@/api/types';

export const TEST_LOGINS = {
  demo: 'demo@homestretch.test',
  new: 'new@homestretch.test',
  editor: 'editor@homestretch.test',
};

export interface SignInCode {
  email: string;
  code: string;
}

/** Returns the latest code that the development API would have mailed, to `email` or to anyone. */
export async function fetchSignInCode(apiBaseUrl: string, email?: string): Promise<SignInCode> {
  return (await axios.get<SignInCode>(`${apiBaseUrl}/dev/sign-in-code`, { params: { email } }))
    .data;
}

/** Signs in to the development API without a code, creating the account when it is new. */
export async function requestTestLogin(
  apiBaseUrl: string,
  email: string,
  profile?: Profile,
): Promise<AuthResult> {
  return (await axios.post<AuthResult>(`${apiBaseUrl}/dev/sign-in`, { email, profile })).data;
}
