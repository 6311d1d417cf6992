import { randomUUID } from 'node:crypto';

import { systemClock } from '@/services/clock';
import type { Services } from '@/services/services';

import { InMemoryApi } from './api/InMemoryApi';
import { FakeAppState } from './FakeAppState';
import { FakeAuthenticator } from './FakeAuthenticator';
import { FakeCastGateway } from './FakeCastGateway';
import { FakeCuePlayer } from './FakeCuePlayer';
import { FakeOrientation } from './FakeOrientation';
import { FakeReminderScheduler } from './FakeReminderScheduler';
import { FakeSecureStorage } from './FakeSecureStorage';
import { FakeShareSheet } from './FakeShareSheet';
import { FakeSnackbar } from './FakeSnackbar';
import { FakeHealthStore } from './health/FakeHealthStore';
import { MemoryStorage } from './MemoryStorage';
import { FakeBackgroundExecution } from './recording/FakeBackgroundExecution';
import { SimulatedNetwork } from './SimulatedNetwork';
import { SimulatedSocketConnector } from './SimulatedSocketConnector';
import { SimulatedCentral } from '../dev/simulators/SimulatedCentral';
import { SimulatedWatch } from '../dev/simulators/SimulatedWatch';
import { FakePushGateway } from '../dev/standIns/FakePushGateway';

export interface TestServices extends Services {
  server: InMemoryApi;
  appState: FakeAppState;
  authenticator: FakeAuthenticator;
  bluetooth: SimulatedCentral;
  cast: FakeCastGateway;
  cuePlayer: FakeCuePlayer;
  healthStore: FakeHealthStore;
  network: SimulatedNetwork;
  orientation: FakeOrientation;
  push: FakePushGateway;
  reminders: FakeReminderScheduler;
  share: FakeShareSheet;
  snackbar: FakeSnackbar;
  storage: MemoryStorage;
  watch: SimulatedWatch;
}

/** Builds one phone. Pass another's `server` for a second phone, and its `storage` to relaunch. */
export function createTestServices({
  server = new InMemoryApi(),
  storage = new MemoryStorage(),
} = {}): TestServices {
  const network = new SimulatedNetwork(server.httpAdapter);
  return {
    server,
    apiBaseUrl: 'https://api.homestretch.test',
    appState: new FakeAppState(),
    backgroundExecution: new FakeBackgroundExecution(),
    authenticator: new FakeAuthenticator(),
    bluetooth: new SimulatedCentral(systemClock),
    cast: new FakeCastGateway(systemClock),
    clock: systemClock,
    cuePlayer: new FakeCuePlayer(),
    generateId: randomUUID,
    healthStore: new FakeHealthStore(),
    httpAdapter: network.httpAdapter,
    network,
    orientation: new FakeOrientation(),
    push: new FakePushGateway(),
    reminders: new FakeReminderScheduler(),
    secureStorage: new FakeSecureStorage(storage),
    share: new FakeShareSheet(),
    snackbar: new FakeSnackbar(),
    sockets: new SimulatedSocketConnector(network, server.leaderboards),
    storage,
    watch: new SimulatedWatch(systemClock),
  };
}
