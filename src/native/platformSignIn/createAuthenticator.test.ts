import { signInAsync } from 'expo-apple-authentication';
import Constants from 'expo-constants';
import { GoogleOneTapSignIn } from 'react-native-nitro-google-signin';

import { createAuthenticator as createGoogleAuthenticator } from './createAuthenticator.android';
import { createAuthenticator as createAppleAuthenticator } from './createAuthenticator.ios';

jest.mock('expo-constants', () => ({ expoConfig: { extra: {} } }));
jest.mock('expo-crypto', () => ({
  CryptoDigestAlgorithm: { SHA256: 'SHA-256' },
  digestStringAsync: async (algorithm, text) => `${algorithm}(${text})`,
  randomUUID: () => 'nonce',
}));
jest.mock('expo-apple-authentication', () => ({
  AppleAuthenticationScope: { EMAIL: 1 },
  signInAsync: jest.fn(),
}));
jest.mock('react-native-nitro-google-signin', () => ({
  GoogleOneTapSignIn: {
    checkPlayServices: jest.fn(),
    configure: jest.fn(),
    presentExplicitSignIn: jest.fn(),
  },
  isCancelledResponse: ({ type }) => type === 'cancelled',
  isSuccessResponse: ({ type }) => type === 'success',
}));
jest.mock('@/theme/ThemeProvider', () => ({}));

describe('Apple', () => {
  function failSignIn(code) {
    jest.mocked(signInAsync).mockRejectedValue(Object.assign(new Error(code), { code }));
  }

  test('signs the hash of the nonce that the server gets', async () => {
    jest
      .mocked(signInAsync)
      .mockImplementation(async ({ nonce }) => ({ identityToken: `signed ${nonce}` }));

    expect(await createAppleAuthenticator().authenticate()).toEqual({
      identityToken: 'signed SHA-256(nonce)',
      nonce: 'nonce',
    });
  });

  test('cancelling is not an error', async () => {
    failSignIn('ERR_REQUEST_CANCELED');

    expect(await createAppleAuthenticator().authenticate()).toBeNull();
  });

  test('any other failure rejects', async () => {
    failSignIn('ERR_REQUEST_FAILED');

    await expect(createAppleAuthenticator().authenticate()).rejects.toThrow('ERR_REQUEST_FAILED');
  });
});

describe('Google', () => {
  const library = jest.mocked(GoogleOneTapSignIn);

  beforeEach(() => {
    Constants.expoConfig.extra = { googleWebClientId: 'client-id' };
  });

  test('is absent from a build without a client id', () => {
    Constants.expoConfig.extra = {};

    expect(createGoogleAuthenticator()).toBeNull();
  });

  test('signs the hash of the nonce that the server gets', async () => {
    library.presentExplicitSignIn.mockImplementation(async () => ({
      type: 'success',
      data: { idToken: `signed ${library.configure.mock.lastCall[0].nonce}` },
    }));

    expect(await createGoogleAuthenticator().authenticate()).toEqual({
      identityToken: 'signed SHA-256(nonce)',
      nonce: 'nonce',
    });
  });

  test('cancelling is not an error', async () => {
    library.presentExplicitSignIn.mockResolvedValue({ type: 'cancelled', data: null });

    expect(await createGoogleAuthenticator().authenticate()).toBeNull();
  });

  test('a response without a credential rejects', async () => {
    library.presentExplicitSignIn.mockResolvedValue({ type: 'noSavedCredentialFound', data: null });

    await expect(createGoogleAuthenticator().authenticate()).rejects.toThrow('no credential');
  });
});
