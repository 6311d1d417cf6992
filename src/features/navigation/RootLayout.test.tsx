import { act, screen } from '@testing-library/react-native';

import { createTestServices } from '../../../test/createTestServices';
import { createSamples, createWorkout } from '../../../test/factories';
import { failReads } from '../../../test/failReads';
import { enterText, pressControl } from '../../../test/interactions';
import { advanceTime, renderApp } from '../../../test/renderApp';

async function expireSignIn({ services }) {
  services.server.users.revokeTokens();
  act(() => services.appState.setForeground(true));
  await advanceTime(0);
}

describe('launch', () => {
  async function launchWithFailingReads(keyPattern) {
    let restoreReads;
    const { services } = await renderApp({
      prepare: (_, { storage }) => (restoreReads = failReads(storage, keyPattern)),
    });
    return { services, restoreReads };
  }

  test.each([/activeUser/, /\/profile$/])('a failed read of %s is shown', async (keyPattern) => {
    await launchWithFailingReads(keyPattern);

    expect(screen.getByText('Homestretch couldn’t open')).toBeOnTheScreen();
  });

  test('trying again opens Home once the storage is readable', async () => {
    const { restoreReads } = await launchWithFailingReads(/\/profile$/);

    restoreReads();
    await pressControl('Try again');

    expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
  });

  test('a launch that failed in the background is repeated in the foreground', async () => {
    const { services, restoreReads } = await launchWithFailingReads(/activeUser/);

    restoreReads();
    services.appState.setForeground(true);
    await advanceTime(0);

    expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
  });

  test.each([/queries/, /recording/])(
    'a failed read of %s does not stop the launch',
    async (keyPattern) => {
      await launchWithFailingReads(keyPattern);

      expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
    },
  );

  test('a full disk does not stop the launch', async () => {
    await renderApp({
      async prepare(account, { storage }) {
        await account.workouts.save(createWorkout(), createSamples(60));
        storage.isFailingWrites = true;
      },
    });

    expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
  });
});

describe('links', () => {
  test('an unknown link continues to Home', async () => {
    await renderApp({ url: '/no/such/screen' });

    await pressControl('Continue');

    expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
  });

  test('an unknown link continues to Sign-in when signed out', async () => {
    await renderApp({ url: '/no/such/screen', signIn: false });

    await pressControl('Continue');

    expect(screen).toHavePathname('/sign-in');
  });

  test('Back from a link to Privacy opens Sign-in when signed out', async () => {
    await renderApp({ url: '/privacy', signIn: false });

    await pressControl('Back');

    expect(screen).toHavePathname('/sign-in');
  });
});

describe('a render error', () => {
  async function openBrokenScreen() {
    jest.spyOn(console, 'error').mockImplementation(() => undefined);
    const services = createTestServices();
    Object.defineProperty(services.healthStore, 'name', {
      get() {
        throw new Error('Rendering failed');
      },
    });
    await renderApp({ url: '/settings/health', services });
  }

  afterEach(() => console.error.mockRestore());

  test('is shown', async () => {
    await openBrokenScreen();

    expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  });

  test('continues to Home, not to the broken screen', async () => {
    await openBrokenScreen();

    await pressControl('Continue');

    expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
  });
});

describe('an expired sign-in', () => {
  test('closes a form that has unsaved changes', async () => {
    const app = await renderApp({ url: '/settings/profile' });
    await enterText('Display name', 'Samira');

    await expireSignIn(app);

    expect(screen).toHavePathname('/sign-in');
  });

  test('closes Onboarding', async () => {
    await expireSignIn(await renderApp({ profile: null }));

    expect(screen).toHavePathname('/sign-in');
  });
});
