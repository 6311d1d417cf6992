import { expect, test } from '../fixtures';
import { captureScreen } from './captureScreen';

test('An unknown link', async ({ page, phone }) => {
  await phone.launch({ url: '/no/such/screen' });
  await expect(page.getByText('That link leads nowhere')).toBeVisible();
  await captureScreen(page, 'not-found', { small: true });

  await phone.pressButton('Continue');
  await expect(page.getByText('Pair a device or start free training')).toBeVisible();
});
