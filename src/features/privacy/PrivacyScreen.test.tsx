import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime, renderApp } from '../../../test/renderApp';

it('opens from a link while signed out, and names the health store', async () => {
  const { services } = await renderApp({ url: '/privacy', signIn: false });
  expect(screen.getByRole('heading', { name: services.healthStore.name })).toBeOnTheScreen();
});

it.each([
  [false, '/sign-in'],
  [true, '/'],
])('leads into the app after a cold start with signIn=%s', async (signIn, pathname) => {
  await renderApp({ url: '/privacy', signIn });
  fireEvent.press(screen.getByRole('button', { name: 'Back' }));
  await advanceTime(0);
  expect(screen).toHavePathname(pathname);
});

it('opens from the Health screen', async () => {
  await renderApp({ url: '/settings/health' });
  fireEvent.press(screen.getByRole('button', { name: 'How we use your data' }));
  await advanceTime(0);
  expect(screen).toHavePathname('/privacy');
});
