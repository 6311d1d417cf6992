import { PermissionsAndroid } from 'react-native';
import notifee from 'react-native-notify-kit';

import { createBackgroundExecution } from './backgroundExecution.android';

jest.mock('react-native-notify-kit', () => ({
  __esModule: true,
  AndroidImportance: { LOW: 2 },
  AndroidForegroundServiceType: { FOREGROUND_SERVICE_TYPE_CONNECTED_DEVICE: 16 },
  default: {
    registerForegroundService: jest.fn(),
    onBackgroundEvent: jest.fn(),
    createChannel: jest.fn(async ({ id }) => id),
    requestPermission: jest.fn(async () => undefined),
    displayNotification: jest.fn(),
    stopForegroundService: jest.fn(),
  },
}));

const flushPromises = () => jest.advanceTimersByTimeAsync(0);
const runHeadlessTask = () => notifee.registerForegroundService.mock.calls[0][0]();

let backgroundExecution;

beforeEach(() => {
  jest.clearAllMocks();
  jest.spyOn(PermissionsAndroid, 'check').mockResolvedValue(true);
  backgroundExecution = createBackgroundExecution();
});

async function startService() {
  backgroundExecution.start('Free ride');
  await flushPromises();
}

async function stopService() {
  backgroundExecution.stop();
  await flushPromises();
}

describe('while the notification prompt is unanswered', () => {
  beforeEach(() => notifee.requestPermission.mockReturnValueOnce(new Promise(() => undefined)));

  it('starts one connectedDevice service, however often start is called', async () => {
    await startService();
    await startService();
    expect(notifee.displayNotification.mock.calls).toMatchObject([
      [
        {
          title: 'Free ride',
          android: { asForegroundService: true, foregroundServiceTypes: [16] },
        },
      ],
    ]);
  });

  it('stops the service', async () => {
    await startService();
    await stopService();
    expect(notifee.stopForegroundService).toHaveBeenCalled();
  });
});

it('stops the service after a start that was still in progress', async () => {
  backgroundExecution.start('Free ride');
  await stopService();
  expect(notifee.stopForegroundService.mock.invocationCallOrder[0]).toBeGreaterThan(
    notifee.displayNotification.mock.invocationCallOrder.at(-1),
  );
});

it('neither starts nor stops a service without Bluetooth permission', async () => {
  PermissionsAndroid.check.mockResolvedValue(false);
  await startService();
  await stopService();
  expect(notifee.displayNotification).not.toHaveBeenCalled();
  expect(notifee.stopForegroundService).not.toHaveBeenCalled();
});

it('retries a start that Android refused', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
  notifee.displayNotification.mockRejectedValueOnce(new Error('Not allowed from the background'));
  await startService();
  notifee.displayNotification.mockClear();
  await startService();
  expect(notifee.displayNotification).toHaveBeenCalled();
});

it('keeps the headless task running until stop', async () => {
  await startService();
  const onFinished = jest.fn();
  runHeadlessTask().then(onFinished);
  await flushPromises();
  expect(onFinished).not.toHaveBeenCalled();
  await stopService();
  expect(onFinished).toHaveBeenCalled();
});

it('finishes a headless task that begins after stop', async () => {
  await startService();
  await stopService();
  await expect(runHeadlessTask()).resolves.toBeUndefined();
});
