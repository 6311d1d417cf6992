/** Only the native modules are replaced here, so the library's own JavaScript runs. */
import { DeviceEventEmitter, NativeModules } from 'react-native';

import { CAST_NAMESPACE } from '@/services/castMessage';

const EVENT_METHODS = { addListener: jest.fn(), removeListeners: jest.fn() };

NativeModules.RNGCSessionManager = {
  ...EVENT_METHODS,
  SESSION_STARTED: 'GoogleCast:SessionStarted',
  SESSION_RESUMED: 'GoogleCast:SessionResumed',
  SESSION_START_FAILED: 'GoogleCast:SessionStartFailed',
  SESSION_SUSPENDED: 'GoogleCast:SessionSuspended',
  SESSION_ENDED: 'GoogleCast:SessionEnded',
  getCurrentCastSession: async () => null,
};
NativeModules.RNGCCastSession = {
  ...EVENT_METHODS,
  CHANNEL_UPDATED: 'GoogleCast:ChannelUpdated',
  addChannel: async (namespace) => ({ namespace, connected: true, writable: true }),
  getCastDevice: async () => ({ deviceId: 'tv', friendlyName: 'Living room TV' }),
  sendMessage: jest.fn(),
};

// The library reads `NativeModules` at import.
const { GoogleCastGateway } = jest.requireActual('./GoogleCastGateway');

test('a launch without a session reports no event', async () => {
  const listener = jest.fn();

  const unsubscribe = new GoogleCastGateway(true).subscribeToSession(listener);
  await jest.advanceTimersByTimeAsync(0);
  unsubscribe();

  expect(listener).not.toHaveBeenCalled();
});

test('a message reaches the native channel as JSON text', async () => {
  const gateway = new GoogleCastGateway(true);
  const unsubscribe = gateway.subscribeToSession(jest.fn());
  DeviceEventEmitter.emit('GoogleCast:SessionStarted', { session: { id: 'session-1' } });
  await jest.advanceTimersByTimeAsync(0);

  await gateway.sendMessage({ type: 'idle' });
  unsubscribe();

  expect(NativeModules.RNGCCastSession.sendMessage).toHaveBeenCalledWith(
    CAST_NAMESPACE,
    '{"type":"idle"}',
  );
});
