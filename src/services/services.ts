import type { AxiosAdapter } from 'axios';

import type { AppStateMonitor } from './appState';
import type { BackgroundExecution } from './backgroundExecution';
import type { BluetoothCentral } from './bluetoothCentral';
import type { CastGateway } from './castGateway';
import type { Clock } from './clock';
import type { CuePlayer } from './cuePlayer';
import type { HealthStore } from './healthStore';
import type { KeyValueStorage } from './keyValueStorage';
import type { NetworkMonitor } from './network';
import type { ScreenOrientation } from './orientation';
import type { PlatformAuthenticator } from './platformSignIn';
import type { PushGateway } from './pushGateway';
import type { ReminderScheduler } from './reminders';
import type { SecureStorage } from './secureStorage';
import type { ShareSheet } from './share';
import type { Snackbar } from './snackbar';
import type { SocketConnector } from './sockets';
import type { WatchGateway } from './watchGateway';

/** Everything that the app needs from the platform. An entry point builds it. */
export interface Services {
  apiBaseUrl: string;
  appState: AppStateMonitor;
  /** Null in a build whose platform sign-in is not configured. */
  authenticator: PlatformAuthenticator | null;
  backgroundExecution: BackgroundExecution;
  bluetooth: BluetoothCentral;
  cast: CastGateway;
  clock: Clock;
  cuePlayer: CuePlayer;
  /** Returns a random UUID. */
  generateId: () => string;
  healthStore: HealthStore;
  httpAdapter: AxiosAdapter;
  network: NetworkMonitor;
  orientation: ScreenOrientation;
  push: PushGateway;
  reminders: ReminderScheduler;
  secureStorage: SecureStorage;
  share: ShareSheet;
  snackbar: Snackbar;
  sockets: SocketConnector;
  storage: KeyValueStorage;
  watch: WatchGateway;
}
