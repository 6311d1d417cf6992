import { render, screen } from '@testing-library/react-native';

import { CAST_NAMESPACE } from '@/services/castMessage';

import { GoogleCastGateway } from './GoogleCastGateway';
import { createCastDevice, GoogleCastDouble } from '../../test/GoogleCastDouble';

const CONNECTED_EVENT = { type: 'connected', device: { id: 'tv', name: 'Living room TV' } };

let mockLibrary: GoogleCastDouble;

jest.mock('react-native-google-cast', () => ({
  CastButton: 'RNGoogleCastButton',
  CastContext: {
    getDiscoveryManager: () => mockLibrary.discoveryManager,
    getSessionManager: () => mockLibrary.sessionManager,
  },
  MediaPlayerState: jest.requireActual('react-native-google-cast/src/types/MediaPlayerState')
    .default,
  MediaStreamType: jest.requireActual('react-native-google-cast/src/types/MediaStreamType').default,
}));

beforeEach(() => {
  mockLibrary = new GoogleCastDouble();
});

async function emitSessionEvent(name: string, error?: string | null) {
  mockLibrary.events.emit(name, mockLibrary.session, error);
  await jest.advanceTimersByTimeAsync(0);
}

function createGateway(hasCustomReceiver = true) {
  const gateway = new GoogleCastGateway(hasCustomReceiver);
  const listener = jest.fn();
  gateway.subscribeToSession(listener);
  return { gateway, listener };
}

async function connectGateway(hasCustomReceiver = true) {
  const result = createGateway(hasCustomReceiver);
  await emitSessionEvent('onSessionStarted');
  return result;
}

test('the discovery view mounts the library’s button, hidden from screen readers', () => {
  const { DiscoveryView } = new GoogleCastGateway(true);

  render(<DiscoveryView />);

  expect(screen.UNSAFE_getByType('RNGoogleCastButton')).not.toBeVisible();
});

test('discovery runs from its start to its cancellation', () => {
  const listener = jest.fn();

  const stopDiscovery = new GoogleCastGateway(true).startDiscovery(listener);
  expect(mockLibrary.discoveryManager.startDiscovery).toHaveBeenCalled();

  stopDiscovery();
  mockLibrary.events.emit('onDevicesUpdated', [createCastDevice()]);
  expect(mockLibrary.discoveryManager.stopDiscovery).toHaveBeenCalled();
  expect(listener).not.toHaveBeenCalled();
});

test('discovery lists each known TV once, and no speaker', async () => {
  const speaker = createCastDevice({ deviceId: 'speaker', capabilities: ['AudioOut'] });
  const devices = [createCastDevice(), speaker, createCastDevice()];
  mockLibrary.discoveryManager.getDevices.mockResolvedValue(devices);
  const listener = jest.fn();

  new GoogleCastGateway(true).startDiscovery(listener);
  await jest.advanceTimersByTimeAsync(0);

  expect(listener).toHaveBeenCalledWith([CONNECTED_EVENT.device]);
});

test('startSession rejects when the library does not know the device', async () => {
  mockLibrary.sessionManager.startSession.mockResolvedValue(false);

  await expect(new GoogleCastGateway(true).startSession('tv')).rejects.toThrow('deviceId tv');
});

test('a started session carries messages on the custom channel', async () => {
  const { gateway, listener } = await connectGateway();

  await gateway.sendMessage({ type: 'idle' });

  expect(listener.mock.calls).toEqual([[CONNECTED_EVENT]]);
  expect(mockLibrary.session.addChannel).toHaveBeenCalledWith(CAST_NAMESPACE);
  expect(mockLibrary.channel.sendMessage).toHaveBeenCalledWith({ type: 'idle' });
});

test('a session from an earlier launch is reported', async () => {
  mockLibrary.sessionManager.getCurrentCastSession.mockResolvedValue(mockLibrary.session);

  const { listener } = createGateway();
  await jest.advanceTimersByTimeAsync(0);

  expect(listener.mock.calls).toEqual([[CONNECTED_EVENT]]);
});

test('a resumed session gets a new channel', async () => {
  const { listener } = await connectGateway();

  await emitSessionEvent('onSessionSuspended');
  await emitSessionEvent('onSessionResumed');

  expect(listener.mock.calls.slice(1)).toEqual([[{ type: 'suspended' }], [CONNECTED_EVENT]]);
  expect(mockLibrary.channel.remove).toHaveBeenCalledTimes(1);
  expect(mockLibrary.session.addChannel).toHaveBeenCalledTimes(2);
});

test('a channel that cannot open fails the start', async () => {
  mockLibrary.session.addChannel.mockRejectedValue(new Error('IOException'));

  const { listener } = await connectGateway();

  expect(listener.mock.calls).toEqual([[{ type: 'startFailed' }]]);
});

test('a session that ends while it is being set up is never reported as connected', async () => {
  const { listener } = createGateway();

  mockLibrary.events.emit('onSessionStarted', mockLibrary.session);
  await emitSessionEvent('onSessionEnded', 'NETWORK_ERROR');

  expect(listener.mock.calls).toEqual([[{ type: 'ended', hasError: true }]]);
});

test.each([null, undefined])('a session that ends with error %s has no error', async (error) => {
  const { listener } = await connectGateway();

  await emitSessionEvent('onSessionEnded', error);

  expect(listener).toHaveBeenLastCalledWith({ type: 'ended', hasError: false });
});

test('endSession closes the receiver', async () => {
  const { gateway } = await connectGateway();

  await gateway.endSession();

  expect(mockLibrary.sessionManager.endCurrentSession).toHaveBeenCalledWith(true);
});

test('the default receiver gets a video at a position, and no channel', async () => {
  const { gateway } = await connectGateway(false);
  const video = { url: 'https://api.homestretch.test/videos/ride.mp4', title: 'Ride' };

  await gateway.loadVideo(video, { positionSec: 42, isPlaying: false });

  expect(mockLibrary.session.addChannel).not.toHaveBeenCalled();
  expect(mockLibrary.client.loadMedia.mock.calls[0][0]).toMatchObject({
    autoplay: false,
    startTime: 42,
    mediaInfo: { contentUrl: video.url, contentType: 'video/mp4' },
  });
});

test.each([
  ['playing', { positionSec: 12, isPlaying: true }],
  ['paused', { positionSec: 12, isPlaying: false }],
  ['buffering', null],
  ['idle', null],
])('the playback in player state %s is %j', async (playerState, expected) => {
  const { gateway } = await connectGateway(false);
  mockLibrary.client.getMediaStatus.mockResolvedValue({ playerState, streamPosition: 0 });
  mockLibrary.client.getStreamPosition.mockResolvedValue(12);

  expect(await gateway.getPlayback()).toEqual(expected);
});

test('setPlayback seeks and pauses in one request', async () => {
  const { gateway } = await connectGateway(false);

  await gateway.setPlayback({ positionSec: 30, isPlaying: false });

  expect(mockLibrary.client.seek).toHaveBeenCalledWith({ position: 30, resumeState: 'pause' });
});
