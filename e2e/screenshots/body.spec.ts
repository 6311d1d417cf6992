import { TEST_LOGINS } from '../../dev/testLogins';
import { createBodyRecord, createDailyBodyRecords } from '../../test/bodyFactories';
import { pairDevice, setBluetoothState, stepOnScale } from '../devices';
import { expect, test } from '../fixtures';
import { createMember } from '../Phone';
import { captureScreen } from './captureScreen';

const BODY_URL = '/progress?section=body';

test('Body, filled', async ({ page, phone }) => {
  await phone.launch({ member: await createMember({ email: TEST_LOGINS.demo }), url: BODY_URL });
  await expect(page.getByRole('img', { name: /^Weight chart/ })).toBeVisible();
  await captureScreen(page, 'body', { small: true, largeText: true });
  await phone.pressButton(/^Body fat/);
  await captureScreen(page, 'body-metric', { largeText: true });
  await page
    .getByRole('button', { name: /^Delete weigh-in/ })
    .first()
    .click();
  await captureScreen(page, 'body-delete');
});

test('Body, ten years in stone', async ({ page, phone }) => {
  await page.route('**/body-records/changes*', async (route) => {
    const json = {
      items: createDailyBodyRecords(3_650),
      deletedIds: [],
      revision: 1,
      hasMore: false,
    };
    await route.fulfill({ response: await route.fetch(), json });
  });
  await phone.launch({
    member: await createMember({ profile: { weightUnit: 'st' } }),
    url: BODY_URL,
  });
  await page.getByRole('radio', { name: '1 year' }).click();
  await captureScreen(page, 'body-year-stone', { small: true });
});

test('Body, from empty to one point', async ({ page, phone }) => {
  await phone.launch({ url: BODY_URL });
  await expect(page.getByText('No weigh-ins yet')).toBeVisible();
  await captureScreen(page, 'body-empty');
  await phone.pressButton('Weigh in');
  await captureScreen(page, 'weigh-in-no-scale');
  await phone.pressButton('Enter weight instead');
  await page.getByRole('textbox', { name: 'Weight' }).fill('720');
  await phone.pressButton('Save');
  await captureScreen(page, 'enter-weight-error', { largeText: true });
  await page.getByRole('textbox', { name: 'Weight' }).fill('72');
  await phone.pressButton('Save');
  await captureScreen(page, 'body-one-point');
});

test('Weigh in', async ({ page, phone }) => {
  const member = await createMember();
  const measuredAt = new Date(Date.now() - 2 * 86_400_000).toISOString();
  await member.api.post('/body-records', {
    body: createBodyRecord({
      measuredAt,
      weightKg: 80.4,
      bodyFatPct: 22.3,
      muscleKg: 33.6,
      bmi: 26.3,
    }),
  });
  await phone.launch({ member });
  await pairDevice(page, 'scale');
  await phone.relaunch('/weigh-in');
  await setBluetoothState(page, 'off');
  await captureScreen(page, 'weigh-in-bluetooth-off');
  await setBluetoothState(page, 'on');
  await expect(page.getByText('Step on', { exact: true })).toBeVisible();
  await captureScreen(page, 'weigh-in-waiting', { small: true });
  await stepOnScale(page, { weightKg: 6.2 });
  await expect(page.getByText('That reading looks wrong')).toBeVisible();
  await captureScreen(page, 'weigh-in-out-of-range');
  await phone.fastForward(60);
  await captureScreen(page, 'weigh-in-timeout');
  await phone.pressButton('Try again');
  await expect(page.getByText('Step on', { exact: true })).toBeVisible();
  await stepOnScale(page);
  await expect(page.getByText('Weigh-in saved')).toBeVisible();
  await captureScreen(page, 'weigh-in-result', { small: true, largeText: true });
});

test('Weigh in, scale without a free user slot', async ({ page, phone }) => {
  await phone.launch();
  await pairDevice(page, 'scale');
  await page.evaluate(() => globalThis.devServices.bluetooth.equipment.scale.occupyAllUserSlots());
  await phone.openTab('Progress');
  await page.getByRole('radio', { name: 'Body' }).click();
  await phone.pressButton('Weigh in');
  await expect(page.getByText('Your scale is full')).toBeVisible();
  await captureScreen(page, 'weigh-in-scale-full');
});
