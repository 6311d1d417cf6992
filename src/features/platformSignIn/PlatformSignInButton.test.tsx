import { fireEvent, screen } from '@testing-library/react-native';

import { HttpError } from '../../../test/api/HttpRouter';
import { createTestServices } from '../../../test/createTestServices';
import { advanceTime, renderApp } from '../../../test/renderApp';

const BUTTON = { name: 'Continue with Apple' };

async function pressProviderButton(services) {
  await renderApp({ services, signIn: false });
  fireEvent.press(screen.getByRole('button', BUTTON));
  await advanceTime(0);
}

test('a new member goes from the provider to Onboarding', async () => {
  await pressProviderButton(createTestServices());

  expect(screen.getByLabelText('Display name')).toBeOnTheScreen();
});

test('cancelling shows no error', async () => {
  const services = createTestServices();
  services.authenticator.isCancelling = true;

  await pressProviderButton(services);

  expect(screen.queryByRole('alert')).toBeNull();
});

test('a token that the server refuses is explained', async () => {
  const services = createTestServices();
  services.server.addRoute('post', '/auth/platform', () => {
    throw new HttpError(400, 'invalid_identity_token');
  });

  await pressProviderButton(services);

  expect(screen.getByRole('alert')).toHaveTextContent(/couldn’t confirm that account/);
});

test('a provider that the server has not configured is hidden', async () => {
  const services = createTestServices();
  services.server.addRoute('get', '/auth/providers', () => ({ apple: false, google: true }));

  await renderApp({ services, signIn: false });

  expect(screen.queryByRole('button', BUTTON)).toBeNull();
});
