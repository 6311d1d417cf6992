import { act, screen } from '@testing-library/react-native';

import { createBodyRecord } from '../../../test/bodyFactories';
import { pairDevice } from '../../../test/devices';
import { pressControl } from '../../../test/interactions';
import { advanceTime, renderApp } from '../../../test/renderApp';

const READING_DURATION_MS = 10_000;

async function startWeighIn(previousWeightKg = 80.4) {
  const app = await renderApp({
    url: '/weigh-in',
    async prepare(account, services) {
      await pairDevice(account, services, 'scale');
      const measuredAt = '2027-01-08T07:00:00Z';
      await account.bodyRecords.add(createBodyRecord({ measuredAt, weightKg: previousWeightKg }));
    },
  });
  await advanceTime(5_000);
  return app;
}

async function stepOnScale({ services }, load, durationMs = READING_DURATION_MS) {
  act(() => services.bluetooth.equipment.scale.stepOn({ weightKg: 80, bodyFatPct: 22, ...load }));
  await advanceTime(durationMs);
}

function listRecords({ account }) {
  return account.bodyRecords.store.getState().items;
}

test('without a scale, the flow offers pairing', async () => {
  await renderApp({ url: '/weigh-in' });

  expect(screen.getByRole('button', { name: 'Pair a scale' })).toBeOnTheScreen();
});

test('with Bluetooth off, the flow says so', async () => {
  const { services } = await startWeighIn();

  act(() => services.bluetooth.setState('off'));

  expect(screen.getByText('Bluetooth is off')).toBeOnTheScreen();
});

test('the live weight shows while it settles', async () => {
  await stepOnScale(await startWeighIn(), {}, 1_500);

  expect(screen.getByText('Hold still')).toBeOnTheScreen();
});

test('a stable reading is saved at once', async () => {
  const app = await startWeighIn();

  await stepOnScale(app);

  expect(listRecords(app)[0]).toMatchObject({ weightKg: 80, bodyFatPct: 22, source: 'scale' });
});

test('the result shows the change since last time', async () => {
  await stepOnScale(await startWeighIn());

  expect(screen.getByText(/^Down 0.4 kg since/)).toBeOnTheScreen();
});

test('a jump of more than 3 kg is pointed out', async () => {
  await stepOnScale(await startWeighIn(76.9));

  expect(screen.getByText(/That’s a big change/)).toBeOnTheScreen();
});

test('"Not me" deletes the reading', async () => {
  const app = await startWeighIn();
  await stepOnScale(app);

  await pressControl('Not me');

  expect(listRecords(app)).toMatchObject([{ weightKg: 80.4 }]);
});

test('without foot contact the weight is kept, and the rest is explained', async () => {
  await stepOnScale(await startWeighIn(), { hasFootContact: false });

  expect(screen.getByText(/Weight only this time/)).toBeOnTheScreen();
});

test('a weight below 10 kg is rejected with "Step on again"', async () => {
  const app = await startWeighIn();

  await stepOnScale(app, { weightKg: 6 });

  expect(app.services.snackbar.getTexts()).toEqual(['Step on again']);
});

test('after a timeout, "Try again" reads the scale', async () => {
  const app = await startWeighIn();
  await advanceTime(60_000);

  await pressControl('Try again');
  await advanceTime(5_000);
  await stepOnScale(app);

  expect(screen.getByText('Weigh-in saved')).toBeOnTheScreen();
});

test('a reading that could not be stored can be saved again', async () => {
  const app = await startWeighIn();
  app.services.storage.isFailingWrites = true;
  await stepOnScale(app);
  app.services.storage.isFailingWrites = false;

  await pressControl('Save again');

  expect(listRecords(app)[0].weightKg).toBe(80);
});

test('a scale without a free user slot says so at once', async () => {
  await renderApp({
    url: '/weigh-in',
    async prepare(account, services) {
      await pairDevice(account, services, 'scale');
      services.bluetooth.equipment.scale.occupyAllUserSlots();
    },
  });
  await advanceTime(1_000);

  expect(screen.getByText('Your scale is full')).toBeOnTheScreen();
});
