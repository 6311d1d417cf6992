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
    requestPermission: jest.fn(),
    displayNotification: jest.fn(),
    stopForegroundService: jest.fn(),
  },
}));

beforeEach(() => jest.clearAllMocks());

it('starts a connectedDevice service before the notification prompt is answered', async () => {
  notifee.requestPermission.mockReturnValueOnce(new Promise(() => undefined));
  createBackgroundExecution().start('Free ride');
  await jest.advanceTimersByTimeAsync(0);
  expect(notifee.displayNotification.mock.calls).toMatchObject([
    [{ title: 'Free ride', android: { asForegroundService: true, foregroundServiceTypes: [16] } }],
  ]);
});

it('stops the service after a start that was still in progress', async () => {
  const backgroundExecution = createBackgroundExecution();
  backgroundExecution.start('Free ride');
  backgroundExecution.stop();
  await jest.advanceTimersByTimeAsync(0);
  expect(notifee.stopForegroundService.mock.invocationCallOrder[0]).toBeGreaterThan(
    notifee.displayNotification.mock.invocationCallOrder.at(-1),
  );
});

it('keeps the headless task running until stop', async () => {
  const backgroundExecution = createBackgroundExecution();
  const onFinished = jest.fn();
  notifee.registerForegroundService.mock.calls[0][0]().then(onFinished);
  await jest.advanceTimersByTimeAsync(0);
  expect(onFinished).not.toHaveBeenCalled();
  backgroundExecution.stop();
  await jest.advanceTimersByTimeAsync(0);
  expect(onFinished).toHaveBeenCalled();
});
