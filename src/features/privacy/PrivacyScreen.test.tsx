import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime, renderApp } from '../../../test/renderApp';

it('opens from a link while signed out, and names the health store', async () => {
  const { services } = await renderApp({ url: '/privacy', signIn: false });
  expect(screen.getByRole('heading', { name: services.healthStore.name })).toBeOnTheScreen();
});

it.each([
  ['/sign-in', { signIn: false }],
  ['/onboarding', { profile: null }],
  ['/', {}],
])('leads to %s after a cold start with %j', async (pathname, options) => {
  await renderApp({ url: '/privacy', ...options });
  fireEvent.press(screen.getByRole('button', { name: 'Back' }));
  await advanceTime(0);
  expect(screen).toHavePathname(pathname);
});

it.each([{ url: '/settings/health' }, { url: '/sign-in', signIn: false }])(
  'opens from $url',
  async (options) => {
    await renderApp(options);
    fireEvent.press(screen.getByRole('button', { name: 'How we use your data' }));
    await advanceTime(0);
    expect(screen).toHavePathname('/privacy');
  },
);
