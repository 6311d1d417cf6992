import { act, fireEvent, screen } from '@testing-library/react-native';

import { FAKE_PUSH_TOKEN } from '../../../dev/standIns/FakePushGateway';
import { createTestServices } from '../../../test/createTestServices';
import { selectOption } from '../../../test/interactions';
import { advanceTime, renderApp } from '../../../test/renderApp';

async function setReminderSwitch(isEnabled) {
  fireEvent(screen.getByLabelText('Daily reminder'), 'valueChange', isEnabled);
  await advanceTime(0);
}

async function enableReminder(services = createTestServices()) {
  const app = await renderApp({ url: '/settings/notifications', services });
  await setReminderSwitch(true);
  return app;
}

function createDeniedServices() {
  const services = createTestServices();
  services.reminders.store.setState({ permission: 'denied' });
  return services;
}

test('the reminder is first scheduled for 18:00', async () => {
  const { services } = await enableReminder();

  expect(services.reminders.store.getState().reminder.minuteOfDay).toBe(18 * 60);
});

test('choosing a time reschedules the reminder', async () => {
  const { services } = await enableReminder();

  await selectOption('Remind me at', '450');

  expect(services.reminders.store.getState().reminder.minuteOfDay).toBe(450);
});

test('switching the reminder off cancels it', async () => {
  const { services } = await enableReminder();

  await setReminderSwitch(false);

  expect(services.reminders.store.getState().reminder).toBeNull();
});

test('a denied permission is explained', async () => {
  await enableReminder(createDeniedServices());

  expect(screen.getByRole('alert')).toHaveTextContent(/Notifications are off/);
});

test('the reminder starts on return from allowing it in the system’s settings', async () => {
  const { services } = await enableReminder(createDeniedServices());

  fireEvent.press(screen.getByRole('button', { name: 'Open Settings' }));
  services.appState.setForeground(true);
  await advanceTime(0);

  expect(services.reminders.store.getState().reminder).not.toBeNull();
});

test('the push token is stored once notifications are allowed', async () => {
  const { services, userId } = await enableReminder();

  expect(services.server.accounts.getForUser(userId).pushToken).toBe(FAKE_PUSH_TOKEN);
});

test('a push message opens its screen', async () => {
  const { services } = await renderApp();

  act(() => services.push.fireMessage({ path: '/devices' }));
  await advanceTime(0);

  expect(screen.getByRole('tab', { name: 'Devices' })).toBeSelected();
});

test('a push message cannot open an outside address', async () => {
  const { services } = await renderApp();

  act(() => services.push.fireMessage({ path: '//example.com' }));
  await advanceTime(0);

  expect(screen).toHavePathname('/');
});
