import { act, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { createClass } from '../../../test/catalogue';
import { createTestServices } from '../../../test/createTestServices';
import { pairDevice } from '../../../test/devices';
import { FAKE_CAST_DEVICES } from '../../../test/FakeCastGateway';
import { FakeVideoPlayer } from '../../../test/FakeVideoPlayer';
import { pressControl } from '../../../test/interactions';
import { advanceTime, renderApp } from '../../../test/renderApp';

const PORTRAIT_WINDOW = Dimensions.get('window');
const VIDEO_URL = '/videos/ride.mp4';

async function openCastSheet({ castState = {}, videoUrl = null } = {}) {
  const services = createTestServices();
  const classItem = createClass({ videoUrl });
  services.server.training.classes = [classItem];
  services.cast.store.setState(castState);
  await renderApp({
    url: `/classes/${classItem.id}`,
    services,
    prepare: (account) => pairDevice(account, services, 'bike'),
  });
  await advanceTime(10);
  await pressControl('Start');
  await advanceTime(0);
  await pressControl('Cast');
  return services;
}

async function connectToTv() {
  await pressControl('Cast to Garage TV');
  await advanceTime(1000);
}

afterEach(() => act(() => Dimensions.set({ window: PORTRAIT_WINDOW })));

test('a search without a result ends in "No TV found", and can be repeated', async () => {
  await openCastSheet({ castState: { devices: [] } });
  expect(screen.getByText('Looking for TVs…')).toBeOnTheScreen();

  await advanceTime(8000);
  expect(screen.getByText('No TV found')).toBeOnTheScreen();

  await pressControl('Search again');
  expect(screen.getByText('Looking for TVs…')).toBeOnTheScreen();
});

test('a TV that appears after the search is still listed', async () => {
  const { cast } = await openCastSheet({ castState: { devices: [] } });
  await advanceTime(8000);

  act(() => cast.store.setState({ devices: FAKE_CAST_DEVICES }));

  expect(screen.getByRole('button', { name: 'Cast to Garage TV' })).toBeOnTheScreen();
});

test('casting starts and stops', async () => {
  const { cast } = await openCastSheet();

  await connectToTv();
  expect(screen.getByText('Casting to Garage TV')).toBeOnTheScreen();

  await pressControl('Stop casting');
  expect(cast.store.getState().connectedDevice).toBeNull();
});

test('a connection attempt can be cancelled', async () => {
  const { cast } = await openCastSheet();
  await pressControl('Cast to Garage TV');

  await pressControl('Cancel');
  await advanceTime(1000);

  expect(cast.store.getState().connectedDevice).toBeNull();
});

test('a refused connection is explained', async () => {
  await openCastSheet({ castState: { sessionOutcome: 'startFailed' } });

  await connectToTv();

  expect(screen.getByText('We couldn’t connect to Garage TV')).toBeOnTheScreen();
});

test('the video leaves the phone while a TV plays it, and returns when the TV is lost', async () => {
  const { cast } = await openCastSheet({ videoUrl: VIDEO_URL });
  const player = FakeVideoPlayer.latest!;
  act(() => player.setStatus('readyToPlay'));
  await connectToTv();
  await advanceTime(1000);
  expect(player.playing).toBe(false);

  act(() => cast.emitEvent({ type: 'ended', hasError: true }));
  await advanceTime(1000);

  expect(screen.getByText('We lost Garage TV')).toBeOnTheScreen();
  expect(player.playing).toBe(true);
});

test('the sheet stays open when the phone rotates', async () => {
  await openCastSheet();

  act(() => Dimensions.set({ window: { ...PORTRAIT_WINDOW, width: 844, height: 390 } }));

  expect(screen.getByText('Cast to a TV')).toBeOnTheScreen();
});

test('a question about the workout replaces the sheet', async () => {
  const { bluetooth } = await openCastSheet();
  await advanceTime(2000);

  act(() => bluetooth.equipment.bike.dropLink());
  await advanceTime(32_000);

  expect(screen.getByText('We lost your bike')).toBeOnTheScreen();
  expect(screen.queryByText('Cast to a TV')).not.toBeOnTheScreen();
});

test('without a receiver app id, a workout without video says why it cannot be cast', async () => {
  await openCastSheet({ castState: { hasCustomReceiver: false } });

  expect(screen.getByText(/casts class videos only/)).toBeOnTheScreen();
});

test('without a receiver app id, a class video is cast without the numbers', async () => {
  await openCastSheet({ castState: { hasCustomReceiver: false }, videoUrl: VIDEO_URL });

  await connectToTv();

  expect(screen.getByText('Casting to Garage TV')).toBeOnTheScreen();
  expect(screen.getByText(/Your numbers stay on your phone/)).toBeOnTheScreen();
});
