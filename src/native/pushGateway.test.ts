import * as Notifications from 'expo-notifications';

import { nativePushGateway } from './pushGateway';

jest.mock('expo-notifications', () => ({
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
  clearLastNotificationResponse: jest.fn(),
  getLastNotificationResponse: jest.fn(),
}));

const library = jest.mocked(Notifications);

function createResponse(data) {
  return { notification: { request: { content: { data } } } };
}

function subscribeAfterLaunch(launchResponse) {
  const handler = jest.fn();
  library.getLastNotificationResponse.mockReturnValue(launchResponse);
  nativePushGateway.onMessage(handler);
  return handler;
}

beforeEach(() => jest.clearAllMocks());

test('the notification that launched the app is delivered', () => {
  const handler = subscribeAfterLaunch(createResponse({ path: '/boards' }));

  expect(handler.mock.calls).toEqual([[{ path: '/boards' }]]);
});

test('a delivered notification is cleared, so that the next sign-in does not open it', () => {
  subscribeAfterLaunch(createResponse({ path: '/boards' }));

  expect(library.clearLastNotificationResponse).toHaveBeenCalled();
});

test('a notification opened while the app runs is delivered', () => {
  const handler = subscribeAfterLaunch(null);

  library.addNotificationResponseReceivedListener.mock.calls[0][0](createResponse({ path: '/' }));

  expect(handler.mock.calls).toEqual([[{ path: '/' }]]);
});

test.each([undefined, {}, { path: 7 }])('a notification with the data %j is ignored', (data) => {
  expect(subscribeAfterLaunch(createResponse(data))).not.toHaveBeenCalled();
});
