import { startWatchApp } from '@kingstinct/react-native-healthkit';
import { DeviceEventEmitter, TurboModuleRegistry } from 'react-native';

import { createWatchGateway } from './createWatchGateway.ios';

jest.mock('@kingstinct/react-native-healthkit', () => ({ startWatchApp: jest.fn() }));

// Only the native module is replaced, so the library's own JavaScript runs.
jest.mock('react-native/Libraries/TurboModule/TurboModuleRegistry', () => {
  const registry = jest.requireActual('react-native/Libraries/TurboModule/TurboModuleRegistry');
  const watchModule = {
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    getIsPaired: jest.fn(),
    getIsWatchAppInstalled: jest.fn(),
    replyToMessageWithId: jest.fn(),
  };
  return {
    ...registry,
    getEnforcing: (name) =>
      name === 'WatchConnectivity' ? watchModule : registry.getEnforcing(name),
  };
});

const nativeModule = TurboModuleRegistry.getEnforcing('WatchConnectivity');

it.each([
  [false, false, 'notPaired'],
  [true, false, 'appNotInstalled'],
  [true, true, 'connected'],
])('maps paired %s and installed %s to %s', async (isPaired, isInstalled, expectedStatus) => {
  nativeModule.getIsPaired.mockResolvedValue(isPaired);
  nativeModule.getIsWatchAppInstalled.mockResolvedValue(isInstalled);
  expect(await createWatchGateway().getStatus()).toBe(expectedStatus);
});

it('reports status changes until the subscription is cancelled', () => {
  const listener = jest.fn();
  const unsubscribe = createWatchGateway().subscribeToStatusChange(listener);
  DeviceEventEmitter.emit('WatchInstallStatusChanged', { installed: true });
  unsubscribe();
  DeviceEventEmitter.emit('WatchInstallStatusChanged', { installed: false });
  expect(listener).toHaveBeenCalledTimes(1);
});

it('sends the handler’s result as the reply to a message', () => {
  const unsubscribe = createWatchGateway().subscribeToRequests((json) => `reply to ${json}`);
  DeviceEventEmitter.emit('WatchReceiveMessage', { id: 'message-1', json: 'request' });
  unsubscribe();
  expect(nativeModule.replyToMessageWithId).toHaveBeenCalledWith('message-1', {
    json: 'reply to request',
  });
});

it('launches the watch app for an indoor workout of the equipment’s type', async () => {
  await createWatchGateway().launchApp('rower');
  expect(startWatchApp).toHaveBeenCalledWith({ activityType: 35, locationType: 2 });
});
