/** Launches the production services. The JavaScript of each library outside the Expo SDK runs. */
import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import { NativeModules, PermissionsAndroid } from 'react-native';

import { startRuntime } from '@/AppRuntime';
import { CredentialStorage } from '@/features/account/CredentialStorage';

const mockNativeCalls: string[] = [];

/** Returns a native module whose methods resolve to null and are logged in `mockNativeCalls`. */
function mockNativeModule(moduleName, members = {}) {
  return new Proxy(members, {
    get(target, name: string) {
      if (name in target) return target[name];
      if (/^[A-Z_]+$/.test(name)) return name;
      return async () => {
        mockNativeCalls.push(`${moduleName}.${name}`);
        return null;
      };
    },
  });
}

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('expo-constants', () => ({ expoConfig: {} }));
jest.mock('axios', () => ({
  ...jest.requireActual('axios'),
  // Requests stay pending, so none reaches a socket.
  getAdapter: () => () => new Promise(() => {}),
}));
jest.mock('expo-audio', () => ({}));
jest.mock('expo-notifications', () =>
  mockNativeModule('Notifications', {
    __esModule: true,
    getPermissionsAsync: async () => ({ granted: false }),
  }),
);
jest.mock('expo-secure-store', () => ({ getItemAsync: async () => 'token', setItemAsync() {} }));
jest.mock('react-native-nitro-modules', () => ({
  NitroModules: { createHybridObject: (name) => mockLinkedModule(name) },
  getHostComponent: (name) => name,
}));
jest.mock('react-native/Libraries/TurboModule/TurboModuleRegistry', () => {
  const registry = jest.requireActual('react-native/Libraries/TurboModule/TurboModuleRegistry');
  return { ...registry, getEnforcing: (name) => registry.get(name) ?? mockLinkedModule(name) };
});

/** Throws, as a phone does, for a module that is not linked on the current platform. */
function mockLinkedModule(name) {
  const unlinkedModules = {
    ios: ['HealthConnect', 'NitroGoogleSignin', 'NotifeeApiModule'],
    android: ['CoreModule', 'WatchConnectivity'],
  };
  if (unlinkedModules[process.env.EXPO_OS].includes(name)) throw new Error(`${name} is not linked`);
  return mockNativeModule(name, { getConstants: () => ({}) });
}

for (const name of ['BlePlx', 'RNGCCastContext', 'RNGCDiscoveryManager', 'RNGCSessionManager']) {
  NativeModules[name] = mockNativeModule(name);
}
NativeModules.RNCNetInfo.getCurrentState = async () => ({ isConnected: false });

// Libraries read `NativeModules` at import.
const { createNativeServices } = jest.requireActual('./createNativeServices');

async function launchSignedIn() {
  const services = createNativeServices();
  const user = { id: 'member', email: 'member@example.com', profile: null };
  await new CredentialStorage(services).write({ token: 'token', user });
  const { auth } = startRuntime(services);
  await jest.advanceTimersByTimeAsync(1000);
  return auth.store.getState();
}

beforeEach(async () => {
  Constants.expoConfig.extra = { apiBaseUrl: 'https://api.example.com', googleWebClientId: 'id' };
  jest.spyOn(PermissionsAndroid, 'check').mockResolvedValue(false);
  jest.spyOn(PermissionsAndroid, 'requestMultiple');
  await AsyncStorage.clear();
});

test('a launch opens the stored account without a network', async () => {
  const { account } = await launchSignedIn();

  expect(account?.userId).toBe('member');
});

test('a launch makes no native call that shows a permission prompt', async () => {
  await launchSignedIn();

  expect(
    mockNativeCalls.filter((call) => /request|createClient|startDiscovery/.test(call)),
  ).toEqual([]);
  expect(PermissionsAndroid.requestMultiple).not.toHaveBeenCalled();
});

test('a build without API_BASE_URL names the missing setting', () => {
  Constants.expoConfig.extra = {};

  expect(createNativeServices).toThrow('API_BASE_URL');
});
