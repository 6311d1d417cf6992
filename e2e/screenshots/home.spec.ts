import { expect, test } from '../fixtures';
import { captureScreen } from './captureScreen';

test('Home, empty', async ({ page, phone }) => {
  await phone.launch();
  await expect(page.getByText('Pair a device or start free training')).toBeVisible();
  await captureScreen(page, 'home-empty', { small: true });
});
