import { screen } from '@testing-library/react-native';

import { createBodyRecord, createDailyBodyRecords } from '../../../test/bodyFactories';
import { createTestServices } from '../../../test/createTestServices';
import { createProfile } from '../../../test/factories';
import { enterText, pressControl, selectOption } from '../../../test/interactions';
import { advanceTime, renderApp } from '../../../test/renderApp';

const BODY_URL = '/progress?section=body';

/** Puts `records` on the server, from which the phone restores them. */
async function renderBody(records, options) {
  const app = await renderApp({
    url: BODY_URL,
    prepare: ({ userId }, { server }) => server.bodyRecords.getForUser(userId).add(...records),
    ...options,
  });
  await advanceTime(0);
  return { ...app, serverLog: app.services.server.bodyRecords.getForUser(app.userId) };
}

async function enterWeight(text) {
  await pressControl('Enter weight');
  await enterText('Weight', text);
}

describe('trends', () => {
  test('with no record, Body offers a first weigh-in', async () => {
    await renderBody([]);

    expect(screen.getByText('No weigh-ins yet')).toBeOnTheScreen();
  });

  test('a new phone that is offline says why it shows nothing', async () => {
    const services = createTestServices();
    services.network.setOnline(false);

    await renderBody([createBodyRecord()], { services });

    expect(screen.getByText('Your weigh-ins didn’t load')).toBeOnTheScreen();
  });

  test('a server failure is not reported as being offline', async () => {
    const { account, services } = await renderBody([createBodyRecord()]);
    services.server.getFault = () => 'timeout';

    void account.refresh();
    await advanceTime(0);

    expect(screen.getByText(/We can’t reach Homestretch. Showing the weigh-ins/)).toBeOnTheScreen();
  });

  test('72 kg shows as 11 st 5 lb', async () => {
    await renderBody([createBodyRecord({ weightKg: 72 })], {
      profile: createProfile({ weightUnit: 'st' }),
    });

    expect(screen.getByLabelText('Weight · Today: 11 st 5 lb')).toBeOnTheScreen();
  });

  test('the 1-year range reaches beyond the first page of records', async () => {
    await renderBody(createDailyBodyRecords(400));

    await pressControl('1 year', 'radio');

    expect(screen.getByText('Down 3.6 kg')).toBeOnTheScreen();
  });

  test('a range without a record says so', async () => {
    await renderBody([createBodyRecord({ measuredAt: '2026-06-01T07:00:00Z' })]);

    expect(screen.getByText('No readings in this period')).toBeOnTheScreen();
  });

  test('a metric opens its own chart', async () => {
    await renderBody(createDailyBodyRecords(5));

    await pressControl(/^Body fat/);

    expect(screen.getByLabelText(/^Body fat chart/)).toBeOnTheScreen();
  });

  test('Home shows the latest weigh-in', async () => {
    await renderBody(createDailyBodyRecords(5), { url: '/' });

    expect(screen.getByLabelText('Weight: 72.0 kg')).toBeOnTheScreen();
  });
});

describe('manual entry', () => {
  test('"93,5" is saved and uploaded as 93.5 kg', async () => {
    const { serverLog } = await renderBody([]);

    await enterWeight(' 93,5 ');
    await pressControl('Save');

    expect(serverLog.list()).toMatchObject([{ weightKg: 93.5, source: 'manual' }]);
  });

  test('stone and pounds are stored in kilograms', async () => {
    const { serverLog } = await renderBody([], { profile: createProfile({ weightUnit: 'st' }) });

    await pressControl('Enter weight');
    await enterText('Stone', '11');
    await enterText('Pounds', '5');
    await pressControl('Save');

    expect(serverLog.list()[0].weightKg).toBeCloseTo(72.12);
  });

  test('an entry can be backdated', async () => {
    const { serverLog } = await renderBody([]);

    await enterWeight('72');
    await selectOption('Date', '3');
    await pressControl('Save');

    expect(serverLog.list()[0].measuredAt).toMatch(/^2027-01-10/);
  });

  test('a weight that is changed after a partial save replaces the uploaded one', async () => {
    const { account, serverLog } = await renderBody([]);
    jest.spyOn(account.bodyRecords, 'put').mockRejectedValueOnce(new Error('Storage is full'));
    await enterWeight('72');
    await pressControl('Save');
    expect(serverLog.list()).toMatchObject([{ weightKg: 72 }]);

    await enterText('Weight', '73');
    await pressControl('Save');

    expect(serverLog.list()).toMatchObject([{ weightKg: 73 }]);
    expect(account.bodyRecords.store.getState().items).toMatchObject([{ weightKg: 73 }]);
  });

  test('a weight out of range is explained', async () => {
    await renderBody([]);

    await enterWeight('251');
    await pressControl('Save');

    expect(screen.getByText('Enter a weight from 10 to 250 kg.')).toBeOnTheScreen();
  });

  test('offline, an entry shows at once', async () => {
    const { services } = await renderBody([]);
    services.network.setOnline(false);

    await enterWeight('72');
    await pressControl('Save');

    expect(screen.getByLabelText('Weight · Today: 72.0 kg')).toBeOnTheScreen();
  });

  test('a failed save keeps what was typed', async () => {
    const { services } = await renderBody([]);
    await enterWeight('72');
    services.storage.isFailingWrites = true;

    await pressControl('Save');

    expect(screen.getByLabelText('Weight')).toHaveDisplayValue('72');
  });

  test('an entry goes to the health store when weigh-ins are shared', async () => {
    const { services, account } = await renderBody([]);
    await account.health.connect('weighIns');

    await enterWeight('72');
    await pressControl('Save');

    expect(services.healthStore.records.getState().weighIns).toMatchObject([{ weightKg: 72 }]);
  });
});

test('a deleted weigh-in leaves the server too', async () => {
  const { serverLog } = await renderBody([createBodyRecord()], { url: '/body/weight' });

  await pressControl('Delete weigh-in, Today');
  await pressControl('Delete');

  expect(serverLog.list()).toEqual([]);
});
