import { pairDevice } from '../devices';
import { expect, test } from '../fixtures';
import { createMember } from '../Phone';
import { openFreeMode } from '../recording';
import { captureScreen } from './captureScreen';

/** Both have the maximum length: 30 and 60 characters. */
const DISPLAY_NAME = 'Maximiliana Featherstonehaughs';
const DEVICE_NAME = 'The old exercise bike in the spare room at Grandma Winifreds';
const OPTIONS = { small: true, largeText: true };

test('Long names', async ({ page, phone }) => {
  await phone.launch({ member: await createMember({ profile: { displayName: DISPLAY_NAME } }) });
  await expect(page.getByText('Follow a plan')).toBeVisible();
  await captureScreen(page, 'long-home', OPTIONS);
  await phone.pressButton('Settings');
  await captureScreen(page, 'long-settings', OPTIONS);
  await phone.pressButton('Back');

  await pairDevice(page, 'bike');
  await phone.pressButton('Options for HS Bike 1');
  await phone.pressButton('Rename');
  await page.getByRole('textbox', { name: 'Name' }).fill(DEVICE_NAME);
  await phone.pressButton('Save');
  await captureScreen(page, 'long-devices', OPTIONS);
  await phone.pressButton(`Options for ${DEVICE_NAME}`);
  await phone.pressButton('Forget device');
  await captureScreen(page, 'long-devices-forget', OPTIONS);
  await phone.pressButton('Cancel');

  await openFreeMode(phone, 'bike');
  await captureScreen(page, 'long-free-mode', OPTIONS);
  await phone.pressButton('Start workout');
  await phone.fastForward(30);
  await captureScreen(page, 'long-live', OPTIONS);
});
