import { EventEmitter } from 'node:events';

import type { EmitterSubscription } from 'react-native';
import type {
  CastChannel,
  CastSession,
  Device,
  DiscoveryManager,
  RemoteMediaClient,
  SessionManager,
} from 'react-native-google-cast';

type MockedMethods<Class, Name extends keyof Class> = jest.Mocked<Pick<Class, Name>>;

export function createCastDevice(overrides: Partial<Device> = {}): Device {
  return {
    capabilities: ['AudioOut', 'VideoOut'],
    deviceId: 'tv',
    deviceVersion: '5',
    friendlyName: 'Living room TV',
    icons: [],
    ipAddress: '192.0.2.1',
    modelName: 'Chromecast',
    ...overrides,
  };
}

/** The part of react-native-google-cast that the adapter uses, typed by the library. */
export class GoogleCastDouble {
  /** Each event is named after the method that subscribes to it. */
  readonly events = new EventEmitter();

  readonly channel: MockedMethods<CastChannel, 'remove' | 'sendMessage'> = {
    remove: jest.fn().mockResolvedValue(undefined),
    sendMessage: jest.fn(),
  };

  readonly client: MockedMethods<
    RemoteMediaClient,
    'getMediaStatus' | 'getStreamPosition' | 'loadMedia' | 'seek'
  > = {
    getMediaStatus: jest.fn(),
    getStreamPosition: jest.fn(),
    loadMedia: jest.fn(),
    seek: jest.fn(),
  };

  readonly session: MockedMethods<CastSession, 'addChannel' | 'getCastDevice' | 'id'> & {
    client: GoogleCastDouble['client'];
  } = {
    id: 'session',
    client: this.client,
    addChannel: jest.fn().mockResolvedValue(this.channel),
    getCastDevice: jest.fn().mockResolvedValue(createCastDevice()),
  };

  readonly discoveryManager: Partial<DiscoveryManager> = {
    getDevices: jest.fn(async () => []),
    onDevicesUpdated: (listener) => this.subscribe('onDevicesUpdated', listener),
    startDiscovery: jest.fn(),
    stopDiscovery: jest.fn(),
  };

  readonly sessionManager: Partial<SessionManager> = {
    endCurrentSession: jest.fn(),
    getCurrentCastSession: jest.fn(async () => null),
    onSessionEnded: (listener) => this.subscribe('onSessionEnded', listener),
    onSessionResumed: (listener) => this.subscribe('onSessionResumed', listener),
    onSessionStarted: (listener) => this.subscribe('onSessionStarted', listener),
    onSessionStartFailed: (listener) => this.subscribe('onSessionStartFailed', listener),
    onSessionSuspended: (listener) => this.subscribe('onSessionSuspended', listener),
    startSession: jest.fn(async () => true),
  };

  private subscribe(
    name: string,
    listener: Parameters<EventEmitter['on']>[1],
  ): EmitterSubscription {
    this.events.on(name, listener);
    return { remove: () => void this.events.off(name, listener) } as EmitterSubscription;
  }
}
