import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime, renderApp } from '../../../test/renderApp';

async function startExport() {
  const app = await renderApp({ url: '/settings/export' });
  fireEvent.press(screen.getByRole('button', { name: 'Export my data' }));
  await advanceTime(100);
  return app;
}

async function updateExport({ services, userId }, changes) {
  Object.assign(services.server.accounts.getForUser(userId).dataExport, changes);
  await advanceTime(1_100);
}

test('the progress follows the server', async () => {
  await updateExport(await startExport(), { state: 'running', progress: 0.4 });

  expect(screen.getByLabelText('Export progress')).toHaveAccessibilityValue({ now: 40 });
});

test('a finished export is downloaded with the member’s token and shared', async () => {
  const app = await startExport();
  await updateExport(app, { id: 'export-1', state: 'ready', expiresAt: '2027-01-14T09:00:00Z' });

  fireEvent.press(screen.getByRole('button', { name: 'Share export' }));
  await advanceTime(100);

  expect(app.services.share.downloads).toMatchObject([
    {
      url: 'https://api.homestretch.test/me/export/export-1/file',
      headers: { Authorization: `Bearer ${app.account.api.authentication.token}` },
    },
  ]);
});

test.each([
  ['failed', /didn’t finish/],
  ['expired', /has expired/],
])('a %s export says so', async (state, expectedText) => {
  await updateExport(await startExport(), { state });

  expect(screen.getByRole('alert')).toHaveTextContent(expectedText);
});

test('offline, the request says why it failed', async () => {
  const { services } = await renderApp({ url: '/settings/export' });
  services.network.setOnline(false);

  fireEvent.press(screen.getByRole('button', { name: 'Export my data' }));
  await advanceTime(100);

  expect(screen.getByRole('alert')).toHaveTextContent(/You’re offline/);
});
