import { pairDevice } from './devices';
import { expect, test } from './fixtures';
import { createMember } from './Phone';

test('Acceptance 2: a bike is listed as a bike, pairs and shows Connected', async ({
  page,
  phone,
}) => {
  const member = await createMember();
  await phone.launch({ member, url: '/devices' });
  await phone.pressButton('Add');
  await page
    .getByRole('group', { name: 'Bikes' })
    .getByRole('button', { name: 'Pair HS Bike 1' })
    .click();

  await expect(page.getByText('Connected', { exact: true })).toBeVisible();
  await expect
    .poll(() => member.api.get('/devices'))
    .toMatchObject([{ kind: 'bike', protocol: 'ftms', model: 'HS Bike 1' }]);
});

test('Acceptance 11: a model without a manual says so', async ({ page, phone }) => {
  await phone.launch();
  await pairDevice(page, 'hrm');
  await phone.pressButton('Manual for HS Pulse 1');
  await expect(page.getByText('No manual for this model')).toBeVisible();
});

test('a published manual opens from its device', async ({ page, phone }) => {
  await phone.launch();
  await pairDevice(page, 'bike');
  await phone.pressButton('Manual for HS Bike 1');
  await expect(page.getByRole('heading', { name: 'Find your fit' })).toBeVisible();
});
