import { fireEvent, screen } from '@testing-library/react-native';

import { enterText, pressControl, selectOption } from '../../../test/interactions';
import { renderApp } from '../../../test/renderApp';

async function completeIdentityStep() {
  await enterText('Display name', ' Sam ');
  await enterText('Birth year', '1990');
  await selectOption('Sex', 'unspecified');
  await pressControl('Continue');
}

async function completeRequiredSteps() {
  await completeIdentityStep();
  await pressControl('Feet and inches', 'radio');
  await enterText('Feet', '5');
  await enterText('Inches', '10');
  await selectOption('Weight unit', 'st');
  await selectOption('Distance unit', 'mi');
  await pressControl('Continue');
  await pressControl('Build strength', 'radio');
  await pressControl('Continue');
}

function getServerProfile({ server }) {
  return server.users.signIn('sam@homestretch.test').user.profile;
}

test('the answers become the profile, with the boards off by default', async () => {
  const { services } = await renderApp({ profile: null });
  await completeRequiredSteps();
  await pressControl('Start training');
  expect(getServerProfile(services)).toEqual({
    displayName: 'Sam',
    birthYear: 1990,
    sex: 'unspecified',
    heightCm: 177.8,
    heightUnit: 'ftIn',
    weightUnit: 'st',
    distanceUnit: 'mi',
    goal: 'buildStrength',
    leaderboardOptIn: false,
  });
});

test('the member can join the boards', async () => {
  const { services } = await renderApp({ profile: null });
  await completeRequiredSteps();
  fireEvent(screen.getByLabelText('Join the boards'), 'valueChange', true);
  await pressControl('Start training');
  expect(getServerProfile(services).leaderboardOptIn).toBe(true);
});

test('Onboarding finishes on Home without a connection', async () => {
  const { services } = await renderApp({ profile: null });
  services.network.setOnline(false);
  await completeRequiredSteps();
  await pressControl('Start training');
  expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
});

test('each missing answer shows its error and blocks the step', async () => {
  await renderApp({ profile: null });
  expect(screen.queryByRole('alert')).toBeNull();
  await pressControl('Continue');
  expect(screen.getAllByRole('alert')).toHaveLength(3);
  expect(screen.getByRole('heading', { name: 'About you' })).toBeOnTheScreen();
});

test('going back keeps what was typed', async () => {
  await renderApp({ profile: null });
  await completeIdentityStep();
  await enterText('Height', '175');
  await pressControl('Back');
  await pressControl('Continue');
  expect(screen.getByLabelText('Height')).toHaveDisplayValue('175');
});

test('going back from the first step returns to Sign-in', async () => {
  await renderApp({ profile: null });
  await pressControl('Back');
  expect(screen.getByLabelText('Email')).toBeOnTheScreen();
});

test('a link to the last step starts at the first', async () => {
  await renderApp({ profile: null, url: '/onboarding/finish' });
  expect(screen.getByRole('heading', { name: 'About you' })).toBeOnTheScreen();
});

test('a failed save is shown', async () => {
  const { services } = await renderApp({ profile: null });
  await completeRequiredSteps();
  services.storage.isFailingWrites = true;
  await pressControl('Start training');
  expect(screen.getByRole('alert')).toHaveTextContent(/weren’t saved/);
});

test.each([
  { retryText: '73', expectedRecords: [{ weightKg: 73 }] },
  { retryText: '', expectedRecords: [] },
])(
  'a retry with the weight "$retryText" replaces the uploaded one',
  async ({ retryText, expectedRecords }) => {
    const { account, services, userId } = await renderApp({ profile: null });
    const serverLog = services.server.bodyRecords.getForUser(userId);
    jest.spyOn(account.profile, 'save').mockRejectedValueOnce(new Error('Storage is full'));
    await completeRequiredSteps();
    await pressControl('Kilograms', 'radio');
    await enterText('Current weight', '72');
    await pressControl('Start training');
    expect(serverLog.list()).toMatchObject([{ weightKg: 72 }]);

    await enterText('Current weight', retryText);
    await pressControl('Start training');

    expect(serverLog.list()).toMatchObject(expectedRecords);
  },
);

test('pounds left behind by a switch of unit do not block the last step', async () => {
  await renderApp({ profile: null });
  await completeRequiredSteps();
  await enterText('Pounds', '5');
  await pressControl('Kilograms', 'radio');
  await pressControl('Start training');
  expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
});
