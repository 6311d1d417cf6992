import { fireEvent, screen } from '@testing-library/react-native';

import { HttpError } from '../../../test/api/HttpRouter';
import { createTestServices } from '../../../test/createTestServices';
import { createProfile, createSamples, createWorkout } from '../../../test/factories';
import { enterText, pressControl } from '../../../test/interactions';
import { advanceTime, renderApp } from '../../../test/renderApp';

async function fetchProfile(account) {
  return (await account.api.get('/me')).profile;
}

function renderWithUnsentWorkout(url, fault = 'unreachable') {
  const services = createTestServices();
  services.server.getFault = () => fault;
  const prepare = (account) => account.workouts.save(createWorkout(), createSamples(60));
  return renderApp({ url, services, prepare });
}

describe('preferences', () => {
  test('a new weight unit reaches the server', async () => {
    const { account } = await renderApp({ url: '/settings/units' });

    await pressControl('Stone', 'radio');

    expect(await fetchProfile(account)).toMatchObject({ weightUnit: 'st' });
  });

  test('a new name leaves a height in feet and inches unrounded', async () => {
    const profile = createProfile({ heightCm: 174, heightUnit: 'ftIn' });
    const { account } = await renderApp({ url: '/settings/profile', profile });

    await enterText('Display name', 'Samira');
    await pressControl('Save');

    expect(await fetchProfile(account)).toMatchObject({ displayName: 'Samira', heightCm: 174 });
  });

  test('a new goal reaches the server', async () => {
    const { account } = await renderApp({ url: '/settings/goal' });

    await pressControl(/Build strength/, 'radio');

    expect(await fetchProfile(account)).toMatchObject({ goal: 'buildStrength' });
  });

  test('the switch opts in to the boards', async () => {
    const { account } = await renderApp({ url: '/settings' });

    fireEvent(screen.getByLabelText('Show me on the boards'), 'valueChange', true);
    await advanceTime(0);

    expect(await fetchProfile(account)).toMatchObject({ leaderboardOptIn: true });
  });

  test('the appearance is kept across a relaunch', async () => {
    const { services } = await renderApp({ url: '/settings' });
    await pressControl('Dark', 'radio');
    screen.unmount();

    await renderApp({ url: '/settings', services, signIn: false });

    expect(screen.getByRole('radio', { name: 'Dark' })).toBeChecked();
  });

  test('a change that cannot be stored is reported', async () => {
    const { services } = await renderApp({ url: '/settings/units' });
    services.storage.isFailingWrites = true;

    await pressControl('Miles', 'radio');

    expect(services.snackbar.getTexts()).toEqual([expect.stringMatching(/wasn’t saved/)]);
  });
});

describe('profile', () => {
  async function editField(label, text) {
    const app = await renderApp({ url: '/settings' });
    await pressControl(/Edit profile/);
    fireEvent.changeText(screen.getByLabelText(label), text);
    return app;
  }

  test('saving returns to Settings with the new name', async () => {
    await editField('Display name', '  Samira ');

    await pressControl('Save');

    expect(screen.getByRole('button', { name: 'Edit profile, Samira' })).toBeOnTheScreen();
  });

  test('an invalid height is explained beside its field', async () => {
    await editField('Height', '1,75');

    await pressControl('Save');

    expect(screen.getByText('Enter a height from 100 to 250 cm.')).toBeOnTheScreen();
  });

  test('leaving with an unsaved change asks first', async () => {
    await editField('Display name', 'Samira');

    await pressControl('Back');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('discarding returns to Settings with the old name', async () => {
    await editField('Display name', 'Samira');

    await pressControl('Back');
    await pressControl('Discard');

    expect(screen.getByRole('button', { name: 'Edit profile, Sam' })).toBeOnTheScreen();
  });
});

describe('backup', () => {
  test('a rejected upload is listed with its reason', async () => {
    await renderWithUnsentWorkout('/settings/backup', new HttpError(413, 'payload_too_large'));

    expect(screen.getByText('That’s too large to back up.')).toBeOnTheScreen();
  });

  test('"Back up now" sends a rejected upload again', async () => {
    const fault = new HttpError(422, 'invalid_request');
    const { services } = await renderWithUnsentWorkout('/settings/backup', fault);
    services.server.getFault = () => undefined;

    await pressControl('Back up now');

    expect(screen.getByText('Everything is backed up')).toBeOnTheScreen();
  });
});

describe('account', () => {
  async function deleteAccount() {
    await pressControl('Delete account');
    await pressControl('Delete everything');
  }

  test('signing out shows Sign-in', async () => {
    await renderApp({ url: '/settings' });

    await pressControl('Sign out');
    await pressControl('Yes, sign out');

    expect(screen.getByRole('button', { name: 'Send me a code' })).toBeOnTheScreen();
  });

  test('signing out warns about a workout that is not backed up', async () => {
    await renderWithUnsentWorkout('/settings');

    await pressControl('Sign out');

    expect(screen.getByText(/Still only on this phone: 1 workout\./)).toBeOnTheScreen();
  });

  test('signing out cancels the daily reminder', async () => {
    const prepare = (account) => account.notifications.updateReminder({ isEnabled: true });
    const { services } = await renderApp({ url: '/settings', prepare });

    await pressControl('Sign out');
    await pressControl('Yes, sign out');

    expect(services.reminders.store.getState().reminder).toBeNull();
  });

  test('deleting the account deletes it on the server', async () => {
    const { services, userId } = await renderApp({ url: '/settings' });

    await deleteAccount();

    expect(services.server.accounts.getForUser(userId).isDeleted).toBe(true);
  });

  test('deleting the account leaves nothing on the phone', async () => {
    const prepare = (account) => account.workouts.save(createWorkout(), createSamples(60));
    const { services } = await renderApp({ url: '/settings', prepare });

    await deleteAccount();
    await advanceTime(60_000);

    expect(await services.storage.getAllKeys()).toEqual([]);
  });

  test('offline, deleting the account says why it failed', async () => {
    await renderWithUnsentWorkout('/settings');

    await deleteAccount();

    expect(screen.getByRole('alert')).toHaveTextContent(/You’re offline/);
  });
});
